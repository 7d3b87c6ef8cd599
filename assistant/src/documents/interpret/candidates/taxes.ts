import { sumOf } from '@vanclerk/core';
import { distinct } from '../weigh';
import { above } from '../layout/neighbours';
import { USUAL_TAX_PERCENTS } from '../words/countries';
import { byRow, signed, type Amount } from './amounts';
import { isTaxOn, percentsIn, taxProvenIn, type TaxLine } from './taxRates';

/** Some of the tax lines, which together may be all of the document's tax. */
export interface TaxSum {
  lines: TaxLine[];
  value: number;
}

const MOST_LINES = 7;

/** A tax on a row of its own: so captioned, or the printed rate's share of a sum near it. */
function standingAlone(tax: Amount, near: Amount[]): TaxLine[] {
  const caption = tax.isHeading ? `${above(tax)?.text ?? ''} ${tax.row.text}` : tax.row.text;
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

/** With no word or rate to go by: a net, a usual tax on it and their sum, one after another. */
function betweenNetAndTotal(tax: Amount, net?: Amount, total?: Amount): TaxLine[] {
  if (!net || tax.role || net.value + tax.value !== total?.value || tax.value < 100) {
    return [];
  }
  const percent = USUAL_TAX_PERCENTS.find(rate => isTaxOn(net.value, rate, tax.value));
  return percent && tax.value % 50 !== 0 ? [{ tax, percent, net: net.value }] : [];
}

export function findTaxLines(amounts: Amount[]): TaxLine[] {
  const proven = new Map(
    [...byRow(amounts)].map(([row, inRow]) => [row, taxProvenIn(row, inRow.slice(-8))]),
  );
  const lines = amounts.flatMap((amount, index) => {
    const inRow = proven.get(amount.row);
    if (inRow) {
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
