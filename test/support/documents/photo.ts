import { readFile } from 'node:fs/promises';
import { createImaging } from '@vanclerk/assistant/documents';
import sharp from 'sharp';
import { RECEIPT, receiptPdf, sizeOfRows } from './pdf';

const PIXELS_A_POINT = 3;

const imaging = createImaging();

/** A JPEG of a receipt. It is drawn with PDFium's own fonts, so it looks the same everywhere. */
export async function receiptPhoto(rows = RECEIPT): Promise<Buffer> {
  const longSide = Math.max(...sizeOfRows(rows)) * PIXELS_A_POINT;
  return Buffer.from(await imaging.render(await receiptPdf(rows), 1, longSide));
}

/** `receiptPhoto()` after libheif's `heif-enc -q 30`, since sharp can't write HEIC. */
export function receiptHeic(): Promise<Buffer> {
  return readFile(new URL('./receipt.heic', import.meta.url));
}

/** As a phone held upright saves it: on its side, with EXIF orientation 6 and where it was taken. */
export function asPhoneSavesIt(photo: Buffer): Promise<Buffer> {
  return sharp(photo)
    .rotate(-90)
    .withExif({
      IFD0: { Make: 'Pocketcam' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 45/1 32/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function plainPicture(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 3, background } });
}
