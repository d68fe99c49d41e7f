import type { Page } from '../../core/api/common.schema';
import type { CacheWriter } from '../../core/cache/cache.store';
import { productsCacheKeys } from './products.cacheKeys';
import type { Product, Variation } from './products.schema';

export function updateCachedProduct(
  cache: CacheWriter,
  productId: number,
  changes: Partial<Product>,
): void {
  cache.updateData<Product>(productsCacheKeys.detail(productId), product => ({
    ...product,
    ...changes,
  }));
}

export function updateCachedVariation(
  cache: CacheWriter,
  productId: number,
  changes: Partial<Variation> & Pick<Variation, 'id'>,
): void {
  cache.updateData<Page<Variation>>(productsCacheKeys.variations(productId), page => ({
    ...page,
    items: page.items.map(item => (item.id === changes.id ? { ...item, ...changes } : item)),
  }));
}
