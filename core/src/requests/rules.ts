import { LIMITS } from '../limits';
import type { ServiceRequest } from '../records/collections';
import type { RequestStatus } from '../records/request';
import { invalid } from '../rules/refusal';

/** What has come of a request. */
export interface RequestOutcome {
  hasQuote: boolean;
  hasJob: boolean;
}

/** Its first line, which names it in lists and titles its job. */
export const summaryOf = ({ description }: Pick<ServiceRequest, 'description'>) =>
  (description.split('\n', 1)[0] ?? '').slice(0, LIMITS.nameLength).trim();

export const isOpenRequest = ({ status }: Pick<ServiceRequest, 'status'>) =>
  status === 'new' || status === 'quoted';

/** A request follows its quotes and its job, also when they are deleted. */
export function settledRequestStatus(
  status: RequestStatus,
  { hasQuote, hasJob }: RequestOutcome,
): RequestStatus {
  if (hasJob) {
    return 'converted';
  }
  if (status === 'closed') {
    return status;
  }
  return hasQuote ? 'quoted' : 'new';
}

/** The status that a request gets when a person asks for one. They can only close and reopen it. */
export function chosenRequestStatus(wanted: RequestStatus, outcome: RequestOutcome): RequestStatus {
  const status = settledRequestStatus(wanted, outcome);
  if (status === wanted || (wanted === 'new' && status === 'quoted')) {
    return status;
  }
  throw invalid('status', outcome.hasJob ? 'requests.rules.converted' : 'requests.rules.byItself');
}
