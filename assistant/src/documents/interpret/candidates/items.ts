import { LIMITS } from '@vanclerk/core';
import type { Row } from '../layout/span';
import { countLetters } from '../words/spelling';
import { byRow, signed, type Amount } from './amounts';
import { explain, numeralsOf, type Pricing } from './quantities';
import type { Role } from './roles';
import type { TableHeading } from './table';
import type { TaxLine } from './taxes';

/** A row that charges for something. */
export interface Item {
  total: Amount;
  pricing?: Pricing;
}

const SUMS: (Role | null)[] = ['grandTotal', 'total', 'due', 'subtotal', 'net', 'carried'];
const PAYMENTS: (Role | null)[] = ['cash', 'card', 'paid', 'change'];
const CHARGES: (Role | null)[] = [null, 'discount', 'surcharge', 'account'];

/** "2 x 1,29" or "0.456 kg @ 2.99", on a row of its own above or below the item's. */
const isWorking = (row: Row) =>
  countLetters(row.text) <= 12 &&
  /\d.{0,6}(?:[@*×]|(?<!\p{L})x) {0,2}\D{0,4}\d+[.,]\d\d/iu.test(row.text);

/** The rows from the table's heading, or from the first amount, down to the first sum. */
export function findItems(amounts: Amount[], taxLines: TaxLine[], heading?: TableHeading): Item[] {
  const taxRows = new Set(taxLines.map(line => line.tax.row));
  const qtyColumn = heading?.columns.qty;
  const items: Item[] = [];
  let sum = 0;
  let isClosed = false;
  for (const [row, inRow] of byRow(amounts)) {
    const total = inRow.at(-1);
    if (!total || row.index < (heading?.row.index ?? 0) || items.length === LIMITS.lines) {
      continue;
    }
    // A column of tax rates or amounts may follow that of the totals.
    const [priced] = inRow
      .slice(-2)
      .reverse()
      .map(amount => ({
        total: amount,
        pricing: explain(amount.value, numeralsOf(row, amount.start), qtyColumn),
      }))
      .filter(({ pricing }, index) => (index === 0 ? pricing : pricing?.qtyAt));
    const role = total.isHeading || total.clarity < 0.6 ? null : total.role;
    const isProven = !!priced?.pricing?.qtyAt && CHARGES.includes(role);
    const isTaxRow = taxRows.has(row) && (!isProven || countLetters(row.text) < 6);
    const isRunningSum =
      Math.abs(sum) === total.value && (items.length > 1 || !!heading) && !isProven;
    if (SUMS.includes(role) || PAYMENTS.includes(role) || isTaxRow || isRunningSum) {
      isClosed = items.length > 0;
    } else if (
      isClosed ? isProven && heading : CHARGES.includes(role) && (priced || !isWorking(row))
    ) {
      const [pricing] = [row.next, row.previous]
        .flatMap(near => (near && isWorking(near) ? [explain(total.value, numeralsOf(near))] : []))
        .filter(working => working?.qtyAt);
      const item = priced ?? { total, pricing };
      items.push(item);
      sum += signed(item.total);
      isClosed = false;
    }
  }
  return items.filter(item => item.total.value > 0);
}
