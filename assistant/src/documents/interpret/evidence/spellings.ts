import { sumOf } from '@vanclerk/core';
import { distance } from 'fastest-levenshtein';
import { domainsIn } from '../candidates/brands';
import { confidenceOf, spanOf, trimmed, type Row, type Span } from '../layout/span';
import { lettersAndDigits } from '../words/spelling';
import { ranked, weigh, type Candidate } from '../weigh';

const WEIGHTS = {
  clearest: 1,
  /** For each further printing, if it is clear: faint type is misread the same way each time. */
  repeated: 1,
  inWebAddress: 1,
  /** A logo's first letter is often too ornate to read. */
  restoresInitial: 0.5,
};

/** In a shorter name, one other letter makes another word. */
const VARIES_FROM = 5;
const MOST_WORDS = 6;

/** Small print turns one of these into another, however sure the reading. */
const withStrokesAlike = (text: string) => text.replace(/[l1]/g, 'i');

/** The same but for one letter, unless that is an ending, as in "Tool" and "Tools". */
const isSpellingOf = (name: string, other: string) =>
  other === name ||
  (name.length >= VARIES_FROM &&
    other.length >= name.length &&
    !other.startsWith(name) &&
    distance(name, other) === 1 &&
    withStrokesAlike(name) !== withStrokesAlike(other));

function printingsIn(row: Row, name: string): Span[] {
  const plain = row.words.map(word => lettersAndDigits(word.text));
  return row.words.flatMap((first, from) => {
    const last = row.words
      .slice(from, from + MOST_WORDS)
      .find((_, more) => isSpellingOf(name, plain.slice(from, from + more + 1).join('')));
    return last && plain[from] ? trimmed(spanOf(row, first.start, last.end)) : [];
  });
}

/** Ranks the ways in which a document seems to spell a name, given in letters and digits. */
export function weighSpellings(name: string, rows: Row[]): Candidate<string>[] {
  const domains = domainsIn(rows);
  // Of two on one row, the longer has only taken in a stray mark before the name.
  const printings = rows
    .flatMap(row => printingsIn(row, name).slice(-1))
    .sort((a, b) => confidenceOf([b]) - confidenceOf([a]));
  const spellings = [...new Set(printings.map(span => lettersAndDigits(span.text)))];
  return ranked(
    spellings.map(value => {
      const spans = printings.filter(span => lettersAndDigits(span.text) === value);
      const score = weigh(WEIGHTS, {
        clearest: confidenceOf(spans.slice(0, 1)),
        repeated: sumOf(spans.slice(1), span => confidenceOf([span]) ** 4),
        inWebAddress: domains.includes(value),
        restoresInitial: value.slice(1) === name,
      });
      return { value, spans, score };
    }),
  );
}
