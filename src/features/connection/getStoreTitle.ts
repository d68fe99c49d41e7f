import type { SavedStore } from '../../stores/connections.store';
import { getDisplayAddress } from './storeAddress';

/** WordPress allows an empty site title. */
export function getStoreTitle({ storeName, baseUrl }: SavedStore): string {
  return storeName || getDisplayAddress(baseUrl);
}
