import { sortBy, sumOf, type PageSize, type Point } from '@vanclerk/core';
import type { Rect } from './transcript';

/** A rectangle that lies at any angle on a page, and may bend as curled paper does. */
export interface Band {
  centre: Point;
  /** Clockwise from the x axis, in radians: the direction of reading. */
  angle: number;
  length: number;
  thickness: number;
  /** At a distance d along the band, its middle lies `bend * d²` lower. */
  bend: number;
}

export const QUARTER_TURN = Math.PI / 2;

export const aspectOf = (band: Band) => band.length / band.thickness;

export function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The smallest turn from one axis to another, whichever way each is read. */
export function turnBetween(from: number, to: number): number {
  return to - from - Math.PI * Math.round((to - from) / Math.PI);
}

export function pointOn(band: Band, along: number, across: number): Point {
  const offset = rotate({ x: along, y: across + band.bend * along ** 2 }, band.angle);
  return { x: band.centre.x + offset.x, y: band.centre.y + offset.y };
}

/** Clockwise from the top left, for the part between two fractions of the band's length. */
export function cornersOf(band: Band, start = 0, end = 1): Point[] {
  const [left, right] = [(start - 0.5) * band.length, (end - 0.5) * band.length];
  const half = band.thickness / 2;
  return [
    pointOn(band, left, -half),
    pointOn(band, right, -half),
    pointOn(band, right, half),
    pointOn(band, left, half),
  ];
}

export function zoomed({ centre, angle, length, thickness, bend }: Band, zoom: number): Band {
  return {
    centre: { x: centre.x * zoom, y: centre.y * zoom },
    angle,
    length: length * zoom,
    thickness: thickness * zoom,
    bend: bend / zoom,
  };
}

export function turnedOver(band: Band): Band {
  return { ...band, angle: band.angle + Math.PI, bend: -band.bend };
}

/** The bounds of some points, as seen by someone who reads in the direction of `angle`. */
export function boundsOf(points: Point[], angle = 0): Rect {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of points) {
    const { x, y } = rotate(point, -angle);
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function bandAround(points: Point[], angle: number, margin = 0): Band {
  const { left, top, right, bottom } = boundsOf(points, angle);
  return {
    centre: rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle),
    angle,
    length: right - left + 2 * margin,
    thickness: bottom - top + 2 * margin,
    bend: 0,
  };
}

export function wholePage({ width, height }: PageSize): Band {
  return {
    centre: { x: width / 2, y: height / 2 },
    angle: 0,
    length: width,
    thickness: height,
    bend: 0,
  };
}

/** The median of a measure, where each band counts by how many letters would fit in it. */
export function medianOfBands(bands: Band[], measure: (band: Band) => number): number {
  let remaining = sumOf(bands, aspectOf) / 2;
  const middle = sortBy(bands, measure).find(band => (remaining -= aspectOf(band)) <= 0);
  return middle ? measure(middle) : 0;
}
