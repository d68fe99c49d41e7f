import { z } from 'zod';

import {
  stockStatusSchema,
  type ProductUpdate,
  type VariationUpdate,
} from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import { createValidationError } from '../http/RestError';
import { createTextSchema } from '../http/validation';
import { listActiveProducts, type ProductRecord, type SellableRecord } from './product.record';

export const DUPLICATE_SKU_MESSAGE = 'Another product already has this SKU.';

const MAX_IMAGE_COUNT = 10;

type FieldErrors = Record<string, string>;

const priceSchema = z.string().regex(/^\d+(\.\d+)?$/, 'Enter a price of 0 or more.');

export const variationUpdateSchema = z
  .object({
    regularPrice: priceSchema,
    salePrice: priceSchema.nullable(),
    sku: createTextSchema(100)
      .nullable()
      .transform(sku => sku || null),
    manageStock: z.boolean(),
    stockQuantity: z.int().nonnegative('Enter a whole number of 0 or more.').nullable(),
    stockStatus: stockStatusSchema,
    expectedStockQuantity: z.number().nullable(),
  })
  .partial();

const nameSchema = createTextSchema(200).min(1, 'Enter a name.');

export const productUpdateSchema = variationUpdateSchema
  .extend({
    name: nameSchema,
    description: z.string(),
    descriptionFormat: z.enum(['text', 'html']),
    categoryIds: z.array(z.int()),
    status: z.enum(['publish', 'draft']),
    imageIds: z.array(z.int()),
  })
  .partial();

export const productInputSchema = productUpdateSchema.extend({
  name: nameSchema,
  regularPrice: priceSchema,
});

function findPriceErrors(
  store: FakeStore,
  current: SellableRecord | null,
  update: VariationUpdate,
): FieldErrors {
  const errors: FieldErrors = {};
  const maxDecimals = Math.max(2, store.settings.currency.decimals);
  for (const field of ['regularPrice', 'salePrice'] as const) {
    const decimalCount = update[field]?.split('.')[1]?.length ?? 0;
    if (decimalCount > maxDecimals) errors[field] = `Use at most ${maxDecimals} decimals.`;
  }

  const { regularPrice, salePrice } = { ...current, ...update };
  const changesPrice = 'regularPrice' in update || 'salePrice' in update;
  if (changesPrice && salePrice && Number(salePrice) >= Number(regularPrice ?? 0)) {
    errors.salePrice = 'The sale price must be less than the regular price.';
  }
  return errors;
}

function findStockErrors(current: SellableRecord | null, update: VariationUpdate): FieldErrors {
  const errors: FieldErrors = {};
  const isTracked = update.manageStock ?? current?.manageStock ?? false;
  const hasQuantity = typeof update.stockQuantity === 'number';

  if (isTracked && !hasQuantity && (!current?.manageStock || update.stockQuantity === null)) {
    errors.stockQuantity = 'Enter the stock quantity.';
  }
  if (!isTracked && hasQuantity) errors.stockQuantity = 'Turn on stock tracking first.';
  if (isTracked && update.stockStatus) {
    errors.stockStatus = 'The status of tracked stock follows from its quantity.';
  }
  if (current && hasQuantity && update.expectedStockQuantity === undefined) {
    errors.expectedStockQuantity = 'stockQuantity requires expectedStockQuantity.';
  }
  return errors;
}

function findSkuErrors(
  store: FakeStore,
  current: SellableRecord | null,
  { sku }: VariationUpdate,
): FieldErrors {
  const isDuplicate = listActiveProducts(store)
    .flatMap(product => [product, ...product.variations])
    .some(other => sku && other !== current && other.sku?.toLowerCase() === sku.toLowerCase());
  return isDuplicate ? { sku: DUPLICATE_SKU_MESSAGE } : {};
}

function findProductErrors(
  store: FakeStore,
  current: ProductRecord | null,
  update: ProductUpdate,
): FieldErrors {
  const errors: FieldErrors = {};
  const { categoryIds = [], imageIds = [] } = update;
  if (!categoryIds.every(id => store.categories.some(category => category.id === id))) {
    errors.categoryIds = 'A selected category no longer exists.';
  }
  if (!imageIds.every(id => store.images.some(image => image.id === id))) {
    errors.imageIds = 'A photo no longer exists.';
  }
  if (imageIds.length > Math.max(MAX_IMAGE_COUNT, current?.imageIds.length ?? 0)) {
    errors.imageIds = `A product can have at most ${MAX_IMAGE_COUNT} photos.`;
  }

  const type = current?.type ?? 'simple';
  for (const field of ['regularPrice', 'salePrice'] as const) {
    if (field in update && (type === 'variable' || type === 'grouped')) {
      errors[field] = `A ${type} product has no price of its own.`;
    }
  }
  if (update.manageStock && (type === 'external' || type === 'grouped')) {
    errors.manageStock = 'This type of product has no stock of its own.';
  }
  return errors;
}

/** `current` is null for a new product. Throws one validation error for all invalid fields. */
export function validateUpdate(
  store: FakeStore,
  current: ProductRecord | SellableRecord | null,
  update: ProductUpdate,
): void {
  const product = current && 'type' in current ? current : null;
  const errors = {
    ...findPriceErrors(store, current, update),
    ...findStockErrors(current, update),
    ...findSkuErrors(store, current, update),
    ...findProductErrors(store, product, update),
  };
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
}
