import { usePagedQuery, type PagedQuery } from '../../core/cache/usePagedQuery';
import { ordersCacheKeys } from './orders.cacheKeys';
import type { OrderNote } from './orders.schema';
import { listOrderNotes } from './orders.service';

export function useOrderNotes(orderId: number): PagedQuery<OrderNote> {
  return usePagedQuery(ordersCacheKeys.notes(orderId), (client, cursor, signal) =>
    listOrderNotes(client, orderId, { cursor }, signal),
  );
}
