import type { Period } from '../../../src/core/api/common.schema';
import type { SalesReport, TopProduct } from '../../../src/features/sales/sales.schema';
import type { FakeStore } from '../FakeStore';
import { findOrderedProduct, getLineTotal, type LineItemRecord } from '../orders/lineItem.record';
import { getSubtotal, type OrderRecord } from '../orders/order.record';
import { getLineItemThumbnailUrl } from '../orders/order.serializer';
import { CORE_ORDER_STATUSES, listOrderStatuses } from '../orders/orderStatuses';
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
      const { product } = findOrderedProduct(store, lines[0]);
      const productId = product && product.status !== 'trash' ? product.id : 0;
      const revenue = sumBy(lines, line => line.revenue);
      return {
        productId,
        name: product?.name ?? lines[0].name,
        thumbnailUrl: getLineItemThumbnailUrl(store, { productId, variationId: null }),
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

function summarizeOrders(
  store: FakeStore,
  orders: OrderRecord[],
): { orderCount: number; total: string } {
  return { orderCount: orders.length, total: sumOrderTotals(store, orders) };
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
    excludedStatuses: listOrderStatuses(store)
      .map(({ slug, label }) => ({
        status: slug,
        statusLabel: label,
        ...summarizeOrders(
          store,
          excludedOrders.filter(order => order.status === slug),
        ),
      }))
      .filter(entry => entry.orderCount > 0),
    otherCurrencies: groupBy(otherCurrencyOrders, order => order.currency)
      .map(group => ({ currency: group[0].currency, ...summarizeOrders(store, group) }))
      .sort((a, b) => a.currency.localeCompare(b.currency)),
  };
}
