import type { ApiClient } from '../../core/api/createApiClient';
import { endpoints } from '../../core/api/endpoints';
import { storeInfoSchema, type StoreInfo } from '../../core/api/storeInfo.schema';

export function getStoreInfo(client: ApiClient, signal?: AbortSignal): Promise<StoreInfo> {
  return client.get(endpoints.status, { schema: storeInfoSchema, signal });
}
