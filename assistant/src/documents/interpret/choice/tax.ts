import { fromPercent, sumOf } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import type { TotalCandidate } from '../evidence/total';
import { isOneDigitOff } from '../evidence/totalSigns';
import { confidenceOf } from '../layout/span';
import { findAmountLabels } from '../words/amountLabels';
import { hasKind } from '../words/lexicon';
import {
  firstDoubt,
  LEGIBLE,
  MOST_ALTERNATIVES,
  plainly,
  type Choices,
  type Option,
} from './choice';
import { minorUnits } from './currency';

/** What the highest rate of tax leaves of a total. */
const LEAST_NET_SHARE = 0.78;

/** Where the tax's caption or figure is lost or misread, the subtotal and the total give it. */
function impliedTax({ value, taxes }: TotalCandidate, { amounts }: Findings) {
  const net = withRole(amounts, 'net', 'subtotal').findLast(
    amount => amount.value < value && amount.value > value * LEAST_NET_SHARE && !amount.isHeading,
  );
  const [best] = taxes;
  const read = best?.spans.some(({ row }) => row.index >= (net?.row.index ?? 0)) ? best : undefined;
  if (!net?.row.isScanned || best?.addsUp || best?.fitsRate || read?.lines[0]?.net) {
    return undefined;
  }
  const isNamed = hasKind(findAmountLabels(net.row.next?.text ?? ''), 'tax', 'taxTotal');
  // A round amount there is more likely a fee or a tip.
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

export function chooseTax(total: TotalCandidate, findings: Findings, currency: string): Choices {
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
              hard_to_read: confidenceOf(tax.spans) < LEGIBLE.amount,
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
