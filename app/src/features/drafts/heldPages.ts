import { sortBy } from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import type { KeptFile, PickedFile } from '../../services/device';
import { attempt } from '../../services/sync/attempt';
import type { MemberStorage } from '../../services/sync/memberStorage';
import { StorageFailure } from '../../services/sync/queue';

interface StoredPage extends KeptFile {
  position: number;
  /** The job from which the camera was opened. */
  jobId?: string;
}

/** A page of a document that isn't whole yet, and so can't join the queue. */
export interface HeldPage extends StoredPage {
  file: PickedFile;
}

export async function readHeldPages({ heldPages, unsentFiles }: MemberStorage) {
  const texts = Object.values(await heldPages.getMany(await heldPages.getAllKeys()));
  const stored = texts.flatMap(text => attempt<StoredPage>(() => JSON.parse(text ?? '')) ?? []);
  const opened = await Promise.all(
    sortBy(stored, page => page.position).map(async (page): Promise<HeldPage[]> => {
      const file = await unsentFiles.open(page);
      return file ? [{ ...page, file }] : [];
    }),
  );
  return opened.flat();
}

/** Resolves once the page would survive the app being killed. */
export async function holdPage(
  { heldPages, unsentFiles }: MemberStorage,
  photo: PickedFile,
  place: Pick<StoredPage, 'position' | 'jobId'>,
): Promise<HeldPage> {
  const page = { ...place, key: newId(), name: photo.name, mime: photo.mime };
  try {
    await unsentFiles.keep(page.key, photo);
    await heldPages.setItem(page.key, JSON.stringify(page));
  } catch (error) {
    await unsentFiles.remove(page.key);
    throw new StorageFailure(String(error));
  }
  // The app's own copy, since the system may purge the camera's.
  return { ...page, file: (await unsentFiles.open(page)) ?? photo };
}

export async function releasePages({ heldPages, unsentFiles }: MemberStorage, keys: string[]) {
  await heldPages.removeMany(keys);
  await Promise.allSettled(keys.map(key => unsentFiles.remove(key)));
}
