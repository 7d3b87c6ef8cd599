import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import { confidenceOf } from '../layout/span';
import type { Workings } from './arithmetic';
import { taxWeigher, type TaxCandidate } from './tax';
import {
  isOneDigitOff,
  PRINT_WEIGHTS,
  printingsOf,
  printSignsFor,
  SUM_WEIGHTS,
  sumSignsFor,
  type Printing,
  type TotalSigns,
} from './totalSigns';
import { ranked, weigh, type Candidate } from '../weigh';

/** What is left of the score of a total that another one overrules. */
const OVERRULED = 0.45;
const MOST_VALUES = 60;

export interface TotalCandidate extends Candidate<number> {
  /** Wherever it is printed, the best captioned first. */
  printings: Printing[];
  signs: TotalSigns;
  taxes: TaxCandidate[];
}

/** How many separate calculations arrive at a total. */
export const proofsOf = ({ signs }: TotalCandidate) =>
  [signs.netPlusTax || signs.sumOfColumn, signs.cashLessChange, signs.sumOfItems].filter(Boolean)
    .length;

/** Those, and the rows that print it. */
export const witnessesOf = (total: TotalCandidate) =>
  proofsOf(total) + new Set(total.printings.map(printing => printing.row)).size;

const isSubtotal = ({ printings: [best] }: TotalCandidate) =>
  best?.role === 'subtotal' || best?.role === 'net';

/** Whether tax, a tip, a discount or rounding turns one sum into the other. A payment doesn't. */
function leadsTo(earlier: TotalCandidate, later: TotalCandidate, workings: Workings): boolean {
  const [[from], [to], [tax]] = [earlier.printings, later.printings, later.taxes];
  const followsClosely =
    !!from &&
    !!to &&
    to.role !== 'cash' &&
    to.row.index > from.row.index &&
    Math.abs(to.value / from.value - 1) < 0.3;
  return (
    (isSubtotal(earlier) && followsClosely) ||
    (tax?.net?.value === earlier.value && (tax.addsUp || tax.fitsRate)) ||
    workings.roundings.some(step => step.from === earlier.value && step.to === later.value) ||
    workings.columnSums
      .filter(step => step.from.value === earlier.value && step.sum.value === later.value)
      .some(
        ({ parts }) =>
          withRole(parts, 'account', 'paid', 'cash', 'card', 'change', 'aside').length === 0,
      )
  );
}

function supersedes(later: TotalCandidate, earlier: TotalCandidate, workings: Workings): boolean {
  const { signs } = later;
  const isCalledFinal = signs.captioned > 0.4 || signs.paid > 0.4 || signs.cashLessChange;
  const isPlainSum = signs.sumOfColumn && !signs.otherwiseCaptioned;
  // Less will do to outdo a subtotal than a total.
  const looksFinal = isSubtotal(earlier)
    ? isPlainSum || (signs.repeated > 0 && signs.largest)
    : isPlainSum && signs.fitsTaxRate;
  return (
    (isCalledFinal || looksFinal) &&
    !signs.tendered &&
    !signs.unprinted &&
    leadsTo(earlier, later, workings)
  );
}

const corrects = (right: TotalCandidate, misread: TotalCandidate) =>
  isOneDigitOff(right.value, misread.value) &&
  confidenceOf(misread.printings) < 0.99 &&
  !misread.signs.rounded &&
  witnessesOf(misread) === 1 &&
  witnessesOf(right) > 1 &&
  (right.signs.netPlusTax || right.signs.cashLessChange || right.signs.paid === 1);

/** "2 125.50" is a count and 125.50 where the sums come to that, and not to 2,125.50. */
function withoutCount(printing: Printing, workings: Workings): Printing {
  const { value, valueIfCounted } = printing;
  const isReached = (sum: number) =>
    [workings.itemSum, ...workings.netPlusTax, ...workings.cashLessChange].includes(sum);
  return valueIfCounted && isReached(valueIfCounted) && !isReached(value)
    ? { ...printing, value: valueIfCounted, valueIfCounted: undefined }
    : printing;
}

/** Ranks the printed amounts, and those that the arithmetic gives, as the document's total. */
export function weighTotals(findings: Findings, workings: Workings): TotalCandidate[] {
  const all = printingsOf(findings).map(printing => withoutCount(printing, workings));
  const taxesOf = taxWeigher(findings);
  const [printSignsOf, sumSignsOf] = [
    printSignsFor(all, findings),
    sumSignsFor(workings, findings),
  ];

  function candidateOf(value: number): TotalCandidate {
    const printings = all.filter(printing => printing.value === value);
    const unrounded = workings.roundings.find(({ to }) => to === value)?.from;
    const exact = taxesOf(value);
    const taxes = unrounded && !exact[0]?.addsUp ? taxesOf(unrounded) : exact;
    const signs = {
      ...printSignsOf(value, printings, taxes[0]),
      ...sumSignsOf(value, printings, taxes[0]),
    };
    const score = weigh({ ...PRINT_WEIGHTS, ...SUM_WEIGHTS }, signs);
    return { value, spans: printings.slice(0, 1), printings, signs, taxes, score };
  }

  const printed = [...new Set(all.map(printing => printing.value))].slice(0, MOST_VALUES);
  const values = new Set([
    ...printed,
    workings.itemSum,
    ...workings.netPlusTax,
    ...workings.cashLessChange.slice(0, 3),
  ]);
  const candidates = [...values].filter(value => value > 0).map(candidateOf);
  return ranked(
    candidates.map(total =>
      candidates.some(other => supersedes(other, total, workings) || corrects(other, total))
        ? { ...total, score: total.score * OVERRULED }
        : total,
    ),
  );
}
