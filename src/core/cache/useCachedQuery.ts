import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { toApiError, type ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { useStoreSession } from '../session/storeSession.context';
import type { CacheEntry } from './cache.store';

export interface Query<Data> {
  data: Data | undefined;
  fetchedAt: number | undefined;
  /** True while `data` belongs to the previous key, which stays on screen until the new one loads. */
  isPreviousData: boolean;
  /** The failure of the latest request. Cached `data` stays, unless the record was deleted. */
  error: ApiError | null;
  isFetching: boolean;
  /** True from `refresh` until its request settles. */
  isRefreshing: boolean;
  /** Pull to refresh: reloads every query of the focused screen. */
  refresh: () => void;
  /** Reloads every query of the focused screen without the refresh indicator. */
  retry: () => void;
}

/** `displayedEntry` is set for a background revalidation, and not for a first load or a pull. */
type FetchData<Data> = (
  client: ApiClient,
  signal: AbortSignal,
  displayedEntry: CacheEntry<Data> | undefined,
) => Promise<Data>;

interface RequestState {
  key: string;
  isFetching: boolean;
  error: ApiError | null;
}

/**
 * Returns the cached data of `key` at once, and revalidates it on focus and on each cache
 * invalidation. `key` must contain every value that `fetchData` depends on.
 */
export function useCachedQuery<Data>(key: string, fetchData: FetchData<Data>): Query<Data> {
  const { client, cacheStore } = useStoreSession();
  const isFocused = useIsFocused();
  const entry = useCacheEntry<Data>(key);
  const [request, setRequest] = useState<RequestState | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const activeController = useRef<AbortController | null>(null);
  /** The key whose next load is a background revalidation. */
  const loadedKey = useRef<string | null>(null);

  function settleRequest(error: ApiError | null): void {
    setRequest({ key, isFetching: false, error });
    setIsRefreshing(false);
  }

  const loadData = useEffectEvent(async () => {
    activeController.current?.abort();
    const controller = new AbortController();
    activeController.current = controller;
    setRequest({ key, isFetching: true, error: null });

    const cachedEntry = cacheStore.getState().entries.get(key) as CacheEntry<Data> | undefined;
    try {
      const displayedEntry = loadedKey.current === key ? cachedEntry : undefined;
      const data = await fetchData(client, controller.signal, displayedEntry);
      if (controller.signal.aborted) return;
      loadedKey.current = key;
      cacheStore.getState().writeData(key, data);
      settleRequest(null);
    } catch (thrownError) {
      if (controller.signal.aborted) return;
      const error = toApiError(thrownError);
      if (error.kind === 'notFound') cacheStore.getState().removeEntry(key);
      settleRequest(error);
    }
  });

  const handleInvalidation = useEffectEvent(() => {
    const isCurrent = cacheStore.getState().entries.get(key)?.isStale === false;
    if (isFocused && !isCurrent) {
      loadData();
    } else {
      // A response that is still in flight predates the change.
      activeController.current?.abort();
      settleRequest(null);
    }
  });

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the state mirrors the request that starts here.
    if (isFocused) loadData();
  }, [isFocused, key, client]);

  useEffect(() => () => activeController.current?.abort(), [key]);

  useEffect(
    () =>
      cacheStore.subscribe((state, previousState) => {
        if (state.invalidationCount !== previousState.invalidationCount) handleInvalidation();
      }),
    [cacheStore],
  );

  const { isFetching, error } = request?.key === key ? request : { isFetching: true, error: null };
  const previousEntry = useCacheEntry<Data>(useLastKeyWithEntry(key, entry !== undefined));
  const visibleEntry = entry ?? (error ? undefined : previousEntry);

  return {
    data: visibleEntry?.data,
    fetchedAt: visibleEntry?.fetchedAt,
    isPreviousData: visibleEntry !== entry,
    error,
    isFetching,
    isRefreshing,
    refresh: () => {
      loadedKey.current = null;
      setIsRefreshing(true);
      cacheStore.getState().invalidate();
    },
    retry: () => cacheStore.getState().invalidate(),
  };
}

function useCacheEntry<Data>(key: string): CacheEntry<Data> | undefined {
  const { cacheStore } = useStoreSession();
  return useStore(cacheStore, state => state.entries.get(key)) as CacheEntry<Data> | undefined;
}

function useLastKeyWithEntry(key: string, hasEntry: boolean): string {
  const [lastKey, setLastKey] = useState(key);
  if (hasEntry && lastKey !== key) setLastKey(key);
  return lastKey;
}
