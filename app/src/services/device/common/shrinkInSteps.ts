import { LIMITS } from '@vanclerk/core';
import type { Device } from '../device';
import type { PickedFile } from '../storage';

export interface PixelSize {
  width: number;
  height: number;
}

interface PhotoCodec {
  measure(uri: string): Promise<PixelSize>;
  toJpeg(uri: string, size: PixelSize, quality: number): Promise<Pick<PickedFile, 'uri' | 'size'>>;
}

/**
 * By area and not by the longer side, so that a long receipt stays wide enough to read.
 * 16 megapixels is the largest canvas that Safari draws on a phone.
 */
const STEPS = [
  { megapixels: 16, quality: 0.85 },
  { megapixels: 12, quality: 0.7 },
  { megapixels: 8, quality: 0.6 },
  { megapixels: 4, quality: 0.5 },
];

const megapixelsOf = ({ width, height }: PixelSize) => (width * height) / 1e6;

function fitInto(size: PixelSize, megapixels: number): PixelSize {
  const scale = Math.min(1, Math.sqrt(megapixels / megapixelsOf(size)));
  return { width: Math.floor(size.width * scale), height: Math.floor(size.height * scale) };
}

/** Leaves a photo within the limits as it is, and gives up no more of another than it must. */
export function shrinkInSteps(codec: PhotoCodec): Device['shrinkPhoto'] {
  return async (photo, maxBytes) => {
    // What this device can't decode goes as it is: the server reads it or says what is wrong.
    const size = await codec.measure(photo.uri).catch(() => null);
    if (!size) return photo;
    if (photo.size <= maxBytes && megapixelsOf(size) <= LIMITS.uploadMegapixels) return photo;

    const name = `${photo.name.replace(/\.\w+$/, '')}.jpg`;
    let shrunk = photo;
    for (const { megapixels, quality } of STEPS) {
      const jpeg = await codec.toJpeg(photo.uri, fitInto(size, megapixels), quality);
      shrunk = { ...jpeg, name, mime: 'image/jpeg' };
      if (shrunk.size <= maxBytes) break;
    }
    return shrunk;
  };
}
