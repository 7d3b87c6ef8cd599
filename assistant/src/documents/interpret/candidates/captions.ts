import { above, rowsNear } from '../layout/neighbours';
import { centreOf, partOf, sharedWidth, spanOf, widthOf, type Span } from '../layout/span';
import { findAmountLabels, type AmountLabel } from '../words/amountLabels';
import { CURRENCY_MARKS } from '../words/currencies';
import { hasKind, type Term } from '../words/lexicon';
import { countLetters, countWords, coverageOf } from '../words/spelling';

export type Role = Exclude<AmountLabel, 'including' | 'containing' | 'excluding'>;

/** What the words by an amount say that it is. */
export interface Caption {
  role: Role | null;
  /** From 0 to 1: how plainly they say so. */
  clarity: number;
  /** Whether they head its column, where they may as well head a column of line items. */
  isHeading: boolean;
}

export const NO_CAPTION: Caption = { role: null, clarity: 0, isHeading: false };

/** Of several words the most specific decides: "total discount" is a discount. */
const PRECEDENCE: Role[] = [
  'aside',
  'carried',
  'account',
  'change',
  'rounding',
  'tip',
  'discount',
  'net',
  'taxTotal',
  'tax',
  'surcharge',
  'subtotal',
  'grandTotal',
  'due',
  'card',
  'cash',
  'paid',
  'total',
  'amount',
];

function roleOf(terms: Term<AmountLabel>[]): Role | null {
  const has = (...kinds: AmountLabel[]) => hasKind(terms, ...kinds);
  const isSum = hasKind(
    terms.slice(0, 1),
    'grandTotal',
    'total',
    'amount',
    'due',
    'subtotal',
    'net',
  );
  if (has('containing') && !has('tax', 'taxTotal', 'net')) {
    return terms.length > 1 ? 'aside' : null;
  }
  if (has('excluding') && (isSum || has('tax'))) {
    return has('tax') ? 'net' : 'subtotal';
  }
  if (has('including', 'rounding') && (isSum || has('taxTotal'))) {
    return has('subtotal') ? 'subtotal' : 'grandTotal';
  }
  if (has('due') && !has('account', 'change', 'tax', 'discount', 'grandTotal')) {
    return 'due';
  }
  return PRECEDENCE.find(role => has(role)) ?? null;
}

const withoutCurrency = (text: string) => text.replace(CURRENCY_MARKS, ' ');

/** Whether a text says more than a currency or a tax code. */
export const isWorded = (text: string) =>
  /\p{L}{2}/u.test(withoutCurrency(text)) || /\p{L}\.\p{L}/u.test(text) || countLetters(text) > 4;

export function captionOf(printed: string): Caption {
  const text = withoutCurrency(printed);
  const terms = findAmountLabels(text);
  const role = roleOf(terms);
  const isExact = terms.some(term => term.isExact);
  // In "estimated tax" the unknown word only qualifies the known one.
  const isQualified =
    isExact && countWords(text) <= 4 && countLetters(text.slice(terms.at(-1)?.end)) === 0;
  const clarity =
    Math.min(1, Math.max(coverageOf(text, terms) * 1.5, isQualified ? 0.5 : 0)) *
    (isExact ? 1 : 0.8);
  return role && (isExact || clarity > 0.5) ? { role, clarity, isHeading: false } : NO_CAPTION;
}

/** Reads leftwards, and stops before the text of another column. */
export function captionBefore(text: string): Caption {
  const cells = text
    .replace(/^.* {2}[\d.,]+ {2}(?=.*\p{L}{3})/u, '')
    .split('  ')
    .filter(cell => countLetters(withoutCurrency(cell)) > 0)
    .slice(-8);
  const [nearest, ...wider] = cells.map((_, count) => captionOf(cells.slice(-count - 1).join(' ')));
  return wider.reduce(
    (best, caption) => (caption.clarity >= Math.min(best.clarity, 0.95) ? caption : best),
    nearest ?? NO_CAPTION,
  );
}

/** Headings that stand close are read as one cell, so the one over the amount is picked out. */
function headingOver(amount: Span, cell: Span, isAlone: boolean): string {
  const headings = findAmountLabels(cell.text).map(term => partOf(cell, term.start, term.end));
  const offBy = (heading: Span) => Math.abs(centreOf(heading.rect) - centreOf(amount.rect));
  const [nearest = cell] = isAlone ? [] : headings.sort((a, b) => offBy(a) - offBy(b));
  return sharedWidth(nearest.rect, amount.rect) > -widthOf(amount.rect) ? nearest.text : '';
}

/** The heading of the amount's column, past any figures between. */
export function captionAbove(amount: Span, isFigure: (cell: Span) => boolean): Caption {
  const widened = {
    ...amount,
    rect: { ...amount.rect, left: amount.rect.left - widthOf(amount.rect) / 2 },
  };
  let cell = above(amount) ?? above(widened);
  const nearRows = rowsNear(amount.row, 'previous', 4);
  while (cell && !isWorded(cell.text) && nearRows.includes(cell.row)) {
    cell = above(cell);
  }
  if (!cell || isFigure(cell)) {
    return NO_CAPTION;
  }
  const { rect } = cell;
  const figuresUnder = amount.row.words.filter(
    word => /\d/.test(word.text) && sharedWidth(word.rect, rect) > 0,
  );
  return { ...captionOf(headingOver(amount, cell, figuresUnder.length < 2)), isHeading: true };
}

export const captionAfter = (amount: Span, end: number | undefined) =>
  captionOf(spanOf(amount.row, amount.end, end).text);
