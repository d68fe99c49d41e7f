import { useStore } from 'zustand';

import type { ApiClient } from '../api/createApiClient';
import type { StoreInfo } from '../api/storeInfo.schema';
import type { CacheStore } from '../cache/cache.store';
import { createRequiredContext } from '../createRequiredContext';
import type { SessionStore } from './session.store';

/** Everything that belongs to the current store, and is discarded when another is selected. */
export interface StoreSession {
  client: ApiClient;
  cacheStore: CacheStore;
  sessionStore: SessionStore;
}

export const [StoreSessionContext, useStoreSession] =
  createRequiredContext<StoreSession>('StoreSessionContext');

export function useIsOffline(): boolean {
  return useStore(useStoreSession().sessionStore, state => state.isOffline);
}

export function useStoreInfo(): StoreInfo | null {
  return useStore(useStoreSession().sessionStore, state => state.storeInfo);
}
