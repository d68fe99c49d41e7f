import type { TicketMessage, TicketSummary } from '../../../src/features/support/support.schema';
import type { FakeStore } from '../FakeStore';
import type { OrderRecord } from '../orders/order.record';

export type TicketMessageRecord = Omit<TicketMessage, 'createdAt'> & { createdAt: Date };

export interface TicketRecord extends Pick<
  TicketSummary,
  'id' | 'subject' | 'customerName' | 'customerEmail' | 'status' | 'unread'
> {
  order: OrderRecord | null;
  /** Oldest first, and never empty. */
  messages: TicketMessageRecord[];
}

export type TicketOverrides = Partial<Omit<TicketRecord, 'messages'>> & {
  messages?: Partial<TicketMessageRecord>[];
};

/** A customer's message reopens the ticket and marks it unread. */
export function addTicketMessage(
  store: FakeStore,
  ticket: TicketRecord,
  overrides: Partial<TicketMessageRecord>,
): TicketMessageRecord {
  const message: TicketMessageRecord = {
    id: store.allocateId(),
    author: 'customer',
    body: 'Has my order shipped yet?',
    createdAt: new Date(),
    ...overrides,
  };
  ticket.messages.push(message);
  if (message.author === 'customer') {
    ticket.status = 'open';
    ticket.unread = true;
  }
  return message;
}

/** The ticket is open and unread unless `overrides` says otherwise. */
export function addTicket(
  store: FakeStore,
  { messages = [{}], ...overrides }: TicketOverrides,
): TicketRecord {
  const ticket: TicketRecord = {
    id: store.allocateId(),
    subject: 'Where is my parcel?',
    customerName: overrides.order?.customer.name ?? 'Tomas Reed',
    customerEmail: overrides.order?.customer.email ?? 'tomas@example.com',
    status: 'open',
    unread: true,
    order: null,
    messages: [],
  };
  messages.forEach(message => addTicketMessage(store, ticket, message));
  store.tickets.push(Object.assign(ticket, overrides));
  return ticket;
}

export function getLastMessage(ticket: TicketRecord): TicketMessageRecord {
  const message = ticket.messages.at(-1);
  if (!message) throw new Error(`Ticket ${ticket.id} has no messages.`);
  return message;
}
