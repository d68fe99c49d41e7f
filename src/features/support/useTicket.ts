import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { supportCacheKeys } from './support.cacheKeys';
import type { Ticket } from './support.schema';
import { getTicket } from './support.service';

export function useTicket(ticketId: number): Query<Ticket> {
  return useCachedQuery(supportCacheKeys.detail(ticketId), (client, signal) =>
    getTicket(client, ticketId, signal),
  );
}
