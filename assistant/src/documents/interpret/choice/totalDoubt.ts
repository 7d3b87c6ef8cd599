import type { Doubt } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import type { Workings } from '../evidence/arithmetic';
import { proofsOf, witnessesOf, type TotalCandidate } from '../evidence/total';
import { confidenceOf } from '../layout/span';
import { firstDoubt, LEGIBLE } from './choice';

const CLEAR_LEAD = 2;
/** In hundredths: what rounding to a coin can explain. */
const SLACK = 5;

const isNetPlusTax = ({ signs }: TotalCandidate) =>
  signs.netPlusTax && signs.fitsTaxRate && signs.captioned > 0.3 && !signs.ofOneRate;

/** "Total 2 125.50". A lone line that is printed the same way settles nothing. */
const mayHoldCount = ({ printings, signs }: TotalCandidate, lineCount: number) =>
  printings.length > 0 &&
  printings.every(printing => printing.valueIfCounted) &&
  !(signs.netPlusTax || signs.fitsTaxRate || signs.cashLessChange || signs.paid > 0) &&
  !(signs.sumOfColumn || (signs.sumOfItems && lineCount > 1));

/** A total is sure when a second witness bears it out, and nothing as strong speaks against it. */
export function doubtOfTotal(
  total: TotalCandidate,
  rivals: TotalCandidate[],
  { amounts, items }: Findings,
  workings: Workings,
): Doubt | null {
  const { value, signs, printings } = total;
  const witnesses = witnessesOf(total) + Number(signs.fitsTaxRate && !signs.netPlusTax);
  const [isAlone, isWellAttested] = [witnesses < 2, witnesses > 2];
  const isProven = proofsOf(total) > 0 || signs.fitsTaxRate;
  const isPaid = signs.paid > 0 || signs.cashLessChange;
  const isCalledFinal = signs.captioned >= 0.4 || isPaid;
  const holdsItsTax = isCalledFinal
    ? isProven || isWellAttested
    : signs.fitsTaxRate || signs.netPlusTax;
  const exceedsUnexplained =
    !signs.netPlusTax && !isPaid && !signs.rounded && rivals.some(isNetPlusTax);
  // It is printed nowhere, or only without a decimal mark, where to guess twice proves nothing.
  const isConjecture =
    printings.length === 0
      ? !signs.cashLessChange
      : !isProven && printings.every(printing => printing.valueIfWhole);
  const isFree = !isCalledFinal && withRole(amounts, 'grandTotal', 'total').at(-1)?.value === 0;
  const isNoneOf = (others: number[]) =>
    others.length > 0 && others.every(other => Math.abs(other - value) >= SLACK);
  const printedAs = (role: 'due' | 'card') =>
    withRole(amounts, role)
      .filter(amount => amount.value > 0 && amount.clarity > 0.7)
      .map(amount => amount.value);

  return firstDoubt({
    amount_due_differs:
      isNoneOf(printedAs('due')) && withRole(amounts, 'account', 'paid').length > 0,
    sums_disagree: isFree || exceedsUnexplained || (!holdsItsTax && isNoneOf(workings.netPlusTax)),
    payment_disagrees:
      !isWellAttested && isNoneOf([...workings.cashLessChange, ...printedAs('card')]),
    several_candidates:
      mayHoldCount(total, items.length) ||
      rivals.some(rival => total.score - rival.score < CLEAR_LEAD),
    hard_to_read:
      isConjecture ||
      (isAlone && (confidenceOf(printings) < LEGIBLE.amount || printings[0]?.isGuess !== false)),
    lines_disagree: isAlone && items.some(item => item.total.value !== value),
    unconfirmed:
      signs.captioned < 0.6 && !signs.netPlusTax && !(isProven && isWellAttested && isCalledFinal),
  });
}
