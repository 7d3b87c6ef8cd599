import type { CalendarDate } from '../dates/calendar';
import type { Expense } from '../records/collections';
import { invalid } from '../rules/refusal';
import { isOwedToMember } from './rules';
import { awaitsBilling, sharesOf } from './shares';

/** Both ends count, and an absent one is open. */
export interface DateRange {
  from?: CalendarDate;
  to?: CalendarDate;
}

export function checkDateRange({ from, to }: DateRange): void {
  if (from && to && to < from) {
    throw invalid('to', 'expenses.rules.endBeforeStart');
  }
}

/** What may still have to be done about an expense. */
export const EXPENSE_STATES = {
  unpaid: expense => !expense.isPaid,
  toRepay: isOwedToMember,
  notBilled: expense =>
    (expense.billing === 'billable' || expense.splits.length > 0) &&
    sharesOf(expense).some(awaitsBilling),
  noReceipt: expense => !expense.attachmentId,
} satisfies Record<string, (expense: Expense) => boolean>;

export type ExpenseState = keyof typeof EXPENSE_STATES;

export const EXPENSE_STATE_NAMES = Object.keys(EXPENSE_STATES) as ExpenseState[];

export interface ExpenseFilter extends DateRange {
  state?: ExpenseState | null;
  jobId?: string | null;
  memberId?: string | null;
}

type OnJobs = Pick<Expense, 'jobId' | 'splits'>;

export const jobIdsOf = ({ jobId, splits }: OnJobs): string[] => [
  ...new Set([...(jobId ? [jobId] : []), ...splits.map(split => split.jobId)]),
];

export const namesJob = (expense: OnJobs, jobId: string) =>
  expense.jobId === jobId || expense.splits.some(split => split.jobId === jobId);

export const filterExpenses = (
  expenses: readonly Expense[],
  { from, to, state, jobId, memberId }: ExpenseFilter,
) =>
  expenses.filter(
    expense =>
      (!from || expense.date >= from) &&
      (!to || expense.date <= to) &&
      (!memberId || expense.createdBy === memberId) &&
      (!jobId || namesJob(expense, jobId)) &&
      (!state || EXPENSE_STATES[state](expense)),
  );
