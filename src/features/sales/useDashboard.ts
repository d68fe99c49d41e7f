import type { Period } from '../../core/api/common.schema';
import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { useStoreSession } from '../../core/session/storeSession.context';
import { useConnections, useCurrentStore } from '../../stores/connections.context';
import { salesCacheKeys } from './sales.cacheKeys';
import type { Dashboard } from './sales.schema';
import { getDashboard } from './sales.service';

/** Loads the Dashboard, and updates the saved store from the same response. */
export function useDashboard(period: Period): Query<Dashboard> {
  const { id, lowStockThreshold } = useCurrentStore();
  const { sessionStore } = useStoreSession();
  const updateStore = useConnections(state => state.updateStore);

  return useCachedQuery(
    salesCacheKeys.dashboard(period, lowStockThreshold),
    async (client, signal) => {
      const dashboard = await getDashboard(client, { period, lowStockThreshold }, signal);
      const { storeName, currency } = dashboard.store;
      sessionStore.setState({ storeInfo: dashboard.store });
      updateStore(id, { storeName, currency, lastSyncAt: new Date().toISOString() });
      return dashboard;
    },
  );
}
