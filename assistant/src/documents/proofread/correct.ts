import { fold } from '@vanclerk/core';
import type { Span } from '../placeText';
import { align } from './align';
import type { SecondWord } from './tesseract';

/** What the first reading makes of the characters that it lacks, besides their plain forms. */
const MISTAKEN_FOR: Record<string, string> = {
  ß: 'Bbf3R8',
  ü: 'il0',
  Ü: 'O0D',
  ö: '60',
  Ö: '0',
  ó: '60',
  Ó: '06',
  ñ: 'fhr',
  é: '6',
  à: '&',
  '€': 'EeCc',
  '£': 'fEeLF',
};

// How sure Tesseract must be of a word, from 0 to 1, to be believed on each count.
const ACCENT_FROM = 0.7;
const SIGN_FROM = 0.5;
const LETTER_FROM = 0.85;
/** The first reading keeps every character of which it is this sure. */
export const SURE_FROM = 0.8;

const PRICE = /^-?[€£]?-?\d[\d.,]*[.,]\d\d[€£]?$/;

/** One character as each reading has it. An empty text means that it saw none. */
interface Place {
  ours: string;
  theirs: string;
  confidence: number;
}

/**
 * Improves a line's words with Tesseract's reading of it. Tesseract knows accents, currency signs
 * and spelling, but misreads far more digits, so it never gets to change one into another.
 */
export function correct(words: Span[], characters: Span[], second: SecondWord[]): Span[] {
  const ours = lettersOf(words).map((letter, index) => ({
    ...letter,
    confidence: characters[index]?.confidence ?? 0,
  }));
  const pairs = align(ours, lettersOf(second), isAlike);
  const stretchOf = (...wanted: unknown[]) => {
    const isIn = (pair: (typeof pairs)[number]) =>
      pair.some(letter => letter && wanted.includes(letter.word));
    return pairs.slice(pairs.findIndex(isIn), pairs.findLastIndex(isIn) + 1);
  };

  return words.flatMap(word => {
    const partner = stretchOf(word).find(([, their]) => their)?.[1]?.word;
    if (!partner) {
      return word;
    }
    const isShared = stretchOf(partner).some(([our]) => our && our.word !== word);
    const stretch = stretchOf(word, isShared ? word : partner);
    const places = stretch.map(([our, their]) => ({
      ours: our?.text ?? '',
      theirs: their?.text ?? '',
      confidence: our?.confidence ?? 0,
    }));
    const [ourNext, theirNext] =
      pairs[pairs.findLastIndex(pair => stretch.includes(pair)) + 1] ?? [];
    const sign = !ourNext && theirNext && isSign(theirNext.word) ? theirNext.text : '';
    const text = asPrice(word, places, sign) ?? asWord(word, places, partner);
    return text.includes(sign)
      ? { ...word, text }
      : [
          { ...word, text },
          { ...word, text: sign, start: word.end },
        ];
  });
}

function lettersOf<Word extends SecondWord>(words: Word[]) {
  return words.flatMap(word => [...word.text].map(text => ({ text, word })));
}

function isAlike(ours: string, theirs: string): boolean {
  const isLacking = theirs > '~' && ours !== '';
  return (
    ours === theirs ||
    (isLacking && (fold(theirs) === fold(ours) || !!MISTAKEN_FOR[theirs]?.includes(ours)))
  );
}

function isSign({ text, confidence }: SecondWord): boolean {
  return /^[€£]$/.test(text) && confidence >= SIGN_FROM;
}

/** The first reading drops a currency sign, takes it for a digit, or loses the digit beside it. */
function asPrice(word: Span, places: Place[], signAfter: string): string | undefined {
  const theirs = places.map(place => place.theirs).join('');
  if (!PRICE.test(theirs) || !/[€£]/.test(theirs + signAfter)) {
    return undefined;
  }
  const lacksCent = /[.,]\d\D?$/.test(word.text);
  return lacksCent && theirs.startsWith(word.text.replace(/\D$/, ''))
    ? theirs
    : places.map(place => (/[€£]/.test(place.theirs) ? place.theirs : place.ours)).join('');
}

function asWord(word: Span, places: Place[], partner: SecondWord): string {
  if (isSign(partner) && word.text.length === 1) {
    return isAlike(word.text, partner.text) || partner.confidence >= LETTER_FROM
      ? partner.text
      : word.text;
  }
  const differences = places.filter(({ ours, theirs }) => !isAlike(ours, theirs));
  const isSpelled = /^\p{L}{3,}\P{N}?$/u.test(partner.text) && /\p{L}.*\p{L}/u.test(word.text);
  const trustsLetters = isSpelled && partner.confidence >= LETTER_FROM;
  const trustsAccents = differences.length === 0 || (partner.confidence >= ACCENT_FROM && differences.length < places.length / 2);
  const choose = ({ ours, theirs, confidence }: Place) => {
    const isBetter = isAlike(ours, theirs)
      ? trustsAccents && /\p{L}/u.test(word.text)
      : trustsLetters && confidence < SURE_FROM && /^\p{L}$/u.test(theirs || ours);
    return isBetter ? theirs : ours;
  };
  return places.map(choose).join('');
}
