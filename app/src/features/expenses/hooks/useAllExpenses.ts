import {
  EXPENSE_STATE_NAMES,
  expensesByMonth,
  expenseTotalsOf,
  filterExpenses,
  newestExpensesFirst,
  oncePer,
  sortBy,
  type Expense,
} from '@vanclerk/core';
import { useCollection } from '../../../services/workspace';
import { chartColors } from '../../../theme';

const arrange = oncePer((all: readonly Expense[]) => {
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
});

/** The member's expenses, sorted and summed once after each change, however many screens show them. */
export const useAllExpenses = () => arrange(useCollection('expenses').all);
