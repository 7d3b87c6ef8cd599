import { partOf, spanOf, trimmed, type Row } from '../layout/span';
import { findChains } from '../words/chains';
import { hasKind } from '../words/lexicon';
import { findHeadingWords } from '../words/parties';
import { lettersAndDigits } from '../words/spelling';
import { WEB_ADDRESS } from './addresses';
import type { Name } from './names';

/** The names in the document's web and mail addresses. */
export const domainsIn = (rows: Row[]) =>
  rows.flatMap(
    row => WEB_ADDRESS.exec(row.text)?.slice(1).filter(Boolean).map(lettersAndDigits) ?? [],
  );

const chainsIn = (row: Row) =>
  row.cells.flatMap(cell =>
    findChains(cell.text).map((term): Name => ({
      text: term.kind,
      spans: [partOf(cell, term.start, term.end)],
      isIntroduced: hasKind(findHeadingWords(cell.text), 'greeting'),
      isChain: true,
    })),
  );

const spellingDomain = (row: Row, domains: string[]) =>
  row.words.flatMap((first, index) =>
    row.words
      .slice(index, index + 4)
      .filter(last => domains.includes(lettersAndDigits(row.text.slice(first.start, last.end))))
      .map(last => trimmed(spanOf(row, first.start, last.end)))
      .map((span): Name => ({ text: span.text, spans: [span] })),
  );

/** Names that count anywhere in a line: a known chain's, and words that spell the web address. */
export function findBrands(rows: Row[]): Name[] {
  const domains = domainsIn(rows);
  return rows.flatMap(row => [
    ...chainsIn(row),
    ...(domains.length > 0 ? spellingDomain(row, domains) : []),
  ]);
}
