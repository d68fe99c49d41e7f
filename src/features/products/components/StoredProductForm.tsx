import { useState, type ReactElement } from 'react';

import { FormLayout } from '../../../ui/components/FormLayout';
import { QueryPlaceholder } from '../../connection/components/QueryPlaceholder';
import { useProduct } from '../useProduct';
import { ProductForm } from './ProductForm';
import { ProductSkeleton } from './ProductSkeleton';

const SKELETON_PHOTO_HEIGHT = 100;

/** Loads a product. The form then stays mounted, even when the cached product expires. */
export function StoredProductForm({ productId }: { productId: number }): ReactElement {
  const query = useProduct(productId);
  const [storedProduct, setStoredProduct] = useState(query.data);
  if (query.data !== undefined && query.data !== storedProduct) setStoredProduct(query.data);

  return storedProduct ? (
    <ProductForm storedProduct={storedProduct} />
  ) : (
    <FormLayout>
      <QueryPlaceholder
        query={query}
        skeleton={<ProductSkeleton photoHeight={SKELETON_PHOTO_HEIGHT} />}
      />
    </FormLayout>
  );
}
