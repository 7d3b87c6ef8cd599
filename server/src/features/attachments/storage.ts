import { extensionOf, notFound, PDF } from '@vanclerk/core';
import type { Services } from '../../services';
import type { Task } from '../../services/tasks';
import type { AttachmentRow } from './model';

const LONG_SIDES = { thumbnail: 320, page: 2000 };

export type Rendition = keyof typeof LONG_SIDES;

/** An attachment is a folder of its files, numbered from 1, and of the images made from them. */
export const fileKey = (storageKey: string, number: number, mime: string) =>
  `${storageKey}/${number}.${extensionOf(mime)}`;

export async function readFile({ files }: Services, attachment: AttachmentRow, number: number) {
  const mime = attachment.fileMimes[number - 1];
  const bytes = mime && (await files.read(fileKey(attachment.storageKey, number, mime)));
  return bytes ? { mime, bytes } : Promise.reject(notFound());
}

export const readFiles = (services: Services, attachment: AttachmentRow) =>
  Promise.all(
    attachment.fileMimes.map((_mime, index) => readFile(services, attachment, index + 1)),
  );

/** A JPEG of one page, made when it is first asked for. */
export async function readRendition(
  services: Services,
  attachment: AttachmentRow,
  page: number,
  rendition: Rendition,
): Promise<Uint8Array> {
  if (page > attachment.pages.length) {
    throw notFound();
  }
  const key = `${attachment.storageKey}/${rendition}-${page}.jpg`;
  const kept = await services.files.read(key);
  if (kept) {
    return kept;
  }
  const [fileNumber, pageInFile] = attachment.mime === PDF ? [1, page] : [page, 1];
  const { bytes } = await readFile(services, attachment, fileNumber);
  const image = await services.imaging.render(bytes, pageInFile, LONG_SIDES[rendition]);
  // A full disk only means that the image is made again next time.
  await services.files.write(key, image).catch(error => services.log.warn(String(error)));
  return image;
}

/** A task, so that files go only once the write that deleted their record has committed. */
export const removeFiles: Task<{ storageKey: string }> = {
  name: 'remove_files',
  run: ({ files }, { storageKey }) => files.remove(storageKey),
};
