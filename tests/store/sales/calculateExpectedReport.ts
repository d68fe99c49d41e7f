import { addCalendarDays, formatLocalTime } from '../../contract/sales/storeTime';
import { wooCommerceClient } from '../../contract/support/wooCommerceClient';

interface WooCommerceOrder {
  status: string;
  currency: string;
  total: string;
  date_created_gmt: string;
  refunds: { total: string }[];
  line_items: { product_id: number; quantity: number; total: string }[];
}

export type DatedOrder = WooCommerceOrder & { localTime: string };

const PAGE_SIZE = 100;
const ORDER_FIELDS = 'status,currency,total,date_created_gmt,refunds,line_items';

export async function listOrdersSince(date: string, timeZone: string): Promise<DatedOrder[]> {
  const query = `after=${date}T00:00:00&orderby=id&per_page=${PAGE_SIZE}&_fields=${ORDER_FIELDS}`;
  const orders: WooCommerceOrder[] = [];
  for (let page = 1; orders.length === (page - 1) * PAGE_SIZE; page++) {
    orders.push(
      ...(await wooCommerceClient.get<WooCommerceOrder[]>(`/orders?${query}&page=${page}`)),
    );
  }
  return orders.map(order => ({
    ...order,
    localTime: formatLocalTime(Date.parse(`${order.date_created_gmt}Z`), timeZone),
  }));
}

function sumCents(entries: { total: string }[]) {
  return entries.reduce((sum, { total }) => sum + Math.round(Number(total) * 100), 0);
}

function formatCents(cents: number) {
  return (cents / 100).toFixed(2);
}

function summarizeOrders(orders: DatedOrder[]) {
  return { orderCount: orders.length, total: formatCents(sumCents(orders)) };
}

function sumQuantities(lines: WooCommerceOrder['line_items']) {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}

function hasSalesStatus({ status }: DatedOrder) {
  return status === 'processing' || status === 'completed';
}

function listTopProducts(lines: WooCommerceOrder['line_items']) {
  return [...new Set(lines.map(line => line.product_id))]
    .map(productId => {
      const productLines = lines.filter(line => line.product_id === productId);
      const revenue = formatCents(sumCents(productLines));
      return { productId, quantity: sumQuantities(productLines), revenue };
    })
    .sort((a, b) => Number(b.revenue) - Number(a.revenue) || a.productId - b.productId)
    .slice(0, 5);
}

/**
 * Computes a report by comparing local time strings, where the plugin compares timestamps.
 * `now` is the store's `YYYY-MM-DD HH:MM:SS`, and the currency has two decimals.
 */
export function calculateExpectedReport(
  allOrders: DatedOrder[],
  { now, dayCount, currency }: { now: string; dayCount: number; currency: string },
) {
  const today = now.slice(0, 10);
  const isSale = (order: DatedOrder) => hasSalesStatus(order) && order.currency === currency;
  const listOrders = (lastDate: string) => {
    const firstDate = addCalendarDays(lastDate, 1 - dayCount);
    return allOrders.filter(
      ({ localTime }) => localTime >= firstDate && localTime <= lastDate + now.slice(10),
    );
  };
  const sumSales = (timePrefix: string) =>
    formatCents(
      sumCents(
        allOrders.filter(
          order =>
            isSale(order) && order.localTime.startsWith(timePrefix) && order.localTime <= now,
        ),
      ),
    );
  const listDays = (lastDate: string) =>
    Array.from({ length: dayCount }, (_, index) => {
      const date = addCalendarDays(lastDate, index + 1 - dayCount);
      return { date, revenue: sumSales(date) };
    });

  const previousLastDate = addCalendarDays(today, -dayCount);
  const orders = listOrders(today);
  const sales = orders.filter(isSale);
  const lines = sales.flatMap(order => order.line_items);
  const otherSales = orders.filter(order => hasSalesStatus(order) && !isSale(order));
  const onHold = orders.filter(order => order.status === 'on-hold' && order.currency === currency);

  return {
    totalSales: formatCents(sumCents(sales)),
    orderCount: sales.length,
    averageOrderValue: formatCents(sales.length && Math.round(sumCents(sales) / sales.length)),
    daily: listDays(today),
    previousPeriod: {
      totalSales: formatCents(sumCents(listOrders(previousLastDate).filter(isSale))),
      daily: listDays(previousLastDate),
    },
    itemsSold: sumQuantities(lines),
    topProducts: listTopProducts(lines),
    refundedTotal: formatCents(Math.abs(sumCents(sales.flatMap(order => order.refunds)))),
    excludedStatuses: onHold.length > 0 ? [{ status: 'on-hold', ...summarizeOrders(onHold) }] : [],
    otherCurrencies: [...new Set(otherSales.map(order => order.currency))].sort().map(code => ({
      currency: code,
      ...summarizeOrders(otherSales.filter(order => order.currency === code)),
    })),
  };
}
