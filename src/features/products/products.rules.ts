import type { Product, ProductSummary, Variation } from './products.schema';

/** Which fields a product of some type stores itself. */
export interface TypeCapabilities {
  hasPrices: boolean;
  hasStock: boolean;
  /** False when the status of untracked stock follows from other records. */
  hasStockStatus: boolean;
}

const SIMPLE_CAPABILITIES = { hasPrices: true, hasStock: true, hasStockStatus: true };

const capabilitiesByType = new Map<string, TypeCapabilities>([
  ['variable', { hasPrices: false, hasStock: true, hasStockStatus: false }],
  ['grouped', { hasPrices: false, hasStock: false, hasStockStatus: false }],
  ['external', { hasPrices: true, hasStock: false, hasStockStatus: false }],
]);

/** Extensions add variable types, such as `variable-subscription`. */
export function isVariableProduct({ type, variationCount }: ProductSummary): boolean {
  return type === 'variable' || variationCount > 0;
}

/** `product` is null for a new product, which is a simple one. */
export function getTypeCapabilities(product: ProductSummary | null): TypeCapabilities {
  if (product === null) return SIMPLE_CAPABILITIES;
  const type = isVariableProduct(product) ? 'variable' : product.type;
  return capabilitiesByType.get(type) ?? SIMPLE_CAPABILITIES;
}

/** A variation without stock of its own shares the stock of a parent that tracks it. */
export function getVariationCapabilities(product: Product): TypeCapabilities {
  return { ...SIMPLE_CAPABILITIES, hasStockStatus: !product.manageStock };
}

export function isStockTracked(variation: Variation): boolean {
  return variation.stockSource !== 'untracked';
}
