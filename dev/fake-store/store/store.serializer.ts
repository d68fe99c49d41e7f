import { SUPPORTED_API_VERSION, type StoreInfo } from '../../../src/core/api/storeInfo.schema';
import type { FakeStore } from '../FakeStore';
import { listOrderStatuses } from '../orders/orderStatuses';
import { formatTimestamp } from '../shared/time';

export function serializeStoreInfo(store: FakeStore): StoreInfo {
  const { storeName, baseUrl, maxUploadBytes, isStockManagementEnabled, currency } = store.settings;
  return {
    apiVersion: SUPPORTED_API_VERSION,
    pluginVersion: '1.0.0',
    storeName,
    homeUrl: baseUrl,
    adminUrl: `${baseUrl}/wp-admin/`,
    serverTime: formatTimestamp(store, new Date()),
    maxUploadBytes,
    isStockManagementEnabled,
    currency,
    orderStatuses: listOrderStatuses(store),
  };
}
