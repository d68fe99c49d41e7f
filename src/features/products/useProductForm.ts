import { useCurrentStore } from '../../stores/connections.context';
import {
  createProductFormSchema,
  getProductFormValues,
  NEW_PRODUCT_DEFAULTS,
  type ProductFormValues,
} from './productForm.schema';
import { productsCacheKeys } from './products.cacheKeys';
import { productSchema, type Product, type ProductUpdate } from './products.schema';
import { createProduct, updateProduct } from './products.service';
import { useRecordForm, type RecordForm } from './useRecordForm';

/** Creates a product when `storedProduct` is null. */
export function useProductForm(
  storedProduct: Product | null,
): RecordForm<Product | null, ProductFormValues, ProductUpdate> {
  const { currency } = useCurrentStore();

  return useRecordForm<Product | null, Product, ProductFormValues, ProductUpdate>({
    storedRecord: storedProduct,
    recordSchema: productSchema,
    getValues: product => getProductFormValues(product, currency),
    createSchema: product => createProductFormSchema(product, currency),
    send: (client, product, update, idempotencyKey) =>
      product === null
        ? createProduct(client, { ...NEW_PRODUCT_DEFAULTS, ...update }, idempotencyKey)
        : updateProduct(client, product.id, update, idempotencyKey),
    updateCache: (cache, product) => cache.writeData(productsCacheKeys.detail(product.id), product),
  });
}
