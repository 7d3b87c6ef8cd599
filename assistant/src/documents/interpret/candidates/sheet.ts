import { blockUnder } from '../layout/neighbours';
import { paragraphsOf, type Paragraph } from '../layout/paragraphs';
import { overlap, type Span } from '../layout/span';
import { countDigits, countWords } from '../words/spelling';
import { findLetterWords, type FormLabel } from '../words/workOrders';
import type { Findings } from '.';
import { EMAIL, isAddress, namesStreet } from './addresses';
import { findEntries, type Entry } from './form';
import { isSameParty } from './names';

/** The parts of a work order, be it a form, a letter or an e-mail. */
export interface Sheet {
  entries: Entry[];
  paragraphs: Paragraph[];
  /** The business's own name, with the address under it. */
  ownBlock: Span[];
  /** What follows "Kind regards". */
  signature: Span[];
}

/** Whatever comes after this many rows is terms and annexes. */
const ROWS_READ = 150;

export const isAmong = (spans: Span[], others: Span[]) =>
  spans.some(span => others.some(other => overlap(span, other)));

export const entriesOf = (sheet: Sheet, ...kinds: FormLabel[]) =>
  sheet.entries.filter(entry => kinds.includes(entry.kind) && entry.lines.length > 0);

export const linesOf = (sheet: Sheet, ...kinds: FormLabel[]) =>
  entriesOf(sheet, ...kinds).flatMap(entry => entry.lines);

/** Whether a text reads as a sentence or a task, and not as a name or a heading. */
export const isProse = (text: string) =>
  (text.match(/(?<!\S)\p{Ll}{2,}(?![\w.]*@)/gu)?.length ?? 0) >= 3 && countWords(text) >= 6;

export function sheetOf({ rows: allRows, dates, context }: Findings): Sheet {
  const rows = allRows.slice(0, ROWS_READ);
  const cells = rows.flatMap(row => row.cells);
  const entries = findEntries(rows);
  const labels = entries
    .filter(entry => entry.kind !== 'phone' && entry.kind !== 'address')
    .map(entry => entry.label);
  const ownBlock = cells
    .filter(cell => isSameParty(cell.text, context.business.name) && !isProse(cell.text))
    .flatMap(cell => {
      const lines = [cell, ...blockUnder(cell, 4)];
      const isOver = (line: Span, index: number) => {
        const isReachable =
          (countDigits(line.text) > 6 && !isAmong([line], dates)) || EMAIL.test(line.text);
        const isTagline = index === 1 && cell.row.index < 2;
        const isComplete =
          lines.slice(0, index).some(({ text }) => namesStreet(text)) && namesStreet(line.text);
        return (
          isAmong([line], labels) ||
          isProse(line.text) ||
          isComplete ||
          !(
            isAddress(line.text) ||
            isReachable ||
            isTagline ||
            (index === 1 && /^\d+ \p{Lu}|\p{Ll} \d+$/u.test(line.text))
          )
        );
      };
      const end = lines.findIndex((line, index) => index > 0 && isOver(line, index));
      return end < 0 ? lines : lines.slice(0, end);
    });
  const closing = cells.findLast(({ text }) => {
    const [opening] = findLetterWords(text);
    return opening?.kind === 'closing' && opening.start === 0;
  });
  const signature = closing
    ? rows.slice(closing.row.index + 1, closing.row.index + 8).flatMap(row => row.cells)
    : [];
  return { entries, paragraphs: paragraphsOf(rows), ownBlock, signature };
}
