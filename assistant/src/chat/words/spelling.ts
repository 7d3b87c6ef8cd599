import { fold } from '@vanclerk/core';
import { distance } from 'fastest-levenshtein';

/** One spelling for "Müller", "Mueller" and "muller". "Neuen" stays apart from "neun". */
export const keyOf = (word: string) => fold(word).replace(/(?<![qae])([aou])e(?=\p{L})/gu, '$1');

/** The words, numbers and signs of a text. Hyphens and apostrophes only separate. */
export const keysOf = (text: string): string[] =>
  keyOf(text).match(/\p{L}+|\d+|[^\s\p{L}'’-]/gu) ?? [];

/** The word, and what it would be without a plural or possessive ending. */
export const singularsOf = (word: string) => [
  word,
  ...['s', 'es', 'x', 'n', 'en', 'e'].flatMap(ending =>
    word.endsWith(ending) && word.length - ending.length >= 3 ? word.slice(0, -ending.length) : [],
  ),
];

function hasSwappedLetters(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return (
    typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2) === word
  );
}

/** Two neighbouring letters in the wrong order are one slip. */
export function isWithinSlips(typed: string, word: string, most: number): boolean {
  if (Math.abs(typed.length - word.length) > most) {
    return false;
  }
  const slips = distance(typed, word);
  return slips <= most || (slips === 2 && most === 1 && hasSwappedLetters(typed, word));
}
