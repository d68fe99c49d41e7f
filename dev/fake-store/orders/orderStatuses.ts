import type { StoreInfo } from '../../../src/core/api/storeInfo.schema';
import type { FakeStore } from '../FakeStore';

export const CORE_ORDER_STATUSES = [
  { slug: 'pending', label: 'Pending payment' },
  { slug: 'processing', label: 'Processing' },
  { slug: 'on-hold', label: 'On hold' },
  { slug: 'completed', label: 'Completed' },
  { slug: 'cancelled', label: 'Cancelled' },
  { slug: 'refunded', label: 'Refunded' },
  { slug: 'failed', label: 'Failed' },
];

export function listOrderStatuses(store: FakeStore): StoreInfo['orderStatuses'] {
  return [...CORE_ORDER_STATUSES, ...store.settings.customOrderStatuses];
}

export function getStatusLabel(store: FakeStore, slug: string): string {
  return listOrderStatuses(store).find(status => status.slug === slug)?.label ?? slug;
}
