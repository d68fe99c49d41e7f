import type {
  ProductUpdate,
  StockLevel,
  VariationUpdate,
} from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import { createConflictError, createValidationError } from '../http/RestError';
import { encodeDescription } from './description';
import type { ProductRecord, SellableRecord, VariationRecord } from './product.record';
import { serializeProduct, serializeVariation } from './product.serializer';
import { validateUpdate } from './productValidation';
import { changeStockQuantity, getStockLevel } from './stock';

function assertExpectedStock(update: VariationUpdate, currentRecord: StockLevel): void {
  const changesQuantity = typeof update.stockQuantity === 'number';
  if (changesQuantity && update.expectedStockQuantity !== currentRecord.stockQuantity) {
    throw createConflictError('The stock quantity has changed in the store.', currentRecord);
  }
}

function applyUpdate(record: SellableRecord, update: ProductUpdate): void {
  const { expectedStockQuantity, description, descriptionFormat = 'text', ...fields } = update;
  // WooCommerce keeps the last derived status when tracking is turned off.
  record.stockStatus = getStockLevel(record).stockStatus;
  Object.assign(record, fields);
  if (description !== undefined) {
    Object.assign(record, { description: encodeDescription(description, descriptionFormat) });
  }
  if (!record.manageStock) record.stockQuantity = null;

  const isScheduleExpired = record.saleEndsAt !== null && record.saleEndsAt < new Date();
  if (update.salePrice === null || (update.salePrice && isScheduleExpired)) {
    record.saleStartsAt = null;
    record.saleEndsAt = null;
  }
}

export function createProduct(store: FakeStore, input: ProductUpdate): ProductRecord {
  validateUpdate(store, null, input);
  const product = store.addProduct();
  applyUpdate(product, input);
  return product;
}

export function updateProduct(
  store: FakeStore,
  product: ProductRecord,
  update: ProductUpdate,
): void {
  validateUpdate(store, product, update);
  assertExpectedStock(update, serializeProduct(store, product));
  applyUpdate(product, update);
}

export function updateVariation(
  store: FakeStore,
  product: ProductRecord,
  variation: VariationRecord,
  update: VariationUpdate,
): void {
  validateUpdate(store, variation, update);
  assertExpectedStock(update, serializeVariation(store, product, variation));
  applyUpdate(variation, update);
}

export function adjustStock(owner: SellableRecord, quantityDelta: number): StockLevel {
  if (!owner.manageStock) {
    throw createValidationError({ quantityDelta: 'The stock of this product is not tracked.' });
  }
  const stockQuantity = owner.stockQuantity ?? 0;
  if (quantityDelta < 0 && stockQuantity + quantityDelta < 0) {
    throw createValidationError({ quantityDelta: `Only ${Math.max(stockQuantity, 0)} in stock.` });
  }
  changeStockQuantity(owner, quantityDelta);
  return getStockLevel(owner);
}
