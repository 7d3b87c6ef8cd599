import { LIMITS, sumOf } from '@vanclerk/core';
import type { Row } from '../layout/span';
import { USUAL_TAX_PERCENTS } from '../words/countries';
import { countLetters } from '../words/spelling';
import { byRow, signed, withRole, type Amount } from './amounts';
import { pricingOf, numeralsOf, type Pricing } from './quantities';
import { captionOf, isWorded, type Role } from './captions';
import type { TableHeading } from './table';
import { isTaxOn, type TaxLine } from './taxRates';

/** A row that charges for something. */
export interface Item {
  total: Amount;
  pricing?: Pricing;
}

const LAST_COLUMN = 1.5;
const SUMS: Role[] = ['grandTotal', 'total', 'due', 'subtotal', 'net', 'carried'];
const ENDINGS: (Role | null)[] = [...SUMS, 'cash', 'card', 'paid', 'change'];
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

/** The total is a row's last amount, unless columns of tax rates or amounts follow it. */
function pricedItemIn(inRow: Amount[], heading?: TableHeading): Item | undefined {
  const [last, ...earlier] = inRow
    .slice(-3)
    .reverse()
    .map(total => ({
      total,
      pricing: pricingOf(total.value, numeralsOf(total.row, total.start), heading?.columns.qty),
    }));
  const proven = earlier.filter(({ pricing }) => pricing?.qtyAt && pricing.price.decimals > 1);
  const taxed = proven.find(({ total }) =>
    USUAL_TAX_PERCENTS.some(
      rate => heading?.columns.tax && isTaxOn(total.value, rate, last?.total.value ?? 0),
    ),
  );
  const meritOf = (item: Item) => (item.pricing?.score ?? 0) + (item === last ? LAST_COLUMN : 0);
  return (
    taxed ??
    [...(last?.pricing ? [last] : []), ...proven].sort((a, b) => meritOf(b) - meritOf(a))[0]
  );
}

const workingFor = ({ row, value }: Amount) =>
  [row.next, row.previous]
    .map(near => (near && isWorking(near) ? pricingOf(value, numeralsOf(near)) : undefined))
    .find(pricing => pricing?.qtyAt);

/** Sums side by side, each under its heading. */
const isStripOfSums = (row: Row, inRow: Amount[]) =>
  !isWorded(row.text) &&
  captionOf(row.previous?.text ?? '').clarity > 0.6 &&
  withRole(inRow, 'grandTotal', 'due', 'tax', 'taxTotal').length > 0;

/** The rows from the table's heading, or from the first amount, down to the first sum. */
export function findItems(amounts: Amount[], taxLines: TaxLine[], heading?: TableHeading): Item[] {
  const taxRows = new Set(taxLines.map(line => line.tax.row));
  const items: Item[] = [];
  let sum = 0;
  let isClosed = false;
  for (const [row, inRow] of byRow(amounts)) {
    const last = inRow.at(-1);
    if (!last || row.index < (heading?.row.index ?? 0) || items.length === LIMITS.lines) {
      continue;
    }
    const priced = pricedItemIn(inRow, heading);
    const multiplies = !!priced?.pricing?.qtyAt;
    // "Card reader" and "round bar" are goods if they have a quantity and a price.
    const isGoods = multiplies && inRow.length > 1 && last.clarity < 1 && !taxRows.has(row);
    const role = last.isHeading || last.clarity < 0.6 || isGoods ? null : last.role;
    const isProven = multiplies && CHARGES.includes(role);
    const isTaxRow = taxRows.has(row) && (!isProven || countLetters(row.text) < 6);
    const isRunningSum =
      !isProven && Math.abs(sum) === last.value && (items.length > 1 || !!heading);
    // After the sum of one page or delivery, the table may go on.
    const isItem = isClosed
      ? isProven && heading
      : CHARGES.includes(role) && (priced || !isWorking(row));
    if (
      ENDINGS.includes(role) ||
      isTaxRow ||
      isRunningSum ||
      (items.length > 0 && isStripOfSums(row, inRow))
    ) {
      isClosed = items.length > 0;
    } else if (isItem) {
      const item = priced ?? { total: last, pricing: workingFor(last) };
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
