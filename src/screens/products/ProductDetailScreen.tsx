import type { ReactElement } from 'react';

import { useSummaryUntilLoaded } from '../../core/cache/useSummaryUntilLoaded';
import { QueryScrollView } from '../../features/connection/components/QueryScrollView';
import { useOfflineReason } from '../../features/connection/useOfflineReason';
import { ProductFacts } from '../../features/products/components/ProductFacts';
import { ProductHeader } from '../../features/products/components/ProductHeader';
import { ProductLinks } from '../../features/products/components/ProductLinks';
import { ProductSkeleton } from '../../features/products/components/ProductSkeleton';
import { StockCard } from '../../features/products/components/StockCard';
import { useProductSheets } from '../../features/products/components/useProductSheets';
import { VariationList } from '../../features/products/components/VariationList';
import { isVariableProduct } from '../../features/products/products.rules';
import { useProduct } from '../../features/products/useProduct';
import type { RootScreenProps } from '../../navigation/root.routes';
import { DisabledReason } from '../../ui/components/DisabledReason';
import { TextButton } from '../../ui/components/TextButton';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

const SKELETON_PHOTO_HEIGHT = 320;

export function ProductDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProductDetail'>): ReactElement {
  const { productId } = route.params;
  const query = useProduct(productId);
  const summary = useSummaryUntilLoaded(route.params.summary, query);
  const { adjustStock, editVariation, sheet } = useProductSheets(query.data);
  const offlineReason = useOfflineReason();
  const isReadOnly = offlineReason !== null;
  const hasLoadFailed = query.data === undefined && query.error !== null;
  const headerProduct = query.data ?? summary;

  useHeaderOptions({
    action: !hasLoadFailed && (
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
        // After a failed first load, the photo would push the error off the screen.
        header={
          headerProduct && <ProductHeader product={headerProduct} isPhotoHidden={hasLoadFailed} />
        }
        skeleton={<ProductSkeleton photoHeight={summary ? undefined : SKELETON_PHOTO_HEIGHT} />}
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
