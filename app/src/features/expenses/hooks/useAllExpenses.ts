import {
  EXPENSE_STATE_NAMES,
  expensesByMonth,
  expenseTotalsOf,
  filterExpenses,
  newestExpensesFirst,
  sortBy,
  type Expense,
} from '@vanclerk/core';
import { useCollection } from '../../../services/workspace';
import { chartColors } from '../../../theme';

function arrange(all: readonly Expense[]) {
  const newestFirst = newestExpensesFirst(all);
  const ranked = sortBy([...expenseTotalsOf(all).byCategory], ([, sum]) => -sum.totalMinor);
  const colors = new Map(ranked.map(([category], rank) => [category, chartColors.series[rank]]));
  return {
    newestFirst,
    byMonth: expensesByMonth(newestFirst),
    open: EXPENSE_STATE_NAMES.map(state => ({
      state,
      ...expenseTotalsOf(filterExpenses(all, { state })),
    })).filter(({ count }) => count > 0),
    /** By its rank over all time, so that a category keeps its colour from month to month. */
    colorOf: (category: string): string => colors.get(category) ?? chartColors.rest,
  };
}

const arranged = new WeakMap<readonly Expense[], ReturnType<typeof arrange>>();

/** The member's expenses, sorted and summed once after each change, however many screens show them. */
export function useAllExpenses() {
  const { all } = useCollection('expenses');
  const result = arranged.get(all) ?? arrange(all);
  arranged.set(all, result);
  return result;
}
