import { Hono } from 'hono';
import { z } from 'zod';

import { ticketStatusSchema } from '../../../src/features/support/support.schema';
import type { ApiContext, ApiEnv } from '../http/apiContext';
import { respondIdempotently } from '../http/idempotency';
import { respondWithPage } from '../http/pagination';
import { requireRecord } from '../http/RestError';
import { messageBodySchema, parseBody, parseQuery } from '../http/validation';
import { getLastMessage, type TicketRecord } from './ticket.record';
import { serializeMessage, serializeTicket, serializeTicketSummary } from './ticket.serializer';

const statusSchema = z.object({ status: ticketStatusSchema });
const readMarkerSchema = z.object({ lastMessageId: z.int().positive() });
const replySchema = z.object({ body: messageBodySchema });

function requireTicket(context: ApiContext, id: string): TicketRecord {
  return requireRecord(context.env.store.tickets, id, 'ticket');
}

export const supportRoutes = new Hono<ApiEnv>()
  .get('/tickets', context => {
    const { store } = context.env;
    const { status } = parseQuery(context, statusSchema.partial());
    const tickets = store.tickets.filter(ticket => !status || ticket.status === status);
    return respondWithPage(context, tickets, {
      getSortKey: ticket => [getLastMessage(ticket).createdAt.getTime(), getLastMessage(ticket).id],
      serialize: ticket => serializeTicketSummary(store, ticket),
    });
  })
  .get('/tickets/:id', context => {
    const ticket = requireTicket(context, context.req.param('id'));
    return context.json(serializeTicket(context.env.store, ticket));
  })
  .post('/tickets/:id/read', async context => {
    const { lastMessageId } = await parseBody(context, readMarkerSchema);
    const ticket = requireTicket(context, context.req.param('id'));
    ticket.unread &&= ticket.messages.some(
      message => message.author === 'customer' && message.id > lastMessageId,
    );
    return context.json(serializeTicketSummary(context.env.store, ticket));
  })
  .post('/tickets/:id/messages', async context => {
    const { store } = context.env;
    const { body } = await parseBody(context, replySchema);
    return respondIdempotently(context, body, () => {
      const ticket = requireTicket(context, context.req.param('id'));
      const message = store.addTicketMessage(ticket, { author: 'store', body });
      store.mails.push({ to: ticket.customerEmail, subject: `Re: ${ticket.subject}`, body });
      return serializeMessage(store, message);
    });
  })
  .post('/tickets/:id/status', async context => {
    const { status } = await parseBody(context, statusSchema);
    const ticket = requireTicket(context, context.req.param('id'));
    ticket.status = status;
    return context.json(serializeTicketSummary(context.env.store, ticket));
  });
