import { LIMITS } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { bodyOf, isSmallPrint } from '../candidates/body';
import { entriesOf, linesOf, type Sheet } from '../candidates/sheet';
import { below } from '../layout/neighbours';
import { BULLET, runsOn, sentencesOf } from '../layout/paragraphs';
import { isAmong, type Span } from '../layout/span';
import { findReferenceLabels } from '../words/references';
import { withLettersMended } from '../words/misreads';
import { clipped, countWords, coverageOf } from '../words/spelling';
import { asSentence } from './casing';
import { plainly, type Choices } from './choice';

const TITLE_LENGTH = 80;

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
  lines
    .map((line, index) => withLettersMended(line.text, [line]) + breakAfter(line, lines[index + 1]))
    .join('');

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
    ({ text }) => /\p{L}{3}/u.test(text) && !isSmallPrint(text),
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
