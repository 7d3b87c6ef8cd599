import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Device } from '../device';
import { safeFileName, uriOfPath } from './paths';
import { copyWhole, downloadWhole } from './wholeFiles';

export const shareFile: Device['shareFile'] = async ({ url, name, mime }) => {
  // The other app shows the file's own name, and on Android may read only from the cache.
  const path = `${CachesDirectoryPath}/shared/${safeFileName(name)}`;
  await (url.startsWith('file:') ? copyWhole(url, path) : downloadWhole(url, path));
  await Share.open({ url: uriOfPath(path), type: mime, failOnCancel: false });
};
