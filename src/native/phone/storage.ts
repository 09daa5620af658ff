import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage, RefreshTokenStorage } from '../deviceServices';

const KEYCHAIN_SERVICE = 'app.shopbell.agent.session';

// iOS keeps Keychain items after an uninstall but erases AsyncStorage, so a token without this
// marker belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = 'keychain-installation-marker';

export const keyValueStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  async getAllKeys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter(key => key !== INSTALLATION_MARKER_KEY);
  },
};

export const refreshTokenStorage: RefreshTokenStorage = {
  async readToken() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await refreshTokenStorage.deleteToken();
      return null;
    }
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(refreshToken) {
    const result = await setGenericPassword('refresh_token', refreshToken, {
      service: KEYCHAIN_SERVICE,
      // A token refresh can finish after the screen locks. THIS_DEVICE_ONLY blocks backup restores.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service=${KEYCHAIN_SERVICE}`);
    }
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  async deleteToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
