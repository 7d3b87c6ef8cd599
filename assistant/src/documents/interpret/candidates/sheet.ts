import { blockUnder, rowsNear } from '../layout/neighbours';
import { paragraphsOf, type Paragraph } from '../layout/paragraphs';
import { isAmong, type Span } from '../layout/span';
import { countWords } from '../words/spelling';
import { greetingIn, type FormLabel } from '../words/workOrders';
import type { Findings } from '.';
import { isAddress, isContact, namesStreet } from './addresses';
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

export const entriesOf = (sheet: Sheet, ...kinds: FormLabel[]) =>
  sheet.entries.filter(entry => kinds.includes(entry.kind) && entry.lines.length > 0);

export const linesOf = (sheet: Sheet, ...kinds: FormLabel[]) =>
  entriesOf(sheet, ...kinds).flatMap(entry => entry.lines);

/** Whether a text reads as a sentence or a task, and not as a name or a heading. */
export const isProse = (text: string) =>
  (text.match(/(?<!\S)\p{Ll}{2,}(?![\w.]*@)/gu)?.length ?? 0) >= 3 && countWords(text) >= 6;

/** A name with the lines under it that are its address and contact details. */
function blockOf(name: Span, others: Span[]): Span[] {
  const block = [name];
  for (const line of blockUnder(name, 4)) {
    const { text } = line;
    const isTagline = block.length === 1 && name.row.index < 2;
    const isPlainStreet = block.length === 1 && /^\d+ \p{Lu}|\p{Ll} \d+$/u.test(text);
    const belongs = isTagline || isPlainStreet || isAddress(text) || isContact(text);
    const isSecondStreet = namesStreet(text) && block.some(earlier => namesStreet(earlier.text));
    if (!belongs || isSecondStreet || isProse(text) || isAmong([line], others)) {
      break;
    }
    block.push(line);
  }
  return block;
}

export function sheetOf({ rows: allRows, dates, context }: Findings): Sheet {
  const rows = allRows.slice(0, ROWS_READ);
  const cells = rows.flatMap(row => row.cells);
  const entries = findEntries(rows);
  const labels = entries
    .filter(entry => entry.kind !== 'phone' && entry.kind !== 'address')
    .map(entry => entry.label);
  const ownBlock = cells
    .filter(cell => isSameParty(cell.text, context.business.name) && !isProse(cell.text))
    .flatMap(cell =>
      blockOf(cell, [...labels, ...dates.filter(date => !date.isLoose && date.hasYear)]),
    );
  const closing = cells.findLast(({ text }) => greetingIn(text) === 'closing');
  const signature = closing ? rowsNear(closing.row, 'next', 7).flatMap(row => row.cells) : [];
  return { entries, paragraphs: paragraphsOf(rows), ownBlock, signature };
}
