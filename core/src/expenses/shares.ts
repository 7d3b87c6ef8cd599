import { allocate, sumOf, withMarkup } from '../money/arithmetic';
import type { Business, Expense } from '../records/collections';
import type { ExpenseBilling } from '../records/expense';

/** The part of an expense that falls to one job, or to none. A refund's amounts are negative. */
export interface ExpenseShare {
  jobId: string | null;
  billing: ExpenseBilling;
  /** Gross. */
  amountMinor: number;
  taxMinor: number;
  /** It is on an invoice. */
  isBilled: boolean;
}

export type SharedExpense = Pick<
  Expense,
  'amountMinor' | 'taxMinor' | 'isRefund' | 'jobId' | 'billing' | 'splits' | 'billedJobIds'
>;

type Pricing = Pick<Business, 'reclaimsTax' | 'defaultMarkup'>;

/** A refund counts against everything that a purchase counts for. */
export const signedFor = ({ isRefund }: Pick<Expense, 'isRefund'>, minor: number) =>
  isRefund ? 0 - minor : minor;

export const signedAmountOf = (expense: Pick<Expense, 'amountMinor' | 'isRefund'>) =>
  signedFor(expense, expense.amountMinor);

export const signedTaxOf = (expense: Pick<Expense, 'taxMinor' | 'isRefund'>) =>
  signedFor(expense, expense.taxMinor ?? 0);

/** What the splits leave, if anything, and then each split. Amounts and tax add up to the cent. */
export function sharesOf(expense: SharedExpense): ExpenseShare[] {
  const { jobId, billing, splits } = expense;
  const rest = expense.amountMinor - sumOf(splits, split => split.amountMinor);
  const parts = rest > 0 ? [{ jobId, billing, amountMinor: rest }, ...splits] : splits;
  const tax = expense.taxMinor ?? 0;
  const weights = parts.map(part => part.amountMinor);
  const taxes = parts.length === 1 ? [tax] : allocate(tax, weights);
  return parts.map((part, index) => ({
    jobId: part.jobId,
    billing: part.jobId ? part.billing : 'cost',
    amountMinor: signedFor(expense, part.amountMinor),
    taxMinor: signedFor(expense, taxes[index] ?? 0),
    isBilled: part.jobId !== null && expense.billedJobIds.includes(part.jobId),
  }));
}

/** A job has at most one share of an expense. */
export const shareOfJob = (expense: SharedExpense, jobId: string) =>
  sharesOf(expense).find(share => share.jobId === jobId);

export const awaitsBilling = (share: ExpenseShare) =>
  share.billing === 'billable' && !share.isBilled;

/** Tax that the business reclaims is no cost to it. */
export const costOfShare = (
  share: Pick<ExpenseShare, 'amountMinor' | 'taxMinor'>,
  { reclaimsTax }: Pick<Business, 'reclaimsTax'>,
) => share.amountMinor - (reclaimsTax ? share.taxMinor : 0);

export const markupOf = (expense: Pick<Expense, 'markup'>, business: Pricing) =>
  expense.markup ?? business.defaultMarkup ?? 0;

/** What the client is charged for a billable share, before the invoice's own tax. */
export const priceOfShare = (
  share: Pick<ExpenseShare, 'amountMinor' | 'taxMinor'>,
  expense: Pick<Expense, 'markup'>,
  business: Pricing,
) => withMarkup(costOfShare(share, business), markupOf(expense, business));

/** The ids of the jobs that have a share of the expense. */
export const jobsSharing = (expense: SharedExpense): string[] => [
  ...new Set(sharesOf(expense).flatMap(({ jobId }) => jobId ?? [])),
];

/**
 * Makes a job's share a cost of no job. What splits leave belongs to the expense's own job, so that
 * job's share turns into a split, or it would grow by the share that was freed.
 */
export function withoutJobShare(expense: SharedExpense, jobId: string) {
  const splits = sharesOf(expense).flatMap(share =>
    share.jobId && share.jobId !== jobId
      ? [{ jobId: share.jobId, amountMinor: Math.abs(share.amountMinor), billing: share.billing }]
      : [],
  );
  return { jobId: null, billing: 'cost' as const, splits };
}
