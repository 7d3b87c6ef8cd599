import { confidenceOf, partOf, spanOf, trimmed, type Row, type Span } from '../layout/span';
import { CHAIN_CATEGORIES, findChains } from '../words/chains';
import { hasKind } from '../words/lexicon';
import { findHeadingWords } from '../words/parties';
import { lettersAndDigits, likeness } from '../words/spelling';
import { WEB_ADDRESS } from './addresses';
import { bareName, nameIn, type Name } from './names';

/** The names in the document's web and mail addresses. */
export const domainsIn = (rows: Row[]) =>
  rows.flatMap(
    row => WEB_ADDRESS.exec(row.text)?.slice(1).filter(Boolean).map(lettersAndDigits) ?? [],
  );

const CHAINS = [...CHAIN_CATEGORIES.keys()].map(name => ({ name, plain: lettersAndDigits(name) }));

/** A logo that was hard to read may be a chain's with a few wrong letters. */
function misreadChainIn(cell: Span): Name[] {
  const plain = confidenceOf([cell]) < 0.9 ? bareName(cell.text).replaceAll('0', 'o') : '';
  const chain = plain.length > 4 && CHAINS.find(known => likeness(known.plain, plain) >= 0.8);
  return chain ? [{ text: chain.name, spans: [cell], isChain: true }] : [];
}

function chainsIn(cell: Span): Name[] {
  const named = findChains(cell.text).map((term): Name => ({
    text: term.kind,
    spans: [partOf(cell, term.start, term.end)],
    isIntroduced: hasKind(findHeadingWords(cell.text), 'greeting'),
    isChain: true,
  }));
  return named.length > 0 ? named : misreadChainIn(nameIn(cell));
}

const spellingDomain = (row: Row, domains: string[]) =>
  row.words.flatMap((first, index) =>
    row.words
      .slice(index, index + 4)
      .filter(last => domains.includes(lettersAndDigits(row.text.slice(first.start, last.end))))
      .slice(0, 1)
      .map(last => trimmed(spanOf(row, first.start, last.end)))
      .map((span): Name => ({ text: span.text, spans: [span] })),
  );

/** Names that count anywhere in a line: a known chain's, and words that spell the web address. */
export function findBrands(rows: Row[]): Name[] {
  const domains = domainsIn(rows);
  return rows.flatMap(row => [
    ...row.cells.flatMap(chainsIn),
    ...(domains.length > 0 ? spellingDomain(row, domains) : []),
  ]);
}
