import { meanOf } from '../../averages';
import { isAddress, namesStreet, WEB_ADDRESS } from '../candidates/addresses';
import { isNameEnding, legalFormOf, type Name } from '../candidates/names';
import { cellOf } from '../layout/neighbours';
import { wordsOf } from '../layout/span';
import { findAmountLabels } from '../words/amountLabels';
import { findDateLabels } from '../words/calendar';
import { CHAIN_CATEGORIES } from '../words/chains';
import { hasKind, type Term } from '../words/lexicon';
import { BANKS, findHeadingWords, findPromises } from '../words/parties';
import { findReferenceLabels } from '../words/references';
import { countDigits, countLetters, countWords, coverageOf } from '../words/spelling';
import { share, weigh } from '../weigh';

const WEIGHTS = {
  legalForm: 3.5,
  tradeWord: 1.5,
  twoLines: 1,
  boilerplate: -7,
  address: -6,
  /** It stands before a street, as the name of a building does, or before a postcode. */
  leadsStreet: -1.8,
  leadsPostcode: -4.8,
  fragment: -3,
  bank: -3,
  digits: -4,
  sentence: -3,
  slogan: -2.4,
  lowerCase: -2,
  scrap: -3,
  hardToRead: -4,
};

const CHAIN_WEIGHTS = { unmistakable: 4, legalForm: 1.5, insideAddress: -6 };

const isTelling = (term: Term<string>) =>
  term.isExact || term.end - term.start > 8 || term.kind === 'invoice';

/** How much of a text is the wording of forms, which no firm is called. */
function boilerplateIn(text: string): number {
  const terms = findHeadingWords(text);
  const stock = terms.filter(term => term.kind !== 'trade');
  if (stock.length === 0 && terms.length > 0) {
    return 0;
  }
  const asLabels = [findReferenceLabels, findAmountLabels, findDateLabels].map(find =>
    coverageOf(text, find(text).filter(isTelling)),
  );
  const covered = coverageOf(text, stock) * 1.5 + Math.max(...asLabels);
  return hasKind(stock, 'greeting') ? 1 : share((covered - 0.3) / 0.6);
}

/** A slogan stands where a name would, and is often all that can be read of a logo. */
export function readsAsSlogan(text: string): boolean {
  const isTrade = hasKind(findHeadingWords(text), 'trade');
  const isLong = countWords(text) > 2;
  const goesOnInLowerCase = /^\S+(?: \p{Ll}+)* \p{Ll}{4,}$/u.test(text);
  const promises = isLong && findPromises(text).length > 0;
  const isName = !!legalFormOf(text) || CHAIN_CATEGORIES.has(text);
  return !isName && (promises || (goesOnInLowerCase && (!isTrade || isLong)));
}

/** How much the words themselves read like the name of a firm. */
export function weighWording({ text, spans, isChain }: Name): number {
  const [first] = spans;
  const cell = cellOf(first);
  if (isChain) {
    return weigh(CHAIN_WEIGHTS, {
      unmistakable: countLetters(text) > 5 || first.start === cell.start,
      legalForm: !!legalFormOf(cell.text),
      insideAddress: first.start > cell.start + 4 && isAddress(cell.text),
    });
  }
  const legalForm = legalFormOf(text);
  const isTrade = hasKind(findHeadingWords(text), 'trade');
  const lines = spans.length > 1 ? spans.map(span => span.text) : [text];
  const words = spans.flatMap(wordsOf);
  const isSetApart = /^ ?[·•|–-]/.test(first.row.text.slice(first.end));
  const leadsAddress = !legalForm && !isSetApart && !isAddress(text) && isAddress(cell.text);
  const isSentence =
    countWords(text) > 7 ||
    /[!?:]|\p{Ll}{4}\.(?: |$)/u.test(text.slice(0, legalForm && legalForm.start - 2));
  return weigh(WEIGHTS, {
    legalForm: !!legalForm,
    tradeWord: isTrade && countWords(text) > 1,
    twoLines: lines.length > 1,
    boilerplate: Math.max(...lines.map(boilerplateIn)) * (legalForm ? 0.5 : 1),
    address: WEB_ADDRESS.test(text) || isAddress(text),
    leadsStreet: leadsAddress && namesStreet(cell.text),
    leadsPostcode: leadsAddress && !namesStreet(cell.text),
    fragment: isNameEnding(text) || text.startsWith('('),
    bank: BANKS.test(text),
    digits: share(countDigits(text) / 6),
    sentence: isSentence,
    slogan: !isSentence && readsAsSlogan(text),
    lowerCase: !/\p{Lu}/u.test(text),
    scrap: share((5 - countLetters(text)) / 2),
    hardToRead: share((0.8 - meanOf(words, word => word.confidence)) * 2),
  });
}
