import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../storage';

const service = 'vanclerk.session';

/** The keychain outlives an uninstall on iOS. This mark doesn't, so a new install is signed out. */
const MARK = 'hasSecret';
const install = createAsyncStorage('install');

export const secrets: Secrets = {
  async read() {
    if (!(await install.getItem(MARK))) return null;
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async write(secret) {
    const stored = await setGenericPassword('session', secret, {
      service,
      // A token may be refreshed just after the phone was locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain refused the session');
    await install.setItem(MARK, 'true');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
