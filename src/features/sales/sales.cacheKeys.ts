import type { Period } from '../../core/api/common.schema';

export const salesCacheKeys = {
  dashboard: (period: Period, lowStockThreshold: number): string =>
    `dashboard/${period}/${lowStockThreshold}`,
  report: (period: Period): string => `report/${period}`,
};
