import { sumOf } from '@vanclerk/core';
import { distinct } from '../evidence/weigh';
import { above, rowsNear } from '../layout/neighbours';
import { spanOf, type Row } from '../layout/span';
import { findAmountLabels } from '../words/amountLabels';
import { USUAL_TAX_PERCENTS } from '../words/countries';
import { hasKind } from '../words/lexicon';
import { byRow, signed, withRole, type Amount } from './amounts';

/** A tax as one row prints it. */
export interface TaxLine {
  tax: Amount;
  percent: number | null;
  /** What it was charged on, where a printed amount bears the rate out. */
  net: number | null;
}

/** Some of the tax lines, which together may be all of the document's tax. */
export interface TaxSum {
  lines: TaxLine[];
  value: number;
}

const HIGHEST_PERCENT = 28;
const MOST_LINES = 7;

const numbersIn = (text: string, shape: RegExp) =>
  [...text.matchAll(shape)].map(([number]) => Number(number.replace(',', '.').replace(' ', '')));

const percentsIn = (text: string) =>
  numbersIn(text, /(?<![\d.,])\d\d?(?:[.,] ?\d{1,4})?(?= ?%)/g).filter(
    percent => percent > 0 && percent <= HIGHEST_PERCENT,
  );

/** Tills round each line's tax, so a cent or so is allowed. */
export const isTaxOn = (net: number, percent: number, tax: number) =>
  tax > 0 && Math.abs((net * percent) / 100 - tax) <= 1.2 + tax / 5000;

const isUnderTaxHeading = (row: Row) =>
  [row, ...rowsNear(row, 'previous', 4)].some(({ text }) =>
    hasKind(findAmountLabels(text), 'tax', 'taxTotal'),
  );

/** A tax that can't be read is still the gap between its row's net and gross. */
function lostBetween([first, second]: Amount[], [percent]: number[]): TaxLine[] {
  if (!first || !second || !percent) {
    return [];
  }
  const [net, value] = [Math.min(first.value, second.value), Math.abs(second.value - first.value)];
  return isTaxOn(net, percent, value)
    ? [{ tax: { ...second, ...spanOf(first.row), value }, percent, net }]
    : [];
}

/** A row of a tax table proves itself: one amount is the rate's share of another. */
function provenInRow(row: Row, amounts: Amount[]): TaxLine[] {
  if (amounts.length < 2) {
    return [];
  }
  const isHeaded = isUnderTaxHeading(row);
  const printed = percentsIn(row.text);
  const bare = numbersIn(row.text, /\d+(?:[.,]\d+)?/g).filter(n => USUAL_TAX_PERCENTS.includes(n));
  const isRate = (amount: Amount, index: number) =>
    amounts.length > 2 &&
    index < amounts.length - 1 &&
    bare.length === 1 &&
    bare[0] === amount.value / 100 &&
    printed.length === 0;
  const values = amounts.map(amount => amount.value);
  const rateValue = amounts.find(isRate)?.value;
  const lines = amounts.flatMap(tax =>
    values
      .filter(value => value > tax.value * 3)
      .flatMap(value => [value, value - tax.value])
      .flatMap(net => {
        const isBesideTotal =
          amounts.length === 2 &&
          !values.includes(net) &&
          tax.value > 200 &&
          withRole([tax], 'total', 'grandTotal').length > 0;
        const isWhole = values.includes(net) && values.includes(net + tax.value);
        const percent = [
          ...printed,
          ...bare,
          ...(isWhole || tax.role === 'tax' || isBesideTotal ? USUAL_TAX_PERCENTS : []),
        ].find(rate => isTaxOn(net, rate, tax.value));
        const isProven =
          percent && ((isWhole && printed.includes(percent)) || isBesideTotal || isHeaded);
        const usesRateAsAmount = [net, net + tax.value, tax.value].includes(rateValue ?? -1);
        const merit =
          3 * Number(isWhole) + Number(values.includes(net)) - 2 * Number(usesRateAsAmount);
        return isProven ? [{ tax, percent, net, merit }] : [];
      }),
  );
  return lines.length > 0
    ? lines.sort((a, b) => b.merit - a.merit).slice(0, 1)
    : lostBetween(amounts, isHeaded ? printed : []);
}

/** A tax on a row of its own: so captioned, or the printed rate's share of a sum near it. */
function standingAlone(tax: Amount, near: Amount[]): TaxLine[] {
  const caption = tax.isHeading ? `${above(tax)?.text} ${tax.row.text}` : tax.row.text;
  const percent =
    percentsIn(tax.row.text.slice(0, tax.start)).at(-1) ?? percentsIn(caption)[0] ?? null;
  const values = near.map(amount => amount.value);
  const net =
    [...values, ...values.map(value => value - tax.value)].find(
      value => percent && isTaxOn(value, percent, tax.value),
    ) ?? null;
  const isCaptioned =
    (tax.role === 'tax' || tax.role === 'taxTotal') && tax.clarity > (percent ? 0.1 : 0.4);
  // Local sales taxes have odd rates, which no discount or surcharge has.
  const isUsual = USUAL_TAX_PERCENTS.includes(percent ?? 0) || !Number.isInteger(percent);
  const isAdded = net !== null && values.includes(net) && values.includes(net + tax.value);
  return isCaptioned || (isAdded && !tax.role && isUsual) ? [{ tax, percent, net }] : [];
}

/** With no word and no rate to go by: three amounts in a row that are net, a usual tax, and their sum. */
function betweenNetAndTotal(tax: Amount, net?: Amount, total?: Amount): TaxLine[] {
  if (!net || tax.role || net.value + tax.value !== total?.value || tax.value < 100) {
    return [];
  }
  const percent = USUAL_TAX_PERCENTS.find(rate => isTaxOn(net.value, rate, tax.value));
  return percent && tax.value % 50 !== 0 ? [{ tax, percent, net: net.value }] : [];
}

export function findTaxLines(amounts: Amount[]): TaxLine[] {
  const proven = new Map(
    [...byRow(amounts)].map(([row, inRow]) => [row, provenInRow(row, inRow.slice(-8))]),
  );
  const lines = amounts.flatMap((amount, index) => {
    const inRow = proven.get(amount.row) ?? [];
    if (inRow.length > 0) {
      return amounts[index - 1]?.row === amount.row ? [] : inRow;
    }
    return standingAlone(amount, amounts.slice(Math.max(0, index - 8), index + 6));
  });
  return lines.length > 0
    ? lines
    : amounts.flatMap((amount, index) =>
        betweenNetAndTotal(amount, amounts[index - 1], amounts[index + 1]),
      );
}

/** Taxes are printed twice, by rate and in all, so every selection of them is a candidate. */
export function taxSumsOf(all: TaxLine[]): TaxSum[] {
  const detailOf = (line: TaxLine) => Number(line.net !== null) + Number(line.percent !== null);
  const charged = all.filter(line => line.tax.value > 0).slice(-3 * MOST_LINES);
  // A state and its city may charge the same.
  const hasTwinAbove = ({ tax }: TaxLine) =>
    charged.some(other => other.tax.value === tax.value && other.tax.row === tax.row.previous);
  return distinct(
    charged.toReversed().sort((a, b) => detailOf(b) - detailOf(a)),
    line => (hasTwinAbove(line) ? -line.tax.value : line.tax.value),
  )
    .slice(0, MOST_LINES)
    .sort((a, b) => a.tax.row.index - b.tax.row.index)
    .reduce<TaxLine[][]>((sets, line) => [...sets, ...sets.map(set => [...set, line])], [[]])
    .map(lines => ({
      lines,
      value: Math.abs(sumOf(lines, ({ tax, net }) => (net === null ? tax.value : signed(tax)))),
    }))
    .filter(
      ({ lines, value }) =>
        value > 0 &&
        !(
          lines.length > 2 &&
          lines.some(line => line.tax.value * 2 === value && line.percent === null)
        ),
    );
}
