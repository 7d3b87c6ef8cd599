import { mkdir, open, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Keys are paths that the server made up. No user's text is ever part of one. */
export interface FileStore {
  /** The file is whole and on disk when this resolves. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer | null>;
  /** The keys of what is directly in a folder and hasn't changed since then. */
  list(key: string, unchangedSince: Date): Promise<string[]>;
  /** Removes a file, or a folder with all that is in it. */
  remove(key: string): Promise<void>;
}

const nullIfMissing = (error: NodeJS.ErrnoException) =>
  error.code === 'ENOENT' ? null : Promise.reject(error);

/** Until its folder is flushed too, a power cut can take a new file's name away. */
async function flushFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function createDiskFiles(folder: string): FileStore {
  const pathOf = (key: string) => path.join(folder, key);
  return {
    async write(key, bytes) {
      await mkdir(path.dirname(pathOf(key)), { recursive: true });
      await writeFileAtomic(pathOf(key), Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
      // Not every system can flush a folder.
      await flushFolder(path.dirname(pathOf(key))).catch(() => {});
    },
    read: key => readFile(pathOf(key)).catch(nullIfMissing),
    async list(key, unchangedSince) {
      const found = [];
      for (const name of (await readdir(pathOf(key)).catch(nullIfMissing)) ?? []) {
        const stats = await stat(pathOf(`${key}/${name}`)).catch(nullIfMissing);
        if (stats && stats.mtime < unchangedSince) {
          found.push(`${key}/${name}`);
        }
      }
      return found;
    },
    remove: key => rm(pathOf(key), { recursive: true, force: true }),
  };
}
