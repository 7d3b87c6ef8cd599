import { after, below, gapBetween } from '../layout/neighbours';
import { heightOf, partOf, trimmed, type Row, type Span } from '../layout/span';
import { findDateLabels } from '../words/calendar';
import { findReferenceLabels } from '../words/references';
import { countDigits, countLetters, countWords, coverageOf } from '../words/spelling';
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

/** The label that a cell starts with. An unknown one is told by its colon. */
function promptIn(cell: Span): Prompt | undefined {
  const [head] = /^(?:\d\d?[.)]? )?[^:\d]{1,40}?(?::|\.{3,})/.exec(cell.text) ?? [];
  const text = head ?? cell.text;
  const terms = findFormLabels(text);
  const [first] = terms;
  const label = partOf(cell, 0, text.length);
  const otherCoverage = Math.max(
    ...[findReferenceLabels, findDateLabels].map(find => coverageOf(text, find(text))),
  );
  const isBare = !!head || countDigits(text.slice(2)) === 0;
  if (
    !first ||
    countLetters(text.slice(0, first.start)) > 0 ||
    otherCoverage > coverageOf(text, terms)
  ) {
    return (head && countWords(head) <= 4) || (isBare && otherCoverage > 0.7)
      ? { kind: 'other', label }
      : undefined;
  }
  const isNumbered =
    findReferenceLabels(text.slice(first.end))[0]?.kind === 'number' &&
    first.kind !== 'address' &&
    first.kind !== 'phone';
  const isTiny = first.end - first.start < 4;
  const isWhole = isTiny
    ? countWords(text) <= 1
    : countWords(text) <= 5 && (!!head || coverageOf(text, terms) >= 0.55);
  if (isBare && isWhole) {
    return { kind: isNumbered ? 'other' : first.kind, label };
  }
  if (head) {
    return countWords(head) <= 4 ? { kind: 'other', label } : undefined;
  }
  // Handwriting follows a printed label with nothing between.
  const isFilledIn =
    cell.row.isScanned && !isTiny && /^\W{0,2}[\p{Lu}\d]/u.test(text.slice(first.end));
  return isFilledIn &&
    !isNumbered &&
    ['customer', 'name', 'contact', 'address', 'phone'].includes(first.kind)
    ? { kind: first.kind, label: partOf(cell, 0, first.end) }
    : undefined;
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
  const under = lower && !prompts.has(lower) ? lower : undefined;
  if (!beside || !under) {
    return beside ?? under;
  }
  const isInStrip = left && prompts.get(left)?.label.end === left.end;
  const lead = richnessOf(beside) - richnessOf(under) + (label.text.endsWith(':') ? 1 : 0);
  return !isInStrip && (lead > 0 || gapBetween(cell, under) > 1) ? beside : under;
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
  return [...prompts].map(([cell, prompt]) => {
    const lines: Span[] = [];
    let line = firstLineOf(prompt, cell, prompts);
    while (line && lines.length < MOST_LINES) {
      lines.push(line);
      const next = below(line, prompt.kind === 'work' ? WIDEST_GAP.work : WIDEST_GAP.other);
      const [opening] = findLetterWords(next?.text ?? '');
      const isGreeting =
        opening?.start === 0 && (opening.kind === 'salutation' || opening.kind === 'closing');
      const isOutdented =
        next &&
        prompt.kind !== 'work' &&
        line.start > cell.end &&
        next.rect.left < line.rect.left - 2 * heightOf(line.rect);
      line = next && !prompts.has(next) && !isGreeting && !isOutdented ? next : undefined;
    }
    return { ...prompt, lines };
  });
}
