import { sumOf, type PageSize } from '@vanclerk/core';
import { bandAround, pointOn, type Band } from '../geometry';

/** For each pixel, how likely it is to lie in the core of a line of text. */
export interface TextMap extends PageSize {
  likelihood: Float32Array;
}

/** Pixels side by side in a row, both ends included. */
interface Run {
  y: number;
  left: number;
  right: number;
}

/** One connected patch of the map. */
export type Blob = Run[];

const PIXEL_THRESHOLD = 0.3;
const BLOB_THRESHOLD = 0.5;
const FEWEST_PIXELS = 10;
/** In a shorter line, a bend is only the shape of its letters. */
const BENDS_FROM_ASPECT = 10;

/** Clears the map as it goes. */
export function findBlobs(map: TextMap): Blob[] {
  const { likelihood, width } = map;
  const blobs: Blob[] = [];
  for (let index = 0; index < likelihood.length; index++) {
    if ((likelihood[index] ?? 0) > PIXEL_THRESHOLD) {
      const { blob, pixels, sum } = takeBlob(map, index % width, Math.floor(index / width));
      if (pixels >= FEWEST_PIXELS && sum / pixels >= BLOB_THRESHOLD) {
        blobs.push(blob);
      }
    }
  }
  return blobs;
}

function isText({ likelihood, width, height }: TextMap, x: number, y: number): boolean {
  const isInside = x >= 0 && x < width && y >= 0 && y < height;
  return isInside && (likelihood[y * width + x] ?? 0) > PIXEL_THRESHOLD;
}

function takeBlob(map: TextMap, startX: number, startY: number) {
  const taken = { blob: [] as Blob, pixels: 0, sum: 0 };

  function takeRun(x: number, y: number) {
    let left = x;
    while (isText(map, left - 1, y)) {
      left--;
    }
    let end = left;
    for (; isText(map, end, y); end++) {
      taken.sum += map.likelihood[y * map.width + end] ?? 0;
      map.likelihood[y * map.width + end] = 0;
    }
    taken.pixels += end - left;
    taken.blob.push({ y, left, right: end - 1 });
  }

  takeRun(startX, startY);
  for (const { y, left, right } of taken.blob) {
    for (const row of [y - 1, y + 1]) {
      for (let x = left; x <= right; x++) {
        if (isText(map, x, row)) {
          takeRun(x, row);
        }
      }
    }
  }
  return taken;
}

/** The direction in which a blob is longest. */
export function axisOf(blob: Blob): number {
  const { x, y, xx, xy, yy } = momentsOf(blob, outlineOf(blob, 0));
  return Math.atan2(2 * (xy - x * y), xx - x ** 2 - (yy - y ** 2)) / 2;
}

/** The band at `angle` that follows a blob most closely, by least squares. */
export function fitBand(blob: Blob, angle: number): Band {
  const outline = outlineOf(blob, angle);
  const { pixels, y, xx, yy, xxy, xxxx } = momentsOf(blob, outline);

  const sag = xxy - xx * y;
  const bend = outline.length ** 2 / pixels >= BENDS_FROM_ASPECT ? sag / (xxxx - xx ** 2) : 0;
  const variance = yy - y ** 2 - bend * sag;

  // A stripe of n pixels has a variance of (n² - 1) / 12.
  const thickness = Math.sqrt(12 * variance + 1);
  return { ...outline, centre: pointOn(outline, 0, y - bend * xx), thickness, bend };
}

function outlineOf(blob: Blob, angle: number): Band {
  const ends = blob.flatMap(({ y, left, right }) => [left, right].map(x => ({ x, y })));
  return bandAround(ends, angle, 0.5);
}

/** Means over a blob's pixels, with x along a band and y across it: `xxy` is that of x²y. */
function momentsOf(blob: Blob, { centre, angle }: Band) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const pixels = sumOf(blob, ({ left, right }) => right - left + 1);
  const share = 1 / pixels;
  const means = { pixels, x: 0, y: 0, xx: 0, xy: 0, yy: 0, xxy: 0, xxxx: 0 };
  for (const run of blob) {
    for (let column = run.left; column <= run.right; column++) {
      const x = (column - centre.x) * cos + (run.y - centre.y) * sin;
      const y = (run.y - centre.y) * cos - (column - centre.x) * sin;
      means.x += share * x;
      means.y += share * y;
      means.xx += share * x * x;
      means.xy += share * x * y;
      means.yy += share * y * y;
      means.xxy += share * x * x * y;
      means.xxxx += share * x * x * x * x;
    }
  }
  return means;
}
