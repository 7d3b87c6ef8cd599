import { above, after, below, cellOf, gapBetween } from '../layout/neighbours';
import { partOf, sharedWidth, trimmed, type Row, type Span } from '../layout/span';
import { findDateLabels } from '../words/calendar';
import { findColumns } from '../words/columns';
import { findReferenceLabels } from '../words/references';
import { countDigits, countLetters, countWords, coverageOf, isShouted } from '../words/spelling';
import { findFormLabels, findLetterWords, type FormLabel } from '../words/workOrders';

/** A label on a form, with the lines that were filled in for it. */
export interface Entry {
  kind: FormLabel;
  label: Span;
  lines: Span[];
}

type Prompt = Omit<Entry, 'lines'>;

const MOST_LINES = 25;
/** In heights of the text. Tasks stand further apart than the lines of an address. */
const WIDEST_GAP = { work: 2.2, other: 1 };

const PARTIES: FormLabel[] = ['payer', 'customer', 'contact', 'contractor', 'site'];
/** Labels after which handwriting follows, with no colon between. */
const FILLED_IN: FormLabel[] = ['customer', 'name', 'contact', 'site', 'address', 'phone'];

/** The label that a cell starts with. An unknown one is told by its colon. */
function promptIn(cell: Span): Prompt | undefined {
  const [head] = /^(?:\d\d?[.)]? )?[^:\d]{1,40}?(?::|\.{3,}|\?$)/.exec(cell.text) ?? [];
  const text = head ?? cell.text;
  const promptOf = (kind: FormLabel, end = text.length) => ({ kind, label: partOf(cell, 0, end) });
  const terms = findFormLabels(text);
  const term = terms.find(({ kind }) => kind !== 'heading');
  const coverage = coverageOf(text, terms);
  const asDateOrNumber = Math.max(
    ...[findReferenceLabels, findDateLabels].map(find => coverageOf(text, find(text))),
  );
  const isBare = !!head || countDigits(text.slice(2)) === 0;
  const isUnknown = head
    ? countWords(head) <= 4 && !/^\p{Ll}|\p{Ll}{4}\. |^[-•]/u.test(head)
    : isBare && Math.max(asDateOrNumber, coverage) > 0.7;
  const unknown = isUnknown ? promptOf(asDateOrNumber > 0.5 ? 'other' : 'unknown') : undefined;
  const columns = findColumns(text);
  if (
    !term &&
    cell.row.cells.length > 2 &&
    columns[0]?.kind === 'description' &&
    coverageOf(text, columns) === 1
  ) {
    return promptOf('work');
  }
  if (!term || countLetters(text.slice(0, terms[0]?.start)) > 0 || asDateOrNumber > coverage) {
    return unknown;
  }
  const rest = text.slice(term.end);
  if (
    findReferenceLabels(rest)[0]?.kind === 'number' &&
    isBare &&
    !['address', 'phone'].includes(term.kind)
  ) {
    return countWords(text) <= 4 ? promptOf('other') : undefined;
  }
  if (term.end - term.start < 4) {
    return countWords(text) <= 1 || (terms[0]?.kind === 'heading' && coverage === 1)
      ? promptOf(term.kind)
      : unknown;
  }
  const isFilledIn =
    cell.row.isScanned &&
    (!isBare || (terms.length === 1 && !isShouted(text) && countWords(rest) > 1));
  if (
    !head &&
    isFilledIn &&
    FILLED_IN.includes(term.kind) &&
    /^\.? ?[\p{Lu}\d]/u.test(rest) &&
    (term.kind !== 'site' || !isBare)
  ) {
    return promptOf(term.kind, term.end);
  }
  // In "tenant phone" and "customer address" the last word says what follows.
  const kind =
    terms.at(-1)?.kind === 'phone' || (term.kind === 'customer' && terms.at(-1)?.kind === 'address')
      ? terms.at(-1)?.kind
      : undefined;
  const isLabel = head ? coverage > 0.25 : coverage >= 0.55 && !/^\p{Ll}.*\.$/u.test(text);
  return isBare && isLabel && countWords(text) <= 6 ? promptOf(kind ?? term.kind) : unknown;
}

const richnessOf = ({ text }: Span) =>
  Math.min(countWords(text), 4) + Math.min(countDigits(text), 2);

/** A value stands beside its label or under it. Where it could be either, the fuller text is it. */
function firstLineOf(
  { label, kind }: Prompt,
  cell: Span,
  prompts: Map<Span, Prompt>,
): Span | undefined {
  const rest = trimmed(partOf(cell, label.text.length));
  if (rest.text) {
    return rest;
  }
  const { cells } = cell.row;
  const [left, right] = [cells[cells.indexOf(cell) - 1], cells[cells.indexOf(cell) + 1]];
  const beside = right && !prompts.has(right) ? after(cell) : undefined;
  const lower =
    below(cell, kind === 'work' ? 3 : 1.6) ??
    (kind === 'work' && cells.length === 1 ? cell.row.next?.cells[0] : undefined);
  const under =
    lower && (!prompts.has(lower) || (kind === 'work' && prompts.get(lower)?.kind === 'unknown'))
      ? lower
      : undefined;
  if (!beside || !under) {
    return beside ?? under;
  }
  const isInStrip = left && prompts.get(left)?.label.end === left.end;
  const lead = richnessOf(beside) - richnessOf(under) + (label.text.endsWith(':') ? 1 : 0);
  return !isInStrip && (lead >= 0 || gapBetween(cell, under) > 1) ? beside : under;
}

/** A value goes on downwards until a blank, a greeting, or the row of another label. */
function linesOf(prompt: Prompt, cell: Span, prompts: Map<Span, Prompt>): Span[] {
  const lines: Span[] = [];
  let line = firstLineOf(prompt, cell, prompts);
  const isBeside = line?.row === cell.row && line.start > cell.end;
  // "Kitchen: renew taps" is a task.
  const isPrompt = (next: Span) =>
    prompts.has(next) && !(prompt.kind === 'work' && prompts.get(next)?.kind === 'unknown');
  const isAnother = (next: Span) =>
    isPrompt(next) ||
    findLetterWords(next.text).some(
      ({ kind, start }) => start === 0 && (kind === 'salutation' || kind === 'closing'),
    ) ||
    (isBeside && next.row.cells.some(other => sharedWidth(other.rect, cell.rect) > 0));
  while (line && lines.length < (prompt.kind === 'subject' ? 1 : MOST_LINES)) {
    lines.push(line);
    const next = below(line, prompt.kind === 'work' ? WIDEST_GAP.work : WIDEST_GAP.other);
    line = next && !isAnother(next) ? next : undefined;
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
  const prompts = new Map(
    rows
      .flatMap(row => row.cells)
      .flatMap(cell => {
        const prompt = promptIn(cell);
        return prompt ? [[cell, prompt] as const] : [];
      }),
  );
  // In "Site | Store 212" the second cell is the value, though it starts like a label.
  for (const [cell, { label }] of prompts) {
    const left = cell.row.cells[cell.row.cells.indexOf(cell) - 1];
    const isAnswer = [left, above(cell, 1)].some(
      near =>
        near &&
        prompts.get(near)?.label.end === near.end &&
        (near === left || !after(near) || prompts.has(cellOf(after(near) ?? near))),
    );
    if (isAnswer && label.end < cell.end && !label.text.endsWith(':')) {
      prompts.delete(cell);
    }
  }
  return [...prompts]
    .map(([cell, prompt]) => ({ ...prompt, lines: linesOf(prompt, cell, prompts) }))
    .map((entry, index, all) => inSection(entry, all.slice(0, index)));
}
