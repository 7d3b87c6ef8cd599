import { turnedOver, type Band } from '../geometry';
import type { PageText } from '../placeText';
import { detectLines } from './detect';
import type { GreyImage } from './greyImage';
import type { Layout } from './lineBands';
import { cutStrip, recognise } from './recognise';
import type { Character } from './characters';
import { toWords } from './words';

const TRIAL_LINES = 6;
const TRIAL_ASPECT = 6;
/** Below this mean confidence a line is a barcode, a crease or the grain of a table. */
const NOISE_BELOW = 0.5;
/** How much of a band's thickness its letters fill. */
const LETTER_SHARE = 0.75;

export async function readImage(image: GreyImage): Promise<PageText> {
  const { angle, bands } = await rightWayUp(image, await detectLines(image));
  const lines = await Promise.all(
    bands.map(async band => ({ band, characters: await recognise(cutStrip(image, band)) })),
  );
  return {
    angle,
    lines: lines
      .filter(({ characters }) => meanConfidence(characters) >= NOISE_BELOW)
      .map(({ band, characters }) => ({
        band: { ...band, thickness: band.thickness * LETTER_SHARE },
        words: toWords(characters),
      })),
  };
}

/** Reads the middle of a few long lines both ways up, and keeps the way that reads better. */
async function rightWayUp(image: GreyImage, layout: Layout): Promise<Layout> {
  const trial = layout.bands
    .toSorted((a, b) => b.length - a.length)
    .slice(0, TRIAL_LINES)
    .map(band => ({ ...band, length: Math.min(band.length, band.thickness * TRIAL_ASPECT) }));
  const legibility = async (bands: Band[]) => {
    const lines = await Promise.all(bands.map(band => recognise(cutStrip(image, band))));
    return lines.flat().reduce((sum, { confidence }) => sum + confidence ** 4, 0);
  };
  const [asFound, turned] = await Promise.all([
    legibility(trial),
    legibility(trial.map(turnedOver)),
  ]);
  return turned > asFound
    ? { angle: layout.angle + Math.PI, bands: layout.bands.map(turnedOver) }
    : layout;
}

function meanConfidence(characters: Character[]): number {
  return characters.reduce((sum, { confidence }) => sum + confidence, 0) / (characters.length || 1);
}
