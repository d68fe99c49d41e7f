import type { Page } from '../../core/api/common.schema';
import type { CacheWriter } from '../../core/cache/cache.store';
import { supportCacheKeys } from './support.cacheKeys';
import {
  ticketStatusSchema,
  type Ticket,
  type TicketMessage,
  type TicketSummary,
} from './support.schema';

/** Updates the thread and its list row, and removes the row from the list of the other status. */
export function writeTicketSummary(cache: CacheWriter, summary: TicketSummary): void {
  cache.updateData<Ticket>(supportCacheKeys.detail(summary.id), ticket => ({
    ...ticket,
    ...summary,
  }));

  for (const status of ticketStatusSchema.options) {
    cache.updateData<Page<TicketSummary>>(supportCacheKeys.list(status), list => ({
      ...list,
      items: list.items
        .map(item => (item.id === summary.id ? summary : item))
        .filter(item => item.status === status),
    }));
  }
}

export function writeTicketMessage(
  cache: CacheWriter,
  ticketId: number,
  message: TicketMessage,
): void {
  cache.updateData<Ticket>(supportCacheKeys.detail(ticketId), ticket =>
    ticket.messages.some(({ id }) => id === message.id)
      ? ticket
      : { ...ticket, messages: [...ticket.messages, message] },
  );
}
