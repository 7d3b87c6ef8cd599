import { below } from './neighbours';
import { partOf, widthOf, type Row, type Span } from './span';

/** Cells that read on from one to the next, joined by single spaces. */
export interface Paragraph {
  text: string;
  lines: Span[];
}

export const BULLET = /^(?:[-–•·*☐☒□]|\(?[a-z\d]{1,2}\)|\d\d?\.(?= ?\p{L}))\s*/u;
const SHORTEST_WRAPPED = 25;

/** A line was wrapped if it is long, and the next is no list item and doesn't outrun it. */
export const runsOn = (line: Span, next: Span) =>
  line.text.length >= SHORTEST_WRAPPED &&
  !BULLET.test(next.text) &&
  widthOf(next.rect) < widthOf(line.rect) * 1.25 &&
  (line.text.length >= 2 * SHORTEST_WRAPPED ||
    /^\p{Ll}/u.test(next.text) ||
    /(?:,| \p{Ll}{1,3})$/u.test(line.text));

export function paragraphsOf(rows: Row[]): Paragraph[] {
  const unread = new Set(rows.flatMap(row => row.cells));
  const paragraphs: Paragraph[] = [];
  for (const first of unread) {
    const lines: Span[] = [];
    let line: Span | undefined = first;
    while (line && unread.delete(line)) {
      lines.push(line);
      const next = below(line, 0.9);
      line = next && runsOn(line, next) ? next : undefined;
    }
    paragraphs.push({ lines, text: lines.map(({ text }) => text).join(' ') });
  }
  return paragraphs;
}

/** A part of a paragraph, by offsets in its text. */
export function excerptOf({ text, lines }: Paragraph, start: number, end: number): Paragraph {
  let offset = 0;
  const parts = lines.flatMap(line => {
    const [from, to] = [Math.max(0, start - offset), Math.min(line.text.length, end - offset)];
    offset += line.text.length + 1;
    return from < to ? [partOf(line, from, to)] : [];
  });
  return { text: text.slice(start, end), lines: parts };
}

const SENTENCE_END = /(?<=[\p{L}\d)]{3} ?[.!?]) (?=[\p{Lu}¿¡])/u;

export function sentencesOf(paragraph: Paragraph): Paragraph[] {
  let end = -1;
  return paragraph.text.split(SENTENCE_END).map(sentence => {
    const start = end + 1;
    end = start + sentence.length;
    return excerptOf(paragraph, start, end);
  });
}
