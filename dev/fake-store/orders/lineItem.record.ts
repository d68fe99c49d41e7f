import type { LineItem } from '../../../src/features/orders/orders.schema';
import type { FakeStore } from '../FakeStore';
import type { ProductRecord, VariationRecord } from '../products/product.record';
import { getActivePrice } from '../products/product.serializer';

export type LineItemRecord = Omit<LineItem, 'thumbnailUrl' | 'total'>;

/** `product` and `variation` supply the ids, name, SKU, attributes and price. */
export type LineItemOverrides = Partial<LineItemRecord> & {
  product?: ProductRecord;
  variation?: VariationRecord;
};

export function createLineItem(
  store: FakeStore,
  { product, variation, ...overrides }: LineItemOverrides,
): LineItemRecord {
  const sellable = variation ?? product;
  return {
    id: store.allocateId(),
    productId: product?.id ?? 0,
    variationId: variation?.id ?? null,
    name: product?.name ?? 'Linen Tote',
    sku: variation?.sku ?? product?.sku ?? null,
    attributes: variation?.attributes ?? [],
    quantity: 1,
    refundedQuantity: 0,
    unitPrice: (sellable && getActivePrice(sellable)) ?? '24.00',
    ...overrides,
  };
}

export function getLineTotal({ unitPrice, quantity }: LineItemRecord): number {
  return Number(unitPrice) * quantity;
}

export function findOrderedProduct(
  store: FakeStore,
  { productId, variationId }: Pick<LineItemRecord, 'productId' | 'variationId'>,
): { product?: ProductRecord; variation?: VariationRecord } {
  const product = store.products.find(candidate => candidate.id === productId);
  return { product, variation: product?.variations.find(({ id }) => id === variationId) };
}
