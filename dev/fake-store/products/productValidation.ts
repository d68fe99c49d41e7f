import { z } from 'zod';

import {
  stockStatusSchema,
  type ProductUpdate,
  type VariationUpdate,
} from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import { createValidationError } from '../http/RestError';
import { listActiveProducts } from './product.record';
import { findStockErrors, type UpdateTarget } from './stockValidation';

export const DUPLICATE_SKU_MESSAGE = 'Another product already has this SKU.';

const MAX_NAME_LENGTH = 200;
const MAX_SKU_LENGTH = 100;
const MAX_IMAGE_COUNT = 10;
const MAX_INTEGER_DIGITS = 11;

/** A valid field is absent or undefined. */
type FieldErrors = Record<string, string | undefined>;

export const variationUpdateSchema = z
  .object({
    regularPrice: z.string(),
    salePrice: z.string().nullable(),
    sku: z
      .string()
      .nullable()
      .transform(sku => sku?.trim() || null),
    manageStock: z.boolean(),
    stockQuantity: z.int().nullable(),
    stockStatus: stockStatusSchema,
    expectedStockQuantity: z.number().nullable(),
  })
  .partial();

const nameSchema = z.string().transform(name => name.replace(/\p{Cc}+/gu, ' ').trim());
const idListSchema = z.array(z.int().positive()).transform(ids => [...new Set(ids)]);

export const productUpdateSchema = variationUpdateSchema
  .extend({
    name: nameSchema,
    description: z.string(),
    descriptionFormat: z.enum(['text', 'html']),
    categoryIds: idListSchema,
    status: z.enum(['publish', 'draft']),
    imageIds: idListSchema,
  })
  .partial();

export const productInputSchema = productUpdateSchema.extend({
  name: nameSchema,
  regularPrice: z.string(),
});

function findPriceFormatError(store: FakeStore, price?: string | null): string | undefined {
  if (typeof price !== 'string') return undefined;

  const [, integerDigits, decimals = ''] = /^(\d+)(?:\.(\d+))?$/.exec(price) ?? [];
  const maxDecimals = Math.max(2, store.settings.currency.decimals);
  if (!integerDigits) return 'Enter a price of 0 or more, such as 24.00.';
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    return `A price can have up to ${MAX_INTEGER_DIGITS} digits before the decimals.`;
  }
  const hasExtraDecimals = decimals.replace(/0+$/, '').length > maxDecimals;
  return hasExtraDecimals ? `A price can have up to ${maxDecimals} decimals.` : undefined;
}

function findPriceErrors(
  store: FakeStore,
  { product, variation }: UpdateTarget,
  update: VariationUpdate,
): FieldErrors {
  const firstField = ['regularPrice', 'salePrice'].find(field => field in update);
  if (!firstField) return {};
  if (!variation && (product?.type === 'variable' || product?.type === 'grouped')) {
    return { [firstField]: 'This type of product has no price of its own.' };
  }

  const formatErrors = {
    regularPrice: findPriceFormatError(store, update.regularPrice),
    salePrice: findPriceFormatError(store, update.salePrice),
  };
  const { regularPrice, salePrice } = { ...(variation ?? product), ...update };
  if (formatErrors.regularPrice || formatErrors.salePrice || !salePrice) return formatErrors;
  if (!regularPrice) return { salePrice: 'Enter a regular price before a sale price.' };
  return Number(salePrice) < Number(regularPrice)
    ? {}
    : { salePrice: 'The sale price must be less than the regular price.' };
}

function findSkuError(
  store: FakeStore,
  { product, variation }: UpdateTarget,
  { sku }: VariationUpdate,
): string | undefined {
  if (!sku) return undefined;
  if ([...sku].length > MAX_SKU_LENGTH) return `A SKU can have up to ${MAX_SKU_LENGTH} characters.`;

  const isDuplicate = listActiveProducts(store)
    .flatMap(other => [other, ...other.variations])
    .filter(other => other !== (variation ?? product))
    .some(other => other.sku?.toLowerCase() === sku.toLowerCase());
  return isDuplicate ? DUPLICATE_SKU_MESSAGE : undefined;
}

function findNameError({ name }: ProductUpdate): string | undefined {
  if (name === '') return 'Enter a name.';
  const isTooLong = [...(name ?? '')].length > MAX_NAME_LENGTH;
  return isTooLong ? `A name can have up to ${MAX_NAME_LENGTH} characters.` : undefined;
}

function findCategoryError(
  store: FakeStore,
  { categoryIds = [] }: ProductUpdate,
): string | undefined {
  return categoryIds.every(id => store.categories.some(category => category.id === id))
    ? undefined
    : 'One of these categories is no longer in the store. Choose the categories again.';
}

function findImageError(
  store: FakeStore,
  { product }: UpdateTarget,
  { imageIds = [] }: ProductUpdate,
): string | undefined {
  const addedIds = imageIds.filter(id => !product?.imageIds.includes(id));
  if (addedIds.length > 0 && imageIds.length > MAX_IMAGE_COUNT) {
    return `A product can have up to ${MAX_IMAGE_COUNT} photos.`;
  }
  return addedIds.every(id => store.images.some(image => image.id === id))
    ? undefined
    : 'One of these photos is no longer in the store. Remove it and add it again.';
}

/** Throws one validation error for all invalid fields. */
export function validateUpdate(
  store: FakeStore,
  target: UpdateTarget,
  update: ProductUpdate,
): void {
  const errors: FieldErrors = {
    name: findNameError(update),
    categoryIds: findCategoryError(store, update),
    imageIds: findImageError(store, target, update),
    ...findPriceErrors(store, target, update),
    sku: findSkuError(store, target, update),
    ...findStockErrors(store, target, update),
  };
  const entries = Object.entries(errors).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  if (entries.length > 0) throw createValidationError(Object.fromEntries(entries));
}
