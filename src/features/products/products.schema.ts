import { z } from 'zod';

import { createPageSchema, moneySchema, timestampSchema } from '../../core/api/common.schema';

export const stockStatusSchema = z.enum(['instock', 'outofstock', 'onbackorder']);
export type StockStatus = z.infer<typeof stockStatusSchema>;

export const stockFilterSchema = z.enum(['instock', 'low', 'out']);
export type StockFilter = z.infer<typeof stockFilterSchema>;

export const attributeSchema = z.object({ label: z.string(), value: z.string() });
export type Attribute = z.infer<typeof attributeSchema>;

export const stockLevelSchema = z.object({
  /** Can be negative, and can be null even while stock is tracked. */
  stockQuantity: z.number().nullable(),
  stockStatus: stockStatusSchema,
});
export type StockLevel = z.infer<typeof stockLevelSchema>;

export const productImageSchema = z.object({
  id: z.int(),
  url: z.string(),
  thumbnailUrl: z.string(),
});
export type ProductImage = z.infer<typeof productImageSchema>;

const productSummarySchema = stockLevelSchema.extend({
  id: z.int(),
  name: z.string(),
  /** `type` and `status` are open sets: a store can register its own values. */
  type: z.string(),
  status: z.string(),
  thumbnailUrl: z.string().nullable(),
  /** The active price, or the lowest one of a variable or grouped product. */
  price: moneySchema.nullable(),
  /** The highest active price; equal to `price` unless the product has a price range. */
  maxPrice: moneySchema.nullable(),
  regularPrice: moneySchema.nullable(),
  isOnSale: z.boolean(),
  manageStock: z.boolean(),
  variationCount: z.int(),
  lowStockVariationCount: z.int(),
  outOfStockVariationCount: z.int(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productPageSchema = createPageSchema(productSummarySchema);

const saleSchema = z.object({
  salePrice: moneySchema.nullable(),
  saleStartsAt: timestampSchema.nullable(),
  saleEndsAt: timestampSchema.nullable(),
});

export const productSchema = productSummarySchema.extend({
  ...saleSchema.shape,
  sku: z.string().nullable(),
  /** Plain text or HTML source, according to `descriptionFormat`. */
  description: z.string(),
  descriptionFormat: z.enum(['text', 'html']),
  /** The description without markup, for display. */
  descriptionText: z.string(),
  categoryIds: z.array(z.int()),
  /** The first is the main image. */
  images: z.array(productImageSchema),
  permalink: z.string(),
  adminUrl: z.string(),
});
export type Product = z.infer<typeof productSchema>;

export const variationSchema = stockLevelSchema.extend({
  ...saleSchema.shape,
  id: z.int(),
  attributes: z.array(attributeSchema),
  isEnabled: z.boolean(),
  sku: z.string().nullable(),
  regularPrice: moneySchema.nullable(),
  isOnSale: z.boolean(),
  stockSource: z.enum(['own', 'parent', 'untracked']),
  thumbnailUrl: z.string().nullable(),
});
export type Variation = z.infer<typeof variationSchema>;

export const variationPageSchema = createPageSchema(variationSchema);

const categorySchema = z.object({ id: z.int(), name: z.string(), parentId: z.int().nullable() });
export type Category = z.infer<typeof categorySchema>;

export const categoryListSchema = z
  .object({ items: z.array(categorySchema) })
  .transform(list => list.items);

export const trashedProductSchema = z.object({ id: z.int() });

interface PriceAndStockInput {
  regularPrice: string;
  salePrice: string | null;
  sku: string | null;
  manageStock: boolean;
  /** Required when `manageStock` is true. */
  stockQuantity?: number | null;
  /** Accepted only for untracked stock. */
  stockStatus?: StockStatus;
}

export interface ProductInput extends PriceAndStockInput {
  name: string;
  description: string;
  descriptionFormat: Product['descriptionFormat'];
  categoryIds: number[];
  status: 'publish' | 'draft';
  /** The first is the main image. */
  imageIds: number[];
}

interface StockPrecondition {
  /** Required with `stockQuantity`. The store refuses the update if the quantity is another. */
  expectedStockQuantity?: number | null;
}

export type ProductUpdate = Partial<ProductInput> & StockPrecondition;
export type VariationUpdate = Partial<PriceAndStockInput> & StockPrecondition;
