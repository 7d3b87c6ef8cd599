import sharp from 'sharp';
import { formatOf } from '../fileFormat';
import { createProcessPool } from '../processes/processPool';
import { reasonOf } from '../processes/reasonOf';
import { FILE_REJECTIONS, RejectedFile, type Imaging, type PreparedFile } from '../reader';
import { checkPixels, encodeForDisplay, encodeForStorage, rejectUndecodable } from './photo';
import type * as tasks from './tasks';

const PROCESSES = 2;
const TIMEOUT_MS = 30_000;
/** WebAssembly never gives back what a huge picture once took. */
const MOST_MEGABYTES_AT_REST = 400;

export function createImaging(): Imaging {
  const decoders = createProcessPool<typeof tasks>({
    tasks: new URL('./tasks.ts', import.meta.url),
    processes: PROCESSES,
    keepWarm: false,
    timeoutMs: TIMEOUT_MS,
    mostMegabytes: MOST_MEGABYTES_AT_REST,
  });

  async function prepare(bytes: Uint8Array): Promise<PreparedFile> {
    switch (await formatOf(bytes)) {
      case undefined:
        throw new RejectedFile('unsupported');
      case 'pdf':
        return { mime: 'application/pdf', bytes, pages: await decoders.run('preparePdf', bytes) };
      case 'heic':
        return decoders.run('prepareHeic', bytes);
      default:
        return preparePhoto(bytes).catch(rejectUndecodable);
    }
  }

  return {
    prepare: bytes =>
      prepare(bytes).catch((cause: unknown) => {
        // A crash or a timeout is no verdict on the file, which is worth sending again.
        const reason = reasonOf(cause, FILE_REJECTIONS);
        throw reason ? new RejectedFile(reason, { cause }) : cause;
      }),
    render: async (bytes, page, longSide) =>
      (await formatOf(bytes)) === 'pdf'
        ? decoders.run('renderPdfPage', { bytes, page, longSide })
        : encodeForDisplay(sharp(bytes), longSide),
    close: () => decoders.close(),
  };
}

async function preparePhoto(bytes: Uint8Array): Promise<PreparedFile> {
  // Many phones write JPEGs that draw a decoder's warning and are whole all the same.
  const photo = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const header = await photo.metadata();
  checkPixels(header);
  return encodeForStorage(photo, header.format === 'png' || header.hasAlpha ? 'png' : 'jpeg');
}
