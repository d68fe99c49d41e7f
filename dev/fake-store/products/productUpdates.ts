import type {
  ProductUpdate,
  StockLevel,
  VariationUpdate,
} from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import { createConflictError, createValidationError } from '../http/RestError';
import { detectDescriptionFormat, encodeDescription } from './description';
import type { ProductRecord, SellableRecord, VariationRecord } from './product.record';
import { serializeProduct, serializeVariation } from './product.serializer';
import { validateUpdate } from './productValidation';
import { changeStockQuantity, getStockLevel } from './stock';
import { findAdjustmentError } from './stockValidation';

function assertExpectedStock(update: VariationUpdate, currentRecord: StockLevel): void {
  if (typeof update.stockQuantity !== 'number') return;
  if (update.expectedStockQuantity === undefined) {
    throw createValidationError({
      expectedStockQuantity: 'expectedStockQuantity is required with stockQuantity.',
    });
  }
  if (update.expectedStockQuantity !== currentRecord.stockQuantity) {
    throw createConflictError('The stock changed while you were editing.', currentRecord);
  }
}

function applyUpdate(record: SellableRecord, update: VariationUpdate): void {
  const { expectedStockQuantity, ...fields } = update;
  // WooCommerce keeps the last derived status when tracking is turned off.
  record.stockStatus = getStockLevel(record).stockStatus;
  Object.assign(record, fields);
  if (update.stockStatus) record.manageStock = false;
  if (!record.manageStock) record.stockQuantity = null;

  const isScheduleExpired = record.saleEndsAt !== null && record.saleEndsAt < new Date();
  if (update.salePrice === null || (update.salePrice && isScheduleExpired)) {
    record.saleStartsAt = null;
    record.saleEndsAt = null;
  }
}

function applyProductUpdate(product: ProductRecord, update: ProductUpdate): void {
  const { description, descriptionFormat, ...fields } = update;
  applyUpdate(product, fields);
  if (description !== undefined) {
    const format = descriptionFormat ?? detectDescriptionFormat(product.description);
    product.description = encodeDescription(description, format);
  }
}

export function createProduct(store: FakeStore, input: ProductUpdate): ProductRecord {
  validateUpdate(store, { product: null }, input);
  const product = store.addProduct({ status: 'draft' });
  applyProductUpdate(product, input);
  return product;
}

export function updateProduct(
  store: FakeStore,
  product: ProductRecord,
  update: ProductUpdate,
): void {
  assertExpectedStock(update, serializeProduct(store, product));
  validateUpdate(store, { product }, update);
  applyProductUpdate(product, update);
}

export function updateVariation(
  store: FakeStore,
  product: ProductRecord,
  variation: VariationRecord,
  update: VariationUpdate,
): void {
  assertExpectedStock(update, serializeVariation(store, product, variation));
  validateUpdate(store, { product, variation }, update);
  applyUpdate(variation, update);
}

export function adjustStock(
  store: FakeStore,
  owner: SellableRecord,
  quantityDelta: number,
): StockLevel {
  const isTracked = store.settings.isStockManagementEnabled && owner.manageStock;
  const message = findAdjustmentError(isTracked, owner.stockQuantity ?? 0, quantityDelta);
  if (message) throw createValidationError({ quantityDelta: message });

  changeStockQuantity(owner, quantityDelta);
  return getStockLevel(owner);
}
