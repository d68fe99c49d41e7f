import type { Period } from '../../../src/core/api/common.schema';
import type { SalesTotals } from '../../../src/features/sales/sales.schema';
import type { FakeStore } from '../FakeStore';
import type { OrderRecord } from '../orders/order.record';
import { sumBy } from '../shared/collections';
import { formatAmount } from '../shared/money';
import { formatTimestamp } from '../shared/time';
import { filterByRange, getPeriodRanges, splitRange, type TimeRange } from './periods';

export function hasSalesStatus({ status }: OrderRecord): boolean {
  return status === 'processing' || status === 'completed';
}

export function hasStoreCurrency(store: FakeStore, order: OrderRecord): boolean {
  return order.currency === store.settings.currency.code;
}

export function listCountedOrders(store: FakeStore, range: TimeRange): OrderRecord[] {
  return filterByRange(store.orders, range).filter(
    order => hasSalesStatus(order) && hasStoreCurrency(store, order),
  );
}

export function sumOrderTotals(store: FakeStore, orders: OrderRecord[]): string {
  return formatAmount(
    store,
    sumBy(orders, order => order.total),
  );
}

function createSeries(
  store: FakeStore,
  period: Period,
  range: TimeRange,
): Pick<SalesTotals, 'daily' | 'hourly'> {
  const orders = listCountedOrders(store, range);
  const getRevenue = (bucket: TimeRange): string =>
    sumOrderTotals(store, filterByRange(orders, bucket));

  const daily = splitRange(store, range, 'day').map(day => ({
    date: formatTimestamp(store, day.startsAt).slice(0, 10),
    revenue: getRevenue(day),
  }));
  if (period !== 'today') return { daily, hourly: null };

  const hourly = splitRange(store, range, 'hour').map(hour => ({
    startsAt: formatTimestamp(store, hour.startsAt),
    revenue: getRevenue(hour),
  }));
  return { daily, hourly };
}

function getChangePercent(current: number, previous: number): number | null {
  return previous === 0 ? null : Math.round(((current - previous) / previous) * 1000) / 10;
}

export function createSalesTotals(store: FakeStore, period: Period): SalesTotals {
  const { current, previous, comparable } = getPeriodRanges(store, period);
  const orders = listCountedOrders(store, current);
  const totalSales = sumOrderTotals(store, orders);
  const previousTotalSales = sumOrderTotals(store, listCountedOrders(store, comparable));

  return {
    period,
    startsAt: formatTimestamp(store, current.startsAt),
    totalSales,
    orderCount: orders.length,
    averageOrderValue: formatAmount(store, orders.length && Number(totalSales) / orders.length),
    ...createSeries(store, period, current),
    previousPeriod: { totalSales: previousTotalSales, ...createSeries(store, period, previous) },
    changePercent: getChangePercent(Number(totalSales), Number(previousTotalSales)),
  };
}
