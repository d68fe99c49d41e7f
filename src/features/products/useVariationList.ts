import { usePagedQuery, type PagedQuery } from '../../core/cache/usePagedQuery';
import { productsCacheKeys } from './products.cacheKeys';
import type { Variation } from './products.schema';
import { listVariations } from './products.service';

export function useVariationList(productId: number): PagedQuery<Variation> {
  return usePagedQuery(productsCacheKeys.variations(productId), (client, cursor, signal) =>
    listVariations(client, productId, { cursor }, signal),
  );
}
