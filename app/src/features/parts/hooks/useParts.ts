import { barcodeSpellings, fold, stockAfter, type Part } from '@vanclerk/core';
import { changing, defineIndex, type Collection, type Effect } from '../../../services/workspace';

/** Sizes sort as numbers: "Pipe 8 mm" comes before "Pipe 15 mm". */
export const partsByName = defineIndex('parts', {
  sortKeyOf: ({ name }) => fold(name).replace(/\d+/g, digits => digits.padStart(8, '0')),
});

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
