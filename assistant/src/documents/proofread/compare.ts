import { fold } from '@vanclerk/core';
import type { LinePart } from '../placeText';
import { align } from './align';
import type { SecondWord } from './tesseract';

/** One character as the first reading and Tesseract have it. It is empty where one saw none. */
export interface Place {
  ours: string;
  theirs: string;
  /** The first reading's. */
  confidence: number;
}

/** A word of the first reading, beside what Tesseract saw there. */
export interface Comparison {
  word: LinePart;
  places: Place[];
  partner: SecondWord | undefined;
  /** A word that follows, and that only Tesseract saw. */
  extra: SecondWord | undefined;
}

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
  '£': 'fEeCLF',
};

export function isAlike(ours: string, theirs: string): boolean {
  const isBeyondAscii = theirs > '~';
  const isPlainForm = isBeyondAscii && fold(theirs) === fold(ours);
  return (
    ours === theirs || (ours !== '' && (isPlainForm || !!MISTAKEN_FOR[theirs]?.includes(ours)))
  );
}

export function compare(
  words: LinePart[],
  characters: LinePart[],
  second: SecondWord[],
): Comparison[] {
  const pairs = align(lettersOf(words), lettersOf(second), isAlike);

  return words.map(word => {
    const partner = pairs.find(([our, their]) => our?.word === word && their)?.[1]?.word;
    const isShared = pairs.some(
      ([our, their]) => our && our.word !== word && their && their.word === partner,
    );
    // Letters that only Tesseract saw at a word's ends are its own, unless that ran two together.
    const isPart = pairs.map(([our, their]) =>
      our ? our.word === word : !isShared && their?.word === partner,
    );
    const end = isPart.lastIndexOf(true) + 1;
    const places = pairs.slice(isPart.indexOf(true), end).map(([our, their]) => ({
      ours: our?.text ?? '',
      theirs: their?.text ?? '',
      confidence: (our && characters[our.index]?.confidence) ?? 0,
    }));
    const [ourNext, theirNext] = pairs[end] ?? [];
    return { word, places, partner, extra: ourNext ? undefined : theirNext?.word };
  });
}

function lettersOf<Word extends SecondWord>(words: Word[]) {
  return words
    .flatMap(word => [...word.text].map(text => ({ text, word })))
    .map((letter, index) => ({ ...letter, index }));
}
