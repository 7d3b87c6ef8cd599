import { settledRequestStatus, type RequestOutcome } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { jobs } from '../jobs/model';
import { quotes } from '../quotes/model';
import { requests } from './model';

export const outcomeOf = async (
  { store }: BusinessContext,
  requestId: string,
): Promise<RequestOutcome> => ({
  hasQuote: (await store.count(quotes, { requestId })) > 0,
  hasJob: (await store.count(jobs, { requestId })) > 0,
});

/** Call it once a quote or job of that request has been made or deleted. */
export async function settleRequest(
  context: BusinessContext,
  requestId: string | null | undefined,
) {
  if (!requestId) {
    return;
  }
  const request = await context.store.get(requests, requestId);
  const status = settledRequestStatus(request.status, await outcomeOf(context, requestId));
  if (status !== request.status) {
    await context.store.update(requests, requestId, { status });
  }
}
