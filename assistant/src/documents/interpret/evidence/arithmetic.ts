import { sumOf } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { signed, withRole, type Amount } from '../candidates/amounts';
import { taxSumsOf } from '../candidates/taxes';
import { findAmountLabels } from '../words/amountLabels';
import { hasKind } from '../words/lexicon';

/** What the document's other figures say that its total must be. */
export interface Workings {
  netPlusTax: number[];
  cashLessChange: number[];
  /** Cash that was handed over and partly given back. */
  tendered: number[];
  itemSum: number;
  /** Amounts that are the sum of those just above them, each with the first of those. */
  columnSums: { sum: Amount; from: Amount; parts: Amount[] }[];
  /** Totals before and after rounding to the smallest coin. */
  roundings: { from: number; to: number }[];
  /** The purchase's own total, and what is due after a deposit or with an old balance. */
  settlements: { from: number; to: number }[];
}

const LONGEST_SUM = 7;
const SMALLEST_COIN = 5;
const BANKNOTE = 500;

function columnSumsOf(column: Amount[]): Workings['columnSums'] {
  return column.flatMap((sum, index) => {
    const above = column.slice(Math.max(0, index - LONGEST_SUM), index);
    const starts = above.map((from, start) => ({ sum, from, parts: above.slice(start + 1) }));
    const found = starts.findLast(({ from, parts }) => {
      const added = sumOf(parts, signed);
      return added !== 0 && from.value > 0 && Math.abs(signed(from) + added) === sum.value;
    });
    return found && sum.value > 0 ? [found] : [];
  });
}

/** Cash and change: both captioned, or one of them, with the other in its usual place. */
function paymentsOf(column: Amount[]) {
  return column.flatMap((change, index) => {
    const recent = column.slice(Math.max(0, index - 3), index);
    const previous = recent.at(-1);
    const isChange = withRole([change], 'change').length > 0;
    const isUncaptioned =
      previous &&
      (previous.role === 'cash'
        ? !change.role
        : previous.value % BANKNOTE === 0 &&
          [change.row, change.row.next].some(row =>
            hasKind(findAmountLabels(row?.text ?? ''), 'change'),
          )) &&
      recent
        .slice(0, -1)
        .some(({ value }) => value === previous.value - change.value && value !== change.value);
    const given =
      withRole(recent, 'cash', 'paid', 'card').findLast(({ value }) => value > change.value) ??
      previous;
    return (isChange || isUncaptioned) && given && given.value > change.value
      ? [{ given, change }]
      : [];
  });
}

function roundingsOf(column: Amount[]): Workings['roundings'] {
  return column.flatMap((to, index) =>
    column
      .slice(Math.max(0, index - 4), index)
      .filter(from => from.role && to.role && from.value > 10 * SMALLEST_COIN)
      .filter(from => from.value % SMALLEST_COIN !== 0 && to.value % SMALLEST_COIN === 0)
      .filter(from => Math.abs(from.value - to.value) < SMALLEST_COIN)
      .map(from => ({ from: from.value, to: to.value })),
  );
}

/**
 * After a subtotal a deposit is one on bottles or pallets, and part of the price.
 * But where no tax is charged, it is the net that a payment leaves a rest of.
 */
const maySettle = (own: Amount, due: Amount) =>
  own.role === 'net' ? due.role === 'due' && due.value < own.value : own.role !== 'subtotal';

function settlementsOf(amounts: Amount[]): Workings['settlements'] {
  const dues = withRole(amounts, 'due', 'grandTotal', 'total').slice(-6);
  return withRole(amounts, 'account')
    .filter(entry => entry.value > 0)
    .slice(-3)
    .flatMap(entry =>
      dues
        .filter(due => amounts.indexOf(due) > amounts.indexOf(entry))
        .flatMap(due =>
          amounts
            .filter(own => own !== entry && Math.abs(due.value - own.value) === entry.value)
            .filter(own => maySettle(own, due) && Math.abs(own.row.index - entry.row.index) <= 2)
            .map(own => ({ from: own.value, to: due.value })),
        ),
    );
}

export function workingsOf({ amounts, amountRows, items, itemRows, taxLines }: Findings): Workings {
  // Sums run down the right edge, or along a strip under their headings.
  const column = [...amountRows].flatMap(([row, inRow]) =>
    !itemRows.has(row) && new Set(inRow.map(amount => amount.role)).size > 1
      ? inRow
      : inRow.slice(-1),
  );
  const payments = paymentsOf(column);
  const taxes = taxSumsOf(taxLines).slice(0, 7);
  return {
    netPlusTax: withRole(amounts, 'net', 'subtotal')
      .filter(net => !itemRows.has(net.row))
      .slice(-3)
      .flatMap(net =>
        taxes.filter(tax => tax.value < net.value / 3).map(tax => net.value + tax.value),
      ),
    cashLessChange: payments
      .filter(({ given, change }) => change.value > 0 || given.role)
      .map(({ given, change }) => given.value - change.value),
    tendered: payments.filter(({ change }) => change.value > 0).map(({ given }) => given.value),
    itemSum: Math.abs(sumOf(items, item => signed(item.total))),
    columnSums: columnSumsOf(column),
    roundings: roundingsOf(column),
    settlements: settlementsOf(amounts.filter(amount => !itemRows.has(amount.row))),
  };
}
