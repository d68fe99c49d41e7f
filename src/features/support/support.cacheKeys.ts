import type { TicketStatus } from './support.schema';

export const supportCacheKeys = {
  list: (status: TicketStatus): string => `support/list/${status}`,
  detail: (ticketId: number): string => `support/detail/${ticketId}`,
};
