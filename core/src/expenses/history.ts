import type { Expense } from '../records/collections';
import {
  EXPENSE_ASPECTS,
  type ExpenseAspect,
  type ExpenseEvent,
  type ExpensePatch,
} from '../records/expense';

/** Every device keeps every expense, so an expense's history has an end. */
const EVENTS_KEPT = 50;

// Arrays and not objects, since PostgreSQL returns an object's keys in an order of its own.
const VALUES: Record<ExpenseAspect, (expense: Expense) => unknown> = {
  vendor: ({ vendor }) => vendor,
  date: ({ date }) => date,
  total: ({ amountMinor, isRefund }) => [amountMinor, isRefund],
  tax: ({ taxMinor }) => taxMinor,
  category: ({ category }) => category,
  job: ({ jobId, splits }) => [jobId, splits.map(split => [split.jobId, split.amountMinor])],
  billing: expense =>
    [expense, ...expense.splits].map(one => one.billing).filter(one => one !== 'cost'),
  paidBy: ({ paidBy }) => paidBy,
  details: expense => [
    [expense.docType, expense.number, expense.dueDate, expense.notes],
    [expense.originalAmountMinor, expense.originalCurrency],
    expense.lines.map(line => [line.sku, line.description, line.qty, line.totalMinor]),
  ],
};

/** The expense's history with this change added. */
export function historyAfter(
  expense: Expense,
  patch: ExpensePatch,
  stamp: Pick<ExpenseEvent, 'memberId' | 'at'>,
): ExpenseEvent[] {
  const changed = { ...expense, ...patch };
  const aspects = EXPENSE_ASPECTS.filter(
    aspect => JSON.stringify(VALUES[aspect](expense)) !== JSON.stringify(VALUES[aspect](changed)),
  );
  const events = [...expense.history];
  if (aspects.length > 0) {
    events.push({ ...stamp, kind: 'edited', aspects });
  }
  if (changed.isPaid !== expense.isPaid) {
    events.push({ ...stamp, kind: changed.isPaid ? 'paid' : 'unpaid', aspects: [] });
  }
  if (!changed.repaidAt !== !expense.repaidAt) {
    events.push({ ...stamp, kind: changed.repaidAt ? 'repaid' : 'owedAgain', aspects: [] });
  }
  return events.slice(-EVENTS_KEPT);
}
