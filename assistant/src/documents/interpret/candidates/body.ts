import { cellOf, gapBetween } from '../layout/neighbours';
import { BULLET, sentencesOf, type Paragraph } from '../layout/paragraphs';
import { isAmong, spanOf, typeSizeOf, type Row, type Span } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findReferenceLabels } from '../words/references';
import { countWords, coverageOf } from '../words/spelling';
import { findLetterWords, greetingIn } from '../words/workOrders';
import type { Findings } from '.';
import { addressesIn, hasPostcode, isAddress } from './addresses';
import type { Entry } from './form';
import { isProse, linesOf, type Sheet } from './sheet';

const LETTERHEAD_ROWS = 3;

export const isSmallPrint = (text: string) => hasKind(findLetterWords(text), 'smallPrint');

const isFooter = (row: Row) =>
  !row.next && !!row.previous && gapBetween(spanOf(row), spanOf(row.previous)) > 4;

const isGreeting = (text: string) => !!greetingIn(text) && countWords(text) < 7;

/** What of an entry is surely no task. Under a label that says little, a long value may be one. */
function claimedBy({ kind, label, lines: [first, ...more] }: Entry): Span[] {
  if (!first) {
    return [label];
  }
  if (kind !== 'other' && kind !== 'unknown') {
    return [label, first, ...more.slice(0, 2).filter(line => !/ \p{Ll}{4}/u.test(line.text))];
  }
  if (countWords(first.text) <= 2) {
    return [label, first];
  }
  return cellOf(first) === cellOf(label) ? [] : [label];
}

function couldBeTask(text: string): boolean {
  const labels = findReferenceLabels(text).filter(term => term.isExact);
  const isTown = countWords(text) <= 4 && hasPostcode(text);
  return coverageOf(text, labels) < 0.6 && addressesIn(text).length === 0 && !isTown;
}

/** The text that no other field accounts for. A stray line costs less than a lost task. */
export function bodyOf(findings: Findings, sheet: Sheet, used: Span[]): Paragraph[] {
  const claimed = [
    ...used,
    ...findings.titles,
    ...findings.dates.filter(date => !date.isLoose),
    ...sheet.signature,
    ...sheet.entries.flatMap(claimedBy),
  ];
  const workRows = linesOf(sheet, 'work')
    .filter(line => countWords(line.text) > 1)
    .map(line => line.row);

  // Where the work is labelled, little but the rest of its table or list is looked for.
  function standsLikeTask({ text, lines }: Paragraph): boolean {
    const words = countWords(text);
    const isAfter = (start: number) =>
      lines.every(({ row }) => row.index >= start && !isFooter(row));
    if (lines.some(line => workRows.includes(line.row))) {
      return words > 1 || /^\p{L}{5,}$/u.test(text);
    }
    return (
      (words > 1 && BULLET.test(text)) ||
      (words > 2 && typeSizeOf(lines) > findings.usualHeight * 1.3) ||
      (workRows[0]
        ? words > 3 && isAfter(workRows[0].index)
        : words > 1 && isAfter(LETTERHEAD_ROWS))
    );
  }

  return sheet.paragraphs.filter(paragraph => {
    const { text, lines } = paragraph;
    const isSentence = isProse(text) && (countWords(text) > 9 || !isAddress(text));
    const isTask = standsLikeTask(paragraph) && !isAmong(lines, claimed) && couldBeTask(text);
    const isFormality =
      isGreeting(text) || sentencesOf(paragraph).every(sentence => isSmallPrint(sentence.text));
    return (isSentence || isTask) && !isFormality && !isAmong(lines, sheet.ownBlock);
  });
}
