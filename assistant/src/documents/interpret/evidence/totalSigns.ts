import { distance } from 'fastest-levenshtein';
import type { Findings } from '../candidates';
import { withRole, type Amount } from '../candidates/amounts';
import type { Role } from '../candidates/captions';
import { typeSizeOf } from '../layout/span';
import type { Workings } from './arithmetic';
import type { TaxCandidate } from './tax';
import { distinct, highest, share } from '../weigh';

export const PRINT_WEIGHTS = {
  captioned: 5,
  paid: 2.5,
  repeated: 1.5,
  largeType: 1,
  largest: 1,
  /** It is one misread digit away from the captioned total. */
  mendsCaptioned: 2,
  unprinted: -1.8,
  /** Its caption calls it something else, such as change or a discount. */
  otherwiseCaptioned: -3,
  belowAnItem: -1.5,
  /** It is what was bought at one of several tax rates. */
  ofOneRate: -4,
};

export const SUM_WEIGHTS = {
  netPlusTax: 3,
  fitsTaxRate: 1.5,
  cashLessChange: 3.5,
  sumOfItems: 2,
  sumOfColumn: 1.5,
  /** It has no known caption, but ends the column that starts with the subtotal. */
  endsSummary: 2,
  rounded: 2,
  /** A deposit or an old balance turns it into the amount due. */
  beforeAccount: 3,
  afterAccount: -5,
  tendered: -4,
};

const AS_TOTAL: Partial<Record<Role, number>> = {
  grandTotal: 1,
  total: 0.85,
  due: 0.85,
  amount: 0.45,
  subtotal: 0.25,
  net: 0.15,
};
const AS_PAYMENT: Partial<Record<Role, number>> = { card: 1, paid: 0.8, cash: 0.5 };

/** An amount, and how firmly its caption calls it the total or the payment, from 0 to 1. */
export interface Printing extends Amount {
  asTotal: number;
  asPayment: number;
}

export const isOneDigitOff = (a: number, b: number) => distance(String(a), String(b)) === 1;

const standingOf = (printing: Printing) => printing.asTotal + printing.asPayment / 2;

/** All the amounts, the best captioned first. */
export function printingsOf({ amounts, amountRows, itemRows }: Findings): Printing[] {
  return amounts
    .map(amount => {
      const { role, row, value, isHeading } = amount;
      if (!role || (isHeading && itemRows.has(row) && row.cells.length > 1)) {
        return { ...amount, asTotal: 0, asPayment: 0 };
      }
      const firmness = amount.clarity * (isHeading || amount.isGuess ? 0.8 : 1);
      // A row of totals may have one for the tax or the savings too.
      const isLesser = amountRows
        .get(row)
        ?.some(other => other.role === role && other.value > value);
      return {
        ...amount,
        asTotal: (AS_TOTAL[role] ?? 0) * firmness * (isLesser ? 0.5 : 1),
        asPayment: (AS_PAYMENT[role] ?? 0) * firmness,
      };
    })
    .sort((a, b) => standingOf(b) - standingOf(a) || b.value - a.value);
}

/** Prepares to say what speaks for a total in the way that it is printed. */
export function printSignsFor(all: Printing[], { items, taxLines, usualHeight }: Findings) {
  const captioned = all.filter(printing => printing.asTotal > 0.6);
  const plausible = all.filter(
    printing => printing.role !== 'cash' && (!printing.role || standingOf(printing) > 0),
  );
  const largest = highest(plausible, printing => printing.value);
  const dearestItem = highest(items, item => item.total.value);
  const rated = distinct(
    taxLines.filter(line => line.net),
    line => line.percent,
  );
  const rateGrosses = new Set(rated.map(line => (line.net ?? 0) + line.tax.value));

  return (value: number, own: Printing[], tax?: TaxCandidate) => ({
    captioned: highest(own, printing => printing.asTotal),
    paid: highest(own, printing => printing.asPayment),
    repeated: share((new Set(own.map(printing => printing.row)).size - 1) / 2),
    largeType: share(2 * (highest(own, printing => typeSizeOf([printing])) / usualHeight - 1.1)),
    largest: value === largest && !(value === dearestItem && items.length > 1 && own.length === 1),
    mendsCaptioned:
      !own.some(printing => captioned.includes(printing)) &&
      captioned.some(other => other.row.isScanned && isOneDigitOff(other.value, value)),
    unprinted: own.length === 0,
    otherwiseCaptioned:
      (tax?.net && tax.fitsRate) || own.some(standingOf)
        ? 0
        : highest(own, printing => printing.clarity),
    belowAnItem: items.some(
      ({ total }) =>
        total.value > value && total.row.index < (own.find(standingOf)?.row.index ?? Infinity),
    ),
    ofOneRate: rateGrosses.size > 1 && rateGrosses.has(value) && value < largest,
  });
}

/** Prepares to say what speaks for a total in the document's arithmetic. */
export function sumSignsFor(workings: Workings, { items }: Findings) {
  const { itemSum, columnSums, roundings, settlements } = workings;
  const summaries = columnSums.filter(
    ({ from }) =>
      !from.isHeading && (from.value === itemSum || withRole([from], 'subtotal', 'net').length > 0),
  );

  return (value: number, own: Printing[], tax?: TaxCandidate) => {
    const unrounded = roundings.find(({ to }) => to === value)?.from;
    const isTheOnlyItem = items.length < 2 && own.length < 2 && value === itemSum;
    return {
      netPlusTax: !!tax?.addsUp,
      fitsTaxRate: !!tax?.fitsRate,
      cashLessChange: workings.cashLessChange.includes(value),
      sumOfItems:
        !isTheOnlyItem &&
        [itemSum, itemSum + (tax?.value ?? 0)].some(sum => sum === value || sum === unrounded),
      sumOfColumn: columnSums.some(({ sum }) => sum.value === value),
      endsSummary: !own[0]?.role && summaries.some(({ sum }) => sum.value === value),
      rounded: unrounded !== undefined,
      beforeAccount: settlements.some(({ from }) => from === value),
      afterAccount: settlements.some(({ to }) => to === value),
      tendered: workings.tendered.includes(value),
    };
  };
}

export type TotalSigns = ReturnType<ReturnType<typeof printSignsFor>> &
  ReturnType<ReturnType<typeof sumSignsFor>>;
