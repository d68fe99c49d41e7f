import type {
  Ticket,
  TicketMessage,
  TicketSummary,
} from '../../../src/features/support/support.schema';
import type { FakeStore } from '../FakeStore';
import { serializeOrderSummary } from '../orders/order.serializer';
import { formatTimestamp } from '../shared/time';
import { getLastMessage, type TicketMessageRecord, type TicketRecord } from './ticket.record';

const MAX_PREVIEW_LENGTH = 140;

export function serializeMessage(store: FakeStore, message: TicketMessageRecord): TicketMessage {
  return { ...message, createdAt: formatTimestamp(store, message.createdAt) };
}

export function serializeTicketSummary(store: FakeStore, ticket: TicketRecord): TicketSummary {
  const { order, messages, ...fields } = ticket;
  const { author, body, createdAt } = getLastMessage(ticket);
  return {
    ...fields,
    updatedAt: formatTimestamp(store, createdAt),
    lastMessagePreview: [...body.replace(/\s+/g, ' ')].slice(0, MAX_PREVIEW_LENGTH).join(''),
    lastMessageAuthor: author,
  };
}

export function serializeTicket(store: FakeStore, ticket: TicketRecord): Ticket {
  return {
    ...serializeTicketSummary(store, ticket),
    order: ticket.order && serializeOrderSummary(store, ticket.order),
    messages: ticket.messages.map(message => serializeMessage(store, message)),
  };
}
