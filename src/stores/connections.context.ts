import { useStore } from 'zustand';

import { createRequiredContext } from '../core/createRequiredContext';
import type { ConnectionsState, ConnectionsStore, SavedStore } from './connections.store';

export const [ConnectionsStoreContext, useConnectionsStore] =
  createRequiredContext<ConnectionsStore>('ConnectionsStoreContext');

/** Provided to every screen but the first Connect Store. */
export const [CurrentStoreContext, useCurrentStore] =
  createRequiredContext<SavedStore>('CurrentStoreContext');

export function useConnections<Selection>(
  select: (state: ConnectionsState) => Selection,
): Selection {
  return useStore(useConnectionsStore(), select);
}
