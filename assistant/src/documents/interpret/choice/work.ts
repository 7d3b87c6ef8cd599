import { LIMITS } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { isAddress } from '../candidates/addresses';
import { entriesOf, isAmong, isProse, linesOf, type Sheet } from '../candidates/sheet';
import { BULLET, runsOn, type Paragraph } from '../layout/paragraphs';
import type { Span } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findReferenceLabels } from '../words/references';
import { clipped, countWords, coverageOf, isShouted } from '../words/spelling';
import { findLetterWords } from '../words/workOrders';
import { asSentence } from './casing';
import { plainly, type Choices } from './choice';

const TITLE_LENGTH = 80;
const LETTERHEAD_ROWS = 3;
const SENTENCE_END = /(?<=[\p{L}\d)]{3}[.!?]) (?=[\p{Lu}¿¡])/u;

const isSmallPrint = (text: string) => hasKind(findLetterWords(text), 'smallPrint');

/** Running text and lists that no label claims, less greetings and small print. */
function bodyOf(findings: Findings, sheet: Sheet): Paragraph[] {
  const labels = sheet.entries.map(entry => entry.label);
  const values = sheet.entries.flatMap(entry =>
    entry.kind === 'other' ? entry.lines.slice(0, 1) : entry.lines,
  );
  const headEnd = linesOf(sheet, 'work').find(line => countWords(line.text) > 2)?.row.index ?? LETTERHEAD_ROWS;
  return sheet.paragraphs.filter(({ text, lines }) => {
    const [opening] = findLetterWords(text);
    const isGreeting =
      opening?.start === 0 &&
      (opening.kind === 'closing' || (opening.kind === 'salutation' && countWords(text) < 7));
    const isTask =
      !isAddress(text) &&
      !isAmong(lines, [...labels, ...values, ...findings.titles, ...findings.dates]) &&
      lines.every(line => line.row.index >= headEnd) &&
      (BULLET.test(text)
        ? countWords(text) > 1
        : countWords(text) > (isShouted(text) ? 4 : 2) &&
          (isShouted(text) || / \p{Ll}{4}/u.test(text)));
    return (
      (isTask || (isProse(text) && (countWords(text) > 9 || !isAddress(text)))) &&
      !isGreeting &&
      !text.split(SENTENCE_END).every(isSmallPrint) &&
      !isAmong(lines, [...sheet.ownBlock, ...sheet.signature])
    );
  });
}

/** Wrapped lines are joined again, and every other line break is kept. */
const textOf = (lines: Span[]) =>
  lines
    .map((line, index) => {
      const next = lines[index + 1];
      return (
        line.text +
        (next &&
        next.row.index - line.row.index <= 1 &&
        !/[.:!?]$/.test(line.text) &&
        runsOn(line, next)
          ? ' '
          : '\n')
      );
    })
    .join('');

/** The first sentence that says something, not one that only leads in to a list. */
function titleOf(text: string): string {
  const sentences = text
    .split('\n')
    .flatMap(line => line.replace(BULLET, '').replace(/^\d0 /, '').split(SENTENCE_END));
  const first =
    sentences.find(sentence => countWords(sentence) > 1 && !sentence.endsWith(':') && coverageOf(sentence, findReferenceLabels(sentence)) < 0.4) ?? text;
  return asSentence(clipped(first.replace(/\s+/g, ' '), TITLE_LENGTH).replace(/[.,;:]$/, ''));
}

/** The title and description: what is labelled as the work first, then the rest of what was written. */
export function chooseWork(findings: Findings, sheet: Sheet): Choices {
  const labelled = [...new Set(linesOf(sheet, 'work'))].filter(line => countWords(line.text) > 0);
  const notes = entriesOf(sheet, 'notes').filter(entry => !isAmong(entry.lines, labelled));
  const taken = [...labelled, ...linesOf(sheet, 'notes')];
  const [subject] = entriesOf(sheet, 'subject')
    .flatMap(entry => entry.lines.slice(0, 1))
    .filter(
      ({ text }) => countWords(text) > 0 && coverageOf(text, findReferenceLabels(text)) < 0.7,
    );
  const body = bodyOf(findings, sheet)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => !isAmong([line], subject ? [...taken, subject] : taken));
  const lines = [...labelled, ...body];
  const text = textOf(labelled) + textOf(body);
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
