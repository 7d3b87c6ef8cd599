// What imaging does in the server's own process, where sharp works on threads of its own.
import sharp from 'sharp';
import { formatOf } from '../fileFormat';
import type { ProcessPool } from '../processes/processPool';
import { reasonOf } from '../processes/reasonOf';
import { FILE_REJECTIONS, RejectedFile, type PreparedFile } from '../reader';
import {
  checkPixels,
  encodeForDisplay,
  encodeForStorage,
  openPhoto,
  rejectUndecodable,
} from './photo';
import type * as tasks from './tasks';

type Decoders = ProcessPool<typeof tasks>;

export function prepare(decoders: Decoders, bytes: Uint8Array): Promise<PreparedFile> {
  return prepareByFormat(decoders, bytes).catch((cause: unknown) => {
    // A crash or a timeout is no verdict on the file, which is worth sending again.
    const reason = reasonOf(cause, FILE_REJECTIONS);
    throw reason ? new RejectedFile(reason, { cause }) : cause;
  });
}

export async function render(decoders: Decoders, wanted: tasks.WantedPage): Promise<Uint8Array> {
  return (await formatOf(wanted.bytes)) === 'pdf'
    ? decoders.run('renderPdfPage', wanted)
    : encodeForDisplay(sharp(wanted.bytes), wanted.longSide);
}

async function prepareByFormat(decoders: Decoders, bytes: Uint8Array): Promise<PreparedFile> {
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

async function preparePhoto(bytes: Uint8Array): Promise<PreparedFile> {
  const photo = openPhoto(bytes);
  const header = await photo.metadata();
  checkPixels(header);
  return encodeForStorage(photo, header.format === 'png' || header.hasAlpha ? 'png' : 'jpeg');
}
