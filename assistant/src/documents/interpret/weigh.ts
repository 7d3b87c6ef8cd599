import { sumOf } from '@vanclerk/core';
import type { Span } from './layout/span';

/** A possible value of a field. It has no spans if it was worked out and isn't printed. */
export interface Candidate<Value> {
  value: Value;
  spans: Span[];
  score: number;
}

/** Adds up the signs' weights. A sign holds by a share from 0 to 1, or plainly or not at all. */
export const weigh = <Sign extends string>(
  weights: Record<Sign, number>,
  signs: Record<Sign, number | boolean>,
) => sumOf(Object.keys(weights) as Sign[], sign => weights[sign] * (Number(signs[sign]) || 0));

export const share = (value: number) => Math.max(0, Math.min(1, value)) || 0;

export const highest = <Item>(items: Item[], valueOf: (item: Item) => number) =>
  items.reduce((most, item) => Math.max(most, valueOf(item)), 0);

export function distinct<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] {
  const seen = new Set<unknown>();
  return items.filter(item => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

/** Likeliest first, and each value once. */
export const ranked = <Item extends Candidate<unknown>>(candidates: Item[]) =>
  distinct(
    candidates.toSorted((a, b) => b.score - a.score),
    candidate => candidate.value,
  );
