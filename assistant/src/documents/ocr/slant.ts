import type { Band } from '../geometry';
import type { GreyImage } from './greyImage';

const SECTIONS = 12;
/** From one end of a strip to the other, in its pixels. */
const MOST_DROP = 10;
const ROUGH_STEP = 1;
const FINE_STEP = 0.25;

/**
 * A band's direction by its baseline. The detector's outline also leans with the letters' shapes,
 * by enough to set a price beside the wrong item.
 */
export function baselineAngle(band: Band, strip: GreyImage): number {
  const sections = edgesBySection(strip);
  const rough = sharpestDrop(sections, 0, MOST_DROP, ROUGH_STEP);
  const drop = sharpestDrop(sections, rough, ROUGH_STEP - FINE_STEP, FINE_STEP);
  return band.angle + Math.atan(((drop / strip.height) * band.thickness) / band.length);
}

function sharpestDrop(sections: number[][], around: number, reach: number, step: number): number {
  let best = { drop: around, sharpness: 0 };
  for (let drop = around - reach; drop <= around + reach; drop += step) {
    const sharpness = sharpnessAt(drop, sections);
    best = sharpness > best.sharpness ? { drop, sharpness } : best;
  }
  return best.drop;
}

/** For each part of the strip's length, how much its shade changes around each row. */
function edgesBySection({ pixels, width, height }: GreyImage): number[][] {
  return Array.from({ length: SECTIONS }, (_, section) => {
    const edges = Array<number>(height).fill(0);
    const [left, right] = [
      Math.round((section * width) / SECTIONS),
      Math.round(((section + 1) * width) / SECTIONS),
    ];
    for (let y = 1; y < height - 1; y++) {
      let sum = 0;
      for (let index = y * width + left; index < y * width + right; index++) {
        sum += (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
      }
      edges[y] = sum;
    }
    return edges;
  });
}

/** Greatest when the letters' tops and feet line up through all sections. */
function sharpnessAt(drop: number, sections: number[][]): number {
  const height = sections[0]?.length ?? 0;
  const sums = Array<number>(height).fill(0);
  let ownShare = 0;
  for (const [section, edges] of sections.entries()) {
    const shift = drop * ((section + 0.5) / SECTIONS - 0.5);
    const whole = Math.floor(shift);
    const part = shift - whole;
    for (let y = Math.max(0, -whole); y < Math.min(height, height - whole - 1); y++) {
      const edge = (edges[y + whole] ?? 0) * (1 - part) + (edges[y + whole + 1] ?? 0) * part;
      sums[y] = (sums[y] ?? 0) + edge;
      ownShare += edge * edge;
    }
  }
  return sums.reduce((sum, edge) => sum + edge * edge, 0) - ownShare;
}
