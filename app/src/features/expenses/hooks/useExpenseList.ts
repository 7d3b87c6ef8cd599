import {
  expenseTotalsOf,
  filterExpenses,
  sortBy,
  type DateRange,
  type ExpenseFilter,
  type ExpenseState,
} from '@vanclerk/core';
import { useMemo, useState } from 'react';
import { isSameRange, monthOfRange, monthsFrom } from '../periods';
import { useAllExpenses } from './useAllExpenses';
import { useExpenseSearch } from './useExpenseSearch';

const ALL_TIME: DateRange = { from: undefined, to: undefined };
const AFTER_ANY_DATE = '9';

interface Start {
  month?: string;
  state?: ExpenseState;
  category?: string;
}

/** The expenses that a list shows, with its search and its filters. A new month moves the period. */
export function useExpenseList({ month, state, category: firstCategory }: Start) {
  const usualRange = month ? monthsFrom(month) : ALL_TIME;
  const [filter, setFilter] = useState<ExpenseFilter>({ ...usualRange, state });
  const [category, setCategory] = useState(firstCategory ?? null);
  const [shownMonth, setShownMonth] = useState(month);
  const change = (changes: ExpenseFilter) => setFilter(current => ({ ...current, ...changes }));
  if (month !== shownMonth) {
    setShownMonth(month);
    change(usualRange);
  }

  const { newestFirst, byMonth } = useAllExpenses();
  const { found, isSearching, query, setQuery } = useExpenseSearch(newestFirst);

  const shown = useMemo(() => {
    const ofMonth = !isSearching && byMonth.get(monthOfRange(filter) ?? '');
    const ofAnyCategory = filterExpenses(ofMonth || found, filter);
    const totals = expenseTotalsOf(ofAnyCategory);
    const items = category ? ofAnyCategory.filter(one => one.category === category) : ofAnyCategory;
    return {
      items:
        filter.state === 'unpaid' ? sortBy(items, one => one.dueDate ?? AFTER_ANY_DATE) : items,
      totals,
      totalMinor: (category ? totals.byCategory.get(category) : totals)?.totalMinor ?? 0,
    };
  }, [found, isSearching, byMonth, filter, category]);

  const { jobId, memberId } = filter;
  const chosen = [!isSameRange(filter, usualRange), filter.state, jobId, memberId];
  function lookEverywhere() {
    setFilter(ALL_TIME);
    setCategory(null);
  }
  return {
    ...shown,
    query,
    setQuery,
    category,
    setCategory,
    filter,
    change,
    filterCount: chosen.filter(Boolean).length,
    resetFilter: () => setFilter(usualRange),
    isSearching,
    hasAny: newestFirst.length > 0,
    /** What the search finds beyond the period and the filters. */
    foundElsewhere: isSearching ? found.length - shown.items.length : 0,
    lookEverywhere,
  };
}

export type ExpenseListState = ReturnType<typeof useExpenseList>;
