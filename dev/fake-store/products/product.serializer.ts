import type {
  Product,
  ProductSummary,
  Variation,
} from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import { getThumbnailUrl, serializeImage } from '../media/image.serializer';
import { formatTimestamp } from '../shared/time';
import { serializeDescription } from './description';
import {
  listEnabledVariations,
  type ProductRecord,
  type SellableRecord,
  type VariationRecord,
} from './product.record';
import {
  applyStockSetting,
  getProductStockLevel,
  getStockLevel,
  getStockOwner,
  getStockSource,
  isLowStock,
  isOutOfStock,
  listVariationStockLevels,
  removeStockTracking,
} from './stock';

export const DEFAULT_LOW_STOCK_THRESHOLD = 5;

function isOnSale({ salePrice, saleStartsAt, saleEndsAt }: SellableRecord): boolean {
  const now = new Date();
  return salePrice !== null && (saleStartsAt ?? now) <= now && (saleEndsAt ?? now) >= now;
}

export function getActivePrice(sellable: SellableRecord): string | null {
  return isOnSale(sellable) ? sellable.salePrice : sellable.regularPrice;
}

/** Pads to the store's decimals and never rounds. */
function formatPrice(store: FakeStore, price: string | null | undefined): string | null {
  if (typeof price !== 'string') return null;
  const decimalCount = price.split('.')[1]?.replace(/0+$/, '').length ?? 0;
  return Number(price).toFixed(Math.max(store.settings.currency.decimals, decimalCount));
}

function serializeSale(
  store: FakeStore,
  { salePrice, saleStartsAt, saleEndsAt }: SellableRecord,
): Pick<Product, 'salePrice' | 'saleStartsAt' | 'saleEndsAt'> {
  return {
    salePrice: formatPrice(store, salePrice),
    saleStartsAt: saleStartsAt && formatTimestamp(store, saleStartsAt),
    saleEndsAt: saleEndsAt && formatTimestamp(store, saleEndsAt),
  };
}

export function serializeProductSummary(
  store: FakeStore,
  record: ProductRecord,
  lowStockThreshold: number,
): ProductSummary {
  const product = applyStockSetting(store, record);
  const sellables = product.type === 'variable' ? listEnabledVariations(product) : [product];
  const prices = sellables
    .flatMap(sellable => getActivePrice(sellable) ?? [])
    .sort((a, b) => Number(a) - Number(b));
  const variationLevels = listVariationStockLevels(product);

  return {
    id: product.id,
    name: product.name,
    type: product.type,
    status: product.status,
    thumbnailUrl: getThumbnailUrl(store, product.imageIds[0]),
    price: formatPrice(store, prices[0]),
    maxPrice: formatPrice(store, prices.at(-1)),
    regularPrice: formatPrice(store, product.regularPrice),
    isOnSale: sellables.some(isOnSale),
    manageStock: product.manageStock,
    ...getProductStockLevel(product),
    variationCount: product.variations.length,
    lowStockVariationCount: variationLevels.filter(level => isLowStock(level, lowStockThreshold))
      .length,
    outOfStockVariationCount: variationLevels.filter(isOutOfStock).length,
  };
}

export function serializeProduct(store: FakeStore, product: ProductRecord): Product {
  const { baseUrl } = store.settings;
  return {
    ...serializeProductSummary(store, product, DEFAULT_LOW_STOCK_THRESHOLD),
    ...serializeSale(store, product),
    ...serializeDescription(product.description),
    sku: product.sku,
    categoryIds: [...product.categoryIds],
    images: product.imageIds.map(imageId => serializeImage(store, imageId)),
    permalink: `${baseUrl}/?post_type=product&p=${product.id}`,
    adminUrl: `${baseUrl}/wp-admin/post.php?post=${product.id}&action=edit`,
  };
}

export function serializeVariation(
  store: FakeStore,
  productRecord: ProductRecord,
  variationRecord: VariationRecord,
): Variation {
  const product = applyStockSetting(store, productRecord);
  const variation = store.settings.isStockManagementEnabled
    ? variationRecord
    : removeStockTracking(variationRecord);
  return {
    id: variation.id,
    attributes: variation.attributes,
    isEnabled: variation.isEnabled,
    sku: variation.sku,
    regularPrice: formatPrice(store, variation.regularPrice),
    isOnSale: isOnSale(variation),
    ...serializeSale(store, variation),
    stockSource: getStockSource(product, variation),
    ...getStockLevel(getStockOwner(product, variation)),
    thumbnailUrl: getThumbnailUrl(store, variation.imageIds[0] ?? product.imageIds[0]),
  };
}
