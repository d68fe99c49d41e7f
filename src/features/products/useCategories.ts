import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { productCacheKeys } from './products.cacheKeys';
import type { Category } from './products.schema';
import { listCategories } from './products.service';

export function useCategories(): Query<Category[]> {
  return useCachedQuery(productCacheKeys.categories, (client, signal) =>
    listCategories(client, signal),
  );
}
