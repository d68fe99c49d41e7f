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
import type { OrderRecord } from './order.record';
import { serializeOrder, serializeOrderNote, serializeOrderSummary } from './order.serializer';
import { findOrders } from './orderSearch';
import { listOrderStatuses } from './orderStatuses';
import { changeOrderStatus, createOrderNote } from './orderUpdates';
import { createPickList } from './pickList';

const trackingUrlSchema = createTextSchema(2000)
  .regex(
    /^(https?:\/\/[^\s<>"/?#\\][^\s<>"]*)?$/i,
    'The tracking link must be a web address that starts with https:// or http://.',
  )
  .nullable()
  .transform(url => url || null);

const statusChangeSchema = z.object({
  status: selectableOrderStatusSchema,
  expectedStatus: z.string(),
  tracking: z
    .object({
      carrier: createTextSchema(100),
      number: createTextSchema(100),
      url: trackingUrlSchema,
    })
    .optional(),
});

const noteInputSchema = z.object({ body: messageBodySchema, isCustomerNote: z.boolean() });

function requireOrder(context: ApiContext, id: string): OrderRecord {
  return requireRecord(context.env.store.orders, id, 'order');
}

export const orderRoutes = new Hono<ApiEnv>()
  .get('/orders', context => {
    const { store } = context.env;
    const statusSchema = z.enum(listOrderStatuses(store).map(({ slug }) => slug));
    const query = parseQuery(
      context,
      z.object({ status: statusSchema.optional(), search: searchSchema }),
    );
    return respondWithPage(context, findOrders(store.orders, query), {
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
