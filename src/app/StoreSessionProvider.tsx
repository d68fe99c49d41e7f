import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createApiClient } from '../core/api/createApiClient';
import { createCacheStore } from '../core/cache/cache.store';
import { usePlatformServices } from '../core/platform/platformServices.context';
import { createSessionStore } from '../core/session/session.store';
import { StoreSessionContext, type StoreSession } from '../core/session/storeSession.context';
import { CurrentStoreContext, useConnections } from '../stores/connections.context';
import type { SavedStore } from '../stores/connections.store';

interface StoreSessionProviderProps {
  store: SavedStore;
  children: ReactNode;
}

/** Provides one store's client and cache. Give it the store's id as `key`. */
export function StoreSessionProvider({ store, children }: StoreSessionProviderProps): ReactElement {
  const { httpAdapter, secureStorage, networkStatus } = usePlatformServices();
  const keyRevision = useConnections(state => state.keyRevision);
  const [cacheStore] = useState(createCacheStore);
  const [sessionStore] = useState(createSessionStore);

  const session = useMemo<StoreSession>(
    () => ({
      cacheStore,
      sessionStore,
      client: createApiClient({
        baseUrl: store.baseUrl,
        httpAdapter,
        getConnectionKey: () => secureStorage.getConnectionKey(store.id),
        onReachabilityChange: isReachable => sessionStore.setState({ isOffline: !isReachable }),
      }),
    }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a client keeps its key, so a new key needs a new client.
    [cacheStore, sessionStore, httpAdapter, secureStorage, store.id, store.baseUrl, keyRevision],
  );

  useEffect(
    () =>
      networkStatus.subscribe(isConnected => {
        const hasReconnected = isConnected && sessionStore.getState().isOffline;
        sessionStore.setState({ isOffline: !isConnected });
        if (hasReconnected) cacheStore.getState().invalidate();
      }),
    [networkStatus, cacheStore, sessionStore],
  );

  useEffect(() => {
    let previousAppState = AppState.currentState;
    const subscription = AppState.addEventListener('change', appState => {
      // iOS reports `inactive` under a permission prompt, while the app stays in the foreground.
      const hasResumed = appState === 'active' && previousAppState !== 'inactive';
      previousAppState = appState;
      if (!hasResumed) return;

      if (!sessionStore.getState().isOffline) cacheStore.getState().removeExpiredEntries();
      cacheStore.getState().invalidate();
    });
    return () => subscription.remove();
  }, [cacheStore, sessionStore]);

  return (
    <CurrentStoreContext value={store}>
      <StoreSessionContext value={session}>{children}</StoreSessionContext>
    </CurrentStoreContext>
  );
}
