import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { toApiError, type ApiError } from '../api/ApiError';
import type { Page } from '../api/common.schema';
import type { ApiClient } from '../api/createApiClient';
import { useStoreSession } from '../session/storeSession.context';
import type { CacheEntry } from './cache.store';
import { appendPage, replaceFirstPage, reuseUnchangedItems, type Identifiable } from './mergePages';
import { useCachedQuery, type Query } from './useCachedQuery';

export interface PagedQuery<Item> extends Query<Item[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  nextPageError: ApiError | null;
  loadNextPage: () => void;
}

type FetchPage<Item> = (
  client: ApiClient,
  cursor: string | null,
  signal: AbortSignal,
) => Promise<Page<Item>>;

/**
 * A background revalidation keeps the list's length, and so its scroll position. After a change
 * any loaded item can differ, so a stale list reloads every page and a current one only the first.
 */
async function reloadList<Item extends Identifiable>(
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  displayedEntry: CacheEntry<Page<Item>> | undefined,
): Promise<Page<Item>> {
  let list = await fetchPage(null);
  if (displayedEntry === undefined) return list;
  if (!displayedEntry.isStale) return replaceFirstPage(displayedEntry.data, list);

  while (list.nextCursor !== null && list.items.length < displayedEntry.data.items.length) {
    list = appendPage(list, await fetchPage(list.nextCursor));
  }
  return list;
}

/** A cached list with cursor pagination. `key` must contain every filter that `fetchPage` uses. */
export function usePagedQuery<Item extends Identifiable>(
  key: string,
  fetchPage: FetchPage<Item>,
): PagedQuery<Item> {
  const { client, cacheStore } = useStoreSession();
  const [nextPageRequest, setNextPageRequest] = useState<{
    key: string;
    error: ApiError | null;
  } | null>(null);
  const displayedItems = useRef<readonly Item[]>([]);

  const query = useCachedQuery<Page<Item>>(key, async (_, signal, displayedEntry) => {
    const list = await reloadList(cursor => fetchPage(client, cursor, signal), displayedEntry);
    // A failure such as a rejected key offers no Retry, so it must end when the list loads again.
    setNextPageRequest(request => (request?.error ? null : request));
    return reuseUnchangedItems(displayedItems.current, list);
  });

  useEffect(() => {
    displayedItems.current = query.data?.items ?? [];
  }, [query.data]);

  const nextCursor = query.isPreviousData ? null : (query.data?.nextCursor ?? null);
  const isNextPageRequested = nextCursor !== null && nextPageRequest?.key === key;
  const nextPageError = isNextPageRequested ? nextPageRequest.error : null;
  const isLoadingNextPage = isNextPageRequested && nextPageError === null;

  const fetchNextPage = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const nextPage = await fetchPage(client, nextCursor, signal);
      if (signal.aborted) return;
      setNextPageRequest(null);
      cacheStore.getState().updateData<Page<Item>>(key, list => appendPage(list, nextPage));
    } catch (error) {
      if (!signal.aborted) setNextPageRequest({ key, error: toApiError(error) });
    }
  });

  // A revalidation can replace the cursor, so the next page waits for it.
  useEffect(() => {
    if (!isLoadingNextPage || query.isFetching) return undefined;
    const controller = new AbortController();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the state is set after the response.
    fetchNextPage(controller.signal);
    return () => controller.abort();
  }, [isLoadingNextPage, query.isFetching, nextCursor]);

  return {
    ...query,
    data: query.data?.items,
    hasNextPage: nextCursor !== null,
    isLoadingNextPage,
    nextPageError,
    loadNextPage: () => {
      if (nextCursor !== null && !isLoadingNextPage) setNextPageRequest({ key, error: null });
    },
  };
}
