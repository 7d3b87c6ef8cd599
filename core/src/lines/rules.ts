import { LIMITS } from '../limits';
import { lineTotal, totalsOf, type PricedLine, type Totals } from '../money/arithmetic';
import type { Line, NewLine } from '../records/line';
import { invalid } from '../rules/refusal';

/** Fills in what a line's maker may leave out. A copied line gets an id of its own. */
export function completeLines<Given extends NewLine>(
  lines: readonly Given[],
  newId: () => string,
): (Given & Line)[] {
  const taken = new Set<string>();
  return lines.map(line => {
    const id = line.id && !taken.has(line.id) ? line.id : newId();
    taken.add(id);
    const { partId = null, kind = partId ? 'part' : 'text' } = line;
    return { ...line, id, kind, partId };
  });
}

/** The totals of a quote or an invoice, which are never negative and never past the limit. */
export function checkedTotals(lines: readonly PricedLine[], taxRate: number): Totals {
  const tooLarge = lines.findIndex(line => Math.abs(lineTotal(line)) > LIMITS.amountMinor);
  if (tooLarge >= 0) {
    throw invalid(`lines.${tooLarge}.unitPriceMinor`, 'validation.amountTooLarge');
  }
  const totals = totalsOf(lines, taxRate);
  if (totals.totalMinor < 0) {
    throw invalid('lines', {
      key: 'lines.rules.negativeTotal',
      amounts: { excess: -totals.subtotalMinor },
    });
  }
  if (totals.totalMinor > LIMITS.amountMinor) {
    throw invalid('lines', 'validation.amountTooLarge');
  }
  return totals;
}

/** Before a client sees them, all lines have a price, even if that is zero. */
export function checkPriced(lines: readonly Pick<Line, 'description' | 'unitPriceMinor'>[]): void {
  for (const [index, { description, unitPriceMinor }] of lines.entries()) {
    if (unitPriceMinor === null) {
      throw invalid(`lines.${index}.unitPriceMinor`, {
        key: 'lines.rules.unpriced',
        values: { description },
      });
    }
  }
}
