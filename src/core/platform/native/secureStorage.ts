import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../platformServices';

// Installed apps have entries under this name; changing it loses their connection keys.
function getServiceName(storeId: string): string {
  return `com.tillside.app.connection-key.${storeId}`;
}

export const secureStorage: SecureStorage = {
  async getConnectionKey(storeId): Promise<string | null> {
    const credentials = await getGenericPassword({ service: getServiceName(storeId) });
    return credentials ? credentials.password : null;
  },

  async setConnectionKey(storeId, connectionKey): Promise<void> {
    const result = await setGenericPassword(storeId, connectionKey, {
      service: getServiceName(storeId),
      // iOS: never synchronized or restored to another device, and readable if iOS starts the app while locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore cipher that shows no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for storeId ${storeId}.`);
    }
  },

  async deleteConnectionKey(storeId): Promise<void> {
    await resetGenericPassword({ service: getServiceName(storeId) });
  },
};
