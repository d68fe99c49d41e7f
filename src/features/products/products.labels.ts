import type { Product, ProductSummary, Variation } from './products.schema';

const statusLabels = new Map([
  ['publish', 'Published'],
  ['pending', 'Pending review'],
  ['future', 'Scheduled'],
]);

/** Converts a slug such as `gift-card` to "Gift card". */
export function formatSlug(slug: string): string {
  return slug.charAt(0).toUpperCase() + slug.slice(1).replace(/[-_]/g, ' ');
}

export function getProductStatusLabel(status: string): string {
  return statusLabels.get(status) ?? formatSlug(status);
}

export function getProductTitle({ name }: ProductSummary): string {
  return name || 'Untitled product';
}

export function getVariationTitle({ id, attributes }: Variation): string {
  return attributes.map(({ value }) => value).join(' · ') || `Variation #${id}`;
}

export type Sale = Pick<Product, 'salePrice' | 'saleStartsAt' | 'saleEndsAt' | 'isOnSale'>;

/** Returns "Ended Jan 3", "Starts Jan 20" or "Until Jan 31", or null for a sale without dates. */
export function describeSaleSchedule(
  { salePrice, saleStartsAt, saleEndsAt, isOnSale }: Sale,
  formatDate: (timestamp: string) => string,
): string | null {
  if (salePrice === null) return null;
  if (isOnSale) return saleEndsAt && `Until ${formatDate(saleEndsAt)}`;
  if (saleEndsAt !== null && Date.parse(saleEndsAt) < Date.now()) {
    return `Ended ${formatDate(saleEndsAt)}`;
  }
  return saleStartsAt && `Starts ${formatDate(saleStartsAt)}`;
}
