import { sumOf } from '@vanclerk/core';

/** 0 for no items. */
export const meanOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  sumOf(items, valueOf) / (items.length || 1);

/** The lower one, of an even number of values. */
export function median(values: number[]): number | undefined {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}
