import { sentencesOf } from '../layout/paragraphs';
import type { Span } from '../layout/span';
import { findTermsWords } from '../words/calendar';
import { hasKind } from '../words/lexicon';

/** A number of days in which to pay. */
interface Terms extends Span {
  days: number;
}

/** The days of a clause, unless they are those that earn a discount. */
function daysIn(clause: string): number[] {
  const words = findTermsWords(clause);
  const unit = words.find(word => word.kind === 'days');
  const count = unit
    ? /\b(\d{1,3}) ?$/.exec(clause.slice(0, unit.start))
    : /\bnet ?(\d\d?)\.?$/i.exec(clause);
  return count && !hasKind(words, 'discount') && !clause.includes('%') ? [Number(count[1])] : [];
}

function termsIn(cell: Span): Terms[] {
  const labels = cell.row.cells.filter(({ text }) => !/\d/.test(text));
  return sentencesOf({ text: cell.text, lines: [cell] })
    .filter(sentence => {
      const words = [...labels, sentence].flatMap(({ text }) => findTermsWords(text));
      return hasKind(words, 'terms') && !hasKind(words, 'monthEnd');
    })
    .flatMap(sentence => sentence.text.split(/[.,;] /))
    .flatMap(daysIn)
    .map(days => ({ ...cell, days }));
}

/** "Net 30". Terms that count from a month's end differ by trade, and are left to the person. */
export const findTerms = (cells: Span[]) =>
  cells.filter(cell => /\d/.test(cell.text)).flatMap(termsIn);
