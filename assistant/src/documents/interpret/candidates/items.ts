import { LIMITS, sumOf } from '@vanclerk/core';
import type { Row } from '../layout/span';
import { countLetters } from '../words/spelling';
import { byRow, signed, withRole, type Amount } from './amounts';
import { explain, numeralsOf, type Pricing } from './quantities';
import { captionOf, isWorded, type Role } from './roles';
import type { TableHeading } from './table';
import type { TaxLine } from './taxes';

/** A row that charges for something. */
export interface Item {
  total: Amount;
  pricing?: Pricing;
}

const LAST_COLUMN = 1.5;
const SUMS: (Role | null)[] = ['grandTotal', 'total', 'due', 'subtotal', 'net', 'carried'];
const PAYMENTS: (Role | null)[] = ['cash', 'card', 'paid', 'change'];
const CHARGES: (Role | null)[] = [null, 'discount', 'surcharge', 'account'];

/** "2 x 1,29" or "0.456 kg @ 2.99", on a row of its own above or below the item's. */
const isWorking = (row: Row) =>
  countLetters(row.text) <= 12 &&
  /\d.{0,6}(?:[@*×]|(?<!\p{L})x) {0,2}\D{0,4}\d+[.,]\d\d/iu.test(row.text);

/** Rows without a price are mere notes if the others add up without them. */
function withoutNotes(items: Item[], amounts: Amount[]): Item[] {
  const addsUp = (some: Item[]) => {
    const sum = Math.abs(sumOf(some, item => signed(item.total)));
    return some.length > 1 && amounts.some(amount => amount.value === sum);
  };
  const priced = items.filter(item => item.pricing);
  return !addsUp(items) && addsUp(priced) ? priced : items;
}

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
    const meritOf = (item: Item) =>
      (item.pricing?.score ?? 0) + (item.total === total ? LAST_COLUMN : 0);
    // A column of tax rates or amounts may follow that of the totals.
    const readings = inRow
      .slice(-3)
      .reverse()
      .map(amount => ({
        total: amount,
        pricing: explain(amount.value, numeralsOf(row, amount.start), qtyColumn),
      }));
    const [priced] = readings
      .filter(({ pricing }, index) =>
        index === 0 ? pricing : pricing?.qtyAt && pricing.price.decimals > 1,
      )
      .sort((a, b) => meritOf(b) - meritOf(a));
    // "Card reader" and "round bar" are goods if they have a quantity and a price.
    const isGoods =
      priced?.pricing?.qtyAt && inRow.length > 1 && total.clarity < 1 && !taxRows.has(row);
    const role = total.isHeading || total.clarity < 0.6 || isGoods ? null : total.role;
    const isProven = !!priced?.pricing?.qtyAt && CHARGES.includes(role);
    const isTaxRow = taxRows.has(row) && (!isProven || countLetters(row.text) < 6);
    const isRunningSum =
      Math.abs(sum) === total.value && (items.length > 1 || !!heading) && !isProven;
    const isStripOfSums =
      !isWorded(row.text) &&
      items.length > 0 &&
      captionOf(row.previous?.text ?? '').clarity > 0.6 &&
      withRole(inRow, 'grandTotal', 'due', 'tax', 'taxTotal').length > 0;
    if (
      isStripOfSums ||
      SUMS.includes(role) ||
      PAYMENTS.includes(role) ||
      isTaxRow ||
      isRunningSum
    ) {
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
  return withoutNotes(
    items.filter(item => item.total.value > 0),
    amounts,
  );
}
