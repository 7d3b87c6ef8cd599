import type { Character } from '../placeText';
import { midpointOf, pitchOf } from './characters';
import type { GreyImage } from './greyImage';

/** The rows this near a strip's edges may hold parts of the lines above and below. */
const EDGE_SHARE = 0.15;
/** A column has ink if its shades vary this much of what those of a full stroke do. */
const INK_FROM = 0.45;
const FULL_STROKE_QUANTILE = 0.85;

/** For each character, the bare paper between it and the one before, in characters' widths. */
export function gapsBefore(characters: Character[], strip: GreyImage): number[] {
  const hasInk = inkedColumns(strip);
  const pitch = pitchOf(characters) * strip.width;
  const columns = characters.map(character => Math.round(midpointOf(character) * strip.width));
  return columns.map((column, index) => {
    let [run, longest] = [0, 0];
    for (const isInked of hasInk.slice(columns[index - 1] ?? column, column)) {
      run = isInked ? 0 : run + 1;
      longest = Math.max(longest, run);
    }
    return longest / pitch;
  });
}

function inkedColumns({ pixels, width, height }: GreyImage): Uint8Array {
  const edge = Math.round(height * EDGE_SHARE);
  const ranges = new Uint8Array(width);
  for (let x = 0; x < width; x++) {
    let darkest = 255;
    let lightest = 0;
    for (let y = edge; y < height - edge; y++) {
      const shade = pixels[y * width + x] ?? 0;
      darkest = Math.min(darkest, shade);
      lightest = Math.max(lightest, shade);
    }
    ranges[x] = lightest - darkest;
  }
  const fullStroke = ranges.toSorted()[Math.floor(width * FULL_STROKE_QUANTILE)] ?? 0;
  return ranges.map(range => Number(range >= fullStroke * INK_FROM));
}
