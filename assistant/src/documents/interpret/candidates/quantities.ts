import { divide, LIMITS } from '@vanclerk/core';
import type { Rect } from '../../transcript';
import { after, before, cellOf } from '../layout/neighbours';
import { sharedWidth, spanOfMatch, type Row, type Span } from '../layout/span';
import { weigh } from '../weigh';
import { findUnits } from '../words/columns';
import { withDigitsMended } from '../words/misreads';

export interface Numeral extends Span {
  value: number;
  decimals: number;
}

/** How a line's total comes about. */
export interface Pricing {
  qty: number;
  /** Absent where the quantity was worked out from the price. */
  qtyAt?: Numeral;
  price: Numeral;
  discounts: Numeral[];
  /** Higher for a plainer account: many rows can be made to multiply in more ways than one. */
  score: number;
}

const NUMERAL =
  /(?<![\d.,/])(?:[1-9]\d{0,2}(?:[.,' ]\d{3})+(?=[.,]\d)|\d{1,3}'\d{3}|\d{1,6})(?:[.,](\d{1,4}))?(?![\d"])/g;
const MOST_NUMERALS = 8;
/** Cable and fixings are priced by the hundred or the thousand. */
const PRICE_UNITS = [1, 100, 1000, 10];

export function numeralsOf(row: Row, end = row.text.length): Numeral[] {
  const text = withDigitsMended(row).slice(0, end);
  const matches = [...text.matchAll(NUMERAL)];
  // A long description is full of sizes; the figures stand at the row's ends.
  matches.splice(2, Math.max(0, matches.length - MOST_NUMERALS));
  return matches.flatMap(match => {
    const span = spanOfMatch(row, match);
    const digits = Number(match[0].replace(/\D/g, ''));
    const decimals = match[1]?.length ?? 0;
    const hasDashedCents = /^[.,]-/.test(text.slice(span.end));
    const numeral = {
      ...span,
      value: digits / 10 ** decimals,
      decimals: hasDashedCents ? 2 : decimals,
    };
    // "1.000" is one in London and a thousand in Berlin.
    return decimals === 3 ? [numeral, { ...span, value: digits, decimals: 0 }] : [numeral];
  });
}

const hasUnit = (numeral: Numeral) => {
  const text = after(numeral)?.text ?? '';
  return (
    /^[@*×]/.test(text) ||
    findUnits(text)[0]?.start === 0 ||
    /^x$/i.test(before(numeral)?.text ?? '')
  );
};

const QUANTITY = {
  inColumn: 4,
  ownCell: 2,
  hasUnit: 1.5,
  startsCell: 1,
  isWhole: 0.5,
  insideWord: -3,
};

/** How much a numeral looks like a quantity, where a size or a position might do as well. */
export function likenessToQuantity(numeral: Numeral, column?: Rect): number {
  const cell = cellOf(numeral);
  const { text } = numeral.row;
  return weigh(QUANTITY, {
    inColumn: !!column && sharedWidth(column, numeral.rect) > 0,
    ownCell: !/\p{L}{4}/u.test(cell.text),
    hasUnit: hasUnit(numeral),
    startsCell: cell.start === numeral.start,
    isWhole: Number.isInteger(numeral.value),
    insideWord: /[^\Wx]-?$/i.test(text.slice(Math.max(0, numeral.start - 2), numeral.start)),
  });
}

function discountsAfter(price: Numeral, numerals: Numeral[]): Numeral[][] {
  const percents = numerals.filter(
    ({ row, start, value }) =>
      (row !== price.row || start > price.start) && value > 0 && value < 100,
  );
  const chained = percents.slice(1).map((_, index) => percents.slice(index, index + 2));
  return [[], ...percents.map(percent => [percent]), ...chained];
}

const PRICING = {
  qtyComesFirst: 1,
  priceHasCents: 2,
  discounts: -1,
  perHundred: -1,
  nearPrice: 0.3,
};

/** Finds the quantity and price, less any discount, that multiply to a total in hundredths. */
export function pricingOf(
  total: number,
  numerals: Numeral[],
  qtyColumn?: Rect,
): Pricing | undefined {
  const found: Pricing[] = [];
  const factors = numerals.filter(
    ({ value, row, end }) => value > 0 && total > 0 && !/^ ?%/.test(row.text.slice(end)),
  );
  for (const price of factors) {
    for (const discounts of discountsAfter(price, numerals)) {
      const each = discounts.reduce((rest, off) => rest * (1 - off.value / 100), price.value * 100);
      const fits = (qty: number) =>
        Math.abs(qty * each - total) <= 1 || qty * Math.round(each) === total;
      const add = (qty: number, per: number, qtyAt?: Numeral) => {
        const score = weigh(PRICING, {
          qtyComesFirst: !!qtyAt && qtyAt.start < price.start,
          priceHasCents: price.decimals >= 2,
          discounts: discounts.length,
          perHundred: per > 1,
          nearPrice: qtyAt ? qtyAt.start / qtyAt.row.text.length : 0,
        });
        found.push({
          qty,
          qtyAt,
          price,
          discounts,
          score: score + (qtyAt ? likenessToQuantity(qtyAt, qtyColumn) : 1.5),
        });
      };
      for (const qty of factors) {
        const per = PRICE_UNITS.find(unit => fits(qty.value / unit));
        const isOther = qty.row !== price.row || qty.start !== price.start;
        if (per && isOther && !discounts.includes(qty)) {
          add(qty.value, per, qty);
        }
      }
      // OCR often misses a digit that stands alone.
      if (price.decimals >= 2 && total / each < 500 && fits(Math.round(total / each))) {
        add(Math.round(total / each), 1);
      }
    }
  }
  return found
    .filter(({ score, qty }) => score >= 2 && qty > 0)
    .sort((a, b) => b.score - a.score)[0];
}

/** What one really cost, after any discount and whatever the price list counts in. */
export function unitPriceOf(totalMinor: number, qty: number): number | null {
  const each = divide(totalMinor, qty);
  return Math.abs(each) <= LIMITS.amountMinor ? each : null;
}
