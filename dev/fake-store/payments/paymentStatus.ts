import type { PaymentStatus } from '../../../src/features/payments/payments.schema';
import type { FakeStore } from '../FakeStore';
import { isPaidStatus, type OrderRecord } from '../orders/order.record';

export type PaymentRecord = OrderRecord & { paymentStatus: PaymentStatus };

/** Returns null for an order that has no payment. */
export function getPaymentStatus(order: OrderRecord): PaymentStatus | null {
  const total = Number(order.total);
  if (total === 0) return null;
  if (order.status === 'refunded' || Number(order.refundedTotal) >= total) return 'refunded';
  if (order.status === 'failed') return 'failed';
  if (order.hasPaidDate || isPaidStatus(order.status, order.paymentMethodId)) return 'paid';
  return order.status === 'cancelled' ? null : 'pending';
}

export function listPayments(store: FakeStore): PaymentRecord[] {
  return store.orders.flatMap(order => {
    const paymentStatus = getPaymentStatus(order);
    return paymentStatus ? { ...order, paymentStatus } : [];
  });
}
