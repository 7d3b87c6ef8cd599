import { DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import type { FileFolder } from '../storage';
import { locate, uriOfPath } from './paths';
import { copyWhole, downloadWhole, removeIfThere } from './wholeFiles';

declare global {
  /** React Native streams such a part from the disk. */
  interface FormData {
    append(field: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** iOS moves the app's folder with each update, so callers store keys and never addresses. */
export function openFolder(folderName: string): FileFolder {
  const folder = `${DocumentDirectoryPath}/${folderName}`;
  const pathOfKey = (key: string) => `${folder}/${key}`;
  const uriOf = async (key: string) =>
    (await exists(pathOfKey(key))) ? uriOfPath(pathOfKey(key)) : null;

  return {
    keep: (key, file) => copyWhole(file.uri, pathOfKey(key)),
    download: (key, url) => downloadWhole(url, pathOfKey(key)),
    uriOf,
    async open({ key, name, mime }) {
      const uri = await uriOf(key);
      return uri ? { ...(await locate(uri)), name, mime } : null;
    },
    async appendTo(form, field, { key, name, mime }) {
      const uri = await uriOf(key);
      // `fetch` would report a missing file as a network failure, which the queue retries for ever.
      if (!uri) throw new Error(`${name} is no longer on this device`);
      form.append(field, { uri, name, type: mime });
    },
    remove: key => removeIfThere(pathOfKey(key)),
    clear: () => removeIfThere(folder),
  };
}
