import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { ordersCacheKeys } from './orders.cacheKeys';
import type { Order } from './orders.schema';
import { getOrder } from './orders.service';

export function useOrder(orderId: number): Query<Order> {
  return useCachedQuery(ordersCacheKeys.detail(orderId), (client, signal) =>
    getOrder(client, orderId, signal),
  );
}
