import { useCallback, type ReactElement } from 'react';

import { QueryList } from '../../features/connection/components/QueryList';
import { useOfflineReason } from '../../features/connection/useOfflineReason';
import { ProductFilterBar } from '../../features/products/components/ProductFilterBar';
import { ProductRow } from '../../features/products/components/ProductRow';
import type { ProductSummary } from '../../features/products/products.schema';
import { useProductList } from '../../features/products/useProductList';
import type { RootScreenProps } from '../../navigation/root.routes';
import { DisabledReason } from '../../ui/components/DisabledReason';
import { IconButton } from '../../ui/components/IconButton';
import { PageTitle } from '../../ui/components/PageTitle';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function ProductsListScreen({ navigation }: RootScreenProps<'ProductsList'>): ReactElement {
  const { query, filters, hasFilters, isCatalogEmpty, updateFilters, clearFilters } =
    useProductList();
  const offlineReason = useOfflineReason();

  const addProduct = (): void => navigation.navigate('ProductEditor', {});
  const openProduct = useCallback(
    (summary: ProductSummary) =>
      navigation.navigate('ProductDetail', { productId: summary.id, summary }),
    [navigation],
  );

  useHeaderOptions({
    action: !isCatalogEmpty && (
      <IconButton
        icon="add"
        accessibilityLabel="Add product"
        variant="primary"
        isDisabled={offlineReason !== null}
        onPress={addProduct}
      />
    ),
  });

  return (
    <QueryList
      query={query}
      title={<PageTitle title="Products" />}
      filters={
        <>
          <DisabledReason reason={offlineReason} />
          {!isCatalogEmpty && <ProductFilterBar filters={filters} onChange={updateFilters} />}
        </>
      }
      renderRow={product => <ProductRow product={product} onPress={openProduct} />}
      emptyState={{
        icon: 'pricetags-outline',
        title: 'Add your first product',
        detail: 'A name, a price and a photo are all it takes to start selling.',
        action: offlineReason
          ? undefined
          : { label: 'Add product', icon: 'add', onPress: addProduct },
      }}
      onClearFilters={hasFilters ? clearFilters : undefined}
    />
  );
}
