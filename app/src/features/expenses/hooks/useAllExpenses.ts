import {
  EXPENSE_STATE_NAMES,
  expenseTotalsOf,
  oncePer,
  sortBy,
  type Expense,
} from '@vanclerk/core';
import { useCollection, type Collection } from '../../../services/workspace';
import { chartColors } from '../../../theme';
import { expensesByMonth, expensesByState, newestExpenses } from '../indexes';

/** After a change, only the group that it touched is summed again. */
const totalsOf = oncePer(expenseTotalsOf);

const MONTHS_RANKED = 12;

function rankedCategories(byMonth: ReadonlyMap<string, readonly Expense[]>): string[] {
  const latest = sortBy([...byMonth], ([month]) => month).slice(-MONTHS_RANKED);
  const { byCategory } = expenseTotalsOf(latest.flatMap(([, ofMonth]) => ofMonth));
  return sortBy([...byCategory], ([, sum]) => -sum.totalMinor).map(([category]) => category);
}

const arrange = oncePer((expenses: Collection<Expense>) => {
  const byMonth = expenses.grouped(expensesByMonth);
  const ranked = rankedCategories(byMonth);
  return {
    newestFirst: expenses.listed(newestExpenses),
    byMonth,
    open: EXPENSE_STATE_NAMES.map(state => ({
      state,
      ...totalsOf(expenses.listed(expensesByState, state)),
    })).filter(({ count }) => count > 0),
    /** By its rank over the last year, so that a category keeps its colour from month to month. */
    colorOf: (category: string): string =>
      chartColors.series[ranked.indexOf(category)] ?? chartColors.rest,
  };
});

/** The member's expenses, sorted and summed once after each change, however many screens show them. */
export const useAllExpenses = () => arrange(useCollection('expenses'));
