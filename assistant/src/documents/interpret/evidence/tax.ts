import { sumOf } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { signed, withRole, type Amount } from '../candidates/amounts';
import { isTaxOn } from '../candidates/taxRates';
import { taxSumsOf, type TaxSum } from '../candidates/taxes';
import { USUAL_TAX_PERCENTS } from '../words/countries';
import { ranked, weigh, type Candidate } from '../weigh';

const WEIGHTS = {
  /** The total less this tax is printed as the net. */
  leavesNet: 3,
  leavesPrintedAmount: 1,
  /** What each rate was charged on, with the tax, makes the total. */
  basesMakeTotal: 3,
  /** It is a rate's share of the total. */
  fitsRate: 2,
  sumIsPrinted: 2,
  captions: 0.7,
  provenLines: 0.7,
  basesExceedTotal: -4,
  lines: -0.2,
  repeatsRate: -1.5,
  repeatsAmount: -2.5,
};

/** No country's tax is a larger share of the total. */
const LARGEST_SHARE = 0.25;

export interface TaxCandidate extends TaxSum, Candidate<number> {
  /** The printed amount that makes the total with this tax. */
  net: Amount | undefined;
  /** Whether net and tax, both as printed, make the total. */
  addsUp: boolean;
  fitsRate: boolean;
}

/** Prepares to rank the possible taxes of any total. */
export function taxWeigher({ amounts, taxLines }: Findings): (total: number) => TaxCandidate[] {
  const sums = taxSumsOf(taxLines);
  const nets = withRole(amounts, 'net', 'subtotal');
  const printed = new Map([...amounts, ...nets].map(amount => [amount.value, amount]));
  const printedTaxes = new Set(taxLines.map(line => line.tax.value));
  const extras = withRole(amounts, 'surcharge', 'discount', 'tip', 'rounding')
    .slice(-4)
    .map(signed);
  const adjustments = [0, ...extras, sumOf(extras, extra => extra)];
  const adjustedNets = new Set(nets.flatMap(net => adjustments.map(extra => net.value + extra)));

  function candidateOf({ lines, value }: TaxSum, total: number): TaxCandidate {
    const rest = total - value;
    const bases = Math.abs(sumOf(lines, ({ net, tax }) => (net ?? 0) * (tax.isNegative ? -1 : 1)));
    const percents = lines.flatMap(line => line.percent ?? []);
    const rates = percents.length > 0 ? [sumOf(percents, percent => percent)] : USUAL_TAX_PERCENTS;
    const signs = {
      leavesNet: adjustedNets.has(rest),
      leavesPrintedAmount: printed.has(rest),
      basesMakeTotal: Math.abs(bases - rest) <= lines.length - 1,
      fitsRate:
        (percents.length > 0 || value > 200) && rates.some(rate => isTaxOn(rest, rate, value)),
      sumIsPrinted: lines.length > 1 && printedTaxes.has(value),
      captions: sumOf(lines, ({ tax }) =>
        tax.role === 'tax' || tax.role === 'taxTotal' ? tax.clarity : 0,
      ),
      provenLines: lines.filter(line => line.net !== null).length,
      basesExceedTotal:
        bases > total &&
        sumOf([...new Set(lines.map(line => line.net ?? 0))], net => net) > total + 5,
      repeatsRate: percents.length - new Set(percents).size,
      lines: lines.length,
      repeatsAmount: lines.length - new Set(lines.map(line => line.tax.value)).size,
    };
    return {
      lines,
      value,
      spans: lines.map(line => line.tax),
      score: weigh(WEIGHTS, signs),
      net: printed.get(rest),
      addsUp:
        signs.leavesNet ||
        (signs.basesMakeTotal && lines.every(line => printed.has(line.net ?? -1))),
      fitsRate: signs.fitsRate || signs.basesMakeTotal,
    };
  }

  return total =>
    ranked(
      sums.filter(sum => sum.value <= total * LARGEST_SHARE).map(sum => candidateOf(sum, total)),
    );
}
