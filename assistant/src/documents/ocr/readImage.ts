import { sortBy, sumOf } from '@vanclerk/core';
import { median } from '../averages';
import { aspectOf, turnBetween, turnedOver, medianOfBands, type Band } from '../geometry';
import type { PageText } from '../placeText';
import { detectLines } from './detect';
import type { GreyImage } from './greyImage';
import type { FoundLines } from './lineBands';
import { withoutOverlaps } from './overlaps';
import { BEST_PITCH, legibility, meanConfidence, pitchIn, readLine } from './readLine';
import { readStrip, type ReadStrip } from './recognise';
import { baselineAngle } from './slant';
import { withWords } from './words';

const TRIAL_LINES = 4;
const TRIAL_ASPECT = 5;
/** Upside down, never so many kinds of character are read with so large a share of them sure. */
const PLAIN = { kinds: 12, share: 0.85 };
const LEAST_STRETCH = 0.8;
const MOST_STRETCH = 1.6;
/** Below this mean confidence a line is a barcode, a crease or the grain of a table. */
const NOISE_BELOW = 0.5;
const BASELINE_FROM_CHARACTERS = 4;
/** How much of a band's thickness its letters fill. */
const LETTER_SHARE = 0.75;

export async function readImage(image: GreyImage): Promise<PageText> {
  const { angle, bands, stretch } = await rightWayUp(image, await detectLines(image));
  const usual = { stretch, thickness: medianOfBands(bands, band => band.thickness) };
  const read = await Promise.all(
    longestFirst(bands).map(band => readLine(image, band, usual).then(fittedToLetters)),
  );
  const lines = withoutOverlaps(read.filter(line => meanConfidence(line) >= NOISE_BELOW));
  const slant = medianOfBands(
    lines.map(line => line.band),
    band => turnBetween(angle, band.angle),
  );
  return { angle: angle + slant, lines: withWords(lines) };
}

/** In this order, the threads finish together. */
function longestFirst(bands: Band[]): Band[] {
  return sortBy(bands, aspectOf, 'descending');
}

function fittedToLetters(line: ReadStrip): ReadStrip {
  const { band, strip, characters } = line;
  const angle =
    characters.length >= BASELINE_FROM_CHARACTERS ? baselineAngle(band, strip) : band.angle;
  return { ...line, band: { ...band, angle, thickness: band.thickness * LETTER_SHARE } };
}

/** Reads the middle of a few long lines, and if they read poorly, also the other way up. */
async function rightWayUp(image: GreyImage, layout: FoundLines) {
  const asFound = await tryOut(image, layout);
  if (asFound.isPlain) {
    return asFound;
  }
  const turned = await tryOut(image, {
    angle: layout.angle + Math.PI,
    bands: layout.bands.map(turnedOver),
  });
  return turned.legibility > asFound.legibility ? turned : asFound;
}

async function tryOut(image: GreyImage, layout: FoundLines) {
  // They are spread over the longer half, since the very longest are often rules or small print.
  const step = Math.ceil(layout.bands.length / 2 / TRIAL_LINES);
  const samples = await Promise.all(
    longestFirst(layout.bands)
      .filter((_, rank) => rank % step === 0)
      .slice(0, TRIAL_LINES)
      .map(band => ({ ...band, length: Math.min(band.length, band.thickness * TRIAL_ASPECT) }))
      .map(band => readStrip(image, band, 1)),
  );
  const pitch = median(samples.flatMap(sample => pitchIn(sample) ?? [])) ?? BEST_PITCH;
  const sure = sumOf(samples, legibility);
  const kinds = new Set(samples.flatMap(sample => sample.characters.map(({ text }) => text)));
  return {
    ...layout,
    legibility: sure,
    isPlain:
      kinds.size >= PLAIN.kinds &&
      sure >= PLAIN.share * sumOf(samples, sample => sample.characters.length),
    stretch: Math.min(MOST_STRETCH, Math.max(LEAST_STRETCH, BEST_PITCH / pitch)),
  };
}
