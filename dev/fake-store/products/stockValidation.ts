import type { VariationUpdate } from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import type { ProductRecord, StockSource, VariationRecord } from './product.record';
import { applyStockSetting } from './stock';

const MAX_QUANTITY = 999_999_999;
const MAX_QUANTITY_MESSAGE = 'Stock can be at most 999,999,999.';

const STOCK_FIELDS = ['manageStock', 'stockQuantity', 'stockStatus'] as const;

/** `product` is null for a new product. */
export interface UpdateTarget {
  product: ProductRecord | null;
  variation?: VariationRecord;
}

function getStockSources(
  store: FakeStore,
  { product, variation }: UpdateTarget,
  { manageStock }: VariationUpdate,
): { current: StockSource; resulting: StockSource } {
  const isProductTracked = product !== null && applyStockSetting(store, product).manageStock;
  const hasOwnStock = variation
    ? store.settings.isStockManagementEnabled && variation.manageStock
    : isProductTracked;
  const otherSource = variation && isProductTracked ? 'parent' : 'untracked';
  return {
    current: hasOwnStock ? 'own' : otherSource,
    resulting: (manageStock ?? hasOwnStock) ? 'own' : otherSource,
  };
}

function findQuantityError(
  { stockQuantity }: VariationUpdate,
  { current, resulting }: ReturnType<typeof getStockSources>,
): string | undefined {
  if (typeof stockQuantity !== 'number') {
    const isRequired = resulting === 'own' && (current !== 'own' || stockQuantity === null);
    return isRequired ? 'Enter the stock quantity.' : undefined;
  }
  if (resulting !== 'own') return 'Turn on stock tracking to set a quantity.';
  if (stockQuantity < 0) return 'Stock must be 0 or more.';
  return stockQuantity > MAX_QUANTITY ? MAX_QUANTITY_MESSAGE : undefined;
}

export function findStockErrors(
  store: FakeStore,
  target: UpdateTarget,
  update: VariationUpdate,
): Record<string, string | undefined> {
  const firstField = STOCK_FIELDS.find(field => field in update);
  if (!firstField) return {};

  const type = target.variation ? 'variation' : target.product?.type;
  if (type === 'external' || type === 'grouped') {
    return { [firstField]: 'This type of product has no stock of its own.' };
  }
  if (update.manageStock && !store.settings.isStockManagementEnabled) {
    return {
      manageStock:
        'Stock management is off for this store. Turn it on in WooCommerce → Settings → Products → Inventory.',
    };
  }
  if (update.stockStatus && type === 'variable') {
    return { stockStatus: 'The variations decide whether this product is in stock.' };
  }

  const sources = getStockSources(store, target, update);
  return {
    stockQuantity: findQuantityError(update, sources),
    stockStatus:
      update.stockStatus && sources.resulting !== 'untracked'
        ? 'While stock is tracked, the quantity decides whether this is in stock.'
        : undefined,
  };
}

export function findAdjustmentError(
  isTracked: boolean,
  stockQuantity: number,
  quantityDelta: number,
): string | undefined {
  if (!isTracked) return 'Stock is not tracked for this product. Turn on stock tracking first.';
  if (quantityDelta === 0) return 'Enter a quantity of 1 or more.';
  if (quantityDelta < 0 && stockQuantity + quantityDelta < 0) {
    return `You can’t remove more than is in stock (${stockQuantity}).`;
  }
  const exceedsMaximum = quantityDelta > 0 && stockQuantity + quantityDelta > MAX_QUANTITY;
  return exceedsMaximum ? MAX_QUANTITY_MESSAGE : undefined;
}
