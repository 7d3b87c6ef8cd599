import { addMonths, expenseTotalsOf, monthOf, sortBy, type CalendarMonth } from '@vanclerk/core';
import { useMemo } from 'react';
import { useToday } from '../../../services/workspace';
import { useAllExpenses } from './useAllExpenses';
import { useCategories } from './useCategories';

const MONTHS_CHARTED = 6;

const indexOf = (month: CalendarMonth) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));

/** A month's totals, and those of the half year that it lies in. */
export function useMonthOverview(month: CalendarMonth) {
  const { byMonth, colorOf } = useAllExpenses();
  const { labelOf } = useCategories();
  const thisMonth = monthOf(useToday());

  return useMemo(() => {
    function summaryOf(one: CalendarMonth) {
      const totals = expenseTotalsOf(byMonth.get(one) ?? []);
      const categories = [...totals.byCategory].map(([category, sum]) => ({
        ...sum,
        category,
        label: labelOf(category),
        color: colorOf(category),
      }));
      return { ...totals, month: one, categories: sortBy(categories, sum => -sum.totalMinor) };
    }
    // The chart moves by whole half years, so that tapping a bar doesn't move the bars.
    const halvesBack = Math.floor((indexOf(thisMonth) - indexOf(month)) / MONTHS_CHARTED);
    const first = addMonths(thisMonth, 1 - MONTHS_CHARTED * (halvesBack + 1));
    return {
      ...summaryOf(month),
      isRunning: month === thisMonth,
      isLatestHalf: halvesBack === 0,
      charted: Array.from({ length: MONTHS_CHARTED }, (_, at) => summaryOf(addMonths(first, at))),
    };
  }, [byMonth, colorOf, labelOf, month, thisMonth]);
}

export type MonthOverview = ReturnType<typeof useMonthOverview>;
