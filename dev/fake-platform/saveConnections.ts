import type { PlatformServices } from '../../src/core/platform/platformServices';
import {
  saveConnection,
  type VerifiedConnection,
} from '../../src/features/connection/saveConnection';
import { createConnectionsStore } from '../../src/stores/connections.store';

/** Fills the platform's storage as Connect does, and makes the first store the current one. */
export async function saveConnections(
  platformServices: PlatformServices,
  connections: VerifiedConnection[],
): Promise<void> {
  const connectionsStore = await createConnectionsStore(platformServices.keyValueStorage);
  for (const connection of connections) {
    await saveConnection(platformServices, connectionsStore, connection);
  }

  const { stores, selectStore } = connectionsStore.getState();
  if (stores[0]) selectStore(stores[0].id);
}
