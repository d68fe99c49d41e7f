import { requestAsAdministrator } from '../../support/testStore';

interface StoredProduct {
  /** The row of the posts table. */
  columns: Record<string, unknown>;
  meta: Record<string, unknown>;
  terms: string[];
}

export function readStoredProduct(productId: number) {
  return requestAsAdministrator<StoredProduct>('GET', `/tillside-test/v1/products/${productId}`);
}

/** Bypasses the sanitizers and WooCommerce's objects, as an importer or another plugin can. */
export async function writeStoredProduct(
  productId: number,
  changes: Partial<Pick<StoredProduct, 'columns' | 'meta'>> & { type?: string },
) {
  await requestAsAdministrator('POST', `/tillside-test/v1/products/${productId}`, changes);
}
