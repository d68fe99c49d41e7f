import { createStore, type StoreApi } from 'zustand';

import type { StoreInfo } from '../api/storeInfo.schema';

interface SessionState {
  /** No network, or a store that cannot be reached. Any response from the store clears it. */
  isOffline: boolean;
  /** Null until the first dashboard response. */
  storeInfo: StoreInfo | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ isOffline: false, storeInfo: null }));
}
