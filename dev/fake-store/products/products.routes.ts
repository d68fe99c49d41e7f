import { Hono } from 'hono';
import { z } from 'zod';

import { stockFilterSchema } from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';
import type { ApiEnv } from '../http/apiContext';
import { respondIdempotently } from '../http/idempotency';
import { respondWithPage } from '../http/pagination';
import { requireRecord } from '../http/RestError';
import { parseBody, parseQuery, searchSchema } from '../http/validation';
import { matchesSearch } from '../shared/search';
import { listCategorySubtreeIds } from './category.record';
import { listActiveProducts, type ProductRecord } from './product.record';
import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  serializeProduct,
  serializeProductSummary,
  serializeVariation,
} from './product.serializer';
import { adjustStock, createProduct, updateProduct, updateVariation } from './productUpdates';
import {
  productInputSchema,
  productUpdateSchema,
  variationUpdateSchema,
} from './productValidation';
import { getStockOwner, matchesStockFilter } from './stock';

export const lowStockThresholdSchema = z.coerce
  .number()
  .int()
  .nonnegative()
  .default(DEFAULT_LOW_STOCK_THRESHOLD);

const productQuerySchema = z.object({
  search: searchSchema,
  categoryId: z.coerce.number().int().positive().optional(),
  stock: stockFilterSchema.optional(),
  lowStockThreshold: lowStockThresholdSchema,
});

const stockAdjustmentSchema = z.object({ quantityDelta: z.int() });

function requireProduct(store: FakeStore, id: string): ProductRecord {
  return requireRecord(listActiveProducts(store), id, 'product');
}

function filterProducts(
  store: FakeStore,
  { search, categoryId, stock, lowStockThreshold }: z.infer<typeof productQuerySchema>,
): ProductRecord[] {
  const categoryIds = categoryId ? listCategorySubtreeIds(store, categoryId) : null;
  return listActiveProducts(store).filter(
    product =>
      matchesSearch(search, [product.name, product.sku, ...product.variations.map(v => v.sku)]) &&
      (!categoryIds || product.categoryIds.some(id => categoryIds.includes(id))) &&
      (!stock || matchesStockFilter(store, product, stock, lowStockThreshold)),
  );
}

export const productRoutes = new Hono<ApiEnv>()
  .get('/products', context => {
    const { store } = context.env;
    const query = parseQuery(context, productQuerySchema);
    return respondWithPage(context, filterProducts(store, query), {
      getSortKey: product => [0, product.id],
      serialize: product => serializeProductSummary(store, product, query.lowStockThreshold),
    });
  })
  .get('/products/:id', context => {
    const { store } = context.env;
    return context.json(serializeProduct(store, requireProduct(store, context.req.param('id'))));
  })
  .post('/products', async context => {
    const { store } = context.env;
    const input = await parseBody(context, productInputSchema);
    return respondIdempotently(context, input, () =>
      serializeProduct(store, createProduct(store, input)),
    );
  })
  .post('/products/:id', async context => {
    const { store } = context.env;
    const update = await parseBody(context, productUpdateSchema);
    return respondIdempotently(context, update, () => {
      const product = requireProduct(store, context.req.param('id'));
      updateProduct(store, product, update);
      return serializeProduct(store, product);
    });
  })
  .post('/products/:id/trash', context => {
    const product = requireRecord(context.env.store.products, context.req.param('id'), 'product');
    product.status = 'trash';
    return context.json({ id: product.id });
  })
  .post('/products/:id/stock', async context => {
    const { quantityDelta } = await parseBody(context, stockAdjustmentSchema);
    return respondIdempotently(context, quantityDelta, () => {
      const targets = listActiveProducts(context.env.store).flatMap(product => [
        { id: product.id, owner: getStockOwner(product) },
        ...product.variations.map(variation => ({
          id: variation.id,
          owner: getStockOwner(product, variation),
        })),
      ]);
      const { owner } = requireRecord(targets, context.req.param('id'), 'product');
      return adjustStock(context.env.store, owner, quantityDelta);
    });
  })
  .get('/products/:id/variations', context => {
    const { store } = context.env;
    const product = requireProduct(store, context.req.param('id'));
    return respondWithPage(context, product.variations, {
      getSortKey: variation => [variation.menuOrder, variation.id],
      direction: 'ascending',
      serialize: variation => serializeVariation(store, product, variation),
    });
  })
  .post('/products/:id/variations/:variationId', async context => {
    const { store } = context.env;
    const { id, variationId } = context.req.param();
    const update = await parseBody(context, variationUpdateSchema);
    return respondIdempotently(context, update, () => {
      const product = requireProduct(store, id);
      const variation = requireRecord(product.variations, variationId, 'variation');
      updateVariation(store, product, variation, update);
      return serializeVariation(store, product, variation);
    });
  })
  .get('/categories', context => {
    const items = context.env.store.categories.toSorted((a, b) => a.name.localeCompare(b.name));
    return context.json({ items });
  });
