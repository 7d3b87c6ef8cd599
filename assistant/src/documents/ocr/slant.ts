import type { Band } from '../geometry';
import type { GreyImage } from './greyImage';

const SECTIONS = 12;
/** From one end of a strip to the other, in its pixels. */
const MOST_DROP = 10;
const DROP_STEP = 0.25;

/**
 * A band's direction by its baseline. The detector's outline also leans with the letters' shapes,
 * by enough to set a price beside the wrong item.
 */
export function baselineAngle(band: Band, strip: GreyImage): number {
  const sections = edgesBySection(strip);
  let best = { drop: 0, sharpness: 0 };
  for (let drop = -MOST_DROP; drop <= MOST_DROP; drop += DROP_STEP) {
    const sharpness = sharpnessAt(drop, sections, strip.height);
    best = sharpness > best.sharpness ? { drop, sharpness } : best;
  }
  return band.angle + Math.atan(((best.drop / strip.height) * band.thickness) / band.length);
}

/** For each part of the strip's length, how much its shade changes around each row. */
function edgesBySection({ pixels, width, height }: GreyImage): Float32Array[] {
  return Array.from({ length: SECTIONS }, (_, section) => {
    const edges = new Float32Array(height);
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
function sharpnessAt(drop: number, sections: Float32Array[], height: number): number {
  const sums = new Float32Array(height);
  let ownShare = 0;
  sections.forEach((edges, section) => {
    const shift = drop * ((section + 0.5) / SECTIONS - 0.5);
    const whole = Math.floor(shift);
    const part = shift - whole;
    for (let y = Math.max(0, -whole); y < Math.min(height, height - whole - 1); y++) {
      const edge = (edges[y + whole] ?? 0) * (1 - part) + (edges[y + whole + 1] ?? 0) * part;
      sums[y] = (sums[y] ?? 0) + edge;
      ownShare += edge * edge;
    }
  });
  return sums.reduce((sum, edge) => sum + edge * edge, 0) - ownShare;
}
