import type { PageSize } from '@vanclerk/core';
import sharp, { type Sharp } from 'sharp';
import { pointOn, type Band } from '../geometry';

export interface GreyImage extends PageSize {
  pixels: Uint8Array;
}

export async function toGrey(picture: Sharp): Promise<GreyImage> {
  const grey = picture.flatten({ background: 'white' }).greyscale().raw();
  const { data, info } = await grey.toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { pixels, width: info.width, height: info.height };
}

/** Much quicker than `cutOut` at shrinking a whole page. */
export async function shrink(image: GreyImage, zoom: number): Promise<GreyImage> {
  const { pixels, width, height } = image;
  const scaled = (side: number) => Math.max(1, Math.round(side * zoom));
  const picture = sharp(pixels, { raw: { width, height, channels: 1 } });
  return toGrey(
    picture
      .pipelineColourspace('b-w')
      .resize(scaled(width), scaled(height), { fit: 'fill', kernel: 'cubic' }),
  );
}

const MOST_SAMPLES_A_SIDE = 3;

/** Cuts a band out of an image, straightened and scaled to `size`. */
export function cutOut(image: GreyImage, band: Band, { width, height }: PageSize): GreyImage {
  // Where it shrinks, several samples make one pixel, or thin strokes would drop out.
  const samplesFor = (step: number) => Math.min(MOST_SAMPLES_A_SIDE, Math.max(1, Math.round(step)));
  const samplesAlong = samplesFor(band.length / width);
  const samplesAcross = samplesFor(band.thickness / height);
  const columns = width * samplesAlong;
  const rows = height * samplesAcross;
  const spine = Array.from({ length: columns }, (_, column) =>
    pointOn(band, ((column + 0.5) / columns - 0.5) * band.length, 0),
  );
  const spineX = Float32Array.from(spine, point => point.x);
  const spineY = Float32Array.from(spine, point => point.y);

  const sums = new Float32Array(width * height);
  const share = 1 / (samplesAlong * samplesAcross);
  for (let row = 0; row < rows; row++) {
    const across = ((row + 0.5) / rows - 0.5) * band.thickness;
    const dx = -across * Math.sin(band.angle);
    const dy = across * Math.cos(band.angle);
    const rowStart = Math.floor(row / samplesAcross) * width;
    for (let column = 0; column < columns; column++) {
      const index = rowStart + Math.floor(column / samplesAlong);
      const shade = shadeAt(image, (spineX[column] ?? 0) + dx, (spineY[column] ?? 0) + dy);
      sums[index] = (sums[index] ?? 0) + shade * share;
    }
  }
  return { pixels: new Uint8Array(sums), width, height };
}

/** Interpolates between the four nearest pixels. The image's edge carries on beyond it. */
function shadeAt({ pixels, width, height }: GreyImage, atX: number, atY: number): number {
  const x = Math.max(0, Math.min(width - 1.001, atX - 0.5));
  const y = Math.max(0, Math.min(height - 1.001, atY - 0.5));
  const right = x - (x | 0);
  const down = y - (y | 0);
  const index = (y | 0) * width + (x | 0);
  const above = (pixels[index] ?? 0) * (1 - right) + (pixels[index + 1] ?? 0) * right;
  const below =
    (pixels[index + width] ?? 0) * (1 - right) + (pixels[index + width + 1] ?? 0) * right;
  return above * (1 - down) + below * down;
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
