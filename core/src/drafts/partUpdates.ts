import { addQuantities, divide, sumOf } from '../money/arithmetic';
import { partMatcher, stockAfter } from '../parts';
import type { Expense, Part } from '../records/collections';
import type { ExpenseLine } from '../records/expense';

export interface PartUpdate {
  part: Part;
  changes: Partial<Pick<Part, 'unitCostMinor' | 'stockQty'>>;
}

type Purchase = Pick<Expense, 'lines' | 'isRefund' | 'originalCurrency'>;

function changesOf(part: Part, { lines, isRefund, originalCurrency }: Purchase) {
  // A credit note's lines may be printed with or without their minus.
  const isReturned = (line: ExpenseLine) => isRefund || line.qty < 0 || line.totalMinor < 0;
  const moved = lines.map(line => Math.abs(line.qty) * (isReturned(line) ? -1 : 1));
  const stockQty = stockAfter(part, addQuantities(...moved));

  // By the lines' totals, which have any discount in them.
  const bought = lines.filter(line => !isReturned(line) && line.qty > 0 && line.totalMinor > 0);
  const unitCostMinor =
    bought.length > 0 && !originalCurrency
      ? divide(
          sumOf(bought, line => line.totalMinor),
          addQuantities(...bought.map(line => line.qty)),
        )
      : part.unitCostMinor;

  return {
    ...(stockQty !== part.stockQty && { stockQty }),
    ...(unitCostMinor !== part.unitCostMinor && { unitCostMinor }),
  };
}

/** What a document's lines would change on the parts that they name by SKU or barcode. */
export function partUpdatesOf(purchase: Purchase, parts: readonly Part[]): PartUpdate[] {
  const partOf = partMatcher(purchase.lines.some(line => line.sku) ? parts : []);
  const named = new Map<Part, ExpenseLine[]>();
  for (const line of purchase.lines) {
    const part = partOf(line.sku);
    if (part) {
      named.set(part, [...(named.get(part) ?? []), line]);
    }
  }
  return [...named]
    .map(([part, lines]) => ({ part, changes: changesOf(part, { ...purchase, lines }) }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
}
