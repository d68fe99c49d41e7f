import type { StockStatus } from '../../../../src/features/products/products.schema';

export interface SellableFixture {
  sku?: string;
  /** Defaults to 24.00. */
  regularPrice?: string | null;
  salePrice?: string;
  saleStartsAt?: Date;
  saleEndsAt?: Date;
  /** Turns stock tracking on, even when it is null. */
  stockQuantity?: number | null;
  stockStatus?: StockStatus;
  allowsBackorders?: boolean;
}

export interface VariationFixture extends SellableFixture {
  /** The value of the only attribute, Size. */
  size: string;
  isEnabled?: boolean;
  menuOrder?: number;
}

export interface ProductFixture extends SellableFixture {
  name?: string;
  type?: 'simple' | 'external' | 'grouped';
  status?: string;
  /** Stored byte for byte. */
  description?: string;
  categoryIds?: number[];
  imageIds?: number[];
  /** Makes the product variable. */
  variations?: VariationFixture[];
}

/** Changes the store without the routes under test. */
export interface CatalogFixtures {
  addProduct(fixture?: ProductFixture): Promise<{ id: number; variationIds: number[] }>;
  addCategory(name: string, parentId?: number): Promise<number>;
  /** A customer pays for `quantity` of a simple product. */
  sellProduct(productId: number, quantity: number): Promise<void>;
  setStockManagement(isEnabled: boolean): Promise<void>;
}
