import { divide, multiply, sumOf } from '../money/arithmetic';
import type { Expense } from '../records/collections';
import type { TaxAtRate } from '../records/expense';
import { signedFor } from './shares';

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

/**
 * The rates make up the tax, and none is levied on more than the net. Their nets needn't add up:
 * some goods are untaxed, and a state and a city tax the same ones.
 */
export const taxesAgree = ({ amountMinor, taxMinor, taxes }: Taxed) =>
  taxes.length === 0 ||
  (sumOfTaxes(taxes) === taxMinor &&
    taxes.every(one => (one.netMinor ?? 0) <= amountMinor - taxMinor + ROUNDING_MINOR));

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

/**
 * Net and tax at each rate, negative for a refund. Whatever no rate accounts for is under null. A tax
 * that was entered without its rate counts at one of `usualRates` if exactly one gives it.
 */
export function totalsByRate(
  expense: Taxed & Pick<Expense, 'isRefund'>,
  usualRates: number[] = [],
) {
  const taxMinor = expense.taxMinor ?? 0;
  const netMinor = expense.amountMinor - taxMinor;
  const fitting = [...new Set(usualRates)]
    .map(rate => ({ rate, netMinor, taxMinor }))
    .filter(whole => taxMinor > ROUNDING_MINOR && isAtItsRate(whole));
  const taxes = expense.taxes.length === 0 && fitting.length === 1 ? fitting : expense.taxes;

  const totals = new Map<number | null, { netMinor: number; taxMinor: number }>();
  const left = { netMinor, taxMinor };
  function add(rate: number | null, net: number, tax: number) {
    const sums = totals.get(rate) ?? { netMinor: 0, taxMinor: 0 };
    sums.netMinor += signedFor(expense, net);
    sums.taxMinor += signedFor(expense, tax);
    totals.set(rate, sums);
    left.netMinor -= net;
    left.taxMinor -= tax;
  }
  for (const one of taxes) {
    if (one.rate !== null) {
      const isWhole = isAtItsRate({ ...one, netMinor: left.netMinor });
      const implied = one.rate && (isWhole ? left.netMinor : divide(one.taxMinor, one.rate));
      // Where two rates tax the same goods, their net counts once.
      add(one.rate, Math.min(one.netMinor ?? implied, left.netMinor), one.taxMinor);
    }
  }
  if (left.netMinor !== 0 || left.taxMinor !== 0) {
    add(null, left.netMinor, left.taxMinor);
  }
  return totals;
}
