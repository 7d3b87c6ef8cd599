import { above, after, before, cellOf } from '../layout/neighbours';
import { centreOf, partOf, sharedWidth, type Span } from '../layout/span';
import type { Lexicon, Term } from '../words/lexicon';
import { countDigits, countWords, coverageOf } from '../words/spelling';

/** The words that say what a value is. */
export interface Label<Kind> {
  text: string;
  terms: Term<Kind>[];
  isAbove: boolean;
}

/** The heading over a value. Where several were read as one cell, only the nearest. */
function labelAbove<Kind>(value: Span, find: Lexicon<Kind>): Label<Kind> | undefined {
  const cell = above(value) ?? above(cellOf(value));
  if (!cell || countDigits(cell.text) > 2 || countWords(cell.text) > 8) {
    return undefined;
  }
  const beside = after(cell)?.text ?? '';
  if (/\d/.test(beside) && !/\p{L}{4}/u.test(beside)) {
    return undefined;
  }
  const terms = find(cell.text);
  const isShared =
    value.row.cells.filter(other => sharedWidth(other.rect, cell.rect) > 0).length > 1;
  const offBy = (term: Term<Kind>) =>
    Math.abs(centreOf(partOf(cell, term.start, term.end).rect) - centreOf(value.rect));
  const [nearest] = terms.toSorted((a, b) => offBy(a) - offBy(b));
  const text = isShared && nearest ? cell.text.slice(nearest.start, nearest.end) : cell.text;
  return { text, terms: find(text), isAbove: true };
}

/** A value's label: the words before it, back to the last figure, or else those above it. */
export function labelOf<Kind>(value: Span, find: Lexicon<Kind>): Label<Kind> {
  const text = before(value)?.text.replace(/^.*\d{3}/, '') ?? '';
  const beside = { text, terms: find(text), isAbove: false };
  const over = beside.terms.length > 0 ? undefined : labelAbove(value, find);
  const telling = over?.terms.filter(term => term.isExact || term.end - term.start > 7) ?? [];
  return over && coverageOf(over.text, telling) > 0.3 ? over : beside;
}
