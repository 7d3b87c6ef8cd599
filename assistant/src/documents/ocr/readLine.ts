import { sumOf } from '@vanclerk/core';
import { meanOf } from '../averages';
import { aspectOf, type Band } from '../geometry';
import { pitchOf } from './characters';
import type { GreyImage } from './greyImage';
import { readStrip, type ReadStrip } from './recognise';

/** In a strip's pixels. Wider characters only cost time; narrower ones start to go missing. */
export const BEST_PITCH = 19;
const NARROWEST_PITCH = 15;
/** Length over thickness. Squeezed, a lone amount loses its point, and small print its letters. */
const MAY_SQUEEZE = { from: 5, to: 25 };
/** Against the page's usual line. */
const HEADLINE_FROM = 1.25;
const SURE_FROM = 0.97;
const BREAK_EVEN = 0.8;
/** The detector draws a logo's large letters too tight. In the band's own thickness. */
const ROOMIER = [
  { taller: 0.4, longer: 0 },
  { taller: 0.2, longer: 1 },
];

/** How most of a page is printed. */
export interface Print {
  thickness: number;
  stretch: number;
}

/** Reads a line, and once more if its letters were cramped or may have been cut off. */
export async function readLine(image: GreyImage, band: Band, usual: Print): Promise<ReadStrip> {
  const aspect = aspectOf(band);
  const maySqueeze = aspect >= MAY_SQUEEZE.from && aspect <= MAY_SQUEEZE.to;
  const stretch = maySqueeze ? usual.stretch : Math.max(1, usual.stretch);
  const first = await readStrip(image, band, stretch);
  const pitch = pitchIn(first);
  if (pitch && pitch < NARROWEST_PITCH) {
    return readStrip(image, band, (stretch * BEST_PITCH) / pitch);
  }
  if (band.thickness < HEADLINE_FROM * usual.thickness || meanConfidence(first) >= SURE_FROM) {
    return first;
  }
  const others = await Promise.all(
    ROOMIER.map(({ taller, longer }) => {
      const [thickness, length] = [
        band.thickness * (1 + taller),
        band.length + band.thickness * longer,
      ];
      return readStrip(image, { ...band, thickness, length }, 1);
    }),
  );
  return others.reduce((a, b) => (merit(b) > merit(a) ? b : a), first);
}

/** A sure character counts for a reading, and an unsure one against it. */
function merit(read: ReadStrip): number {
  return (meanConfidence(read) - BREAK_EVEN) * read.characters.length;
}

/** In the strip's pixels. Too few characters have none. */
export function pitchIn({ characters, strip }: ReadStrip): number | undefined {
  return characters.length > 2 ? pitchOf(characters) * strip.width : undefined;
}

export function meanConfidence({ characters }: ReadStrip): number {
  return meanOf(characters, ({ confidence }) => confidence);
}

/** About how many characters were read for sure. */
export function legibility({ characters }: ReadStrip): number {
  return sumOf(characters, ({ confidence }) => confidence ** 4);
}
