import type { FieldEvidence } from '@vanclerk/core';
import { meanOf } from '../../averages';
import type { Rect, Word } from '../../transcript';

/** A word with its offsets in its row's text. */
export interface RowWord extends Word {
  start: number;
  end: number;
}

/** All that is printed on one line across the page. */
export interface Row {
  /** Counted through the whole document. */
  index: number;
  page: number;
  /** One space parts its words, and two its cells. */
  text: string;
  words: RowWord[];
  /** Its runs of words between wide gaps. */
  cells: Span[];
  /** Whether the text came from a picture, and so may be misread. */
  isScanned: boolean;
  /** Its neighbours on the same page. */
  previous?: Row;
  next?: Row;
}

/** A stretch of a row's text. */
export interface Span {
  row: Row;
  start: number;
  end: number;
  text: string;
  rect: Rect;
}

type Place = Pick<FieldEvidence, 'page' | 'box'>;

export const heightOf = (rect: Rect) => rect.bottom - rect.top;
export const widthOf = (rect: Rect) => rect.right - rect.left;
export const middleOf = (rect: Rect) => (rect.top + rect.bottom) / 2;
export const centreOf = (rect: Rect) => (rect.left + rect.right) / 2;

/** How much width two rectangles share. Negative for the gap between them. */
export const sharedWidth = (a: Rect, b: Rect) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const around = (rects: Rect[]): Rect =>
  rects.reduce(
    (all, rect) => ({
      left: Math.min(all.left, rect.left),
      top: Math.min(all.top, rect.top),
      right: Math.max(all.right, rect.right),
      bottom: Math.max(all.bottom, rect.bottom),
    }),
    rects[0] ?? { left: 0, top: 0, right: 0, bottom: 0 },
  );

export const wordsOf = ({ row, start, end }: Pick<Span, 'row' | 'start' | 'end'>) =>
  row.words.filter(word => word.end > start && word.start < end);

export function spanOf(row: Row, start = 0, end = row.text.length): Span {
  const parts = wordsOf({ row, start, end }).map(word => {
    const letter = widthOf(word.rect) / word.text.length;
    return {
      ...word.rect,
      left: word.rect.left + letter * Math.max(0, start - word.start),
      right: word.rect.right - letter * Math.max(0, word.end - end),
    };
  });
  return { row, start, end, text: row.text.slice(start, end), rect: around(parts) };
}

export const spanOfMatch = (row: Row, match: RegExpExecArray) =>
  spanOf(row, match.index, match.index + match[0].length);

export const overlap = (a: Span, b: Span) => a.row === b.row && a.start < b.end && b.start < a.end;

export const isAmong = (spans: Span[], others: Span[]) =>
  spans.some(span => others.some(other => overlap(span, other)));

/** A part of a span, by offsets in the span's own text. */
export const partOf = (span: Span, start: number, end = span.text.length) =>
  spanOf(span.row, span.start + start, span.start + end);

/** A span without the spaces and separators at its ends. */
export function trimmed(span: Span): Span {
  const isFiller = (index: number) => /[\s:;,|*=_~<>·•®©™–—-]/.test(span.text.charAt(index));
  let [start, end] = [0, span.text.length];
  while (start < end && (isFiller(start) || span.text[start] === '.')) {
    start += 1;
  }
  while (end > start && isFiller(end - 1)) {
    end -= 1;
  }
  return partOf(span, start, end);
}

/** The height of the type itself, which a slant doesn't add to. */
export const typeSizeOf = (spans: Span[]) =>
  meanOf(spans.flatMap(wordsOf), word => heightOf(word.rect));

export const confidenceOf = (spans: Span[]) =>
  spans.flatMap(wordsOf).reduce((least, word) => Math.min(least, word.confidence), 1);

/** Where spans stand on the stored page: the slanted box of one, or an upright one around several. */
export function placeOf(spans: Span[]): Place {
  const page = spans[0]?.row.page;
  const words = spans.filter(span => span.row.page === page).flatMap(wordsOf);
  const [topLeft, , , bottomLeft] = words[0]?.box ?? [];
  const [, topRight, bottomRight] = words.at(-1)?.box ?? [];
  if (!page || !topLeft || !topRight || !bottomRight || !bottomLeft) {
    return { page: null, box: null };
  }
  if (spans.length === 1) {
    return { page, box: [topLeft, topRight, bottomRight, bottomLeft] };
  }
  const { left, top, right, bottom } = around(
    words.flatMap(word => word.box).map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })),
  );
  return {
    page,
    box: [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
  };
}
