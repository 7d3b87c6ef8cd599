import { overlap, spanOf, type Row, type Span } from '../layout/span';
import { findDateLabels } from '../words/calendar';
import { findReferenceLabels, type ReferenceLabel } from '../words/references';
import { countDigits } from '../words/spelling';
import type { PrintedDate } from './dates';
import { labelOf, type Label } from './labels';

/** A code with a digit in it, which may number the document or an order. */
export interface Reference extends Span {
  label: Label<ReferenceLabel>;
}

/** Groups of digits belong to a code if they end its cell, as in "27 00412". */
const CODE =
  /[\p{L}\d]+(?:[/_.-][\p{L}\d]+)*(?:(?<=\d)(?:(?: | ?[/-] ?)\d{2,8}){1,3}(?= {2}|$))?/gu;
const LONGEST = 40;
const MOST_REFERENCES = 200;

/** OCR glues a label to its number, as in "Nr.4711". "INV-4711" is all number. */
function withoutLabel(code: Span): Span {
  const label = findReferenceLabels(code.text.replace(/\d.*/, '')).at(-1);
  const rest = code.text.slice(label?.end);
  const isGlued =
    label &&
    !rest.startsWith('_') &&
    (rest.startsWith('.') || label.end > 4 || /^n[or°º]/i.test(code.text));
  return isGlued ? spanOf(code.row, code.end - rest.replace(/^[.-]/, '').length, code.end) : code;
}

/** A series may stand apart from its number, as in "FA 2041". */
function withSeries(code: Span): Span {
  const lead = code.row.text.slice(Math.max(0, code.start - 8), code.start);
  const [series] = /(?<=^|[\s:#])[A-Z]{1,3} $/.exec(lead) ?? [];
  return series && findReferenceLabels(series).length === 0 && /^\d/.test(code.text)
    ? spanOf(code.row, code.start - series.length, code.end)
    : code;
}

/** Cuts off a date that a code runs into. "FA-26-10-31" only looks as if it ended in one. */
function withoutDate(code: Span, dates: PrintedDate[]): Span[] {
  const date = dates.find(other => overlap(other, code) && other.end >= code.end);
  if (!date) {
    return [code];
  }
  const rest = spanOf(code.row, code.start, Math.max(code.start, date.start - 1));
  if (countDigits(rest.text) > 2) {
    return [rest];
  }
  return /\p{Lu}$/u.test(rest.text) && findDateLabels(rest.text).length === 0 ? [code] : [];
}

/** Part of an amount, a rate or a time of day. */
const isFigure = ({ row, start, end, text }: Span) =>
  /^\d+\.\d\d?$/.test(text) ||
  /^[,:]\d|^ ?%/.test(row.text.slice(end, end + 2)) ||
  /\d[,:]$/.test(row.text.slice(Math.max(0, start - 2), start));

export function findReferences(rows: Row[], dates: PrintedDate[]): Reference[] {
  const fullDates = dates.filter(date => date.hasYear && !date.isLoose);
  return rows
    .flatMap(row =>
      [...row.text.matchAll(CODE)]
        .filter(([code]) => (countDigits(code) > 1 || /\d$/.test(code)) && code.length <= LONGEST)
        .map(({ 0: code, index }) => withoutLabel(spanOf(row, index, index + code.length))),
    )
    .filter(code => !isFigure(code))
    .slice(0, MOST_REFERENCES)
    .flatMap(code => withoutDate(code, fullDates))
    .map(withSeries)
    .map(code => ({ ...code, label: labelOf(code, findReferenceLabels) }));
}
