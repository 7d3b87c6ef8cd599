import { sumOf } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { isAddress, isContact, namesStreet, WEB_ADDRESS } from '../candidates/addresses';
import { bareName, isNameEnding, isSameParty, legalFormOf, type Name } from '../candidates/names';
import { after, below, blockOver, blockUnder, cellOf } from '../layout/neighbours';
import { overlap, partOf, spanOf, trimmed, typeSizeOf, wordsOf, type Span } from '../layout/span';
import { findAmountLabels } from '../words/amountLabels';
import { findDateLabels } from '../words/calendar';
import { findChains } from '../words/chains';
import { hasKind } from '../words/lexicon';
import { BANKS, findHeadingWords } from '../words/parties';
import { findReferenceLabels } from '../words/references';
import {
  countDigits,
  countLetters,
  countWords,
  coverageOf,
  lettersAndDigits,
  likeness,
} from '../words/spelling';
import { findFormLabels } from '../words/workOrders';
import { ranked, share, weigh, type Candidate } from './weigh';

const WEIGHTS = {
  nearTop: 4,
  largeType: 2.5,
  legalForm: 3.5,
  tradeWord: 1.5,
  knownChain: 4,
  introduced: 3,
  aboveAddress: 1.5,
  /** Buyers get an address too, but no phone, web site or tax number. */
  aboveContact: 1,
  repeated: 2,
  inWebAddress: 3,
  twoLines: 1,
  boilerplate: -7,
  address: -6,
  afterAddress: -1.5,
  secondAddressee: -2,
  fragment: -3,
  bank: -3,
  digits: -4,
  amongFigures: -5,
  sentence: -3,
  lowerCase: -2,
  scrap: -3,
  hardToRead: -4,
  inBuyersBlock: -6,
};

/** The cells under "bill to" and the like, and under the business's own name. */
function buyersCells({ rows, context }: Findings): Span[] {
  return rows
    .filter(row => row.page === rows[0]?.page)
    .flatMap(row => row.cells)
    .flatMap(cell => {
      if (isSameParty(cell.text, context.business.name)) {
        return [cell, ...blockUnder(cell, 2)];
      }
      const [term] = findHeadingWords(cell.text);
      if (
        term?.kind !== 'buyer' ||
        term.start > 0 ||
        !/^\W*(?::|$)/.test(cell.text.slice(term.end))
      ) {
        return [];
      }
      const beside = after(partOf(cell, 0, term.end));
      const under = [below(cell)].find(
        near => near && coverageOf(near.text, findFormLabels(near.text)) < 1,
      );
      const first = beside && overlap(beside, cell) ? cell : (under ?? beside);
      return first ? [cell, first, ...blockUnder(first, 2)] : [cell];
    });
}

/** How much of a text is the wording of forms, which no firm is called. */
function boilerplateIn(text: string): number {
  const headings = findHeadingWords(text).filter(term => term.kind !== 'trade');
  if (headings.length === 0 && findHeadingWords(text).length > 0) {
    return 0;
  }
  const labels = [findReferenceLabels, findAmountLabels, findDateLabels].map(find =>
    coverageOf(
      text,
      find(text).filter(
        term => term.isExact || term.end - term.start > 8 || term.kind === 'invoice',
      ),
    ),
  );
  const covered = coverageOf(text, headings) * 1.5 + Math.max(...labels);
  return hasKind(headings, 'greeting') ? 1 : share((covered - 0.3) / 0.6);
}

/** A chain's name counts wherever it stands in a line, and comes out as the chain writes it. */
function chainsIn({ names }: Findings): Name[] {
  return [...new Set(names.map(name => cellOf(name.spans[0])))].flatMap(cell =>
    findChains(cell.text).map(term => ({
      text: term.kind,
      spans: [partOf(cell, term.start, term.end)] as Name['spans'],
      isIntroduced: hasKind(findHeadingWords(cell.text), 'greeting'),
    })),
  );
}

/** Words anywhere in a line that spell the shop's web address. */
function namedLike(domains: string[], names: Name[]): Name[] {
  const rows = domains.length > 0 ? [...new Set(names.map(name => name.spans[0].row))] : [];
  return rows.flatMap(row =>
    row.words.flatMap((first, index) =>
      row.words
        .slice(index, index + 4)
        .filter(last => domains.includes(lettersAndDigits(row.text.slice(first.start, last.end))))
        .map(last => trimmed(spanOf(row, first.start, last.end)))
        .map((span): Name => ({ text: span.text, spans: [span], isIntroduced: false })),
    ),
  );
}

/** Ranks the names as that of the firm which issued the document. */
export function weighIssuers(findings: Findings): Candidate<string>[] {
  const { rows, names, amounts, items, dates, usualHeight, context } = findings;
  const buyers = buyersCells(findings);
  const figureRows = new Set(amounts.map(amount => amount.row));
  const lines = [...new Set(names.map(name => name.spans[0].row))].map(row => ({
    row,
    plain: lettersAndDigits(row.text.replace(WEB_ADDRESS, '')),
  }));
  const domains = rows.flatMap(
    row => WEB_ADDRESS.exec(row.text)?.slice(1).filter(Boolean).map(lettersAndDigits) ?? [],
  );
  const wordedRows = rows.filter(row => countLetters(row.text) > 2).slice(0, 30);
  const firstAddress = rows.find(row => namesStreet(row.text))?.index ?? Infinity;
  const chains = chainsIn(findings);
  const isAmongItems = (index: number) =>
    index > (items[0]?.total.row.index ?? Infinity) &&
    index <= (items.at(-1)?.total.row.index ?? 0) + 1;

  function scoreOf(name: Name): number {
    const { text, spans } = name;
    const [first] = spans;
    const last = spans.at(-1) ?? first;
    const cell = cellOf(first);
    const bare = bareName(text);
    const words = spans.flatMap(wordsOf);
    const isChain = chains.includes(name);
    const legalForm = legalFormOf(text);
    const hasLegalForm = !!legalForm;
    const isTrade = hasKind(findHeadingWords(text), 'trade');
    const elsewhere = lines.filter(({ row }) => row !== first.row && row !== last.row);
    const firstWord = lettersAndDigits(text.split(' ')[0] ?? '');
    const isMisplacedChain = isChain && first.start > cell.start + 4 && isAddress(cell.text);
    const isAboveAddress = [after(last), ...blockUnder(last, 2)].some(
      near => near && isAddress(near.text),
    );
    const isRepeated = bare.length > 3 && elsewhere.some(({ plain }) => plain.includes(bare));
    return weigh(WEIGHTS, {
      nearTop: 0.8 ** wordedRows.filter(row => row.index < first.row.index).length,
      largeType: share(typeSizeOf(spans) / usualHeight - 1),
      legalForm: hasLegalForm,
      tradeWord: isTrade && countWords(text) > 1,
      knownChain: isChain && (bare.length > 5 || first.start === cell.start),
      introduced: name.isIntroduced,
      aboveAddress: isAboveAddress && (isAddress(below(last, 1)?.text ?? '') ? 1 : 0.8),
      repeated:
        isRepeated ||
        (hasLegalForm &&
          firstWord.length > 3 &&
          elsewhere.some(({ plain }) => plain.startsWith(firstWord)) &&
          0.5),
      inWebAddress:
        bare.length > 2 &&
        domains.some(
          domain =>
            bare.startsWith(domain) || domain.includes(bare) || likeness(domain, bare) > 0.75,
        ),
      aboveContact:
        isAboveAddress && [cell, ...blockUnder(last, 5)].some(near => isContact(near.text)),
      secondAddressee:
        isAboveAddress &&
        !isRepeated &&
        first.row.index > firstAddress &&
        first.row.index < (items[0]?.total.row.index ?? 0),
      twoLines: spans.length > 1,
      boilerplate:
        !isChain &&
        Math.max(...(spans.length > 1 ? spans : [name]).map(part => boilerplateIn(part.text))) *
          (hasLegalForm ? 0.5 : 1),
      address:
        isMisplacedChain ||
        WEB_ADDRESS.test(text) ||
        isAddress(text) ||
        (!isChain &&
          !hasLegalForm &&
          isAddress(cell.text) &&
          !/^ ?[·•|–-]/.test(first.row.text.slice(first.end)) &&
          (namesStreet(cell.text) ? 0.3 : 0.8)),
      afterAddress:
        !isChain && !hasLegalForm && blockOver(first, 2).some(line => namesStreet(line.text)),
      fragment: !isChain && (isNameEnding(text) || text.startsWith('(')),
      bank: BANKS.test(text),
      digits: share(countDigits(text) / 6),
      amongFigures:
        figureRows.has(first.row) ||
        isAmongItems(first.row.index) ||
        dates.some(date => date.hasYear && overlap(date, cell)),
      sentence:
        countWords(text) > 7 ||
        /[!?:]|\p{Ll}{4}\.(?: |$)/u.test(text.slice(0, legalForm && legalForm.start - 2)) ||
        (!isChain &&
          !legalForm &&
          (!isTrade || countWords(text) > 2) &&
          /^\S+(?: \p{Ll}+)* \p{Ll}{4,}$/u.test(text) &&
          0.8),
      lowerCase: !isChain && !/\p{Lu}/u.test(text),
      scrap: !isChain && share((5 - countLetters(text)) / 2),
      hardToRead:
        !isChain && share((0.8 - sumOf(words, word => word.confidence) / words.length) * 2),
      inBuyersBlock: buyers.some(buyer => overlap(buyer, first)),
    });
  }

  return ranked(
    [...chains, ...names, ...namedLike(domains, names)]
      .filter(
        name => ![name, ...name.spans].some(({ text }) => isSameParty(text, context.business.name)),
      )
      .map(name => ({ value: name.text, spans: name.spans, score: scoreOf(name) })),
  );
}
