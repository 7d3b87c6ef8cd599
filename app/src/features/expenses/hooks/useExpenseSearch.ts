import { onlineManager, useQuery } from '@tanstack/react-query';
import { currencyExponent, jobIdsOf, toMajor, type Expense } from '@vanclerk/core';
import { useEffect, useMemo, useState } from 'react';
import { useCollection, useSend } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useSearch } from '../../../shared/hooks/useSearch';
import { useCategories } from './useCategories';

const TYPING_PAUSE_MS = 250;
const SHORTEST_ONLINE_SEARCH = 3;

const finishesWord = (query: string, earlier: string) =>
  query.startsWith(earlier) && !/\s/.test(query.slice(earlier.length));

/** The expenses whose receipt has the words. Only the server has those. */
function useReceiptMatches(query: string) {
  const send = useSend();
  const [paused, setPaused] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useQuery({
    queryKey: ['expense-matches', query],
    queryFn: () =>
      send<{ ids: string[] }>({ path: `/expenses/matches?search=${encodeURIComponent(query)}` }),
    enabled: query === paused && query.length >= SHORTEST_ONLINE_SEARCH,
    // While a word is being finished, what its beginning found stays in view.
    placeholderData: (shown, earlier) =>
      onlineManager.isOnline() && finishesWord(query, String(earlier?.queryKey[1]))
        ? shown
        : undefined,
  }).data?.ids;
}

/** Searches vendor, number, amount, category, job, notes and items, and online the receipt's words too. */
export function useExpenseSearch(expenses: readonly Expense[]) {
  const format = useFormat();
  const jobs = useCollection('jobs');
  const { options } = useCategories();

  const wordsOf = useMemo(() => {
    const labels = new Map(options.map(({ value, label }) => [value, label]));
    const decimals = currencyExponent(format.currency);
    return (expense: Expense) => [
      expense.vendor,
      expense.number,
      expense.notes,
      labels.get(expense.category) ?? expense.category,
      toMajor(expense.amountMinor, format.currency)
        .toFixed(decimals)
        .replace('.', format.decimalMark),
      ...jobIdsOf(expense).flatMap(id => [jobs.get(id)?.number, jobs.get(id)?.title]),
      ...expense.lines.flatMap(line => [line.sku, line.description]),
    ];
  }, [format, jobs, options]);

  const { query, setQuery, found: foundHere } = useSearch(expenses, wordsOf);
  const wanted = query.trim();
  const idsOnReceipts = useReceiptMatches(wanted);

  const found = useMemo(() => {
    // An amount may be typed with its sign or its thousands marks.
    const amountMinor = Math.abs(format.parseAmount(wanted) ?? 0);
    if (!amountMinor && !idsOnReceipts?.length) {
      return foundHere;
    }
    const ids = new Set([...foundHere.map(({ id }) => id), ...(idsOnReceipts ?? [])]);
    return expenses.filter(expense => expense.amountMinor === amountMinor || ids.has(expense.id));
  }, [expenses, format, foundHere, idsOnReceipts, wanted]);

  return { query, setQuery, found, isSearching: wanted !== '' };
}
