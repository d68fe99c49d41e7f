import type { Page } from '../../core/api/common.schema';
import type { ApiClient } from '../../core/api/createApiClient';
import { endpoints } from '../../core/api/endpoints';
import {
  ticketMessageSchema,
  ticketPageSchema,
  ticketSchema,
  ticketSummarySchema,
  type Ticket,
  type TicketMessage,
  type TicketStatus,
  type TicketSummary,
} from './support.schema';

export function listTickets(
  client: ApiClient,
  query: { status?: TicketStatus; cursor?: string | null },
  signal?: AbortSignal,
): Promise<Page<TicketSummary>> {
  return client.get(endpoints.tickets, { schema: ticketPageSchema, query, signal });
}

export function getTicket(
  client: ApiClient,
  ticketId: number,
  signal?: AbortSignal,
): Promise<Ticket> {
  return client.get(endpoints.ticket(ticketId), { schema: ticketSchema, signal });
}

/** A customer message that is newer than `lastMessageId` keeps the ticket unread. */
export function markTicketRead(
  client: ApiClient,
  ticketId: number,
  lastMessageId: number,
): Promise<TicketSummary> {
  return client.post(endpoints.ticketRead(ticketId), {
    schema: ticketSummarySchema,
    body: { lastMessageId },
  });
}

export function sendTicketReply(
  client: ApiClient,
  ticketId: number,
  body: string,
  idempotencyKey: string,
): Promise<TicketMessage> {
  return client.post(endpoints.ticketMessages(ticketId), {
    schema: ticketMessageSchema,
    body: { body },
    idempotencyKey,
  });
}

export function updateTicketStatus(
  client: ApiClient,
  ticketId: number,
  status: TicketStatus,
): Promise<TicketSummary> {
  return client.post(endpoints.ticketStatus(ticketId), {
    schema: ticketSummarySchema,
    body: { status },
  });
}
