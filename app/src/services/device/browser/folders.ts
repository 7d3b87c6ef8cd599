import { clear, createStore, del, get, set } from 'idb-keyval';
import type { FileFolder } from '../storage';
import { bytesOf, toPickedFile } from './pickedFiles';

/** Bytes and no Blob, which Safari can't store in a private window. */
interface StoredFile {
  bytes: ArrayBuffer;
  type: string;
}

const DOWNLOAD_TIMEOUT_MS = 120_000;

function createFolder(folderName: string): FileFolder {
  const store = createStore(`files:${folderName}`, 'files');
  /** One address a file, so that an image isn't decoded again each time it is asked for. */
  const uris = new Map<string, string>();

  function forgetUri(key: string) {
    const uri = uris.get(key);
    if (uri) URL.revokeObjectURL(uri);
    uris.delete(key);
  }

  async function write(key: string, file: StoredFile) {
    await set(key, file, store);
    forgetUri(key);
  }

  return {
    keep: async (key, file) => write(key, { bytes: await bytesOf(file), type: file.mime }),

    async download(key, url) {
      const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
      if (!response.ok) throw new Error(`The download was answered with ${response.status}`);
      const type = response.headers.get('content-type') ?? '';
      await write(key, { bytes: await response.arrayBuffer(), type });
    },

    async uriOf(key) {
      // Always asks the store, since another tab may have removed the file.
      const file = await get<StoredFile>(key, store);
      if (!file) {
        forgetUri(key);
        return null;
      }
      const uri = uris.get(key) ?? URL.createObjectURL(new Blob([file.bytes], { type: file.type }));
      uris.set(key, uri);
      return uri;
    },

    async open({ key, name, mime }) {
      const file = await get<StoredFile>(key, store);
      return file ? toPickedFile(new File([file.bytes], name, { type: mime })) : null;
    },

    async appendTo(form, field, { key, name, mime }) {
      const file = await get<StoredFile>(key, store);
      if (!file) throw new Error(`${name} is no longer on this device`);
      form.append(field, new Blob([file.bytes], { type: mime }), name);
    },

    async remove(key) {
      await del(key, store);
      forgetUri(key);
    },

    async clear() {
      await clear(store);
      for (const key of uris.keys()) forgetUri(key);
    },
  };
}

const folders = new Map<string, FileFolder>();

export function openFolder(name: string) {
  const folder = folders.get(name) ?? createFolder(name);
  folders.set(name, folder);
  return folder;
}
