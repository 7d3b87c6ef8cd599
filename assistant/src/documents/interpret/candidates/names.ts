import { after, below, gapBetween } from '../layout/neighbours';
import { partOf, spanOf, trimmed, typeSizeOf, type Row, type Span } from '../layout/span';
import { findHeadingWords, findLegalForms, LEGAL_FORMS } from '../words/parties';
import {
  countDigits,
  countLetters,
  isShouted,
  lettersAndDigits,
  likeness,
  withoutTerms,
} from '../words/spelling';
import { findReferenceLabels } from '../words/references';
import { isAddress } from './addresses';

/** Words that could be the name of whoever issued the document. */
export interface Name {
  text: string;
  spans: [Span, ...Span[]];
  /** Whether "sold by", "welcome to" or the like comes before it. */
  isIntroduced?: boolean;
  /** Its text is then the chain's own spelling. */
  isChain?: boolean;
}

const FORM_SPELLINGS = new Set(Object.values(LEGAL_FORMS).join().split(',').map(lettersAndDigits));
const SEPARATOR = / ?[·•|] ?| [-–—] |[,;] ?| ?\(/g;
const LETTER_SPACED = /(?<!\S)(?:\p{L} ){3,}\p{L}(?!\S)/gu;
const BRANCH_NUMBER = / ?(?:#|\bn[o°]\.?) ?\d+.*$| \d{3,}(?:-\w)?\)?$/i;
const DANGLING = /(?:&|\b(?:and|et|und|y|de|du|des|of|the))$/i;

export const bareName = (text: string) =>
  lettersAndDigits(withoutTerms(text, findLegalForms(text)));

/** A legal form that ends a name, or in French also one that starts it. */
export function legalFormOf(text: string) {
  return findLegalForms(text).findLast(({ start, end }) => {
    const form = text.slice(start, end);
    const isLast = !/^\D*\p{L}/u.test(text.slice(end));
    const isPlain = countLetters(form) > 2 || (start > 0 && isLast);
    // Among three letters a lookalike makes another word: "Sri" is no "SRL".
    const isLookalike = countLetters(form) === 3 && !FORM_SPELLINGS.has(lettersAndDigits(form));
    return isPlain && !isLookalike && (/\p{Lu}/u.test(form) || isLast);
  });
}

/** A name without the address, branch number or registration that follows it on its line. */
export function nameIn(span: Span): Span {
  const cut = [...span.text.matchAll(SEPARATOR)].find(({ 0: separator, index }) => {
    const rest = span.text.slice(index + separator.length);
    const isInside = separator.endsWith('(')
      ? /^[\p{L} .]+\)/u.test(rest) && legalFormOf(rest)
      : findLegalForms(rest)[0]?.start === 0 || /^\p{L}+ (?:&|and|et|und|y) /u.test(rest);
    return index > 2 && !isInside;
  });
  const registration = findReferenceLabels(span.text).find(
    ({ kind, start, end }) =>
      kind === 'other' && start > 3 && /^\W{0,3}\w{0,3}\W?\d{3}/.test(span.text.slice(end)),
  );
  const numbered = span.text.slice(0, cut?.index).slice(0, registration?.start);
  const unnumbered = numbered.replace(BRANCH_NUMBER, '');
  // In "Cafe 101" the number is the name.
  const text = isNameEnding(unnumbered) ? numbered : unnumbered;
  const form = legalFormOf(text);
  const end = form && form.start > 2 ? form.end + Number(text[form.end] === '.') : text.length;
  return trimmed(partOf(span, 0, end));
}

export function isSameParty(text: string, name: string): boolean {
  const [printed, known] = [bareName(text), bareName(name)];
  return (
    known.length > 0 &&
    (likeness(printed, known) >= 0.8 || (known.length >= 8 && printed.includes(known)))
  );
}

/** "& Sons", "Trading Ltd" or "(North) Ltd": no name by itself. */
export function isNameEnding(text: string): boolean {
  const rest = text.replace(/^\([^)]*\)/, '');
  const trades = findHeadingWords(rest).filter(term => term.kind === 'trade');
  const isGeneric = trades.length > 0 || !!legalFormOf(` ${rest}`);
  return text.startsWith('&') || (isGeneric && bareName(withoutTerms(rest, trades)).length < 2);
}

/** A long name runs on in type of the same size. */
function continuationOf(first: Span, usualHeight: number): Span | undefined {
  const cell = below(first, 0.8);
  const second = cell && nameIn(cell);
  if (
    !second ||
    (isAddress(cell.text) && !legalFormOf(second.text)) ||
    countDigits(second.text) > 0
  ) {
    return undefined;
  }
  const sizes = [typeSizeOf([first]), typeSizeOf([second])];
  const isOneTitle =
    Math.min(...sizes) > Math.max(usualHeight * 1.2, Math.max(...sizes) * 0.8) &&
    gapBetween(first, second) < 0.5 &&
    isShouted(first.text) === isShouted(second.text) &&
    !legalFormOf(first.text) &&
    !bareName(second.text).includes(bareName(first.text));
  const isRest = isNameEnding(second.text) && !legalFormOf(first.text);
  return DANGLING.test(first.text) || isRest || isOneTitle ? second : undefined;
}

function introducedIn(cell: Span): Span[] {
  return findHeadingWords(cell.text)
    .filter(
      ({ kind, start, end }) =>
        kind === 'greeting' || (kind === 'seller' && (start === 0 || end - start > 8)),
    )
    .flatMap(term => {
      const words = partOf(cell, term.start, term.end);
      const isAlone = countLetters(cell.text.slice(term.end)) === 0;
      return (
        (isAlone && (term.kind === 'greeting' || !cell.text.endsWith(':'))
          ? below(cell)
          : (after(words) ?? below(cell))) ?? []
      );
    });
}

export function findNames(rows: Row[], usualHeight: number): Name[] {
  const nameOf = (spans: Name['spans'], isIntroduced = false) => ({
    text: spans
      .map(span => span.text)
      .join(' ')
      .replace(/ +/g, ' ')
      .replace(LETTER_SPACED, word => word.replaceAll(' ', '')),
    spans,
    isIntroduced,
  });
  return rows
    .flatMap(row => (row.cells.every(cell => cell.text.length <= 2) ? [spanOf(row)] : row.cells))
    .filter(cell => countLetters(cell.text) > 1)
    .flatMap(cell => {
      const first = nameIn(cell);
      const second = first.end === cell.end ? continuationOf(first, usualHeight) : undefined;
      return [
        ...(cell.text.endsWith(':') ? [] : [nameOf([first])]),
        ...(second ? [nameOf([first, second])] : []),
        ...introducedIn(cell).map(span => nameOf([nameIn(span)], true)),
      ];
    })
    .filter(name => bareName(name.text).length > 1 && countLetters(name.text) > 1);
}
