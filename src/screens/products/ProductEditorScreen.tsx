import type { ReactElement } from 'react';

import { ProductForm } from '../../features/products/components/ProductForm';
import { StoredProductForm } from '../../features/products/components/StoredProductForm';
import type { RootScreenProps } from '../../navigation/root.routes';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function ProductEditorScreen({ route }: RootScreenProps<'ProductEditor'>): ReactElement {
  const { productId } = route.params;
  useHeaderOptions({ title: productId === undefined ? 'New product' : 'Edit product' });

  return productId === undefined ? (
    <ProductForm storedProduct={null} />
  ) : (
    <StoredProductForm productId={productId} />
  );
}
