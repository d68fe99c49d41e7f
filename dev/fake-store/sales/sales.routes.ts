import { Hono } from 'hono';
import { z } from 'zod';

import { periodSchema } from '../../../src/core/api/common.schema';
import type { Dashboard } from '../../../src/features/sales/sales.schema';
import type { ApiEnv } from '../http/apiContext';
import { parseQuery } from '../http/validation';
import { getPaymentStatus } from '../payments/paymentStatus';
import { listActiveProducts } from '../products/product.record';
import { lowStockThresholdSchema } from '../products/products.routes';
import { matchesStockFilter } from '../products/stock';
import { serializeStoreInfo } from '../store/store.serializer';
import { createSalesReport } from './salesReport';
import { createSalesTotals } from './salesTotals';

const reportQuerySchema = z.object({ period: periodSchema.default('today') });
const dashboardQuerySchema = reportQuerySchema.extend({
  lowStockThreshold: lowStockThresholdSchema,
});

export const salesRoutes = new Hono<ApiEnv>()
  .get('/dashboard', context => {
    const { store } = context.env;
    const { orders, tickets } = store;
    const { period, lowStockThreshold } = parseQuery(context, dashboardQuerySchema);
    const dashboard: Dashboard = {
      store: serializeStoreInfo(store),
      sales: createSalesTotals(store, period),
      processingOrderCount: orders.filter(order => order.status === 'processing').length,
      lowStockProductCount: listActiveProducts(store).filter(product =>
        matchesStockFilter(store, product, 'low', lowStockThreshold),
      ).length,
      pendingPaymentCount: orders.filter(order => getPaymentStatus(order) === 'pending').length,
      openTicketCount: tickets.filter(ticket => ticket.status === 'open').length,
      unreadTicketCount: tickets.filter(ticket => ticket.unread).length,
    };
    return context.json(dashboard);
  })
  .get('/reports/sales', context => {
    const { period } = parseQuery(context, reportQuerySchema);
    return context.json(createSalesReport(context.env.store, period));
  });
