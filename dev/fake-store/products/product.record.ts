import type {
  Attribute,
  StockStatus,
  Variation,
} from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';

/** The fields that products and variations share. */
export interface SellableRecord {
  id: number;
  sku: string | null;
  regularPrice: string | null;
  salePrice: string | null;
  saleStartsAt: Date | null;
  saleEndsAt: Date | null;
  manageStock: boolean;
  stockQuantity: number | null;
  /** Applies while stock is untracked; otherwise the status follows from the quantity. */
  stockStatus: StockStatus;
  allowsBackorders: boolean;
  imageIds: number[];
}

/** Without `manageStock`, a variation shares its parent's stock if the parent tracks it. */
export interface VariationRecord extends SellableRecord {
  attributes: Attribute[];
  isEnabled: boolean;
  menuOrder: number;
}

export interface ProductRecord extends SellableRecord {
  name: string;
  type: string;
  /** `trash` hides the product from every route. */
  status: string;
  isVirtual: boolean;
  /** The stored post content, which is HTML. */
  description: string;
  categoryIds: number[];
  variations: VariationRecord[];
}

export type StockSource = Variation['stockSource'];

/** A `stockQuantity` turns stock tracking on unless `overrides` sets `manageStock`. */
function createSellableDefaults(
  store: FakeStore,
  overrides: Partial<SellableRecord>,
): SellableRecord {
  return {
    id: store.allocateId(),
    sku: null,
    regularPrice: '24.00',
    salePrice: null,
    saleStartsAt: null,
    saleEndsAt: null,
    manageStock: typeof overrides.stockQuantity === 'number',
    stockQuantity: null,
    stockStatus: 'instock',
    allowsBackorders: false,
    imageIds: [],
  };
}

export function addProduct(store: FakeStore, overrides: Partial<ProductRecord>): ProductRecord {
  const defaults = createSellableDefaults(store, overrides);
  const product: ProductRecord = {
    ...defaults,
    name: `Product ${defaults.id}`,
    type: 'simple',
    status: 'publish',
    isVirtual: false,
    description: '',
    categoryIds: [],
    variations: [],
    ...overrides,
  };
  store.products.push(product);
  return product;
}

/** Also converts `product` to a variable product, which has no price of its own. */
export function addVariation(
  store: FakeStore,
  product: ProductRecord,
  overrides: Partial<VariationRecord>,
): VariationRecord {
  const variation: VariationRecord = {
    ...createSellableDefaults(store, overrides),
    attributes: [{ label: 'Size', value: String(product.variations.length + 1) }],
    isEnabled: true,
    menuOrder: product.variations.length,
    ...overrides,
  };
  Object.assign(product, { type: 'variable', regularPrice: null, salePrice: null });
  product.variations.push(variation);
  return variation;
}

export function listActiveProducts(store: FakeStore): ProductRecord[] {
  return store.products.filter(product => product.status !== 'trash');
}

export function listEnabledVariations(product: ProductRecord): VariationRecord[] {
  return product.variations.filter(variation => variation.isEnabled);
}
