import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import { pathOf } from './paths';

/** The longest silence, not the longest download. */
const TIMEOUTS = { connectionTimeout: 15_000, readTimeout: 60_000 };

/** iOS won't move a file over another, so a replacement is two steps that must not interleave. */
const replacing = new Mutex();

export async function removeIfThere(path: string) {
  if (await exists(path)) await unlink(path);
}

async function writeWhole(path: string, write: (scratchPath: string) => Promise<void>) {
  const scratchPath = `${CachesDirectoryPath}/${uuid()}.part`;
  try {
    await write(scratchPath);
    await mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
    await replacing.runExclusive(async () => {
      await removeIfThere(path);
      await moveFile(scratchPath, path);
    });
  } catch (error) {
    await removeIfThere(scratchPath);
    throw error;
  }
}

export const copyWhole = (uri: string, path: string) =>
  writeWhole(path, scratchPath => copyFile(pathOf(uri), scratchPath));

export const downloadWhole = (fromUrl: string, path: string) =>
  writeWhole(path, async toFile => {
    const { statusCode } = await downloadFile({ fromUrl, toFile, cacheable: false, ...TIMEOUTS })
      .promise;
    if (statusCode !== 200) throw new Error(`The download was answered with ${statusCode}`);
  });
