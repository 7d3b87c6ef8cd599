import { nameKeyOf } from '@vanclerk/core';
import { cellOf } from '../layout/neighbours';
import { confidenceOf, partOf, spanOf, trimmed, type Row, type Span } from '../layout/span';
import { findCategoryWords } from '../words/categories';
import { CHAIN_CATEGORIES, findBranchWords, findChains, isSharedName } from '../words/chains';
import { hasKind, type Term } from '../words/lexicon';
import { findHeadingWords } from '../words/parties';
import { countLetters, lettersAndDigits, likeness, withoutTerms } from '../words/spelling';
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

/** Many a firm shares a chain's name, and adds another trade or "& Sons". */
function isNamesake(cell: Span, { kind: chain, start, end }: Term<string>): boolean {
  const rest = nameIn(partOf(cell, start)).text.slice(end - start);
  const trades = findHeadingWords(rest).filter(term => term.kind === 'trade');
  const categories = trades.flatMap(trade => findCategoryWords(rest.slice(trade.start, trade.end)));
  return categories.length > 0
    ? !hasKind(categories, CHAIN_CATEGORIES.get(chain))
    : trades.length > 0 && /^ (?:&|and|et|und|[ye]) /i.test(rest);
}

function chainsIn(cell: Span): Name[] {
  const terms = findChains(cell.text);
  if (terms.length === 0) {
    return misreadChainIn(nameIn(cell));
  }
  return terms
    .filter(term => (term.isExact || cell.row.isScanned) && !isNamesake(cell, term))
    .map(term => ({
      text: term.kind,
      spans: [partOf(cell, term.start, term.end)],
      isIntroduced: hasKind(findHeadingWords(cell.text), 'greeting'),
      isChain: true,
    }));
}

/**
 * The whole of "Wendy's Welding": more follows the chain's name than a kind of branch or its own
 * trade, and the web address isn't the chain's.
 */
export function longerNameAt(printed: Span, chain: string, rows: Row[]): Span | undefined {
  const name = nameIn(spanOf(printed.row, printed.start, cellOf(printed).end));
  const rest = name.text.slice(printed.text.length);
  const ownTrade = findCategoryWords(rest).filter(
    ({ kind }) => kind === CHAIN_CATEGORIES.get(chain),
  );
  const other = withoutTerms(rest, ownTrade);
  const added = bareName(withoutTerms(other, findBranchWords(other)));
  const goesOn = /^ [\p{Lu}&]/u.test(rest) && countLetters(added) > 2;
  return isSharedName(chain) && goesOn && !domainsIn(rows).includes(lettersAndDigits(chain))
    ? name
    : undefined;
}

/** Whether a chain's name is printed somewhere with no wrong letter. */
export const isSpelledOut = (chain: string, rows: Row[]) =>
  rows.some(
    ({ text, words }) =>
      words.some(word => lettersAndDigits(word.text).includes(nameKeyOf(chain))) ||
      findChains(text).some(term => term.kind === chain && term.isExact),
  );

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
