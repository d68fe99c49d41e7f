import type { CurrencyFormat } from '../../core/api/storeInfo.schema';
import { addCurrencySymbol } from '../../core/format/formatMoney';
import { formatStoreDate, formatStoreHour } from '../../core/format/formatStoreDate';
import type { HourlyRevenue, SalesTotals } from './sales.schema';

const HOURS_PER_DAY = 24;
const AXIS_HOURS = ['00', '06', '12', '18', '23'];
const AXIS_MULTIPLIERS = [1, 2, 3, 4, 6, 8, 10];
const MIN_AXIS_MAXIMUM = 10;
const COMPACT_UNITS = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

export interface RevenueBucket {
  label: string;
  revenue: string;
}

/** A type alias, because victory-native requires an index signature that an interface lacks. */
export type TrendPoint = { x: number; current: number | null; previous: number | null };

/** Returns the hours so far for Today, and the days for the other periods. */
export function getRevenueBuckets({ hourly, daily }: SalesTotals): RevenueBucket[] {
  return hourly
    ? hourly.map(({ startsAt, revenue }) => ({ label: formatStoreHour(startsAt), revenue }))
    : daily.map(({ date, revenue }) => ({ label: formatStoreDate(date), revenue }));
}

export function findBestBucket(buckets: RevenueBucket[]): RevenueBucket | undefined {
  const bestRevenue = Math.max(...buckets.map(bucket => Number(bucket.revenue)));
  return buckets.find(bucket => bestRevenue > 0 && Number(bucket.revenue) === bestRevenue);
}

/** Indexed by wall-clock hour, so that a day with a clock change lines up with the day before. */
function getRunningTotal(hourly: HourlyRevenue[], hour: number): number | null {
  const getHour = ({ startsAt }: HourlyRevenue): number => Number(startsAt.slice(11, 13));
  if (hourly.every(entry => getHour(entry) < hour)) return null;
  return hourly
    .filter(entry => getHour(entry) <= hour)
    .reduce((total, entry) => total + Number(entry.revenue), 0);
}

/** Returns running totals for Today, and each day's revenue for the other periods. */
export function getTrendPoints({ hourly, daily, previousPeriod }: SalesTotals): TrendPoint[] {
  if (hourly) {
    return Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
      x: hour,
      current: getRunningTotal(hourly, hour),
      previous: getRunningTotal(previousPeriod.hourly ?? [], hour),
    }));
  }
  return daily.map(({ revenue }, index) => ({
    x: index,
    current: Number(revenue),
    previous: Number(previousPeriod.daily[index]?.revenue ?? 0),
  }));
}

/** Returns evenly spaced labels for the whole day, or for the first, middle and last date. */
export function getTimeAxisLabels({ hourly, daily }: SalesTotals): string[] {
  if (hourly) return AXIS_HOURS.map(hour => formatStoreHour(`${daily[0]?.date}T${hour}:00:00`));
  const labelIndexes = [0, Math.floor(daily.length / 2), daily.length - 1];
  return daily
    .filter((_, index) => labelIndexes.includes(index))
    .map(day => formatStoreDate(day.date));
}

/** Returns the number of slots on the time axis; Today includes the hours still to come. */
export function getSlotCount({ hourly, daily }: SalesTotals): number {
  return hourly ? Math.max(HOURS_PER_DAY, hourly.length) : daily.length;
}

/** Returns a round value at or above every one of `values`, whose half is round too. */
export function getAxisMaximum(values: (number | null)[]): number {
  const largestValue = Math.max(MIN_AXIS_MAXIMUM, ...values.map(value => value ?? 0));
  const magnitude = 10 ** Math.floor(Math.log10(largestValue));
  return Math.min(
    ...AXIS_MULTIPLIERS.map(multiplier => multiplier * magnitude).filter(
      candidate => candidate >= largestValue,
    ),
  );
}

/** "$1.5k". iOS's Intl has no compact notation. */
export function formatAxisAmount(value: number, currency: CurrencyFormat): string {
  const { divisor, suffix } = COMPACT_UNITS.find(unit => value >= unit.divisor) ?? {
    divisor: 1,
    suffix: '',
  };
  const number = String(value / divisor).replace('.', currency.decimalSeparator);
  return addCurrencySymbol(`${number}${suffix}`, currency);
}
