import { sumOf } from '../money/arithmetic';
import type { Expense } from '../records/collections';
import { signedAmountOf, signedFor, signedTaxOf } from './shares';

export interface ExpenseSum {
  count: number;
  totalMinor: number;
}

export interface ExpenseTotals extends ExpenseSum {
  taxMinor: number;
  onJobsMinor: number;
  withoutReceipt: number;
  byCategory: Map<string, ExpenseSum>;
}

export function expenseTotalsOf(expenses: readonly Expense[]): ExpenseTotals {
  const totals = { totalMinor: 0, taxMinor: 0, onJobsMinor: 0, withoutReceipt: 0 };
  const byCategory = new Map<string, ExpenseSum>();
  for (const expense of expenses) {
    const { jobId, splits, amountMinor, category } = expense;
    const sum = byCategory.get(category) ?? { count: 0, totalMinor: 0 };
    sum.count += 1;
    sum.totalMinor += signedAmountOf(expense);
    byCategory.set(category, sum);
    totals.totalMinor += signedAmountOf(expense);
    totals.taxMinor += signedTaxOf(expense);
    totals.onJobsMinor += signedFor(
      expense,
      jobId ? amountMinor : sumOf(splits, split => split.amountMinor),
    );
    totals.withoutReceipt += expense.attachmentId ? 0 : 1;
  }
  return { ...totals, count: expenses.length, byCategory };
}
