import { Tinypool } from 'tinypool';
import type { Band } from '../geometry';
import { cutOut, withFullContrast, type GreyImage } from './greyImage';
import type { Character } from './characters';
import { THREADS } from './threads';

const STRIP_HEIGHT = 48;
/** The model gives one reading for each step of this many pixels. */
const STEP = 8;
const NARROWEST_STRIP = 2 * STEP;
const WIDEST_STRIP = 2400;

const threads = new Tinypool({
  filename: new URL('./thread.js', import.meta.url).href,
  name: 'recognise',
  execArgv: [],
  resourceLimits: { maxYoungGenerationSizeMb: 2 },
  minThreads: THREADS,
  maxThreads: THREADS,
});

export function cutStrip(image: GreyImage, band: Band, stretch = 1): GreyImage {
  const natural = (STRIP_HEIGHT * stretch * band.length) / band.thickness;
  const width = Math.min(
    WIDEST_STRIP,
    Math.max(NARROWEST_STRIP, Math.round(natural / STEP) * STEP),
  );
  const strip = cutOut(image, band, { width, height: STRIP_HEIGHT });
  return withFullContrast(strip);
}

/** Reads a strip on the next free thread. */
export function recognise(strip: GreyImage): Promise<Character[]> {
  return threads.run(strip);
}
