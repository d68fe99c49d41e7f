import { isDeepStrictEqual } from 'node:util';

import type {
  OrderNoteInput,
  OrderStatusChange,
  Tracking,
} from '../../../src/features/orders/orders.schema';
import type { FakeStore } from '../FakeStore';
import { createConflictError, RestError } from '../http/RestError';
import { changeStockQuantity, getStockOwner } from '../products/stock';
import { findOrderedProduct } from './lineItem.record';
import { isPaidStatus, type OrderNoteRecord, type OrderRecord } from './order.record';
import { serializeOrder } from './order.serializer';
import { getStatusLabel } from './orderStatuses';

const KEY_OWNER_NAME = 'Store owner';
const KEY_NAME = 'Phone';

function sendCustomerMail(
  store: FakeStore,
  { customer }: OrderRecord,
  subject: string,
  body: string,
): void {
  if (customer.email) store.mails.push({ to: customer.email, subject, body });
}

function formatTracking({ carrier, number, url }: Tracking): string {
  const lines = [
    carrier && `Carrier: ${carrier}`,
    number && `Tracking number: ${number}`,
    url && `Tracking link: ${url}`,
  ];
  return lines.filter(Boolean).join('\n');
}

function assertUnlocked(store: FakeStore, order: OrderRecord): void {
  if (order.status === 'cancelled' || order.status === 'refunded') {
    const message = `This order is marked ${getStatusLabel(store, order.status)} and can no longer be changed.`;
    throw new RestError(409, 'tillside_order_locked', message, {
      currentRecord: serializeOrder(store, order),
    });
  }
}

function saveTracking(store: FakeStore, order: OrderRecord, tracking?: Tracking): void {
  if (!tracking || formatTracking(tracking) === '' || isDeepStrictEqual(tracking, order.tracking))
    return;
  assertUnlocked(store, order);
  order.tracking = tracking;
  store.addOrderNote(order, { body: formatTracking(tracking), authorName: KEY_OWNER_NAME });
}

export function synchronizeStock(store: FakeStore, order: OrderRecord): void {
  const shouldBeReduced = order.status !== 'cancelled';
  if (order.isStockReduced === shouldBeReduced) return;

  order.isStockReduced = shouldBeReduced;
  for (const lineItem of order.lineItems) {
    const { product, variation } = findOrderedProduct(store, lineItem);
    const quantityDelta = shouldBeReduced ? -lineItem.quantity : lineItem.quantity;
    if (product) changeStockQuantity(getStockOwner(product, variation), quantityDelta);
  }
}

function sendStatusMail(store: FakeStore, order: OrderRecord, previousStatus: string): void {
  const subjectPrefix = `Your ${store.settings.storeName} order`;
  const orderLine = `Order #${order.number}`;
  if (order.status === 'completed') {
    const body = order.tracking ? `${orderLine}\n${formatTracking(order.tracking)}` : orderLine;
    sendCustomerMail(store, order, `${subjectPrefix} is now complete`, body);
  } else if (
    order.status !== 'cancelled' &&
    !['processing', 'completed'].includes(previousStatus)
  ) {
    sendCustomerMail(store, order, `${subjectPrefix} has been received`, orderLine);
  }
}

export function changeOrderStatus(
  store: FakeStore,
  order: OrderRecord,
  { status, expectedStatus, tracking }: OrderStatusChange,
): void {
  const previousStatus = order.status;
  if (status === previousStatus) {
    saveTracking(store, order, tracking);
    return;
  }
  assertUnlocked(store, order);
  if (expectedStatus !== previousStatus) {
    const message = `This order was changed in the store and is now marked ${getStatusLabel(store, previousStatus)}.`;
    throw createConflictError(message, serializeOrder(store, order));
  }

  saveTracking(store, order, tracking);
  order.status = status;
  order.hasPaidDate ||= isPaidStatus(status, order.paymentMethodId);
  synchronizeStock(store, order);
  store.addOrderNote(order, {
    body: `Changed in Tillside with the key “${KEY_NAME}”. Order status changed from ${getStatusLabel(store, previousStatus)} to ${getStatusLabel(store, status)}.`,
    authorName: KEY_OWNER_NAME,
  });
  sendStatusMail(store, order, previousStatus);
}

export function createOrderNote(
  store: FakeStore,
  order: OrderRecord,
  input: OrderNoteInput,
): OrderNoteRecord {
  assertUnlocked(store, order);
  const note = store.addOrderNote(order, { ...input, authorName: KEY_OWNER_NAME });
  if (note.isCustomerNote) {
    sendCustomerMail(store, order, `Note added to your order #${order.number}`, note.body);
  }
  return note;
}
