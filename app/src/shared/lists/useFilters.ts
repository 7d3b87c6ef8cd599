import { useMemo } from 'react';

export interface ListFilter<Item> {
  value: string;
  label: string;
  test(item: Item): boolean;
}

/** The items that the chosen filter lets through, and a pill with a count for each filter. */
export function useFilters<Item>(
  items: readonly Item[],
  filters: readonly ListFilter<Item>[],
  chosen: string | undefined,
) {
  const groups = useMemo(() => {
    const all = filters.map(filter => ({ ...filter, items: [] as Item[] }));
    // In one pass: fetching a record from memory takes longer than all its tests.
    items.forEach(item => all.forEach(group => group.test(item) && group.items.push(item)));
    return all;
  }, [items, filters]);
  const current = groups.find(({ value }) => value === chosen) ?? groups[0];
  return {
    value: current?.value ?? '',
    shown: current?.items ?? items,
    pills: groups.map(({ value, label, items: own }) => ({ value, label, count: own.length })),
  };
}
