import type { ReactElement } from 'react';

import { QueryScrollView } from '../../features/connection/components/QueryScrollView';
import { useOfflineReason } from '../../features/connection/useOfflineReason';
import { ProductFacts } from '../../features/products/components/ProductFacts';
import { ProductHeader } from '../../features/products/components/ProductHeader';
import { ProductLinks } from '../../features/products/components/ProductLinks';
import { StockCard } from '../../features/products/components/StockCard';
import { useProductSheets } from '../../features/products/components/useProductSheets';
import { VariationList } from '../../features/products/components/VariationList';
import { isVariableProduct } from '../../features/products/products.rules';
import { useProduct } from '../../features/products/useProduct';
import type { RootScreenProps } from '../../navigation/root.routes';
import { DisabledReason } from '../../ui/components/DisabledReason';
import { SkeletonRows } from '../../ui/components/Skeleton';
import { TextButton } from '../../ui/components/TextButton';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function ProductDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProductDetail'>): ReactElement {
  const { productId, summary } = route.params;
  const query = useProduct(productId);
  const { adjustStock, editVariation, sheet } = useProductSheets(query.data);
  const offlineReason = useOfflineReason();
  const isDeleted = query.error?.kind === 'notFound';
  const isReadOnly = offlineReason !== null || isDeleted;
  // After a failed first load, the photo would push the error off the screen.
  const headerProduct = query.data ?? (query.error ? undefined : summary);

  useHeaderOptions({
    action: !isDeleted && (
      <TextButton
        label="Edit"
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('ProductEditor', { productId })}
      />
    ),
  });

  return (
    <>
      <QueryScrollView
        query={query}
        header={headerProduct && <ProductHeader product={headerProduct} />}
        skeleton={<SkeletonRows rowCount={headerProduct ? 3 : 8} />}
      >
        {product => (
          <>
            <DisabledReason reason={offlineReason} />
            <StockCard product={product} isDisabled={isReadOnly} onAdjust={() => adjustStock()} />
            {isVariableProduct(product) && (
              <VariationList
                product={product}
                isDisabled={isReadOnly}
                onEdit={editVariation}
                onAdjustStock={adjustStock}
              />
            )}
            <ProductFacts product={product} />
            <ProductLinks product={product} />
          </>
        )}
      </QueryScrollView>
      {sheet}
    </>
  );
}
