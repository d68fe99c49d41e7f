import type { PickList, PickListItem } from '../../../src/features/orders/orders.schema';
import type { FakeStore } from '../FakeStore';
import { groupBy, sumBy, type NonEmptyArray } from '../shared/collections';
import { findOrderedProduct, type LineItemRecord } from './lineItem.record';
import type { OrderRecord } from './order.record';
import { getLineItemThumbnailUrl } from './order.serializer';

const MAX_ORDER_COUNT = 200;

interface PickLine {
  order: OrderRecord;
  lineItem: LineItemRecord;
  quantity: number;
}

function listPickLines(store: FakeStore, order: OrderRecord): PickLine[] {
  return order.lineItems
    .filter(lineItem => !findOrderedProduct(store, lineItem).product?.isVirtual)
    .map(lineItem => ({ order, lineItem, quantity: lineItem.quantity - lineItem.refundedQuantity }))
    .filter(line => line.quantity > 0);
}

function getGroupKey({ lineItem: { productId, variationId, name, attributes } }: PickLine): string {
  // Deleted products all have the id 0, so their names distinguish them.
  return JSON.stringify([productId || name, variationId, attributes]);
}

function serializeItem(store: FakeStore, lines: NonEmptyArray<PickLine>): PickListItem {
  const { productId, variationId, name, sku, attributes } = lines[0].lineItem;
  return {
    productId,
    variationId,
    name,
    sku,
    attributes,
    thumbnailUrl: getLineItemThumbnailUrl(store, { productId, variationId }),
    quantity: sumBy(lines, line => line.quantity),
    orders: groupBy(lines, line => line.order).map(orderLines => ({
      id: orderLines[0].order.id,
      number: orderLines[0].order.number,
      quantity: sumBy(orderLines, line => line.quantity),
    })),
  };
}

function getSortText({ name, attributes }: PickListItem): string {
  return [name, ...attributes.map(attribute => attribute.value)].join(',');
}

export function createPickList(store: FakeStore): PickList {
  const processingOrders = store.orders
    .filter(order => order.status === 'processing')
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime() || a.id - b.id);
  const orders = processingOrders.slice(0, MAX_ORDER_COUNT);
  const lines = orders.flatMap(order => listPickLines(store, order));

  return {
    orderCount: orders.length,
    totalOrderCount: processingOrders.length,
    items: groupBy(lines, getGroupKey)
      .map(group => serializeItem(store, group))
      .sort((a, b) => getSortText(a).localeCompare(getSortText(b), 'en', { numeric: true })),
  };
}
