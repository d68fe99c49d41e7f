import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { currencyFormatSchema } from '../core/api/storeInfo.schema';
import type { KeyValueStorage } from '../core/platform/platformServices';

export const CONNECTIONS_STORAGE_KEY = 'tillside.connections';

/** Raise this with a `migrate` function when `persistedStateSchema` changes. */
const CONNECTIONS_FORMAT_VERSION = 1;

const savedStoreSchema = z.object({
  id: z.string(),
  baseUrl: z.string(),
  storeName: z.string(),
  currency: currencyFormatSchema,
  isHttps: z.boolean(),
  /** The last 4 characters of the connection key. The key itself is only in secure storage. */
  keySuffix: z.string(),
  lastSyncAt: z.iso.datetime().nullable(),
  lowStockThreshold: z.int(),
});
export type SavedStore = z.infer<typeof savedStoreSchema>;

const persistedStateSchema = z.object({
  stores: z.array(savedStoreSchema),
  currentStoreId: z.string().nullable(),
});

export interface ConnectionsState extends z.infer<typeof persistedStateSchema> {
  /** Increases when a key is saved, so that the API client reads secure storage again. */
  keyRevision: number;
  /** Adds or replaces `store` after its key has been saved, and selects it. */
  saveStore(store: SavedStore): void;
  updateStore(storeId: string, changes: Partial<SavedStore>): void;
  selectStore(storeId: string): void;
  removeStore(storeId: string): void;
}

export type ConnectionsStore = StoreApi<ConnectionsState>;

/** Loads the saved stores. Rejects when they cannot be read, so that nothing overwrites them. */
export function createConnectionsStore(storage: KeyValueStorage): Promise<ConnectionsStore> {
  return new Promise((resolve, reject) => {
    const connectionsStore: ConnectionsStore = createStore<ConnectionsState>()(
      persist(
        (set, get) => ({
          stores: [],
          currentStoreId: null,
          keyRevision: 0,

          saveStore(store) {
            const { stores, keyRevision } = get();
            const isSaved = stores.some(({ id }) => id === store.id);
            set({
              stores: isSaved
                ? stores.map(saved => (saved.id === store.id ? store : saved))
                : [...stores, store],
              currentStoreId: store.id,
              keyRevision: keyRevision + 1,
            });
          },

          updateStore(storeId, changes) {
            set({
              stores: get().stores.map(store =>
                store.id === storeId ? { ...store, ...changes } : store,
              ),
            });
          },

          selectStore(storeId) {
            set({ currentStoreId: storeId });
          },

          removeStore(storeId) {
            const { currentStoreId } = get();
            const stores = get().stores.filter(({ id }) => id !== storeId);
            set({
              stores,
              currentStoreId: currentStoreId === storeId ? (stores[0]?.id ?? null) : currentStoreId,
            });
          },
        }),
        {
          name: CONNECTIONS_STORAGE_KEY,
          version: CONNECTIONS_FORMAT_VERSION,
          storage: createJSONStorage(() => storage),
          partialize: ({ stores, currentStoreId }) => ({ stores, currentStoreId }),
          merge: (persistedState, state) => ({
            ...state,
            ...persistedStateSchema.optional().parse(persistedState),
          }),
          onRehydrateStorage: () => (_, error) =>
            error ? reject(error) : resolve(connectionsStore),
        },
      ),
    );
  });
}
