import type {
  Address,
  Order,
  OrderNote,
  OrderSummary,
} from '../../../src/features/orders/orders.schema';
import type { FakeStore } from '../FakeStore';
import { getThumbnailUrl } from '../media/image.serializer';
import { getPaymentStatus } from '../payments/paymentStatus';
import { sumBy } from '../shared/collections';
import { formatAmount } from '../shared/money';
import { formatTimestamp } from '../shared/time';
import { findOrderedProduct, getLineTotal, type LineItemRecord } from './lineItem.record';
import {
  getSubtotal,
  sumOrderRows,
  type AddressRecord,
  type OrderNoteRecord,
  type OrderRecord,
} from './order.record';
import { getStatusLabel } from './orderStatuses';

function serializeAddress(address: AddressRecord): Address {
  const { name, company, line1, line2, city, region, postcode, country } = address;
  const cityLine = country === 'US' ? `${city}, ${region} ${postcode}` : `${postcode} ${city}`;
  const formattedLines = [name, company, line1, line2, cityLine].flatMap(line => line || []);
  return { ...address, formattedLines };
}

export function getLineItemThumbnailUrl(
  store: FakeStore,
  lineItem: Pick<LineItemRecord, 'productId' | 'variationId'>,
): string | null {
  const { product, variation } = findOrderedProduct(store, lineItem);
  return getThumbnailUrl(store, variation?.imageIds[0] ?? product?.imageIds[0]);
}

export function serializeOrderSummary(store: FakeStore, order: OrderRecord): OrderSummary {
  return {
    id: order.id,
    number: order.number,
    status: order.status,
    statusLabel: getStatusLabel(store, order.status),
    createdAt: formatTimestamp(store, order.createdAt),
    customerName: order.customer.name,
    itemCount: sumBy(order.lineItems, lineItem => lineItem.quantity),
    total: formatAmount(store, order.total),
    currency: order.currency,
  };
}

export function serializeOrder(store: FakeStore, order: OrderRecord): Order {
  const paymentStatus = getPaymentStatus(order);
  return {
    ...serializeOrderSummary(store, order),
    customer: order.customer,
    billing: order.billing && serializeAddress(order.billing),
    shipping: order.shipping && serializeAddress(order.shipping),
    lineItems: order.lineItems.map(lineItem => ({
      ...lineItem,
      thumbnailUrl: getLineItemThumbnailUrl(store, lineItem),
      unitPrice: formatAmount(store, lineItem.unitPrice),
      total: formatAmount(store, getLineTotal(lineItem)),
    })),
    subtotal: formatAmount(store, getSubtotal(order)),
    discountTotal: formatAmount(store, order.discountTotal),
    couponCodes: order.couponCodes,
    fees: order.fees.map(({ name, total }) => ({ name, total: formatAmount(store, total) })),
    shippingTotal: formatAmount(store, order.shippingTotal),
    shippingMethod: order.shippingMethod,
    taxTotal: formatAmount(store, order.taxTotal),
    roundingAdjustment: formatAmount(store, Number(order.total) - sumOrderRows(order)),
    refundedTotal: formatAmount(store, order.refundedTotal),
    customerNote: order.customerNote,
    paymentMethod: order.paymentMethod,
    transactionId: order.transactionId,
    paymentId: paymentStatus && String(order.id),
    paymentStatus,
    tracking: order.tracking,
    adminUrl: `${store.settings.baseUrl}/wp-admin/admin.php?page=wc-orders&action=edit&id=${order.id}`,
  };
}

export function serializeOrderNote(store: FakeStore, note: OrderNoteRecord): OrderNote {
  return { ...note, createdAt: formatTimestamp(store, note.createdAt) };
}
