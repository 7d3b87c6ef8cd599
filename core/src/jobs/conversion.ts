import { addQuantities } from '../money/arithmetic';
import type { Job, Quote, ServiceRequest } from '../records/collections';
import { summaryOf } from '../requests';
import { WORKING_DAY_MINUTES } from './booking';
import { isOpenJob } from './status';

/** Its labour, up to the next quarter hour. What exceeds a working day is for further visits. */
function plannedMinutesOf({ lines }: Quote): number | null {
  const hours = addQuantities(...lines.flatMap(({ kind, qty }) => (kind === 'labour' ? qty : [])));
  return hours > 0 ? Math.min(Math.ceil(hours * 4) * 15, WORKING_DAY_MINUTES) : null;
}

/** What a job takes over from the request or the quote that it is made from. */
export function jobFromSources(request: ServiceRequest | undefined, quote: Quote | undefined) {
  const subject = request ?? quote?.lines[0];
  return {
    requestId: request?.id ?? null,
    quoteId: quote?.id ?? null,
    clientId: quote?.clientId ?? request?.clientId,
    siteId: quote?.siteId ?? request?.siteId,
    title: subject && summaryOf(subject),
    notes: request?.description ?? '',
    orderReference: request?.orderReference ?? null,
    preferredDate: request?.preferredDate ?? null,
    plannedMinutes: quote ? plannedMinutesOf(quote) : null,
  };
}

/** Of a request's quotes, the one that its job is billed from: accepted, or else the only one sent. */
export function quoteToConvert<Item extends Pick<Quote, 'status'>>(quotes: readonly Item[]) {
  const [sent, another] = quotes.filter(({ status }) => status === 'sent');
  return quotes.find(({ status }) => status === 'accepted') ?? (another ? undefined : sent);
}

/**
 * Of a request's jobs, the one that takes its next accepted quote. After a finished visit, an
 * invoice or another quote, it is further work with a job of its own.
 */
export const jobAwaitingQuote = <Item extends Job>(jobs: readonly Item[]) =>
  jobs.find(job => isOpenJob(job) && !job.quoteId && !job.isInvoiced);
