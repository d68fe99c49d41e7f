import type { Page } from '../../core/api/common.schema';
import type { ApiClient } from '../../core/api/createApiClient';
import { endpoints } from '../../core/api/endpoints';
import type { UploadPart } from '../../core/platform/platformServices';
import {
  categoryListSchema,
  productImageSchema,
  productPageSchema,
  productSchema,
  stockLevelSchema,
  trashedProductSchema,
  variationPageSchema,
  variationSchema,
  type Category,
  type Product,
  type ProductImage,
  type ProductInput,
  type ProductSummary,
  type ProductUpdate,
  type StockFilter,
  type StockLevel,
  type Variation,
  type VariationUpdate,
} from './products.schema';

export function listProducts(
  client: ApiClient,
  query: {
    search?: string;
    categoryId?: number;
    stock?: StockFilter;
    lowStockThreshold?: number;
    cursor?: string | null;
  },
  signal?: AbortSignal,
): Promise<Page<ProductSummary>> {
  return client.get(endpoints.products, { schema: productPageSchema, query, signal });
}

export function getProduct(
  client: ApiClient,
  productId: number,
  signal?: AbortSignal,
): Promise<Product> {
  return client.get(endpoints.product(productId), { schema: productSchema, signal });
}

export function createProduct(
  client: ApiClient,
  input: ProductInput,
  idempotencyKey: string,
): Promise<Product> {
  return client.post(endpoints.products, { schema: productSchema, body: input, idempotencyKey });
}

export function updateProduct(
  client: ApiClient,
  productId: number,
  update: ProductUpdate,
  idempotencyKey: string,
): Promise<Product> {
  return client.post(endpoints.product(productId), {
    schema: productSchema,
    body: update,
    idempotencyKey,
  });
}

export function trashProduct(client: ApiClient, productId: number): Promise<{ id: number }> {
  return client.post(endpoints.productTrash(productId), { schema: trashedProductSchema });
}

export function adjustStock(
  client: ApiClient,
  productOrVariationId: number,
  quantityDelta: number,
  idempotencyKey: string,
): Promise<StockLevel> {
  return client.post(endpoints.productStock(productOrVariationId), {
    schema: stockLevelSchema,
    body: { quantityDelta },
    idempotencyKey,
  });
}

export function listVariations(
  client: ApiClient,
  productId: number,
  query: { cursor?: string | null },
  signal?: AbortSignal,
): Promise<Page<Variation>> {
  return client.get(endpoints.variations(productId), {
    schema: variationPageSchema,
    query,
    signal,
  });
}

export function updateVariation(
  client: ApiClient,
  productId: number,
  variationId: number,
  update: VariationUpdate,
  idempotencyKey: string,
): Promise<Variation> {
  return client.post(endpoints.variation(productId, variationId), {
    schema: variationSchema,
    body: update,
    idempotencyKey,
  });
}

export function listCategories(client: ApiClient, signal?: AbortSignal): Promise<Category[]> {
  return client.get(endpoints.categories, { schema: categoryListSchema, signal });
}

export function uploadImage(
  client: ApiClient,
  file: UploadPart,
  idempotencyKey: string,
  options: { onProgress?: (fraction: number) => void; signal?: AbortSignal } = {},
): Promise<ProductImage> {
  return client.upload(endpoints.media, {
    schema: productImageSchema,
    file,
    idempotencyKey,
    ...options,
  });
}
