import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { usePlatformServices } from '../core/platform/platformServices.context';
import { ConnectionsStoreContext } from '../stores/connections.context';
import { createConnectionsStore, type ConnectionsStore } from '../stores/connections.store';

/** Renders `children` once the saved stores have been read. */
export function ConnectionsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { keyValueStorage } = usePlatformServices();
  const { showBoundary } = useErrorBoundary();
  const [connectionsStore, setConnectionsStore] = useState<ConnectionsStore | null>(null);

  useEffect(() => {
    createConnectionsStore(keyValueStorage).then(setConnectionsStore, showBoundary);
  }, [keyValueStorage, showBoundary]);

  return (
    connectionsStore && (
      <ConnectionsStoreContext value={connectionsStore}>{children}</ConnectionsStoreContext>
    )
  );
}
