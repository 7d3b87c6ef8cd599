import { sortBy, sumOf } from '@vanclerk/core';
import { aspectOf, turnBetween, medianOfBands, type Band } from '../geometry';
import { axisOf, fitBand, type Blob } from './blobs';

export interface FoundLines {
  /** The axis of most lines. They may yet turn out to be upside down. */
  angle: number;
  bands: Band[];
}

/** A blob this much longer than thick shows the direction of its own text. */
const LONG_ASPECT = 5;
const SAME_DIRECTION = Math.PI / 12;
const STEEPEST_SLANT = Math.PI / 4;
const NEIGHBOURS = 3;
/** The detector marks a line's core, which is this much of area over perimeter inside its edge. */
const CORE_INSET = 1.8;

/** Turns the detector's blobs into the bands to read. */
export function layOut(blobs: Blob[]): FoundLines {
  const shapes = blobs.map(blob => ({ blob, own: fitBand(blob, axisOf(blob)) }));
  const angle = mainAxis(shapes.map(({ own }) => own));
  const slantOf = (band: Band) => turnBetween(angle, band.angle);
  const isGuide = (band: Band) =>
    band.length >= LONG_ASPECT * band.thickness && Math.abs(slantOf(band)) < STEEPEST_SLANT;
  const guides = shapes.map(({ own }) => own).filter(isGuide);

  const bands = shapes.map(({ blob, own }) => {
    const slant = isGuide(own) ? slantOf(own) : medianOfBands(nearest(guides, own), slantOf);
    return withEdges(fitBand(blob, angle + slant));
  });
  return { angle, bands };
}

function mainAxis(bands: Band[]): number {
  const alongside = ({ angle }: Band) =>
    bands.filter(band => Math.abs(turnBetween(angle, band.angle)) < SAME_DIRECTION);
  const weigh = (group: Band[]) => sumOf(group, band => aspectOf(band) - 1);
  let most: Band[] = [];
  for (const band of bands) {
    const group = alongside(band);
    most = weigh(group) > weigh(most) ? group : most;
  }
  const rough = most[0]?.angle ?? 0;
  return turnBetween(0, rough + medianOfBands(most, band => turnBetween(rough, band.angle)));
}

function nearest(bands: Band[], { centre }: Band): Band[] {
  const distance = (band: Band) =>
    (band.centre.x - centre.x) ** 2 + (band.centre.y - centre.y) ** 2;
  return sortBy(bands, distance).slice(0, NEIGHBOURS);
}

function withEdges(core: Band): Band {
  const growth = (CORE_INSET * core.length * core.thickness) / (core.length + core.thickness);
  return { ...core, length: core.length + growth, thickness: core.thickness + growth };
}
