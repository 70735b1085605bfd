import {
  DocumentDirectoryPath,
  exists,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { sessionSchema, type Session } from '@core/contract/accounts';

import type { SecureTokenStore } from './device';

const service = 'app.stepoff.session';

/**
 * The iOS Keychain outlives the app, and this folder does not. Without it, whoever
 * installs Stepoff next on a school's iPad would be signed in as the last user.
 */
const INSTALL_MARKER = `${DocumentDirectoryPath}/has-signed-in`;

async function clear() {
  await resetGenericPassword({ service });
}

async function readSession(): Promise<Session | null> {
  if (!(await exists(INSTALL_MARKER))) {
    await clear();
    return null;
  }
  const entry = await getGenericPassword({ service });
  return entry ? sessionSchema.parse(JSON.parse(entry.password)) : null;
}

export const tokens: SecureTokenStore = {
  // Android's Keystore can lose its key. Signing in replaces the unreadable entry.
  read: () => readSession().catch(() => null),
  async write(session) {
    await setGenericPassword('session', JSON.stringify(session), {
      service,
      // A refresh may end after the screen locks, and a backup must not sign in another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await mkdir(INSTALL_MARKER, { NSURLIsExcludedFromBackupKey: true });
  },
  clear,
};
