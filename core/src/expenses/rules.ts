import { sumOf } from '../money/arithmetic';
import type { Business, Expense } from '../records/collections';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../records/expense';
import { invalid } from '../rules/refusal';

type Amounts = Pick<Expense, 'amountMinor'> & Partial<Pick<Expense, 'taxMinor' | 'splits'>>;

export const isBuiltInCategory = (category: string): category is ExpenseCategory =>
  EXPENSE_CATEGORIES.some(builtIn => builtIn === category);

export const categoriesOf = (business: Pick<Business, 'expenseCategories'>): string[] => [
  ...EXPENSE_CATEGORIES,
  ...business.expenseCategories,
];

/** A refund counts against everything that a purchase counts for. */
export const signedAmountOf = (expense: Pick<Expense, 'amountMinor' | 'isRefund'>) =>
  expense.isRefund ? -expense.amountMinor : expense.amountMinor;

/** The rules between an expense's fields, which hold for a new one and after every change. */
export function checkExpense({ amountMinor, taxMinor, splits = [] }: Amounts): void {
  if ((taxMinor ?? 0) > amountMinor) {
    throw invalid('taxMinor', 'expenses.rules.taxAboveTotal');
  }
  const excess = sumOf(splits, split => split.amountMinor) - amountMinor;
  if (excess > 0) {
    throw invalid('splits', { key: 'expenses.rules.splitsAboveTotal', amounts: { excess } });
  }
}
