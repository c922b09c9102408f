import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../shared/services/storage';

const KEYCHAIN_ENTRY = { service: 'uk.clearway.app.session' };

export const deviceTokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword('session', token, {
      ...KEYCHAIN_ENTRY,
      // Readable while the phone is locked during a trip, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeToken() {
    await resetGenericPassword(KEYCHAIN_ENTRY);
  },
};
