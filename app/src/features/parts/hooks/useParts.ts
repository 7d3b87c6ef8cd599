import { barcodeSpellings, fold, sortBy, stockAfter, type Part } from '@vanclerk/core';
import { useMemo } from 'react';
import { changing, useCollection, type Collection, type Effect } from '../../../services/workspace';

const sortKeys = new WeakMap<Part, string>();

/** Sizes sort as numbers: "Pipe 8 mm" comes before "Pipe 15 mm". */
function sortKeyOf(part: Part): string {
  const key =
    sortKeys.get(part) ?? fold(part.name).replace(/\d+/g, digits => digits.padStart(8, '0'));
  sortKeys.set(part, key);
  return key;
}

export function usePartsByName(): readonly Part[] {
  const { all } = useCollection('parts');
  return useMemo(() => sortBy(all, sortKeyOf), [all]);
}

export const partWithBarcode = (parts: Collection<Part>, code: string): Part | undefined =>
  barcodeSpellings(code).flatMap(spelling => parts.where('barcode', spelling))[0];

/** The `also` of a write that makes the server change a part's stock. */
export function stockEffects(
  part: Pick<Part, 'id' | 'stockQty'> | undefined,
  change: number,
): Effect[] {
  if (!part || part.stockQty === null) {
    return [];
  }
  return [changing('parts', part.id, { stockQty: stockAfter(part, change) })];
}
