// Stores secrets in the iOS keychain or under the Android keystore.
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecretName, TokenStorage } from '../types';

function getServiceName(name: SecretName): string {
  return `at.pendlo.app.${name}`;
}

export const tokenStorage: TokenStorage = {
  async getItem(name) {
    const credentials = await getGenericPassword({
      service: getServiceName(name),
    });
    return credentials ? credentials.password : null;
  },
  async setItem(name, value) {
    await setGenericPassword(name, value, {
      service: getServiceName(name),
      // Readable while a driver's screen is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
