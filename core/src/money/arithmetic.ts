import Big from 'big.js';

export interface PricedLine {
  qty: number;
  /** Null while a part still has no price. */
  unitPriceMinor: number | null;
}

export interface Totals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

// Halves go away from zero, so a negative line rounds like its positive. Adding 0 clears -0.
const roundHalfUp = (value: Big) => value.round(0, Big.roundHalfUp).toNumber() + 0;

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** An amount times a quantity or a rate, rounded half-up. */
export const multiply = (minor: number, factor: number) => roundHalfUp(Big(minor).times(factor));

/** An amount over a quantity, rounded half-up. */
export const divide = (minor: number, divisor: number) => roundHalfUp(Big(minor).div(divisor));

/** Adds quantities exactly, as whole thousandths: 0.1 + 0.2 is 0.3. */
export const addQuantities = (...quantities: number[]) =>
  sumOf(quantities, quantity => Math.round(quantity * 1000)) / 1000;

export const lineTotal = (line: PricedLine) => multiply(line.unitPriceMinor ?? 0, line.qty);

/** Each line is rounded, then tax is rounded once, on the subtotal. */
export function totalsOf(lines: readonly PricedLine[], taxRate: number): Totals {
  const subtotalMinor = sumOf(lines, lineTotal);
  const taxMinor = multiply(subtotalMinor, taxRate);
  return { subtotalMinor, taxMinor, totalMinor: subtotalMinor + taxMinor };
}

export const withMarkup = (costMinor: number, markup: number) =>
  costMinor + multiply(costMinor, markup);

/** Shares an amount pro rata. Rounding the running sum makes the shares add up exactly. */
export function allocate(minor: number, weights: readonly number[]): number[] {
  const whole = sumOf(weights, weight => weight) || 1;
  let weightSoFar = 0;
  let given = 0;
  return weights.map(weight => {
    weightSoFar += weight;
    const share = roundHalfUp(Big(minor).times(weightSoFar).div(whole)) - given;
    given += share;
    return share;
  });
}

export const toPercent = (rate: number) => Big(rate).times(100).toNumber();

export const fromPercent = (percent: number) => Big(percent).div(100).toNumber();
