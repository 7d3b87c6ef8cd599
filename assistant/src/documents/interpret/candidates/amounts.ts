import { overlap, spanOfMatch, type Row, type Span } from '../layout/span';
import { CURRENCY_MARKS } from '../words/countries';
import { withDigitsMended } from '../words/spelling';
import { explain, numeralsOf } from './quantities';
import {
  captionAbove,
  captionAfter,
  captionBefore,
  isWorded,
  NO_CAPTION,
  type Caption,
  type Role,
} from './roles';

interface Figure extends Span {
  /** In hundredths, whatever the currency, and without its sign. */
  value: number;
  isNegative: boolean;
  /** Set where the decimal mark was lost, or was never printed. */
  isGuess: boolean;
}

export type Amount = Figure & Caption;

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
  const text = row.isScanned ? withDigitsMended(row.text) : row.text;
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
    explain(figure.value, numeralsOf(row, figure.start))?.qtyAt &&
    isWorded(row.text)
  ) {
    return [figure];
  }
  const label = row.text.slice(0, figure.start);
  const { role, clarity } = captionBefore(label);
  const hasLostMark = row.isScanned && /^\d{3,5}$/.test(figure.text);
  const isMoney = figure.isGuess || hasLostMark || row.text.search(CURRENCY_MARKS) >= 0;
  return isMoney && SUM_ROLES.includes(role) && clarity > 0.7 && !/\d\W*$/.test(label)
    ? [{ ...figure, value: figure.value / (hasLostMark ? 100 : 1), isGuess: true }]
    : [];
}

function figuresByRow(rows: Row[], dates: Span[]): Figure[][] {
  const dateRows = new Set(dates.map(date => date.row));
  const isNoDate = (figure: Figure) =>
    !dateRows.has(figure.row) || !dates.some(date => overlap(date, figure));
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

function withCaptions(figures: Figure[], all: Figure[][]): Amount[] {
  const isFigure = (cell: Span) => !!all[cell.row.index]?.some(figure => overlap(figure, cell));
  const loneCaption = (row: Row | undefined): Caption => {
    const caption = row && !all[row.index]?.length ? captionBefore(row.text) : NO_CAPTION;
    return { ...caption, clarity: caption.clarity * 0.7 };
  };
  let ofRow = NO_CAPTION;
  return figures.map((figure, index) => {
    const { row } = figure;
    const lead = row.text.slice(figures[index - 1]?.end ?? 0, figure.start);
    if (/@ ?\D?$/.test(lead)) {
      return { ...figure, ...NO_CAPTION };
    }
    if (isWorded(lead)) {
      ofRow = captionBefore(lead);
    }
    if (isWorded(row.text.slice(0, figure.start)) && (ofRow.role || figures.length < 3)) {
      return { ...figure, ...ofRow };
    }
    const isAlone = figures.length === 1 && !isWorded(row.text);
    const captions = [
      captionAfter(figure, figures[index + 1]?.start),
      captionAbove(figure, isFigure),
      ...(isAlone ? [loneCaption(row.previous), loneCaption(row.next)] : []),
    ];
    return { ...figure, ...(captions.find(caption => caption.role) ?? NO_CAPTION) };
  });
}

/** Some tills call the final sum "net": it follows the tax, and exceeds the sums before it. */
function isFinalNet(amount: Amount, earlier: Amount[]): boolean {
  const sums =
    amount.role === 'net' && !amount.isHeading ? withRole(earlier, 'total', 'subtotal') : [];
  return (
    sums.length > 0 &&
    earlier.every(other => other.value < amount.value && other.row !== amount.row) &&
    withRole(earlier.slice(-2), 'tax').length > 0
  );
}

/** Every sum of money on the document, in reading order, with what its caption calls it. */
export function findAmounts(rows: Row[], dates: Span[]): Amount[] {
  const all = figuresByRow(rows, dates);
  const amounts = all.flatMap(figures => {
    const inRow = withCaptions(figures, all);
    const isSuggestedTip =
      inRow.length > 1 && inRow.some(({ role, row }) => role === 'tip' && row.text.includes('%'));
    return isSuggestedTip ? inRow.map(amount => ({ ...amount, role: 'aside' as const })) : inRow;
  });
  return amounts.map((amount, index) =>
    isFinalNet(amount, amounts.slice(Math.max(0, index - 5), index))
      ? { ...amount, role: 'grandTotal' }
      : amount,
  );
}

/** The amounts that are plainly captioned with one of the roles. */
export const withRole = (amounts: Amount[], ...roles: Role[]) =>
  amounts.filter(({ role, clarity }) => role && roles.includes(role) && clarity >= 0.4);

export function byRow(amounts: Amount[]): Map<Row, Amount[]> {
  const rows = new Map<Row, Amount[]>();
  for (const amount of amounts) {
    rows.set(amount.row, [...(rows.get(amount.row) ?? []), amount]);
  }
  return rows;
}

export const signed = (amount: Amount) =>
  amount.isNegative || (amount.role === 'discount' && amount.clarity >= 0.4)
    ? -amount.value
    : amount.value;
