import { addDays, type CalendarDate } from '../dates/calendar';
import type { Instant } from '../dates/zone';
import { checkedTotals, checkPriced } from '../lines';
import type { Business, Quote } from '../records/collections';
import type { QuoteStatus } from '../records/quote';
import { invalid } from '../rules/refusal';

const VALID_FOR_DAYS = 30;

/** How far along each status is. Both answers are final. */
export const QUOTE_STEP: Record<QuoteStatus, number> = {
  draft: 0,
  sent: 1,
  accepted: 2,
  declined: 2,
};

const TERMS = ['lines', 'taxRate', 'validUntil', 'clientId', 'siteId'] as const;

type QuoteState = Pick<Quote, 'status' | 'sentAt' | 'lines' | 'taxRate'>;
export type QuoteChanges = Partial<Pick<Quote, 'status' | (typeof TERMS)[number]>>;

/** A new quote before anything is entered, on the server and in the offline preview. */
export const blankQuote = (business: Pick<Business, 'defaultTaxRate'>, today: CalendarDate) =>
  ({
    requestId: null,
    lines: [],
    taxRate: business.defaultTaxRate ?? 0,
    status: 'draft',
    validUntil: addDays(today, VALID_FOR_DAYS),
    sentAt: null,
    mailing: null,
  }) satisfies Partial<Quote>;

/** The client hasn't answered, so it can still be changed. */
export const isOpenQuote = ({ status }: Pick<Quote, 'status'>) =>
  status === 'draft' || status === 'sent';

export const hasExpired = (quote: Pick<Quote, 'status' | 'validUntil'>, today: CalendarDate) =>
  quote.status === 'sent' && quote.validUntil < today;

export function checkOfferable(lines: Quote['lines']): void {
  if (lines.length === 0) {
    throw invalid('lines', 'lines.rules.none');
  }
  checkPriced(lines);
}

/** Checks a change to a quote, and gives it back with the totals and dates that follow from it. */
export function reviseQuote<Changes extends QuoteChanges>(
  quote: QuoteState,
  changes: Changes,
  now: Instant,
) {
  const { status = quote.status, lines = quote.lines, taxRate = quote.taxRate } = changes;
  if (status !== quote.status && QUOTE_STEP[status] <= QUOTE_STEP[quote.status]) {
    throw invalid('status', 'quotes.rules.forwardOnly');
  }
  const changedTerm = TERMS.find(term => changes[term] !== undefined);
  if (changedTerm && !isOpenQuote(quote)) {
    throw invalid(changedTerm, 'quotes.rules.answered');
  }
  if (status === 'sent' || status === 'accepted') {
    checkOfferable(lines);
  }
  const sentAt = quote.sentAt ?? (status === 'sent' ? now : null);
  return { ...changes, ...checkedTotals(lines, taxRate), sentAt };
}

export function checkQuoteDeletion({ hasJob }: { hasJob: boolean }): void {
  if (hasJob) {
    throw invalid('id', 'quotes.rules.hasJob');
  }
}
