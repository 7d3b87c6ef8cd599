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
}

const START = String.raw`(?<!\d|\d[.,:/])`;
const END = String.raw`(?!\d|[.,:/-]\d| ?%| ?(?:kg|[cm]m|[cm]l|lbs?|oz)\b)`;
const GROUPED = String.raw`[1-9]\d{0,2}(?:[.,'’ ]\d{3}){1,2}`;
const pattern = (number: string) => new RegExp(START + number + END, 'gi');

const DECIMAL = pattern(
  String.raw`(?:(${GROUPED}|\d{1,7})(?:[.,]{1,2} ?| [.,]|€)|(?<![\w.,])[.,])(\d\d|--?(?!\w))`,
);
/** "12 50" or "12:50", where OCR lost the decimal mark. */
const UNMARKED = pattern(String.raw`(\d{1,4})[ :;'-](\d\d)`);
const WHOLE = pattern(String.raw`(${GROUPED}|[1-9]\d{0,6})`);

const SUM_ROLES: (Role | null)[] = ['grandTotal', 'total', 'due', 'subtotal', 'cash', 'change'];

function figuresOf(row: Row, shape: RegExp): Figure[] {
  const text = withDigitsMended(row);
  return [...text.matchAll(shape)].map(match => {
    const [, whole = '', cents] = match;
    const span = spanOfMatch(row, match);
    const lead = text.slice(Math.max(0, span.start - 8), span.start).replace(CURRENCY_MARKS, '');
    const trail = text.slice(span.end, span.end + 8).replace(CURRENCY_MARKS, '');
    return {
      ...span,
      value: Number(whole.replace(/\D/g, '')) * 100 + (Number(cents) || 0),
      isNegative:
        /(?<![-\d])[-−–] ?$/.test(lead) ||
        /^ ?(?:[-−](?![-\d]| \p{L}{3})|CR\b)/u.test(trail) ||
        (/\( ?$/.test(lead) && /^ ?\)/.test(trail)),
      isGuess: shape === UNMARKED,
    };
  });
}

/** A row without decimals that names a sum, or multiplies out, ends in a damaged amount, or in a round one. */
function guessAt(row: Row): Figure[] {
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
  const hasLostMark = row.isScanned && /^\d{3,5}$/.test(figure.text);
  const isMoney = figure.isGuess || hasLostMark || hasCurrency(row.text);
  return isMoney && SUM_ROLES.includes(role) && clarity > 0.7 && !/\d\W*$/.test(label)
    ? [{ ...figure, value: figure.value / (hasLostMark ? 100 : 1), isGuess: true }]
    : [];
}

/** The sums of money in each row, whatever they stand for. */
export function figuresByRow(rows: Row[], dates: Span[]): Figure[][] {
  const dateRows = new Set(dates.map(date => date.row));
  const isNoDate = (figure: Figure) => !dateRows.has(figure.row) || !isAmong([figure], dates);
  const decimals = rows.map(row => figuresOf(row, DECIMAL).filter(isNoDate));
  if (decimals.some(figures => figures.length > 0)) {
    return rows.map(row =>
      decimals[row.index]?.length ? (decimals[row.index] ?? []) : guessAt(row).filter(isNoDate),
    );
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
