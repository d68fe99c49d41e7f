import type { Period } from '../../core/api/common.schema';
import { formatInteger } from '../../core/format/formatCount';
import { formatStoreDate } from '../../core/format/formatStoreDate';
import { periodLabels } from '../../core/format/periodLabels';
import { findBestBucket, getRevenueBuckets } from './sales.chart';
import type { SalesTotals } from './sales.schema';

export interface SalesChange {
  direction: 'up' | 'down' | 'flat';
  /** "↑ 18%" */
  label: string;
}

export function describeChange(changePercent: number): SalesChange {
  const percent = Math.round(Math.abs(changePercent));
  if (percent === 0) return { direction: 'flat', label: 'No change' };
  return changePercent > 0
    ? { direction: 'up', label: `↑ ${formatInteger(percent)}%` }
    : { direction: 'down', label: `↓ ${formatInteger(percent)}%` };
}

export function describePreviousPeriod(period: Period): string {
  return period === 'today' ? 'this time yesterday' : `the ${periodLabels[period]} before`;
}

/** "Jan 10" or "Dec 12 – Jan 10" */
export function formatDateRange({ startsAt, daily }: SalesTotals): string {
  const firstDate = formatStoreDate(startsAt);
  const lastDate = formatStoreDate(daily.at(-1)?.date ?? startsAt);
  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}

/** The text alternative of a revenue chart. */
export function describeChart(sales: SalesTotals, formatMoney: (amount: string) => string): string {
  const unit = sales.hourly ? 'hour' : 'day';
  const bestBucket = findBestBucket(getRevenueBuckets(sales));
  const summary = bestBucket
    ? `Best ${unit}: ${bestBucket.label}, ${formatMoney(bestBucket.revenue)}.`
    : 'No sales.';
  return `Revenue by ${unit}, ${formatDateRange(sales)}. ${summary}`;
}
