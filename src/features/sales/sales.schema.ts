import { z } from 'zod';

import { moneySchema, periodSchema, timestampSchema } from '../../core/api/common.schema';
import { storeInfoSchema } from '../../core/api/storeInfo.schema';

const dailyRevenueSchema = z.object({ date: z.iso.date(), revenue: moneySchema });

const hourlyRevenueSchema = z.object({ startsAt: timestampSchema, revenue: moneySchema });
export type HourlyRevenue = z.infer<typeof hourlyRevenueSchema>;

const salesTotalsSchema = z.object({
  period: periodSchema,
  startsAt: timestampSchema,
  totalSales: moneySchema,
  orderCount: z.int(),
  averageOrderValue: moneySchema,
  daily: z.array(dailyRevenueSchema),
  /** Null unless `period` is `today`. Ends with the current hour. */
  hourly: z.array(hourlyRevenueSchema).nullable(),
  previousPeriod: z.object({
    /** Up to the same wall-clock time as the current period, whereas the series are whole. */
    totalSales: moneySchema,
    daily: z.array(dailyRevenueSchema),
    hourly: z.array(hourlyRevenueSchema).nullable(),
  }),
  /** Null when `previousPeriod.totalSales` is 0. */
  changePercent: z.number().nullable(),
});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

export const dashboardSchema = z.object({
  store: storeInfoSchema,
  sales: salesTotalsSchema,
  processingOrderCount: z.int(),
  lowStockProductCount: z.int(),
  pendingPaymentCount: z.int(),
  openTicketCount: z.int(),
  unreadTicketCount: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const topProductSchema = z.object({
  /** 0 for a product that has been trashed or deleted. */
  productId: z.int(),
  name: z.string(),
  thumbnailUrl: z.string().nullable(),
  quantity: z.number(),
  revenue: moneySchema,
});
export type TopProduct = z.infer<typeof topProductSchema>;

export const salesReportSchema = salesTotalsSchema.extend({
  itemsSold: z.number(),
  topProducts: z.array(topProductSchema),
  /** Partial refunds on the counted orders; they do not reduce `totalSales`. */
  refundedTotal: moneySchema,
  excludedStatuses: z.array(
    z.object({
      status: z.string(),
      statusLabel: z.string(),
      orderCount: z.int(),
      total: moneySchema,
    }),
  ),
  otherCurrencies: z.array(
    z.object({ currency: z.string(), orderCount: z.int(), total: moneySchema }),
  ),
});
export type SalesReport = z.infer<typeof salesReportSchema>;
