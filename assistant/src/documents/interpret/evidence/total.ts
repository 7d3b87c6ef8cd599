import { distance } from 'fastest-levenshtein';
import type { Findings } from '../candidates';
import { byRow, withRole, type Amount } from '../candidates/amounts';
import type { Role } from '../candidates/roles';
import { confidenceOf, heightOf } from '../layout/span';
import type { Workings } from './arithmetic';
import { taxWeigher, type TaxCandidate } from './tax';
import { distinct, highest, ranked, share, weigh, type Candidate, type Signs } from './weigh';

const WEIGHTS = {
  captioned: 5,
  paid: 2.5,
  netPlusTax: 3,
  fitsTaxRate: 1.5,
  cashLessChange: 3.5,
  sumOfItems: 2,
  sumOfColumn: 1.5,
  /** It ends the column that starts with the subtotal. */
  endsSummary: 2,
  /** A deposit or an old balance turns it into the amount due. */
  beforeAccount: 3,
  afterAccount: -5,
  rounded: 2,
  repeated: 1.5,
  largeType: 1,
  largest: 1,
  /** It is one misread digit away from the captioned total. */
  mendsCaptioned: 2,
  unprinted: -2,
  /** Its caption calls it something else, such as change or a discount. */
  otherwiseCaptioned: -3,
  tendered: -4,
  belowAnItem: -1.5,
  /** It is what was bought at one of several tax rates. */
  ofOneRate: -4,
};

/** A sum that tax, a tip or rounding turns into a later total passes most of its score on. */
const SUPERSEDED = 0.45;

const TOTAL_CAPTIONS: Partial<Record<Role, number>> = {
  grandTotal: 1,
  total: 0.85,
  due: 0.85,
  amount: 0.45,
  subtotal: 0.25,
  net: 0.15,
};
const PAYMENT_CAPTIONS: Partial<Record<Role, number>> = { card: 1, paid: 0.8, cash: 0.5 };
const MOST_VALUES = 60;

export interface TotalCandidate extends Candidate<number> {
  /** Wherever it is printed, the best captioned first. */
  printings: Amount[];
  signs: Signs<typeof WEIGHTS>;
  taxes: TaxCandidate[];
}

export const isOneDigitOff = (a: number, b: number) => distance(String(a), String(b)) === 1;

function isSuperseded(total: TotalCandidate, all: TotalCandidate[], workings: Workings): boolean {
  const isSettlement = (parts: Amount[]) =>
    withRole(parts, 'account', 'paid', 'cash', 'card', 'change', 'aside').length > 0;
  const [printed] = total.printings;
  const isPart = printed?.role === 'subtotal' || printed?.role === 'net';
  const successors = [
    ...all
      .filter(
        ({ value, printings: [later] }) =>
          isPart &&
          later?.role !== 'cash' &&
          (later?.row.index ?? 0) > printed.row.index &&
          Math.abs(value / total.value - 1) < 0.3,
      )
      .map(({ value }) => value),
    ...workings.roundings.filter(({ from }) => from === total.value).map(({ to }) => to),
    ...workings.columnSums
      .filter(({ from, parts }) => from.value === total.value && !isSettlement(parts))
      .map(({ sum }) => sum.value),
  ];
  return all.some(
    ({ value, signs, taxes: [tax] }) =>
      (successors.includes(value) ||
        (tax?.net?.value === total.value && (tax.addsUp || tax.fitsRate))) &&
      !signs.tendered &&
      !signs.unprinted &&
      (Number(signs.captioned) > 0.4 ||
        Number(signs.paid) > 0.4 ||
        signs.cashLessChange ||
        (isPart && signs.repeated && signs.largest) ||
        (signs.sumOfColumn && !signs.otherwiseCaptioned && (isPart || signs.fitsTaxRate))),
  );
}

/** How many separate calculations arrive at a total. */
export const proofsOf = ({ signs }: TotalCandidate) =>
  [signs.netPlusTax || signs.sumOfColumn, signs.cashLessChange, signs.sumOfItems].filter(Boolean)
    .length;

/** Those, and the rows that print it. */
export const witnessesOf = (total: TotalCandidate) =>
  proofsOf(total) + new Set(total.printings.map(amount => amount.row)).size;

const isMisread = (total: TotalCandidate, all: TotalCandidate[]) =>
  confidenceOf(total.printings) < 0.99 &&
  witnessesOf(total) === 1 &&
  all.some(
    other =>
      isOneDigitOff(other.value, total.value) &&
      witnessesOf(other) > 1 &&
      (other.signs.netPlusTax || other.signs.cashLessChange || other.signs.paid === 1) &&
      !total.signs.rounded,
  );

/** Ranks the printed amounts, and those that the arithmetic gives, as the document's total. */
export function weighTotals(findings: Findings, workings: Workings): TotalCandidate[] {
  const { amounts, items, usualHeight } = findings;
  const taxesOf = taxWeigher(findings);
  const itemRows = new Set(items.map(item => item.total.row));
  const strengthAs = (captions: typeof TOTAL_CAPTIONS) => (amount: Amount) =>
    amount.role && !(amount.isHeading && itemRows.has(amount.row) && amount.row.cells.length > 1)
      ? (captions[amount.role] ?? 0) *
        amount.clarity *
        (amount.isHeading || amount.isGuess ? 0.8 : 1)
      : 0;
  const rows = byRow(amounts);
  // A row of totals has one for the tax or the savings too.
  const asTotal = (amount: Amount) =>
    strengthAs(TOTAL_CAPTIONS)(amount) *
    (rows.get(amount.row)?.some(other => other.role === amount.role && other.value > amount.value)
      ? 0.5
      : 1);
  const asPayment = strengthAs(PAYMENT_CAPTIONS);
  const standingOf = (amount: Amount) => asTotal(amount) + asPayment(amount) / 2;
  const captioned = amounts.filter(amount => asTotal(amount) > 0.6);
  const plausible = amounts.filter(
    amount => amount.role !== 'cash' && (!amount.role || standingOf(amount) > 0),
  );
  const largest = highest(plausible, amount => amount.value);
  const rated = distinct(
    findings.taxLines.filter(line => line.net),
    line => line.percent,
  );
  const rateGrosses = new Set(rated.map(line => (line.net ?? 0) + line.tax.value));
  const dearestItem = highest(items, item => item.total.value);

  function candidateOf(value: number): TotalCandidate {
    const printings = amounts
      .filter(amount => amount.value === value)
      .sort((a, b) => standingOf(b) - standingOf(a));
    const unrounded = workings.roundings.find(({ to }) => to === value)?.from;
    const exact = taxesOf(value);
    const taxes = unrounded && !exact[0]?.addsUp ? taxesOf(unrounded) : exact;
    const [tax] = taxes;
    const signs = {
      captioned: highest(printings, asTotal),
      paid: highest(printings, asPayment),
      netPlusTax: !!tax?.addsUp,
      fitsTaxRate: !!tax?.fitsRate,
      cashLessChange: workings.cashLessChange.includes(value),
      sumOfItems:
        [0, tax?.value ?? 0].some(added => [value, unrounded].includes(workings.itemSum + added)) &&
        (items.length > 1 || printings.length > 1 || value !== workings.itemSum),
      sumOfColumn: workings.columnSums.some(({ sum }) => sum.value === value),
      endsSummary:
        !printings[0]?.role &&
        workings.columnSums.some(
          ({ sum, from }) =>
            sum.value === value &&
            (from.value === workings.itemSum || withRole([from], 'subtotal', 'net').length > 0) &&
            !from.isHeading,
        ),
      beforeAccount: workings.settlements.some(({ from }) => from === value),
      afterAccount: workings.settlements.some(({ to }) => to === value),
      rounded: unrounded !== undefined,
      repeated: share((new Set(printings.map(amount => amount.row)).size - 1) / 2),
      largeType: share(
        2 * (highest(printings, amount => heightOf(amount.rect)) / usualHeight - 1.1),
      ),
      largest: value === largest,
      mendsCaptioned:
        !captioned.some(amount => amount.value === value) &&
        captioned.some(amount => amount.row.isScanned && isOneDigitOff(amount.value, value)),
      unprinted: printings.length === 0,
      otherwiseCaptioned:
        !(tax?.net && tax.fitsRate) &&
        printings.every(amount => standingOf(amount) === 0) &&
        highest(printings, amount => amount.clarity),
      tendered: workings.tendered.includes(value),
      belowAnItem: value < dearestItem,
      ofOneRate: rateGrosses.size > 1 && rateGrosses.has(value) && value < largest,
    };
    return {
      value,
      spans: printings.slice(0, 1),
      printings,
      signs,
      taxes,
      score: weigh(WEIGHTS, signs),
    };
  }

  const likeliest = amounts.toSorted((a, b) => standingOf(b) - standingOf(a) || b.value - a.value);
  const values = new Set([
    ...[...new Set(likeliest.map(amount => amount.value))].slice(0, MOST_VALUES),
    ...workings.netPlusTax,
    ...workings.cashLessChange.slice(0, 3),
  ]);
  const candidates = [...values].filter(value => value > 0).map(candidateOf);
  return ranked(
    candidates.map(total =>
      isSuperseded(total, candidates, workings) || isMisread(total, candidates)
        ? { ...total, score: total.score * SUPERSEDED }
        : total,
    ),
  );
}
