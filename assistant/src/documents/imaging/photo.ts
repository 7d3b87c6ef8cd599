import { LIMITS, type PageSize } from '@vanclerk/core';
import sharp, { type Sharp } from 'sharp';
import { RejectedFile, type PreparedFile } from '../reader';

// Each image is seen once, so a cache would only hold memory.
sharp.cache(false);

// The reader works on the stored copy, so it keeps the detail of faint print.
const STORED_JPEG = { quality: 92, optimiseCoding: false };
const STORED_PNG = { compressionLevel: 3 };
const SHOWN_JPEG = { quality: 82 };

/** Many phones write JPEGs that draw a decoder's warning and are whole all the same. */
export const openPhoto = (bytes: Uint8Array) =>
  sharp(bytes, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });

export function hasTooManyPixels({ width, height }: PageSize): boolean {
  return width * height > LIMITS.uploadMegapixels * 1_000_000;
}

export function checkPixels(size: PageSize): void {
  if (hasTooManyPixels(size)) {
    throw new RejectedFile('too_many_pixels');
  }
}

/** A file that starts like a known format and can't be decoded has lost some of itself. */
export function rejectUndecodable(cause: unknown): never {
  throw cause instanceof RejectedFile ? cause : new RejectedFile('cut_short', { cause });
}

/** Encoding anew leaves all metadata behind, and with it where the photo was taken. */
export async function encodeForStorage(
  photo: Sharp,
  format: 'jpeg' | 'png',
): Promise<PreparedFile> {
  const encoder =
    format === 'png'
      ? photo.png(STORED_PNG)
      : photo.flatten({ background: 'white' }).jpeg(STORED_JPEG);
  const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
  return {
    mime: `image/${format}`,
    bytes: data,
    pages: [{ width: info.width, height: info.height }],
  };
}

export function encodeForDisplay(picture: Sharp, longSide: number): Promise<Uint8Array> {
  return picture
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(SHOWN_JPEG)
    .toBuffer();
}
