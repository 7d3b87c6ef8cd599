import type { PricedLine } from '@vanclerk/core';

/** A field that is empty or half typed counts as zero in the live totals. */
export const orZero = (typed: number | null) => (typed && Number.isFinite(typed) ? typed : 0);

export const figuresOf = ({ qty, unitPriceMinor }: PricedLine): PricedLine => ({
  qty: orZero(qty),
  unitPriceMinor: orZero(unitPriceMinor),
});
