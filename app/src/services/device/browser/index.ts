import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../device';
import { Camera } from './Camera';
import { DateTimeInput } from './DateTimeInput';
import { openFolder } from './folders';
import { listenForFiles } from './listenForFiles';
import { listenForKeys } from './listenForKeys';
import { openInBrowser, shareFile } from './outgoing';
import { shrinkPhoto } from './photos';
import { pickDocuments, pickPhotos, pickSpreadsheet } from './pickers';
import { secrets } from './secrets';
import { tabs } from './tabs';

export const browserDevice: Device = {
  serverUrl: window.location.origin,
  locale: navigator.language,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  secrets,
  instances: tabs,
  openStore: createAsyncStorage,
  openFolder,
  Camera,
  DateTimeInput,
  pickPhotos,
  pickDocuments,
  pickSpreadsheet,
  shrinkPhoto,
  shareFile,
  openInBrowser,
  listenForFiles,
  listenForKeys,
};
