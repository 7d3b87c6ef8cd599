import { fold } from '@vanclerk/core';
import type { Character, LinePart } from '../placeText';
import type { SecondWord } from './tesseract';

/** Alone, so little belief in a space is wrong more often than right. */
const SUSPECTED_FROM = 0.15;
const CONFIRMED_FROM = 0.85;

/** For each word, the places between two of its letters where the first reading suspected a space. */
export function suspectedSpaces(words: LinePart[], characters: Character[]) {
  let end = 0;
  return words.map(word => {
    const own = characters.slice(end, (end += word.text.length));
    return own.flatMap(({ spaceBefore, start }, offset) =>
      offset > 0 && spaceBefore >= SUSPECTED_FROM && /^\p{L}{2}/u.test(word.text.slice(offset - 1))
        ? [{ offset, start }]
        : [],
    );
  });
}

/** Parts a word where the first reading suspected a space, and Tesseract is sure of both halves. */
export function withSpacesRestored(
  words: LinePart[],
  characters: Character[],
  second: SecondWord[],
): LinePart[] {
  const sure = second
    .filter(word => word.confidence >= CONFIRMED_FROM)
    .map(word => fold(word.text));
  const suspected = suspectedSpaces(words, characters);
  return words.flatMap(
    (word, index) =>
      suspected[index]
        ?.map(({ offset, start }) => [
          { ...word, text: word.text.slice(0, offset), end: start },
          { ...word, text: word.text.slice(offset), start },
        ])
        .find(halves => halves.every(half => sure.includes(fold(half.text)))) ?? word,
  );
}
