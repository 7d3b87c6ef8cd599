import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { BusinessContext } from '../../records/context';
import { attachments } from '../attachments/model';
import { fileKey } from '../attachments/storage';

/** In points. */
export const LOGO = { width: 170, height: 50 };

const PIXELS_A_POINT = 4;

/** By the file's key, whose bytes never change. Scaling takes longer than the rest of a PDF. */
const scaled = new LRUCache<string, Buffer, BusinessContext>({
  maxSize: 8 * 2 ** 20,
  sizeCalculation: png => png.length,
  ignoreFetchAbort: true,
  async fetchMethod(key, _stale, { context }) {
    const bytes = await context.services.files.read(key);
    return bytes
      ? sharp(bytes)
          .resize(LOGO.width * PIXELS_A_POINT, LOGO.height * PIXELS_A_POINT, { fit: 'inside' })
          .flatten({ background: 'white' })
          .png()
          .toBuffer()
      : undefined;
  },
});

/** A logo whose file is lost doesn't keep an invoice from going out. */
export async function readLogo(context: BusinessContext, id: string | null) {
  const logo = id ? await context.store.findOne(attachments, { id }) : undefined;
  return logo && scaled.fetch(fileKey(logo.storageKey, 1, logo.mime), { context });
}
