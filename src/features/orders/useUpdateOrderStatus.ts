import { useApiMutation, type Mutation } from '../../core/cache/useApiMutation';
import { useStoreSession } from '../../core/session/storeSession.context';
import { useToast } from '../../ui/components/Toast';
import { replaceCachedOrder } from './cacheUpdates';
import { ordersCacheKeys } from './orders.cacheKeys';
import { describeStatusChange } from './orders.labels';
import type { Order, OrderStatusChange } from './orders.schema';
import { updateOrderStatus } from './orders.service';

/** Saves a status change, or only tracking when the status stays, and confirms it with a toast. */
export function useUpdateOrderStatus(orderId: number): Mutation<OrderStatusChange, Order> {
  const { cacheStore } = useStoreSession();
  const showToast = useToast();
  const mutation = useApiMutation<OrderStatusChange, Order>({
    send: (client, change) => updateOrderStatus(client, orderId, change),
    updateCache: (cache, order) => {
      replaceCachedOrder(cacheStore, order);
      cache.writeData(ordersCacheKeys.detail(orderId), order);
    },
  });

  return {
    ...mutation,
    mutate: async change => {
      const outcome = await mutation.mutate(change);
      if (outcome.status === 'succeeded') {
        showToast(
          change.status === change.expectedStatus
            ? 'Tracking saved'
            : `Order ${describeStatusChange(change.status)}`,
        );
      }
      return outcome;
    },
  };
}
