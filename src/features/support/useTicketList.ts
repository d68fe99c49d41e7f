import { usePagedQuery, type PagedQuery } from '../../core/cache/usePagedQuery';
import { supportCacheKeys } from './support.cacheKeys';
import type { TicketStatus, TicketSummary } from './support.schema';
import { listTickets } from './support.service';

export function useTicketList(status: TicketStatus): PagedQuery<TicketSummary> {
  return usePagedQuery(supportCacheKeys.list(status), (client, cursor, signal) =>
    listTickets(client, { status, cursor }, signal),
  );
}
