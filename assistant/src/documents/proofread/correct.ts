import type { LinePart } from '../placeText';
import { compare, isAlike, type Comparison, type Place } from './compare';
import type { SecondWord } from './tesseract';

// How sure Tesseract must be of a word to be believed on each count.
const SIGN_FROM = 0.5;
const ACCENT_FROM = 0.7;
const LETTER_FROM = 0.85;
/** The first reading keeps every letter of which it is this sure. */
export const SURE_FROM = 0.8;

const SIGN = /^[€£]$/;
const SIGNED_PRICE = /^-?([€£]-?[\d.,]+[.,]\d\d|[\d.,]+[.,]\d\d[€£])$/;
const SPELLED_WORD = /^\p{L}{3,}\P{N}?$/u;

/**
 * Improves a line's words with Tesseract's reading of it. Tesseract knows accents, currency signs
 * and spelling, but misreads far more digits, so it never gets to change one into another.
 */
export function correct(
  words: LinePart[],
  characters: LinePart[],
  second: SecondWord[],
): LinePart[] {
  return compare(words, characters, second).flatMap(comparison => {
    const { word, extra } = comparison;
    const sign = extra && isSign(extra) ? extra.text : '';
    const text = asPrice(comparison, sign) ?? asSign(comparison) ?? asWord(comparison);
    return [{ ...word, text }, ...(sign ? [{ ...word, text: sign, start: word.end }] : [])];
  });
}

function isSign({ text, confidence }: SecondWord): boolean {
  return SIGN.test(text) && confidence >= SIGN_FROM;
}

/** The first reading drops a sign, takes it for a third decimal, or loses the digit before it. */
function asPrice({ word, places }: Comparison, signAfter: string): string | undefined {
  const price = places.map(place => place.theirs).join('');
  if (!SIGNED_PRICE.test(price + signAfter)) {
    return undefined;
  }
  const upToCents = /^(.*[.,]\d\d?).?$/.exec(word.text)?.[1];
  if (upToCents && price.startsWith(upToCents)) {
    return price;
  }
  const choose = ({ ours, theirs }: Place) =>
    SIGN.test(theirs) && (ours === '' || isAlike(ours, theirs)) ? theirs : ours;
  return places.map(choose).join('');
}

function asSign({ word, partner }: Comparison): string | undefined {
  if (!partner || !isSign(partner) || word.text.length > 1 || word.text === '$') {
    return undefined;
  }
  return isAlike(word.text, partner.text) || partner.confidence >= LETTER_FROM
    ? partner.text
    : undefined;
}

function asWord({ word, places, partner }: Comparison): string {
  const letters = word.text.match(/\p{L}/gu)?.length ?? 0;
  if (!partner || letters < word.text.length / 2) {
    return word.text;
  }
  const differences = places.filter(({ ours, theirs }) => !isAlike(ours, theirs)).length;
  const trustsAccents =
    differences === 0 || (partner.confidence >= ACCENT_FROM && differences < places.length / 2);
  const trustsLetters =
    letters > 1 && partner.confidence >= LETTER_FROM && SPELLED_WORD.test(partner.text);

  function choose({ ours, theirs, confidence }: Place): string {
    const isUnsureLetter = confidence < SURE_FROM && /\p{L}/u.test(theirs || ours);
    return (isAlike(ours, theirs) ? trustsAccents : trustsLetters && isUnsureLetter)
      ? theirs
      : ours;
  }
  return places.map(choose).join('');
}
