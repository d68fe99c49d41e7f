import { formatInteger } from '../../core/format/formatCount';
import type { BadgeProps } from '../../ui/components/Badge';
import { formatSlug } from './products.labels';
import { getTypeCapabilities } from './products.rules';
import type { ProductSummary, StockLevel, Variation } from './products.schema';

export function getStockBadge(
  { stockQuantity, stockStatus }: StockLevel,
  lowStockThreshold: number,
): BadgeProps {
  if (stockStatus === 'onbackorder') return { label: 'On backorder', tone: 'danger' };
  if (stockStatus === 'outofstock' || (stockQuantity !== null && stockQuantity <= 0)) {
    return { label: 'Out of stock', tone: 'danger' };
  }
  if (stockQuantity === null) return { label: 'In stock', tone: 'success' };
  return stockQuantity <= lowStockThreshold
    ? { label: `${formatInteger(stockQuantity)} left`, tone: 'warning' }
    : { label: `${formatInteger(stockQuantity)} in stock`, tone: 'success' };
}

export function getVariationStockBadge(
  variation: Variation,
  lowStockThreshold: number,
): BadgeProps {
  const badge = getStockBadge(variation, lowStockThreshold);
  return variation.stockSource === 'parent' && badge.tone !== 'danger'
    ? { ...badge, label: `${formatInteger(variation.stockQuantity ?? 0)} shared` }
    : badge;
}

/** A variable product that is still on sale counts the variations that need attention. */
export function getProductStockBadges(
  product: ProductSummary,
  lowStockThreshold: number,
): BadgeProps[] {
  if (!getTypeCapabilities(product).hasStock) {
    return [{ label: formatSlug(product.type), tone: 'neutral' }];
  }

  const { variationCount, lowStockVariationCount, outOfStockVariationCount } = product;
  const variationBadges: BadgeProps[] = [];
  if (lowStockVariationCount > 0) {
    const label = `${lowStockVariationCount} of ${variationCount} low`;
    variationBadges.push({ label, tone: 'warning' });
  }
  if (outOfStockVariationCount > 0 && product.stockStatus === 'instock') {
    const label = `${outOfStockVariationCount} of ${variationCount} out`;
    variationBadges.push({ label, tone: 'danger' });
  }
  return variationBadges.length > 0 ? variationBadges : [getStockBadge(product, lowStockThreshold)];
}
