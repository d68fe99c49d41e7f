import { createHash } from 'node:crypto';

import type { FakeStore } from '../FakeStore';
import type { LineItemOverrides } from '../orders/lineItem.record';
import { getSubtotal, sumOrderRows, type OrderRecord } from '../orders/order.record';
import { sumBy } from '../shared/collections';
import { formatAmount } from '../shared/money';
import { MINUTE_MS } from '../shared/time';
import { resolveRelativeTime } from './demoClock';
import { findByName, type OrderFixture, type StoreFixture } from './fixture.schema';

const PAYMENT_METHOD_TITLES = {
  stripe: 'Card',
  paypal: 'PayPal',
  bacs: 'Bank transfer',
  cod: 'Cash on delivery',
};

function findBySku(store: FakeStore, sku: string): LineItemOverrides {
  for (const product of store.products) {
    const variation = product.variations.find(candidate => candidate.sku === sku);
    if (variation || product.sku === sku) return { product, variation };
  }
  throw new Error(`The fixture has no product with SKU "${sku}".`);
}

function applyCharges(
  store: FakeStore,
  order: OrderRecord,
  { shipping, taxRate }: StoreFixture['trade'],
): void {
  const subtotal = getSubtotal(order);
  const isFreeShipping = subtotal >= Number(shipping.freeFrom);
  if (order.shipping) {
    order.shippingMethod = isFreeShipping ? 'Free shipping' : shipping.method;
    order.shippingTotal = isFreeShipping ? '0' : shipping.total;
  } else {
    order.shippingMethod = 'Local pickup';
  }
  order.taxTotal = formatAmount(store, sumOrderRows(order) * taxRate);
  order.total = formatAmount(store, sumOrderRows(order));

  const refundedSubtotal = sumBy(
    order.lineItems,
    lineItem => lineItem.refundedQuantity * Number(lineItem.unitPrice),
  );
  const partialRefund = formatAmount(store, refundedSubtotal * (1 + taxRate));
  order.refundedTotal = order.status === 'refunded' ? order.total : partialRefund;
}

function applyPayment(store: FakeStore, order: OrderRecord): void {
  const isOnlinePayment = order.paymentMethodId === 'stripe' || order.paymentMethodId === 'paypal';
  if (!isOnlinePayment || ['pending', 'cancelled'].includes(order.status)) return;

  const { createdAt, paymentMethod } = order;
  if (order.status === 'failed') {
    store.addOrderNote(order, { body: `${paymentMethod} payment declined.`, createdAt });
    return;
  }
  const digest = createHash('sha256').update(order.number).digest('hex').slice(0, 17);
  order.transactionId = order.paymentMethodId === 'stripe' ? `ch_${digest}` : digest.toUpperCase();
  order.hasPaidDate = true;
  const body = `${paymentMethod} payment received (${order.transactionId}).`;
  store.addOrderNote(order, { body, createdAt });
}

export function addFixtureOrder(
  store: FakeStore,
  { customers, trade }: StoreFixture,
  fixture: OrderFixture,
): void {
  const { status, coupon, paymentMethodId = 'stripe', notes = [] } = fixture;
  const { address, ...customer } = findByName(customers, fixture.customer);
  const billing = address && { name: customer.name, ...address };

  const order = store.addOrder({
    number: String(trade.firstOrderNumber + store.orders.length),
    status,
    createdAt: resolveRelativeTime(store, fixture),
    currency: fixture.currency ?? store.settings.currency.code,
    customer,
    billing,
    shipping: fixture.isLocalPickup ? null : billing,
    lineItems: Object.entries(fixture.items).map(([sku, quantity]) => ({
      ...findBySku(store, sku),
      quantity,
      refundedQuantity: fixture.refundedItems?.[sku] ?? 0,
    })),
    couponCodes: coupon ? [coupon.code] : [],
    discountTotal: coupon?.amount ?? '0',
    fees: fixture.fees ?? [],
    customerNote: fixture.customerNote ?? null,
    paymentMethodId,
    paymentMethod: PAYMENT_METHOD_TITLES[paymentMethodId],
    tracking: fixture.tracking ?? null,
  });
  applyCharges(store, order, trade);
  applyPayment(store, order);

  const createdAt = new Date(order.createdAt.getTime() + 3 * MINUTE_MS);
  notes.forEach(note => store.addOrderNote(order, { ...note, authorName: 'Rowan', createdAt }));
}
