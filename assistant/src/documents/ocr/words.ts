import { median } from '../averages';
import type { Character, LinePart, TextLine } from '../placeText';
import { midpointOf, pitchOf } from './characters';
import { gapsBefore } from './gaps';
import type { ReadStrip } from './recognise';

const SURE_SPACE = 0.6;
/** In characters' widths, for a page that shows none for sure. */
const DEFAULT_SPACE = 0.8;
/**
 * The model learnt mostly from Chinese and is shy of spaces, while a till's narrow letters leave
 * gaps that are none. So the wider a gap, as a share of the page's usual space, the less sure the
 * model needs to be.
 */
const SPACES = [
  { width: 0, likelihood: SURE_SPACE },
  { width: 0.55, likelihood: 0.15 },
  { width: 0.7, likelihood: 0.03 },
  { width: 0.8, likelihood: 0.003 },
];
/** A decimal point leaves as much bare paper as a space. */
const SPACE_AT_POINT_FROM = 0.3;

/** Parts the characters of a page's lines into words. */
export function withWords(lines: ReadStrip[]): TextLine[] {
  const measured = lines.map(line => ({ line, gaps: gapsBefore(line.characters, line.strip) }));
  const sureSpaces = measured.flatMap(({ line, gaps }) =>
    gaps.filter(
      (_, index) => index > 0 && (line.characters[index]?.spaceBefore ?? 0) >= SURE_SPACE,
    ),
  );
  const usual = median(sureSpaces) || DEFAULT_SPACE;
  return measured.map(({ line, gaps }) => ({
    ...line,
    words: toWords(
      line.characters,
      gaps.map(gap => gap / usual),
    ),
  }));
}

function toWords(characters: Character[], gaps: number[]): LinePart[] {
  // The model marks the middle of a character, not its edges.
  const reach = pitchOf(characters) / 2;
  const words: LinePart[] = [];
  characters.forEach((character, index) => {
    const { text, confidence } = character;
    const start = Math.max(0, midpointOf(character) - reach);
    const end = Math.min(1, midpointOf(character) + reach);
    const word = words.at(-1);
    if (!word || startsWord(character, gaps[index] ?? 0, word)) {
      words.push({ text, confidence, start: Math.max(start, word?.end ?? 0), end });
    } else {
      word.text += text;
      word.confidence = Math.min(word.confidence, confidence);
      word.end = end;
    }
  });
  return words;
}

function startsWord({ text, spaceBefore }: Character, gap: number, before: LinePart): boolean {
  if (/\d[.,]\d?$/.test(before.text + text) && spaceBefore < SPACE_AT_POINT_FROM) {
    return false;
  }
  return SPACES.some(space => gap >= space.width && spaceBefore >= space.likelihood);
}
