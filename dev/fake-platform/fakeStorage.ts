import type { KeyValueStorage, SecureStorage } from '../../src/core/platform/platformServices';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.entries.get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    this.entries.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.entries.delete(key);
  };
}

export class FakeSecureStorage implements SecureStorage {
  /** Connection keys by store id. */
  readonly entries = new Map<string, string>();
  /** While false, every method rejects, as when the keychain fails. */
  isAvailable = true;

  getConnectionKey = async (storeId: string): Promise<string | null> => {
    this.assertAvailable();
    return this.entries.get(storeId) ?? null;
  };

  setConnectionKey = async (storeId: string, connectionKey: string): Promise<void> => {
    this.assertAvailable();
    this.entries.set(storeId, connectionKey);
  };

  deleteConnectionKey = async (storeId: string): Promise<void> => {
    this.assertAvailable();
    this.entries.delete(storeId);
  };

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('Keychain access failed: isAvailable=false');
  }
}
