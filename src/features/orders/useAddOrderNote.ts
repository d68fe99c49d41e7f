import type { Page } from '../../core/api/common.schema';
import { useApiMutation, type Mutation } from '../../core/cache/useApiMutation';
import { ordersCacheKeys } from './orders.cacheKeys';
import type { OrderNote, OrderNoteInput } from './orders.schema';
import { createOrderNote } from './orders.service';

export function useAddOrderNote(orderId: number): Mutation<OrderNoteInput, OrderNote> {
  return useApiMutation({
    send: (client, input, idempotencyKey) =>
      createOrderNote(client, orderId, input, idempotencyKey),
    // After a timeout, a reload can have listed the note before Retry returns it.
    updateCache: (cache, note) =>
      cache.updateData<Page<OrderNote>>(ordersCacheKeys.notes(orderId), list => ({
        ...list,
        items: [note, ...list.items.filter(item => item.id !== note.id)],
      })),
  });
}
