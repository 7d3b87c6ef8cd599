import { currencyExponent } from '@vanclerk/core';
import { isAmong, spanOfMatch, type Row, type Span } from '../layout/span';
import { CURRENCY_MARKS, hasCurrency } from '../words/currencies';
import { withDigitsMended } from '../words/misreads';
import { captionBefore, isWorded, type Role } from './captions';
import { numeralsOf, pricingOf } from './quantities';

export interface Figure extends Span {
  /** In hundredths, whatever the currency, and without its sign. */
  value: number;
  isNegative: boolean;
  /** Set where the decimal mark was lost, or was never printed. */
  isGuess: boolean;
  /** Where "450" was taken for 4.50: its value if no mark was lost after all. */
  valueIfWhole?: number;
  /** Of "2 125.50": its value if the 2 is a count, and not its thousands. */
  valueIfCounted?: number;
}

const START = String.raw`(?<!\d|\d[.,:/])`;
const END = String.raw`(?!\d|[.,:/-]\d| ?%| ?(?:kg|[cm]m|[cm]l|lbs?|oz)\b)`;
const GROUPED = String.raw`[1-9]\d{0,2}(?:[.,'’ ]\d{3}){1,2}`;
const pattern = (number: string) => new RegExp(START + number + END, 'gi');

const DECIMAL = pattern(
  String.raw`(?:(${GROUPED}|\d{1,7})(?:[.,]{1,2} ?| [.,]|€)|(?<![\w.,])[.,])(\d\d|--?(?!\w))`,
);
/** Dinars and a few other currencies have three decimals. */
const THREE_DECIMALS = pattern(String.raw`(${GROUPED}|\d{1,7})[.,](\d\d)(\d)?`);
/** "12 50" or "12:50", where OCR lost the decimal mark. */
const UNMARKED = pattern(String.raw`(\d{1,4})[ :;'-](\d\d)`);
const WHOLE = pattern(String.raw`(${GROUPED}|[1-9]\d{0,6})`);

const AFTER_COUNT = /(?<=^\d+ )[1-9].*/;

const SUM_ROLES: (Role | null)[] = ['grandTotal', 'total', 'due', 'subtotal', 'cash', 'change'];

/** A minus before or after, "CR", or brackets. In "Labour - $200.00" the dash only parts two things. */
function isMarkedNegative(before: string, after: string): boolean {
  const [lead, trail] = [before.replace(CURRENCY_MARKS, ''), after.replace(CURRENCY_MARKS, '')];
  const isDash = /[\p{L}\d)%] [-–] (?:¤ ?)?$/u.test(before.replace(CURRENCY_MARKS, '¤'));
  return (
    (/(?<![-\d])[-−–] ?$/.test(lead) && !isDash) ||
    /^ ?(?:[-−](?![-\d]| \p{L}{3})|CR\b)/u.test(trail) ||
    (/\( ?$/.test(lead) && /^ ?\)/.test(trail))
  );
}

function figuresOf(row: Row, shape: RegExp): Figure[] {
  const text = withDigitsMended(row);
  return [...text.matchAll(shape)].map(match => {
    const [, whole = '', cents, mils] = match;
    const span = spanOfMatch(row, match);
    const { start, end } = span;
    const valueOf = (units: string) =>
      Number(units.replace(/\D/g, '')) * 100 + (Number(cents) || 0) + Number(mils ?? 0) / 10;
    const afterCount = AFTER_COUNT.exec(whole)?.[0];
    return {
      ...span,
      value: valueOf(whole),
      valueIfCounted: afterCount ? valueOf(afterCount) : undefined,
      isNegative: isMarkedNegative(
        text.slice(Math.max(0, start - 8), start),
        text.slice(end, end + 8),
      ),
      isGuess: shape === UNMARKED,
    };
  });
}

/** A row without decimals that names a sum, or multiplies out, ends in a damaged amount, or in a round one. */
function guessAt(row: Row, decimals: number): Figure[] {
  const figure = figuresOf(row, UNMARKED).at(-1) ?? figuresOf(row, WHOLE).at(-1);
  if (!figure || /[\p{L}\d]/u.test(row.text.slice(figure.end).replace(CURRENCY_MARKS, ''))) {
    return [];
  }
  if (
    row.cells.length > 3 &&
    !figure.isGuess &&
    pricingOf(figure.value, numeralsOf(row, figure.start))?.qtyAt &&
    isWorded(row.text)
  ) {
    return [figure];
  }
  const label = row.text.slice(0, figure.start);
  const { role, clarity } = captionBefore(label);
  const hasLostMark = row.isScanned && decimals === 2 && /^\d{3,5}$/.test(figure.text);
  const isMoney = figure.isGuess || hasLostMark || decimals === 0 || hasCurrency(row.text);
  const inCents = hasLostMark && { value: figure.value / 100, valueIfWhole: figure.value };
  return isMoney && SUM_ROLES.includes(role) && clarity > 0.7 && !/\d\W*$/.test(label)
    ? [{ ...figure, ...inCents, isGuess: true }]
    : [];
}

/** The sums of money in each row, whatever they stand for. */
export function figuresByRow(rows: Row[], dates: Span[], currency: string): Figure[][] {
  const dateRows = new Set(dates.map(date => date.row));
  const isNoDate = (figure: Figure) => !dateRows.has(figure.row) || !isAmong([figure], dates);
  const decimals = currencyExponent(currency);
  const marked = rows.map(row =>
    figuresOf(row, decimals === 3 ? THREE_DECIMALS : DECIMAL).filter(isNoDate),
  );
  if (marked.some(figures => figures.length > 0)) {
    return rows.map(row => {
      const figures = marked[row.index];
      return figures?.length ? figures : guessAt(row, decimals).filter(isNoDate);
    });
  }
  // Chilean and Colombian pesos, and many a handwritten slip, have no decimals at all.
  const wholes = rows.map(row =>
    figuresOf(row, WHOLE).filter(
      figure => isNoDate(figure) && !isWorded(row.text.slice(figure.end)),
    ),
  );
  const hasSum = wholes
    .flat()
    .some(({ row, start }) => SUM_ROLES.includes(captionBefore(row.text.slice(0, start)).role));
  return hasSum ? wholes : [];
}
