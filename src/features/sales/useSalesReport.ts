import type { Period } from '../../core/api/common.schema';
import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { salesCacheKeys } from './sales.cacheKeys';
import type { SalesReport } from './sales.schema';
import { getSalesReport } from './sales.service';

export function useSalesReport(period: Period): Query<SalesReport> {
  return useCachedQuery(salesCacheKeys.report(period), (client, signal) =>
    getSalesReport(client, period, signal),
  );
}
