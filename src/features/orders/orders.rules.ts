import type { ApiError, ApiErrorKind } from '../../core/api/ApiError';
import type { OrderSummary, SelectableOrderStatus } from './orders.schema';

type OrderWithStatus = Pick<OrderSummary, 'status'>;

/** The store refused the change because of the order's state, so a repeat is refused as well. */
const OUTDATED_ORDER_ERROR_KINDS: readonly ApiErrorKind[] = ['conflict', 'orderLocked', 'notFound'];

/** Failures that can follow a saved change, such as a mailer that hangs or crashes. */
const UNCONFIRMED_ERROR_KINDS: readonly ApiErrorKind[] = [
  'unreachable',
  'timeout',
  'server',
  'unreadableResponse',
  'redirected',
];

export function getCustomerDisplayName(customerName: string): string {
  return customerName || 'Guest';
}

export function isOrderLocked({ status }: OrderWithStatus): boolean {
  return status === 'cancelled' || status === 'refunded';
}

export function mayBeUnpaid({ status }: OrderWithStatus): boolean {
  return status === 'pending' || status === 'on-hold' || status === 'failed';
}

/** Whether completion is the usual next step. It stays available for every unlocked order. */
export function isAwaitingCompletion(order: OrderWithStatus): boolean {
  return order.status !== 'completed' && !isOrderLocked(order) && !mayBeUnpaid(order);
}

export function listOrdersToChange(
  orders: readonly OrderSummary[],
  status: SelectableOrderStatus,
): OrderSummary[] {
  return orders.filter(order => order.status !== status);
}

export function isOutdatedOrderError(error: ApiError): boolean {
  return OUTDATED_ORDER_ERROR_KINDS.includes(error.kind);
}

export function isUnconfirmedError(error: ApiError): boolean {
  return UNCONFIRMED_ERROR_KINDS.includes(error.kind);
}
