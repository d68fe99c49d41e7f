import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { secureStorage } from '../secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'com.tillside.app.connection-key.store-1';
const keychainEntry = { service, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };

beforeEach(() => jest.clearAllMocks());

test('saves the key in a device-only entry named after the store', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(keychainEntry);

  await secureStorage.setConnectionKey('store-1', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('store-1', 'secret', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects, without the key in the message, when the keychain reports a failed save', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.setConnectionKey('store-1', 'secret')).rejects.toThrow(
    new Error('setGenericPassword returned false for storeId store-1.'),
  );
});

test("reads the key from the store's entry", async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...keychainEntry, username: 'store-1', password: 'secret' });

  await expect(secureStorage.getConnectionKey('store-1')).resolves.toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({ service });
});

test('returns null when the store has no entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.getConnectionKey('store-1')).resolves.toBeNull();
});

test('does not report a keychain failure as a missing key', async () => {
  const keychainError = new Error('E_STORAGE_ACCESS_ERROR');
  jest.mocked(getGenericPassword).mockRejectedValue(keychainError);

  await expect(secureStorage.getConnectionKey('store-1')).rejects.toBe(keychainError);
});

test("deletes only the store's entry", async () => {
  await secureStorage.deleteConnectionKey('store-1');

  expect(jest.mocked(resetGenericPassword).mock.calls).toEqual([[{ service }]]);
});
