import type { PageSize, Point } from '@vanclerk/core';
import { bandAround, pointOn, rotate, type Band } from '../geometry';

/** For each pixel, how likely it is to lie in the core of a line of text. */
export interface TextMap extends PageSize {
  likelihood: Float32Array;
}

/** The pixels of one connected patch of the map. */
export type Blob = Point[];

const PIXEL_THRESHOLD = 0.3;
const BLOB_THRESHOLD = 0.5;
const FEWEST_PIXELS = 10;
/** In a shorter line, a bend is only the shape of its letters. */
const BENDS_FROM_ASPECT = 10;

/** Clears the map as it goes. */
export function findBlobs({ likelihood, width }: TextMap): Blob[] {
  const blobs: Blob[] = [];
  let blob: Blob = [];
  let sum = 0;

  function take(x: number, y: number) {
    const value = x >= 0 && x < width && y >= 0 ? (likelihood[y * width + x] ?? 0) : 0;
    if (value > PIXEL_THRESHOLD) {
      likelihood[y * width + x] = 0;
      sum += value;
      blob.push({ x, y });
    }
  }

  for (let index = 0; index < likelihood.length; index++) {
    if ((likelihood[index] ?? 0) > PIXEL_THRESHOLD) {
      blob = [];
      sum = 0;
      take(index % width, Math.floor(index / width));
      for (const { x, y } of blob) {
        take(x - 1, y);
        take(x + 1, y);
        take(x, y - 1);
        take(x, y + 1);
      }
      if (blob.length >= FEWEST_PIXELS && sum / blob.length >= BLOB_THRESHOLD) {
        blobs.push(blob);
      }
    }
  }
  return blobs;
}

/** The direction in which a blob is longest. */
export function axisOf(blob: Blob): number {
  const middle = { x: mean(blob, ({ x }) => x), y: mean(blob, ({ y }) => y) };
  const skew = mean(blob, ({ x, y }) => 2 * (x - middle.x) * (y - middle.y));
  const spread = mean(blob, ({ x, y }) => (x - middle.x) ** 2 - (y - middle.y) ** 2);
  return Math.atan2(skew, spread) / 2;
}

/** The band at `angle` that follows a blob most closely, by least squares. */
export function fitBand(blob: Blob, angle: number): Band {
  const outline = bandAround(blob, angle, 0.5);
  const { centre } = outline;
  const points = blob.map(({ x, y }) => rotate({ x: x - centre.x, y: y - centre.y }, -angle));

  const meanSquare = mean(points, ({ x }) => x ** 2);
  const mayBend = outline.length ** 2 / blob.length >= BENDS_FROM_ASPECT;
  const bend = mayBend
    ? mean(points, ({ x, y }) => (x ** 2 - meanSquare) * y) /
      mean(points, ({ x }) => (x ** 2 - meanSquare) ** 2)
    : 0;
  const offset = mean(points, ({ y }) => y) - bend * meanSquare;
  const variance = mean(points, ({ x, y }) => (y - offset - bend * x ** 2) ** 2);

  // A stripe of n pixels has a variance of (n² - 1) / 12.
  const thickness = Math.sqrt(12 * variance + 1);
  return { ...outline, centre: pointOn(outline, 0, offset), thickness, bend };
}

function mean(points: Point[], measure: (point: Point) => number): number {
  return points.reduce((sum, point) => sum + measure(point), 0) / points.length;
}
