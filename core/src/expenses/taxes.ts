import { multiply, sumOf } from '../money/arithmetic';
import type { Expense } from '../records/collections';
import type { TaxAtRate } from '../records/expense';

type Taxed = Pick<Expense, 'amountMinor' | 'taxMinor' | 'taxes'>;

/** Tills round each line, or work back from the gross. */
const ROUNDING_MINOR = 2;

export const sumOfTaxes = (taxes: readonly TaxAtRate[]) => sumOf(taxes, one => one.taxMinor);

const isAtItsRate = ({ rate, netMinor, taxMinor }: TaxAtRate) =>
  rate !== null &&
  netMinor !== null &&
  netMinor >= 0 &&
  taxMinor >= 0 &&
  Math.abs(multiply(netMinor, rate) - taxMinor) <= ROUNDING_MINOR;

/** The rates make up the tax, and claim no more than the net. Less is fine: some goods are untaxed. */
export const taxesAgree = ({ amountMinor, taxMinor, taxes }: Taxed) =>
  taxes.length === 0 ||
  (sumOfTaxes(taxes) === taxMinor &&
    sumOf(taxes, one => one.netMinor ?? 0) <= amountMinor - taxMinor + ROUNDING_MINOR);

/**
 * The rates after the total or the tax was corrected. One rate takes the difference if its own
 * arithmetic then holds. Otherwise none is kept, since any breakdown would be made up.
 */
export function fitTaxes(expense: Taxed): TaxAtRate[] {
  const { amountMinor, taxMinor, taxes } = expense;
  if (taxesAgree(expense)) {
    return taxes;
  }
  if (taxMinor === null) {
    return [];
  }
  const corrections = taxes.flatMap(suspect => {
    const others = taxes.filter(one => one !== suspect);
    const netLeft = amountMinor - taxMinor - sumOf(others, one => one.netMinor ?? 0);
    return [suspect.netMinor, netLeft]
      .map(netMinor => ({ ...suspect, netMinor, taxMinor: taxMinor - sumOfTaxes(others) }))
      .filter(isAtItsRate)
      .map(corrected => taxes.map(one => (one === suspect ? corrected : one)));
  });
  return corrections.find(corrected => taxesAgree({ ...expense, taxes: corrected })) ?? [];
}
