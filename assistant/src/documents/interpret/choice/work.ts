import { LIMITS } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { addressesIn, hasPostcode, isAddress } from '../candidates/addresses';
import type { Entry } from '../candidates/form';
import { entriesOf, isAmong, isProse, linesOf, type Sheet } from '../candidates/sheet';
import { below, cellOf, gapBetween } from '../layout/neighbours';
import { BULLET, runsOn, sentencesOf, type Paragraph } from '../layout/paragraphs';
import { spanOf, typeSizeOf, type Row, type Span } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findReferenceLabels } from '../words/references';
import { clipped, countWords, coverageOf } from '../words/spelling';
import { findLetterWords } from '../words/workOrders';
import { asSentence } from './casing';
import { plainly, type Choices } from './choice';

const TITLE_LENGTH = 80;
const LETTERHEAD_ROWS = 3;

const isSmallPrint = ({ text }: { text: string }) => hasKind(findLetterWords(text), 'smallPrint');

const isFooter = (row: Row) =>
  !row.next && !!row.previous && gapBetween(spanOf(row), spanOf(row.previous)) > 4;

function isGreeting(text: string): boolean {
  const [opening] = findLetterWords(text);
  return (
    opening?.start === 0 && ['closing', 'salutation'].includes(opening.kind) && countWords(text) < 7
  );
}

/** What no other field accounts for. A stray line costs the reader less than a lost task. */
function bodyOf(findings: Findings, sheet: Sheet, used: Span[]): Paragraph[] {
  const isVague = ({ kind }: Entry) => kind === 'other' || kind === 'unknown';
  const claimed = [
    ...used,
    ...findings.titles,
    ...findings.dates.filter(date => !date.isLoose),
    ...sheet.entries.flatMap(entry => {
      const [first] = entry.lines;
      if (!isVague(entry)) {
        return [
          entry.label,
          ...entry.lines.filter(
            (line, index) => index === 0 || (index < 3 && !/ \p{Ll}{4}/u.test(line.text)),
          ),
        ];
      }
      return first && countWords(first.text) > 2
        ? cellOf(first) === cellOf(entry.label)
          ? []
          : [entry.label]
        : [entry.label, ...entry.lines.slice(0, 1)];
    }),
  ];
  const labelled = linesOf(sheet, 'work').filter(line => countWords(line.text) > 1);
  // Where the work is labelled, only the rest of its table or list is looked for.
  const isNearWork = ({ row }: Span) =>
    labelled.length === 0
      ? row.index >= LETTERHEAD_ROWS && !isFooter(row)
      : labelled.some(line => line.row === row);
  return sheet.paragraphs.filter(paragraph => {
    const { text, lines } = paragraph;
    const words = countWords(text);
    const isHeadline = words > 2 && typeSizeOf(lines) > findings.usualHeight * 1.3;
    const isLater =
      words > 3 &&
      lines.every(({ row }) => row.index > (labelled[0]?.row.index ?? Infinity) && !isFooter(row));
    const isTask =
      !isAmong(lines, claimed) &&
      addressesIn(text).length === 0 &&
      coverageOf(
        text,
        findReferenceLabels(text).filter(term => term.isExact),
      ) < 0.6 &&
      (words > 4 || !hasPostcode(text)) &&
      (words > 1 || (labelled.length > 0 && /^\p{L}{5,}$/u.test(text))) &&
      (BULLET.test(text) || isHeadline || isLater || lines.some(isNearWork));
    return (
      (isTask || (isProse(text) && (words > 9 || !isAddress(text)))) &&
      !isGreeting(text) &&
      !sentencesOf(paragraph).every(isSmallPrint) &&
      !isAmong(lines, isProse(text) ? sheet.ownBlock : [...sheet.ownBlock, ...sheet.signature])
    );
  });
}

/** Wrapped lines and the cells of a table's row are joined again. Other line breaks are kept. */
function breakAfter(line: Span, next: Span | undefined): string {
  if (next?.row === line.row) {
    return ' – ';
  }
  return next && below(line, 1) === next && !/[.:!?]$/.test(line.text) && runsOn(line, next)
    ? ' '
    : '\n';
}

const textOf = (lines: Span[]) =>
  lines.map((line, index) => line.text + breakAfter(line, lines[index + 1])).join('');

/** The first sentence that says something, not one that only leads in to a list. */
function titleOf(text: string): string {
  const sentences = text
    .split('\n')
    .flatMap(line =>
      sentencesOf({ text: line.replace(BULLET, '').replace(/^\d0 /, ''), lines: [] }),
    )
    .map(sentence => sentence.text);
  const first =
    sentences.find(
      sentence =>
        countWords(sentence) > 1 &&
        !sentence.endsWith(':') &&
        coverageOf(sentence, findReferenceLabels(sentence)) < 0.4,
    ) ?? text;
  return asSentence(clipped(first.replace(/\s+/g, ' '), TITLE_LENGTH).replace(/[.,;:]$/, ''));
}

/** The title and description: what is labelled as the work first, then the rest of what was written. */
export function chooseWork(findings: Findings, sheet: Sheet, used: Span[]): Choices {
  const labelled = [...new Set(linesOf(sheet, 'work'))].filter(
    ({ text }) => /\p{L}{3}/u.test(text) && !isSmallPrint({ text }),
  );
  const notes = entriesOf(sheet, 'notes').filter(entry => !isAmong(entry.lines, labelled));
  const taken = [...labelled, ...linesOf(sheet, 'notes')];
  const [subject] = entriesOf(sheet, 'subject')
    .flatMap(entry => entry.lines.slice(0, 1))
    .filter(
      ({ text }) => countWords(text) > 0 && coverageOf(text, findReferenceLabels(text)) < 0.7,
    );
  const body = bodyOf(findings, sheet, used)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => !isAmong([line], subject ? [...taken, subject] : taken));
  const isWork = (line: Span) => labelled.some(({ row }) => row === line.row);
  const work = [...labelled, ...body.filter(isWork)].sort(
    (a, b) => a.row.index - b.row.index || a.start - b.start,
  );
  const rest = body.filter(line => !isWork(line));
  const lines = [...work, ...rest];
  const text = textOf(work) + textOf(rest);
  const remarks = notes.map(
    note => `${note.label.text.replace(/[ .:]+$/, '')}: ${textOf(note.lines)}`,
  );
  const description = clipped(text + remarks.join(''), LIMITS.noteLength);
  const title = titleOf(subject?.text.replace(/^(?:(?:re|fwd?|tr|aw|wg|rv) ?: ?)+/i, '') ?? text);
  const doubt = labelled.length > 0 || subject ? null : 'unconfirmed';
  return {
    title: title
      ? { ...plainly(title, subject ? [subject] : lines.slice(0, 1)), doubt }
      : undefined,
    description: description ? plainly(description, lines) : undefined,
  };
}
