import type { StoreInfo } from '../../core/api/storeInfo.schema';
import type { PlatformServices } from '../../core/platform/platformServices';
import type { ConnectionsStore } from '../../stores/connections.store';
import { isHttpsUrl, isSameStoreAddress } from './storeAddress';

const DEFAULT_LOW_STOCK_THRESHOLD = 5;
const KEY_SUFFIX_LENGTH = 4;

export interface VerifiedConnection {
  baseUrl: string;
  connectionKey: string;
  storeInfo: StoreInfo;
  /** The saved store that this connection replaces. The default is the one at the same address. */
  storeId?: string;
}

/** Saves the key and then the store, and selects it. Saves nothing when secure storage rejects. */
export async function saveConnection(
  { secureStorage, createUuid }: PlatformServices,
  connectionsStore: ConnectionsStore,
  { baseUrl, connectionKey, storeInfo, storeId }: VerifiedConnection,
): Promise<void> {
  const { stores, saveStore } = connectionsStore.getState();
  const savedStore = stores.find(store =>
    storeId === undefined ? isSameStoreAddress(store.baseUrl, baseUrl) : store.id === storeId,
  );
  const id = savedStore?.id ?? createUuid();

  await secureStorage.setConnectionKey(id, connectionKey);
  saveStore({
    id,
    baseUrl,
    storeName: storeInfo.storeName,
    currency: storeInfo.currency,
    isHttps: isHttpsUrl(baseUrl),
    keySuffix: connectionKey.slice(-KEY_SUFFIX_LENGTH),
    lastSyncAt: new Date().toISOString(),
    lowStockThreshold: savedStore?.lowStockThreshold ?? DEFAULT_LOW_STOCK_THRESHOLD,
  });
}
