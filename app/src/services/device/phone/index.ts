import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { createLocalLocks } from '../common/localLocks';
import type { Device } from '../device';
import { Camera } from './Camera';
import { DateTimeInput } from './DateTimeInput';
import { openFolder } from './folders';
import { shrinkPhoto } from './photos';
import { pickDocuments, pickPhotos, pickSpreadsheet } from './pickers';
import { secrets } from './secrets';
import { shareFile } from './shareFile';

/** Babel writes the build's setting in, and refuses a release without an HTTPS address. */
declare const process: { env: { VANCLERK_SERVER_URL?: string } };
const serverUrl = process.env.VANCLERK_SERVER_URL || 'http://localhost:3000';

const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();

const doNothing = () => undefined;
/** A phone has no second tab, dropped files or shortcut keys. */
const listenToNothing = () => doNothing;

export const phoneDevice: Device = {
  serverUrl: serverUrl.replace(/\/+$/, ''),
  locale,
  timeZone,
  secrets,
  instances: { exclusively: createLocalLocks(), announce: doNothing, listen: listenToNothing },
  openStore: createAsyncStorage,
  openFolder,
  Camera,
  DateTimeInput,
  pickPhotos,
  pickDocuments,
  pickSpreadsheet,
  shrinkPhoto,
  shareFile,
  openInBrowser: async url => Linking.openURL(await url),
  openSettings: () => Linking.openSettings(),
  listenForFiles: listenToNothing,
  listenForKeys: listenToNothing,
};
