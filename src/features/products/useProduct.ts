import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { productsCacheKeys } from './products.cacheKeys';
import type { Product } from './products.schema';
import { getProduct } from './products.service';

export function useProduct(productId: number): Query<Product> {
  return useCachedQuery(productsCacheKeys.detail(productId), (client, signal) =>
    getProduct(client, productId, signal),
  );
}
