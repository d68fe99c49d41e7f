import type { Period } from '../../core/api/common.schema';
import type { ApiClient } from '../../core/api/createApiClient';
import { endpoints } from '../../core/api/endpoints';
import {
  dashboardSchema,
  salesReportSchema,
  type Dashboard,
  type SalesReport,
} from './sales.schema';

export function getDashboard(
  client: ApiClient,
  query: { period: Period; lowStockThreshold: number },
  signal?: AbortSignal,
): Promise<Dashboard> {
  return client.get(endpoints.dashboard, { schema: dashboardSchema, query, signal });
}

export function getSalesReport(
  client: ApiClient,
  period: Period,
  signal?: AbortSignal,
): Promise<SalesReport> {
  return client.get(endpoints.salesReport, {
    schema: salesReportSchema,
    query: { period },
    signal,
  });
}
