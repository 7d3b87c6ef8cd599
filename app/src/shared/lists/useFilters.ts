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
  const groups = useMemo(
    () => filters.map(({ test, ...pill }) => ({ ...pill, items: items.filter(test) })),
    [items, filters],
  );
  const current = groups.find(({ value }) => value === chosen) ?? groups[0];
  return {
    value: current?.value ?? '',
    shown: current?.items ?? items,
    pills: groups.map(({ items: own, ...pill }) => ({ ...pill, count: own.length })),
  };
}
