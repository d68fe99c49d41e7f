import type { Page } from '../../core/api/common.schema';
import type { ApiClient } from '../../core/api/createApiClient';
import { endpoints } from '../../core/api/endpoints';
import {
  orderNotePageSchema,
  orderNoteSchema,
  orderPageSchema,
  orderSchema,
  pickListSchema,
  type Order,
  type OrderNote,
  type OrderNoteInput,
  type OrderStatusChange,
  type OrderSummary,
  type PickList,
} from './orders.schema';

export function listOrders(
  client: ApiClient,
  query: { status?: string; search?: string; cursor?: string | null },
  signal?: AbortSignal,
): Promise<Page<OrderSummary>> {
  return client.get(endpoints.orders, { schema: orderPageSchema, query, signal });
}

export function getOrder(client: ApiClient, orderId: number, signal?: AbortSignal): Promise<Order> {
  return client.get(endpoints.order(orderId), { schema: orderSchema, signal });
}

export function updateOrderStatus(
  client: ApiClient,
  orderId: number,
  change: OrderStatusChange,
): Promise<Order> {
  return client.post(endpoints.orderStatus(orderId), { schema: orderSchema, body: change });
}

export function listOrderNotes(
  client: ApiClient,
  orderId: number,
  query: { cursor?: string | null },
  signal?: AbortSignal,
): Promise<Page<OrderNote>> {
  return client.get(endpoints.orderNotes(orderId), { schema: orderNotePageSchema, query, signal });
}

export function createOrderNote(
  client: ApiClient,
  orderId: number,
  input: OrderNoteInput,
  idempotencyKey: string,
): Promise<OrderNote> {
  return client.post(endpoints.orderNotes(orderId), {
    schema: orderNoteSchema,
    body: input,
    idempotencyKey,
  });
}

export function getPickList(client: ApiClient, signal?: AbortSignal): Promise<PickList> {
  return client.get(endpoints.pickList, { schema: pickListSchema, signal });
}
