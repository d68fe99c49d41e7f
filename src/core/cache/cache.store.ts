import { createStore, type StoreApi } from 'zustand';

export const MAX_ENTRY_COUNT = 100;
export const MAX_ENTRY_AGE_MS = 30 * 60 * 1000;

export interface CacheEntry<Data = unknown> {
  data: Data;
  fetchedAt: number;
  isStale: boolean;
}

export interface CacheWriter {
  writeData(key: string, data: unknown): void;
  /** Does nothing when `key` has no entry. */
  updateData<Data>(key: string, update: (data: Data) => Data): void;
}

interface CacheState extends CacheWriter {
  /** In order of last write, oldest first. */
  entries: ReadonlyMap<string, CacheEntry>;
  /** Queries subscribe to this counter, which also reaches a query that has no entry yet. */
  invalidationCount: number;
  /** Marks every entry stale, except those that `writeCurrentData` writes. */
  invalidate(writeCurrentData?: (cache: CacheWriter) => void): void;
  removeEntry(key: string): void;
  removeExpiredEntries(): void;
}

export type CacheStore = StoreApi<CacheState>;

/** Creates the in-memory cache of one store. */
export function createCacheStore(): CacheStore {
  return createStore<CacheState>((set, get) => {
    function setEntry(key: string, entry: CacheEntry): void {
      const otherEntries = [...get().entries].filter(([otherKey]) => otherKey !== key);
      set({ entries: new Map([...otherEntries.slice(1 - MAX_ENTRY_COUNT), [key, entry]]) });
    }

    return {
      entries: new Map(),
      invalidationCount: 0,

      writeData(key, data) {
        setEntry(key, { data, fetchedAt: Date.now(), isStale: false });
      },

      updateData<Data>(key: string, update: (data: Data) => Data) {
        const entry = get().entries.get(key);
        if (entry) setEntry(key, { ...entry, data: update(entry.data as Data) });
      },

      invalidate(writeCurrentData) {
        set({
          entries: new Map(
            [...get().entries].map(([key, entry]) => [key, { ...entry, isStale: true }]),
          ),
        });
        writeCurrentData?.(get());
        set({ invalidationCount: get().invalidationCount + 1 });
      },

      removeEntry(key) {
        set({ entries: new Map([...get().entries].filter(([otherKey]) => otherKey !== key)) });
      },

      removeExpiredEntries() {
        const oldestFetchTime = Date.now() - MAX_ENTRY_AGE_MS;
        set({
          entries: new Map(
            [...get().entries].filter(([, entry]) => entry.fetchedAt >= oldestFetchTime),
          ),
        });
      },
    };
  });
}
