import { addQuantities } from '../money/arithmetic';
import type { Part } from '../records/collections';

export type StockState = 'untracked' | 'in_stock' | 'low' | 'out';

export function stockStateOf(part: Pick<Part, 'stockQty' | 'lowStockQty'>): StockState {
  if (part.stockQty === null) {
    return 'untracked';
  }
  if (part.stockQty <= 0) {
    return 'out';
  }
  return part.stockQty < (part.lowStockQty ?? 0) ? 'low' : 'in_stock';
}

/** A negative change is stock that was used. Stock that isn't tracked stays so. */
export const stockAfter = ({ stockQty }: Pick<Part, 'stockQty'>, change: number) =>
  stockQty === null ? null : addQuantities(stockQty, change);

export const needsPrice = (part: Pick<Part, 'unitPriceMinor'>) => part.unitPriceMinor === null;
