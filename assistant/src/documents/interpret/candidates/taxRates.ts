import { rowsNear } from '../layout/neighbours';
import { spanOf, type Row } from '../layout/span';
import { findAmountLabels } from '../words/amountLabels';
import { USUAL_TAX_PERCENTS } from '../words/countries';
import { hasKind } from '../words/lexicon';
import { withRole, type Amount } from './amounts';

/** A tax as one row prints it. */
export interface TaxLine {
  tax: Amount;
  percent: number | null;
  /** What it was charged on, where a printed amount bears the rate out. */
  net: number | null;
}

const HIGHEST_PERCENT = 28;
/** In hundredths. A smaller amount fits some usual rate by chance. */
const TELLING_TAX = 200;

const numbersIn = (text: string, shape: RegExp) =>
  [...text.matchAll(shape)].map(([number]) => Number(number.replace(',', '.').replace(' ', '')));

export const percentsIn = (text: string) =>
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
function lostBetween([first, second]: Amount[], [percent]: number[]): TaxLine | undefined {
  if (!first || !second || !percent) {
    return undefined;
  }
  const [net, value] = [Math.min(first.value, second.value), Math.abs(second.value - first.value)];
  return isTaxOn(net, percent, value)
    ? { tax: { ...second, ...spanOf(first.row), value }, percent, net }
    : undefined;
}

/** Each way in which one of a row's amounts could be the tax, and another its net or its gross. */
function pairingsOf(amounts: Amount[]) {
  const values = amounts.map(amount => amount.value);
  return amounts.flatMap(tax =>
    values
      .filter(value => value > tax.value * 3)
      .flatMap(value => [value, value - tax.value])
      .map(net => ({
        tax,
        net,
        hasNet: values.includes(net),
        hasGross: values.includes(net + tax.value),
      })),
  );
}

/** A row of a tax table proves itself: one amount is the rate's share of another. */
export function taxProvenIn(row: Row, amounts: Amount[]): TaxLine | undefined {
  if (amounts.length < 2) {
    return undefined;
  }
  const isHeaded = isUnderTaxHeading(row);
  const printed = percentsIn(row.text);
  // Under a heading the rate has no percent sign, and looks like one more amount.
  const bare = numbersIn(row.text, /\d+(?:[.,]\d+)?/g).filter(number =>
    USUAL_TAX_PERCENTS.includes(number),
  );
  const isBareRate = (value: number) =>
    amounts.length > 2 && printed.length === 0 && bare.includes(value / 100);
  const isTotalRow = amounts.length === 2 && withRole(amounts, 'total', 'grandTotal').length === 2;

  const lines = pairingsOf(amounts).flatMap(({ tax, net, hasNet, hasGross }) => {
    const isWhole = hasNet && hasGross;
    const isBesideTotal = isTotalRow && !hasNet && tax.value > TELLING_TAX;
    const usual = isWhole || isBesideTotal || tax.role === 'tax' ? USUAL_TAX_PERCENTS : [];
    const percent = [...printed, ...bare, ...usual].find(rate => isTaxOn(net, rate, tax.value));
    const merit =
      3 * Number(isWhole) +
      Number(hasNet) -
      2 * Number([net, tax.value, net + tax.value].some(isBareRate));
    return percent && (isHeaded || isBesideTotal || (isWhole && printed.includes(percent)))
      ? [{ tax, percent, net, merit }]
      : [];
  });
  return (
    lines.sort((a, b) => b.merit - a.merit)[0] ?? lostBetween(amounts, isHeaded ? printed : [])
  );
}
