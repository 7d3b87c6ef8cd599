import type { PageSize } from '@vanclerk/core';
import sharp, { type Sharp } from 'sharp';
import { pointOn, type Band } from '../geometry';

export interface GreyImage extends PageSize {
  pixels: Uint8Array;
}

export async function toGrey(picture: Sharp): Promise<GreyImage> {
  const grey = picture.flatten({ background: 'white' }).greyscale().toColourspace('b-w').raw();
  const { data, info } = await grey.toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { pixels, width: info.width, height: info.height };
}

export const fromGrey = ({ pixels, width, height }: GreyImage) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

/** Much quicker than `cutOut` at shrinking a whole page. */
export async function shrink(image: GreyImage, zoom: number): Promise<GreyImage> {
  const scaled = (side: number) => Math.max(1, Math.round(side * zoom));
  return toGrey(
    fromGrey(image)
      .pipelineColourspace('b-w')
      .resize(scaled(image.width), scaled(image.height), { fit: 'fill', kernel: 'cubic' }),
  );
}

const MOST_SAMPLES_A_SIDE = 3;
/** Places are counted in this many parts of a pixel, since whole numbers are much quicker. */
const FINE = 256;
const FINE_BITS = 8;

/** Cuts a band out of an image, straightened and scaled to `size`. */
export function cutOut(image: GreyImage, band: Band, { width, height }: PageSize): GreyImage {
  // Where it shrinks, several samples make one pixel, or thin strokes would drop out.
  const samplesFor = (step: number) => Math.min(MOST_SAMPLES_A_SIDE, Math.max(1, Math.round(step)));
  const samplesAlong = samplesFor(band.length / width);
  const samplesAcross = samplesFor(band.thickness / height);
  const columns = width * samplesAlong;
  const rows = height * samplesAcross;
  const downX = (-Math.sin(band.angle) * band.thickness) / rows;
  const downY = (Math.cos(band.angle) * band.thickness) / rows;

  const pixels = new Uint8Array(width * height);
  const sums = new Int32Array(height);
  const share = 1 / (samplesAlong * samplesAcross * FINE * FINE);
  for (let x = 0; x < width; x++) {
    for (let column = x * samplesAlong; column < (x + 1) * samplesAlong; column++) {
      const along = ((column + 0.5) / columns - 0.5) * band.length;
      const top = pointOn(band, along, (0.5 / rows - 0.5) * band.thickness);
      for (let y = 0, row = 0; y < height; y++) {
        for (; row < (y + 1) * samplesAcross; row++) {
          sums[y] = (sums[y] ?? 0) + shadeAt(image, top.x + row * downX, top.y + row * downY);
        }
      }
    }
    for (let y = 0; y < height; y++) {
      pixels[y * width + x] = (sums[y] ?? 0) * share;
      sums[y] = 0;
    }
  }
  return { pixels, width, height };
}

/** Interpolates between the four nearest pixels, times `FINE²`. The edge carries on outwards. */
function shadeAt({ pixels, width, height }: GreyImage, atX: number, atY: number): number {
  const x = Math.max(0, Math.min((width - 1) * FINE - 1, ((atX - 0.5) * FINE + 0.5) | 0));
  const y = Math.max(0, Math.min((height - 1) * FINE - 1, ((atY - 0.5) * FINE + 0.5) | 0));
  const right = x & (FINE - 1);
  const down = y & (FINE - 1);
  const index = (y >> FINE_BITS) * width + (x >> FINE_BITS);
  const above = (pixels[index] ?? 0) * (FINE - right) + (pixels[index + 1] ?? 0) * right;
  const below =
    (pixels[index + width] ?? 0) * (FINE - right) + (pixels[index + width + 1] ?? 0) * right;
  return above * (FINE - down) + below * down;
}

/** The shades between which all but the darkest and lightest `outliers` of the pixels lie. */
export function shadeRange({ pixels }: GreyImage, outliers: number) {
  const counts = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) {
    const shade = pixels[index] ?? 0;
    counts[shade] = (counts[shade] ?? 0) + 1;
  }
  const shadeAbove = (share: number) => {
    let remaining = pixels.length * share;
    return counts.findIndex(count => (remaining -= count) <= 0);
  };
  return { darkest: shadeAbove(outliers), lightest: shadeAbove(1 - outliers) };
}

const CONTRAST_OUTLIERS = 0.005;
const MOST_GAIN = 6;

/** Spreads the shades of faded print, or of paper in shadow, from black to white. */
export function withFullContrast(image: GreyImage): GreyImage {
  const { darkest, lightest } = shadeRange(image, CONTRAST_OUTLIERS);
  const gain = Math.min(MOST_GAIN, 255 / (lightest - darkest));
  const { pixels, width, height } = image;
  const shades = new Uint8ClampedArray(256).map((_, shade) => 255 - (lightest - shade) * gain);
  const spread = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    spread[index] = shades[pixels[index] ?? 0] ?? 0;
  }
  return { pixels: spread, width, height };
}
