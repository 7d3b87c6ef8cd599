// Only what came from a picture can have been misread.
import type { Row, Span } from '../layout/span';

const DIGIT_FOR: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};
const LETTER_IN_NUMBER =
  /(?<=\d[.,/-]?)[OoDQIlSB](?=[Oo]?[.,/-]?\d)|(?<=\d[.,][\dOo]?)[Oo](?![a-np-z]{2})|(?<![\p{L}\d])[Oo](?=\d?[.,/]\d\d)/gu;

/** Puts digits back where OCR saw letters inside a number. The text keeps its length. */
export const withDigitsMended = ({ text, isScanned }: Row) =>
  isScanned ? text.replace(LETTER_IN_NUMBER, letter => DIGIT_FOR[letter] ?? letter) : text;

const DIGIT_IN_WORD = /(?<![\p{L}\d])(\p{L}+)([01])(\p{L}*)(?![\p{L}\d])/gu;

function asLetters(word: string, head: string, digit: '0' | '1', tail: string): string {
  const isLower = /\p{Ll}/u.test(word);
  const isWord = isLower ? word.length > 2 && !head.endsWith('x') : word.length > 3 && tail !== '';
  return isWord ? head + (isLower ? 'ol' : 'OI').charAt(Number(digit)) + tail : word;
}

/** Puts a letter back where OCR saw a lone 0 or 1 inside a word. Codes such as "PL1" stay. */
export const withLettersMended = (text: string, readAt: Span[]) =>
  readAt.some(span => span.row.isScanned) ? text.replace(DIGIT_IN_WORD, asLetters) : text;
