import { usePagedQuery, type PagedQuery } from '../../core/cache/usePagedQuery';
import { ordersCacheKeys } from './orders.cacheKeys';
import type { OrderSummary } from './orders.schema';
import { listOrders } from './orders.service';

export function useOrderList(status: string | undefined, search: string): PagedQuery<OrderSummary> {
  return usePagedQuery(ordersCacheKeys.list(status, search), (client, cursor, signal) =>
    listOrders(client, { status, search, cursor }, signal),
  );
}
