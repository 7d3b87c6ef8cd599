import { currencyExponent, fromPercent, LIMITS, multiply, sumOf, type Doubt } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import { workingsOf, type Workings } from '../evidence/arithmetic';
import {
  isOneDigitOff,
  proofsOf,
  weighTotals,
  witnessesOf,
  type TotalCandidate,
} from '../evidence/total';
import { highest } from '../evidence/weigh';
import { confidenceOf } from '../layout/span';
import { findAmountLabels } from '../words/amountLabels';
import { hasKind } from '../words/lexicon';
import { firstDoubt, MOST_ALTERNATIVES, plainly, type Choices, type Option } from './choice';

const TAKEN = 0;
const CLEAR_LEAD = 2;
const LEGIBLE = 0.85;

/** Amounts are read in hundredths, whatever decimals their currency has. */
export const minorUnits = (hundredths: number, currency: string) =>
  Math.min(LIMITS.amountMinor, multiply(hundredths, 10 ** currencyExponent(currency) / 100));

function doubtOf(
  total: TotalCandidate,
  rivals: TotalCandidate[],
  findings: Findings,
  workings: Workings,
): Doubt | null {
  const { value, signs, printings } = total;
  const { amounts, items } = findings;
  const witnesses = witnessesOf(total) + Number(signs.fitsTaxRate && !signs.netPlusTax);
  const isCalledTotal = Number(signs.captioned) >= 0.4;
  const isProven = proofsOf(total) > 0 || signs.fitsTaxRate;
  const isAlone = witnesses < 2;
  const differs = (values: number[]) =>
    values.length > 0 && !values.some(other => Math.abs(other - value) < 5);
  const valuesOf = (role: 'due' | 'card') =>
    withRole(amounts, role)
      .filter(amount => amount.value > 0 && amount.clarity > 0.7)
      .map(amount => amount.value);
  const isUnexplained =
    !(signs.netPlusTax || signs.paid || signs.cashLessChange || signs.rounded) &&
    rivals.some(
      rival =>
        rival.signs.netPlusTax &&
        rival.signs.fitsTaxRate &&
        Number(rival.signs.captioned) > 0.3 &&
        !rival.signs.ofOneRate,
    );
  return firstDoubt({
    amount_due_differs: differs(valuesOf('due')) && withRole(amounts, 'account', 'paid').length > 0,
    sums_disagree:
      isUnexplained ||
      ((isCalledTotal || signs.paid
        ? !isProven && witnesses < 3
        : !signs.fitsTaxRate && !signs.netPlusTax && !signs.cashLessChange) &&
        differs(workings.netPlusTax)),
    payment_disagrees: witnesses < 3 && differs([...workings.cashLessChange, ...valuesOf('card')]),
    several_candidates: rivals.some(rival => total.score - rival.score < CLEAR_LEAD),
    hard_to_read:
      isAlone &&
      (highest(printings, amount => confidenceOf([amount])) < LEGIBLE || printings[0]?.isGuess),
    lines_disagree: isAlone && items.length > 0,
    unconfirmed:
      Number(signs.captioned) < 0.6 &&
      (!isProven || witnesses < 3 || !(isCalledTotal || signs.paid || signs.cashLessChange)) &&
      !signs.netPlusTax,
  });
}

/** Where the tax's caption or figure is lost or misread, the subtotal and the total give it. */
function impliedTax({ value, taxes: [read] }: TotalCandidate, { amounts }: Findings) {
  const net = withRole(amounts, 'net', 'subtotal').findLast(
    amount => amount.value < value && amount.value > value * 0.78 && !amount.isHeading,
  );
  if (!net?.row.isScanned || read?.addsUp || read?.fitsRate || read?.lines[0]?.net) {
    return undefined;
  }
  const isNamed = hasKind(findAmountLabels(net.row.next?.text ?? ''), 'tax', 'taxTotal');
  const unnamed = amounts.find(
    amount =>
      amount.row === net.row.next &&
      !amount.role &&
      amount.value === value - net.value &&
      amount.value % 25 !== 0,
  );
  const isImplied = read ? isOneDigitOff(read.value, value - net.value) : isNamed || unnamed;
  return isImplied && value - net.value >= 5
    ? { net, value: value - net.value, spans: unnamed ? [unnamed] : [] }
    : undefined;
}

function chooseTax(total: TotalCandidate, findings: Findings, currency: string): Choices {
  const minor = (value: number) => minorUnits(value, currency);
  const optionOf = ({ value, spans, addsUp }: Option<number>) => ({
    value: minor(value),
    spans,
    addsUp,
  });
  const [tax, ...others] = total.taxes.filter(({ score }) => score > 0);
  const implied = impliedTax(total, findings);
  if (implied) {
    return {
      taxMinor: {
        ...plainly(minor(implied.value), implied.spans),
        doubt: 'hard_to_read',
        alternatives: tax ? [optionOf(tax)] : [],
      },
      netMinor: plainly(minor(implied.net.value), [implied.net]),
    };
  }
  if (!tax) {
    const nil = findings.taxLines.find(line => line.tax.value === 0);
    return { taxMinor: nil && plainly(0, [nil.tax]) };
  }
  const isProven = tax.addsUp || tax.fitsRate || tax.lines.every(line => line.net !== null);
  return {
    taxMinor: {
      ...optionOf(tax),
      doubt:
        isProven || tax.net
          ? null
          : firstDoubt({
              several_candidates: others.length > 0,
              hard_to_read: confidenceOf(tax.spans) < LEGIBLE,
            }),
      alternatives: tax.addsUp ? [] : others.slice(0, MOST_ALTERNATIVES).map(optionOf),
    },
    netMinor: plainly(minor(tax.net?.value ?? total.value - tax.value), tax.net ? [tax.net] : []),
    // A returned deposit can make one rate's tax negative, which an expense's list can't hold.
    taxes:
      sumOf(tax.lines, line => line.tax.value) !== tax.value
        ? undefined
        : plainly(
            tax.lines.map(({ percent, net, tax: { value } }) => ({
              rate: percent === null ? null : fromPercent(percent),
              netMinor: net === null ? null : minor(net),
              taxMinor: minor(value),
            })),
            tax.spans,
          ),
  };
}

/** The total, and the net and tax that go with it. */
export function chooseMoney(
  findings: Findings,
  currency: string,
): { choices: Choices; total?: TotalCandidate } {
  const workings = workingsOf(findings);
  const [total, ...rivals] = weighTotals(findings, workings).filter(
    ({ score, value }) => score > TAKEN && minorUnits(value, currency) > 0,
  );
  if (!total) {
    return { choices: {} };
  }
  const optionOf = (candidate: TotalCandidate) => ({
    value: minorUnits(candidate.value, currency),
    spans: candidate.spans,
    addsUp: !!(candidate.signs.netPlusTax || candidate.signs.cashLessChange),
  });
  const amountMinor = {
    ...optionOf(total),
    doubt: doubtOf(total, rivals, findings, workings),
    alternatives: rivals.slice(0, MOST_ALTERNATIVES).map(optionOf),
  };
  return { total, choices: { amountMinor, ...chooseTax(total, findings, currency) } };
}
