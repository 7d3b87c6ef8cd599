import { after, below, cellsAround, gapBetween } from '../layout/neighbours';
import { partOf, sharedWidth, trimmed, type Row, type Span } from '../layout/span';
import { countDigits, countWords } from '../words/spelling';
import { greetingIn, type FormLabel } from '../words/workOrders';
import { findPrompts, type Prompt } from './prompts';

/** A label on a form, with the lines that were filled in for it. */
export interface Entry extends Prompt {
  lines: Span[];
}

type Prompts = Map<Span, Prompt>;

const MOST_LINES = 25;
/** In heights of the text. Tasks stand further apart than the lines of an address. */
const GAPS = {
  work: { underLabel: 3, betweenLines: 2.2 },
  other: { underLabel: 1.6, betweenLines: 1 },
};
const PARTIES: FormLabel[] = ['payer', 'customer', 'contact', 'contractor', 'site'];

const gapsOf = ({ kind }: Prompt) => GAPS[kind === 'work' ? 'work' : 'other'];
const richnessOf = ({ text }: Span) =>
  Math.min(countWords(text), 4) + Math.min(countDigits(text), 2);

/** Another label is no value, though "Kitchen: renew taps" is a task. */
const mayAnswer = (prompt: Prompt, other: Prompt | undefined) =>
  !other || (prompt.kind === 'work' && other.kind === 'unknown');

/** A value stands beside its label or under it. Where it could be either, the fuller text is it. */
function firstLineOf(prompt: Prompt, cell: Span, prompts: Prompts): Span | undefined {
  const rest = trimmed(partOf(cell, prompt.label.text.length));
  if (rest.text) {
    return rest;
  }
  const { left, right } = cellsAround(cell);
  const isBanner = prompt.kind === 'work' && !left && !right;
  const lower =
    below(cell, gapsOf(prompt).underLabel) ?? (isBanner ? cell.row.next?.cells[0] : undefined);
  const under = lower && mayAnswer(prompt, prompts.get(lower)) ? lower : undefined;
  const beside = right && !prompts.has(right) ? after(cell) : undefined;
  if (!beside || !under) {
    return beside ?? under;
  }
  const isInStrip = left && prompts.get(left)?.label.end === left.end;
  const lead = richnessOf(beside) - richnessOf(under) + Number(prompt.label.text.endsWith(':'));
  return !isInStrip && (lead >= 0 || gapBetween(cell, under) > 1) ? beside : under;
}

/** A value goes on downwards until a blank, a greeting, or the row of another label. */
function answerTo(prompt: Prompt, cell: Span, prompts: Prompts): Span[] {
  const lines: Span[] = [];
  let line = firstLineOf(prompt, cell, prompts);
  const isBeside = line?.row === cell.row && line.start > cell.end;
  const goesOn = (next: Span) =>
    mayAnswer(prompt, prompts.get(next)) &&
    !greetingIn(next.text) &&
    !(isBeside && next.row.cells.some(other => sharedWidth(other.rect, cell.rect) > 0));
  while (line && lines.length < (prompt.kind === 'subject' ? 1 : MOST_LINES)) {
    lines.push(line);
    const next = below(line, gapsOf(prompt).betweenLines);
    line = next && goesOn(next) ? next : undefined;
  }
  return lines;
}

/** "Name" and "Address" belong to the party whose heading they stand under. */
function inSection(entry: Entry, earlier: Entry[]): Entry {
  const { label, kind } = entry;
  const heading = earlier.findLast(
    other =>
      PARTIES.includes(other.kind) &&
      other.lines.length === 0 &&
      other.label.row !== label.row &&
      label.row.index - other.label.row.index <= 5 &&
      other.label.rect.left < label.rect.right,
  );
  const isAdopted =
    kind === 'name' ||
    (kind === 'address' && heading?.kind !== 'customer' && heading?.kind !== 'contact');
  return heading && isAdopted ? { ...entry, kind: heading.kind } : entry;
}

export function findEntries(rows: Row[]): Entry[] {
  const prompts = findPrompts(rows);
  return [...prompts]
    .map(([cell, prompt]) => ({ ...prompt, lines: answerTo(prompt, cell, prompts) }))
    .map((entry, index, all) => inSection(entry, all.slice(0, index)));
}
