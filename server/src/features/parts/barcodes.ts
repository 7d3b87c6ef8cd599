import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import multipart from '@fastify/multipart';
import { invalid, toUpcE } from '@vanclerk/core';
import * as z from 'zod';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Routes } from '../../records/feature';
import { prepare, receiveFile, UPLOAD_LIMITS } from '../attachments/upload';

const LONG_SIDE = 1600;

// Left alone, the library fetches its decoder from a CDN.
const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(decoder)).buffer } });

/** For a photo from the gallery. A device reads only its live picture by itself. */
export const barcodeRoutes: Routes = async app => {
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  const schema = {
    tags: ['parts'],
    consumes: ['multipart/form-data'],
    description: 'The barcode on the photo in `file`. The photo is not kept.',
    response: { 200: z.object({ code: z.string() }) },
  };
  app.post('/barcodes/read', { schema }, async request => {
    const { bytes, pages } = await prepare(app.services, await receiveFile(request));
    const [found] = pages.length
      ? await readBarcodes(await app.services.imaging.render(bytes, 1, LONG_SIDE), {
          formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'Code128', 'Code39Std', 'QRCode'],
          maxNumberOfSymbols: 1,
        })
      : [];
    if (!found) {
      throw invalid('file', 'parts.scan.noCode');
    }
    return { code: found.format === 'UPCE' ? toUpcE(found.text) : found.text };
  });
};
