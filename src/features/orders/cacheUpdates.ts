import type { Page } from '../../core/api/common.schema';
import type { CacheStore } from '../../core/cache/cache.store';
import { ORDER_LIST_KEY_PREFIX, ordersCacheKeys } from './orders.cacheKeys';
import { orderSummarySchema, type Order, type OrderSummary } from './orders.schema';

/**
 * Replaces every cached copy of `order`, so that lists are correct even if they cannot reload.
 * Adds no entry: a long bulk change would otherwise evict the list that is on screen.
 */
export function replaceCachedOrder(cacheStore: CacheStore, order: Order): void {
  const { entries, updateData } = cacheStore.getState();
  const summary = orderSummarySchema.parse(order);
  const listKeys = [...entries.keys()].filter(key => key.startsWith(ORDER_LIST_KEY_PREFIX));

  updateData<Order>(ordersCacheKeys.detail(order.id), () => order);
  for (const listKey of listKeys) {
    updateData<Page<OrderSummary>>(listKey, list => ({
      ...list,
      items: list.items.map(item => (item.id === order.id ? summary : item)),
    }));
  }
}
