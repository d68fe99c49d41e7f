import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { productsCacheKeys } from './products.cacheKeys';
import type { Category } from './products.schema';
import { listCategories } from './products.service';

export function useCategories(): Query<Category[]> {
  return useCachedQuery(productsCacheKeys.categories, (client, signal) =>
    listCategories(client, signal),
  );
}
