import type { StockFilter, StockLevel } from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import {
  listEnabledVariations,
  type ProductRecord,
  type SellableRecord,
  type StockSource,
  type VariationRecord,
} from './product.record';

export function getStockSource(product: ProductRecord, variation: VariationRecord): StockSource {
  if (variation.manageStock) return 'own';
  return product.manageStock ? 'parent' : 'untracked';
}

/** Returns the record whose stock a sale of `variation`, or else of `product`, changes. */
export function getStockOwner(product: ProductRecord, variation?: VariationRecord): SellableRecord {
  return !variation || getStockSource(product, variation) === 'parent' ? product : variation;
}

export function getStockLevel(owner: SellableRecord): StockLevel {
  if (!owner.manageStock) return { stockQuantity: null, stockStatus: owner.stockStatus };

  const depletedStatus = owner.allowsBackorders ? 'onbackorder' : 'outofstock';
  const stockStatus = (owner.stockQuantity ?? 0) > 0 ? 'instock' : depletedStatus;
  return { stockQuantity: owner.stockQuantity, stockStatus };
}

export function removeStockTracking<Sellable extends SellableRecord>(sellable: Sellable): Sellable {
  return { ...sellable, ...getStockLevel(sellable), manageStock: false };
}

/** Returns `product` as the store reads it: while stock management is off, nothing is tracked. */
export function applyStockSetting(store: FakeStore, product: ProductRecord): ProductRecord {
  return store.settings.isStockManagementEnabled
    ? product
    : { ...removeStockTracking(product), variations: product.variations.map(removeStockTracking) };
}

export function listVariationStockLevels(product: ProductRecord): StockLevel[] {
  return listEnabledVariations(product).map(variation =>
    getStockLevel(getStockOwner(product, variation)),
  );
}

export function getProductStockLevel(product: ProductRecord): StockLevel {
  if (product.type !== 'variable' || product.manageStock) return getStockLevel(product);

  const statuses = listVariationStockLevels(product).map(level => level.stockStatus);
  const bestStatus = (['instock', 'onbackorder'] as const).find(status =>
    statuses.includes(status),
  );
  return { stockQuantity: null, stockStatus: bestStatus ?? 'outofstock' };
}

export function isLowStock({ stockQuantity }: StockLevel, threshold: number): boolean {
  return stockQuantity !== null && stockQuantity > 0 && stockQuantity <= threshold;
}

export function isOutOfStock({ stockStatus }: StockLevel): boolean {
  return stockStatus !== 'instock';
}

export function matchesStockFilter(
  store: FakeStore,
  record: ProductRecord,
  filter: StockFilter,
  lowStockThreshold: number,
): boolean {
  const product = applyStockSetting(store, record);
  const productLevel = getProductStockLevel(product);
  if (filter === 'instock') return productLevel.stockStatus === 'instock';

  return [productLevel, ...listVariationStockLevels(product)].some(level =>
    filter === 'low' ? isLowStock(level, lowStockThreshold) : isOutOfStock(level),
  );
}

/** Does nothing for untracked stock. */
export function changeStockQuantity(owner: SellableRecord, quantityDelta: number): void {
  if (owner.manageStock) owner.stockQuantity = (owner.stockQuantity ?? 0) + quantityDelta;
}
