import type { Span } from '../placeText';
import type { Character } from './characters';

// The model learnt mostly from Chinese, and is shy of spaces.
const SPACE_FROM = 0.03;
const SPACE_IN_NUMBER_FROM = 0.3;

export function toWords(characters: Character[]): Span[] {
  // The model marks the middle of a character, not its edges.
  const reach = pitchOf(characters) / 2;
  const words: Span[] = [];
  for (const character of characters) {
    const { text, confidence } = character;
    const start = Math.max(0, middleOf(character) - reach);
    const end = Math.min(1, middleOf(character) + reach);
    const word = words.at(-1);
    if (word && !startsWord(character, word)) {
      word.text += text;
      word.confidence = Math.min(word.confidence, confidence);
      word.end = end;
    } else {
      words.push({ text, confidence, start: Math.max(start, word?.end ?? 0), end });
    }
  }
  return words;
}

function startsWord({ text, spaceBefore }: Character, before: Span): boolean {
  const isInNumber = /\d[.,]?$/.test(before.text) && /[\d.,]/.test(text);
  return spaceBefore >= (isInNumber ? SPACE_IN_NUMBER_FROM : SPACE_FROM);
}

function middleOf({ start, end }: Span): number {
  return (start + end) / 2;
}

/** The usual distance from one character to the next. */
function pitchOf(characters: Span[]): number {
  const middles = characters.map(middleOf);
  const steps = middles.slice(1).map((middle, index) => middle - (middles[index] ?? 0));
  return steps.sort((a, b) => a - b)[Math.floor(steps.length / 2)] ?? 0.6;
}
