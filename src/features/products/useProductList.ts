import { useState } from 'react';

import { usePagedQuery, type PagedQuery } from '../../core/cache/usePagedQuery';
import { useDebouncedValue } from '../../core/useDebouncedValue';
import { useCurrentStore } from '../../stores/connections.context';
import { productsCacheKeys } from './products.cacheKeys';
import type { Category, ProductSummary, StockFilter } from './products.schema';
import { listProducts } from './products.service';

export interface ProductFilters {
  search: string;
  category: Category | null;
  stock: StockFilter | null;
}

interface ProductList {
  query: PagedQuery<ProductSummary>;
  filters: ProductFilters;
  hasFilters: boolean;
  /** The store has no products at all. */
  isCatalogEmpty: boolean;
  updateFilters: (changes: Partial<ProductFilters>) => void;
  clearFilters: () => void;
}

const NO_FILTERS: ProductFilters = { search: '', category: null, stock: null };

export function useProductList(): ProductList {
  const { lowStockThreshold } = useCurrentStore();
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = useDebouncedValue(filters.search.trim());

  const parameters = {
    search,
    categoryId: filters.category?.id,
    stock: filters.stock ?? undefined,
    lowStockThreshold,
  };
  const query = usePagedQuery(productsCacheKeys.list(parameters), (client, cursor, signal) =>
    listProducts(client, { ...parameters, cursor }, signal),
  );
  const hasFilters = search !== '' || filters.category !== null || filters.stock !== null;

  return {
    query,
    filters,
    hasFilters,
    isCatalogEmpty: !hasFilters && !query.isPreviousData && query.data?.length === 0,
    updateFilters: changes => setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
