import type { VerifiedConnection } from '../../src/features/connection/saveConnection';
import type { FakeStore } from '../fake-store';
import { serializeStoreInfo } from '../fake-store/store/store.serializer';

/** Returns what a successful Connect learns, without a request that a fault could affect. */
export function createVerifiedConnection(store: FakeStore): VerifiedConnection {
  const { baseUrl, connectionKey } = store.settings;
  return { baseUrl, connectionKey, storeInfo: serializeStoreInfo(store) };
}
