import { Hono } from 'hono';
import { z } from 'zod';

import { selectableOrderStatusSchema } from '../../../src/features/orders/orders.schema';
import type { ApiContext, ApiEnv } from '../http/apiContext';
import { respondIdempotently } from '../http/idempotency';
import { getCreationSortKey, respondWithPage } from '../http/pagination';
import { requireRecord } from '../http/RestError';
import {
  createTextSchema,
  messageBodySchema,
  parseBody,
  parseQuery,
  searchSchema,
} from '../http/validation';
import { matchesSearch } from '../shared/search';
import type { OrderRecord } from './order.record';
import { serializeOrder, serializeOrderNote, serializeOrderSummary } from './order.serializer';
import { listOrderStatuses } from './orderStatuses';
import { changeOrderStatus, createOrderNote } from './orderUpdates';
import { createPickList } from './pickList';

const statusChangeSchema = z.object({
  status: selectableOrderStatusSchema,
  expectedStatus: z.string(),
  tracking: z
    .object({
      carrier: createTextSchema(100),
      number: createTextSchema(100),
      url: z.url({ protocol: /^https?$/, error: 'Enter an http or https link.' }).nullable(),
    })
    .optional(),
});

const noteInputSchema = z.object({ body: messageBodySchema, isCustomerNote: z.boolean() });

function requireOrder(context: ApiContext, id: string): OrderRecord {
  return requireRecord(context.env.store.orders, id, 'order');
}

function matchesOrderSearch({ number, customer }: OrderRecord, search: string): boolean {
  const isNumberMatch = number.toLowerCase() === search.replace(/^#\s*/, '').toLowerCase();
  return isNumberMatch || matchesSearch(search, [customer.name, customer.email]);
}

export const orderRoutes = new Hono<ApiEnv>()
  .get('/orders', context => {
    const { store } = context.env;
    const statusSchema = z.enum(listOrderStatuses(store).map(({ slug }) => slug));
    const { status, search } = parseQuery(
      context,
      z.object({ status: statusSchema.optional(), search: searchSchema }),
    );
    const orders = store.orders.filter(
      order => (!status || order.status === status) && matchesOrderSearch(order, search),
    );
    return respondWithPage(context, orders, {
      getSortKey: getCreationSortKey,
      serialize: order => serializeOrderSummary(store, order),
    });
  })
  .get('/orders/:id', context =>
    context.json(serializeOrder(context.env.store, requireOrder(context, context.req.param('id')))),
  )
  .post('/orders/:id/status', async context => {
    const { store } = context.env;
    const change = await parseBody(context, statusChangeSchema);
    const order = requireOrder(context, context.req.param('id'));
    changeOrderStatus(store, order, change);
    return context.json(serializeOrder(store, order));
  })
  .get('/orders/:id/notes', context =>
    respondWithPage(context, requireOrder(context, context.req.param('id')).notes, {
      getSortKey: getCreationSortKey,
      serialize: note => serializeOrderNote(context.env.store, note),
    }),
  )
  .post('/orders/:id/notes', async context => {
    const { store } = context.env;
    const input = await parseBody(context, noteInputSchema);
    return respondIdempotently(context, input, () => {
      const order = requireOrder(context, context.req.param('id'));
      return serializeOrderNote(store, createOrderNote(store, order, input));
    });
  })
  .get('/pick-list', context => context.json(createPickList(context.env.store)));
