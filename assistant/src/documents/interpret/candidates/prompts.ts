import { above, cellsAround } from '../layout/neighbours';
import { partOf, type Row, type Span } from '../layout/span';
import { findDateLabels } from '../words/calendar';
import { findColumns } from '../words/columns';
import type { Term } from '../words/lexicon';
import { findReferenceLabels } from '../words/references';
import { countDigits, countLetters, countWords, coverageOf, isShouted } from '../words/spelling';
import { findFormLabels, type FormLabel } from '../words/workOrders';

/** A label on a form. */
export interface Prompt {
  kind: FormLabel;
  label: Span;
}

/** The start of a cell, as far as it could be a label. */
interface Opening {
  cell: Span;
  text: string;
  /** Whether a colon, dots or a question mark end it. */
  isMarked: boolean;
  terms: Term<FormLabel>[];
}

const MARKED = /^(?:\d\d?[.)]? )?[^:\d]{1,40}?(?::|\.{3,}|\?$)/;
const FILLED_IN_BY_HAND: FormLabel[] = ['customer', 'name', 'contact', 'site', 'address', 'phone'];

const hasFigures = ({ text, isMarked }: Opening) => !isMarked && countDigits(text.slice(2)) > 0;

const asDateOrNumber = (text: string) =>
  Math.max(...[findReferenceLabels, findDateLabels].map(find => coverageOf(text, find(text))));

/** Handwriting follows a printed label with no colon between. */
function isFilledIn(opening: Opening, term: Term<FormLabel>): boolean {
  const { cell, text, terms, isMarked } = opening;
  const rest = text.slice(term.end);
  const isName =
    term.kind !== 'site' && terms.length === 1 && !isShouted(text) && countWords(rest) > 1;
  return (
    cell.row.isScanned &&
    !isMarked &&
    FILLED_IN_BY_HAND.includes(term.kind) &&
    /^\.? ?[\p{Lu}\d]/u.test(rest) &&
    (isName || hasFigures(opening))
  );
}

/** "Customer no." asks for a number, and "tenant phone" for a phone. */
function kindOf({ text, terms }: Opening, { kind, end }: Term<FormLabel>): FormLabel {
  const last = terms.at(-1)?.kind;
  if (last === 'phone' || (last === 'address' && (kind === 'customer' || kind === 'address'))) {
    return last;
  }
  return findReferenceLabels(text.slice(end))[0]?.kind === 'number' ? 'other' : kind;
}

function knownPrompt(opening: Opening): Prompt | undefined {
  const { cell, text, terms, isMarked } = opening;
  const term = terms.find(({ kind }) => kind !== 'heading');
  const coverage = coverageOf(text, terms);
  if (
    !term ||
    countLetters(text.slice(0, terms[0]?.start)) > 0 ||
    asDateOrNumber(text) > coverage
  ) {
    return undefined;
  }
  const kind = kindOf(opening, term);
  // "To" and "de" start many a line that is no label.
  const isTiny = term.end - term.start < 4 && term === terms[0];
  if (!isTiny && kind !== 'other' && isFilledIn(opening, term)) {
    return { kind: term.kind, label: partOf(cell, 0, term.end) };
  }
  const isLabel = isMarked
    ? coverage > 0.25
    : coverage >= 0.55 && !hasFigures(opening) && !/^\p{Ll}.*\.$/u.test(text);
  return isLabel && countWords(text) <= (isTiny ? 1 : 6)
    ? { kind, label: partOf(cell, 0, text.length) }
    : undefined;
}

/** A table's column of tasks, the label of a date or a number, or any few words before a colon. */
function otherKindOf(opening: Opening): FormLabel | undefined {
  const { cell, text, isMarked, terms } = opening;
  const columns = findColumns(text);
  if (
    cell.row.cells.length > 2 &&
    columns[0]?.kind === 'description' &&
    coverageOf(text, columns) === 1
  ) {
    return 'work';
  }
  const known = asDateOrNumber(text);
  const isLabel = isMarked
    ? countWords(text) <= 4 && !/^\p{Ll}|\p{Ll}{4}\. |^[-•]/u.test(text)
    : !hasFigures(opening) && Math.max(known, coverageOf(text, terms)) > 0.7;
  const kind = known > 0.5 ? 'other' : 'unknown';
  return isLabel ? kind : undefined;
}

function promptIn(cell: Span): Prompt | undefined {
  const [marked] = MARKED.exec(cell.text) ?? [];
  const text = marked ?? cell.text;
  const opening = { cell, text, isMarked: !!marked, terms: findFormLabels(text) };
  const kind = otherKindOf(opening);
  return knownPrompt(opening) ?? (kind && { kind, label: partOf(cell, 0, text.length) });
}

/** The cells that start with a label. */
export function findPrompts(rows: Row[]): Map<Span, Prompt> {
  const prompts = new Map<Span, Prompt>();
  const isAllLabel = (cell: Span | undefined) =>
    !!cell && prompts.get(cell)?.label.end === cell.end;
  const answersAnother = (cell: Span) => {
    const over = above(cell, 1);
    const besideOver = over && cellsAround(over).right;
    return (
      isAllLabel(cellsAround(cell).left) ||
      (isAllLabel(over) && (!besideOver || prompts.has(besideOver)))
    );
  };
  for (const cell of rows.flatMap(row => row.cells)) {
    const prompt = promptIn(cell);
    // After "Site", the cell "Store 212" is the value, though it starts like a label.
    if (
      prompt &&
      (prompt.label.end === cell.end || prompt.label.text.endsWith(':') || !answersAnother(cell))
    ) {
      prompts.set(cell, prompt);
    }
  }
  return prompts;
}
