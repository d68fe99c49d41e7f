import type { Period } from '../../../src/core/api/common.schema';
import type { SalesReport, TopProduct } from '../../../src/features/sales/sales.schema';
import type { FakeStore } from '../FakeStore';
import { findOrderedProduct, getLineTotal, type LineItemRecord } from '../orders/lineItem.record';
import { getSubtotal, type OrderRecord } from '../orders/order.record';
import { getLineItemThumbnailUrl } from '../orders/order.serializer';
import { CORE_ORDER_STATUSES, getStatusLabel } from '../orders/orderStatuses';
import { groupBy, sumBy } from '../shared/collections';
import { formatAmount } from '../shared/money';
import { filterByRange, getPeriodRanges } from './periods';
import {
  createSalesTotals,
  hasSalesStatus,
  hasStoreCurrency,
  listCountedOrders,
  sumOrderTotals,
} from './salesTotals';

const TOP_PRODUCT_COUNT = 5;

type SoldLine = LineItemRecord & { revenue: number };

/** Distributes the order's discount over its lines in proportion to their totals. */
function listSoldLines(order: OrderRecord): SoldLine[] {
  const subtotal = getSubtotal(order);
  const paidFraction = subtotal === 0 ? 0 : 1 - Number(order.discountTotal) / subtotal;
  return order.lineItems.map(line => ({ ...line, revenue: getLineTotal(line) * paidFraction }));
}

function listTopProducts(store: FakeStore, soldLines: SoldLine[]): TopProduct[] {
  return groupBy(soldLines, line => line.productId || line.name)
    .map(lines => {
      const { productId, name } = lines[0];
      const reference = { productId, variationId: null };
      const revenue = sumBy(lines, line => line.revenue);
      return {
        productId,
        name: findOrderedProduct(store, reference).product?.name ?? name,
        thumbnailUrl: getLineItemThumbnailUrl(store, reference),
        quantity: sumBy(lines, line => line.quantity),
        revenue: formatAmount(store, revenue),
      };
    })
    .sort((a, b) => Number(b.revenue) - Number(a.revenue) || a.productId - b.productId)
    .slice(0, TOP_PRODUCT_COUNT);
}

function hasExcludedStatus({ status }: OrderRecord): boolean {
  return status === 'on-hold' || CORE_ORDER_STATUSES.every(({ slug }) => slug !== status);
}

export function createSalesReport(store: FakeStore, period: Period): SalesReport {
  const range = getPeriodRanges(store, period).current;
  const orders = filterByRange(store.orders, range);
  const countedOrders = listCountedOrders(store, range);
  const excludedOrders = orders.filter(
    order => hasExcludedStatus(order) && hasStoreCurrency(store, order),
  );
  const otherCurrencyOrders = orders.filter(
    order => hasSalesStatus(order) && !hasStoreCurrency(store, order),
  );
  const soldLines = countedOrders.flatMap(listSoldLines);
  const refundedTotal = sumBy(countedOrders, order => order.refundedTotal);

  return {
    ...createSalesTotals(store, period),
    itemsSold: sumBy(soldLines, line => line.quantity),
    topProducts: listTopProducts(store, soldLines),
    refundedTotal: formatAmount(store, refundedTotal),
    excludedStatuses: groupBy(excludedOrders, order => order.status).map(group => ({
      status: group[0].status,
      statusLabel: getStatusLabel(store, group[0].status),
      orderCount: group.length,
      total: sumOrderTotals(store, group),
    })),
    otherCurrencies: groupBy(otherCurrencyOrders, order => order.currency).map(group => ({
      currency: group[0].currency,
      orderCount: group.length,
      total: sumOrderTotals(store, group),
    })),
  };
}
