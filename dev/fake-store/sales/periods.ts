import type { Period } from '../../../src/core/api/common.schema';
import type { FakeStore } from '../FakeStore';
import type { OrderRecord } from '../orders/order.record';
import { DAY_MS, fromWallClock, getStartOfDay, HOUR_MS, toWallClock } from '../shared/time';

const DAY_COUNTS: Record<Period, number> = { today: 1, '7d': 7, '30d': 30, '90d': 90 };

/** Epoch milliseconds. Includes `startsAt` and excludes `endsAt`. */
export interface TimeRange {
  startsAt: number;
  endsAt: number;
}

interface PeriodRanges {
  current: TimeRange;
  previous: TimeRange;
  /** `previous`, up to the current wall-clock time. */
  comparable: TimeRange;
}

export function getPeriodRanges(store: FakeStore, period: Period): PeriodRanges {
  const dayCount = DAY_COUNTS[period];
  const now = Date.now();
  const previousNow = fromWallClock(store, toWallClock(store, now) - dayCount * DAY_MS);
  const startsAt = getStartOfDay(store, now, 1 - dayCount);
  const previousStartsAt = getStartOfDay(store, now, 1 - 2 * dayCount);
  return {
    current: { startsAt, endsAt: now + 1 },
    previous: { startsAt: previousStartsAt, endsAt: startsAt },
    comparable: { startsAt: previousStartsAt, endsAt: previousNow + 1 },
  };
}

export function splitRange(store: FakeStore, range: TimeRange, unit: 'day' | 'hour'): TimeRange[] {
  const buckets: TimeRange[] = [];
  let startsAt = range.startsAt;
  while (startsAt < range.endsAt) {
    const endsAt = unit === 'day' ? getStartOfDay(store, startsAt, 1) : startsAt + HOUR_MS;
    buckets.push({ startsAt, endsAt });
    startsAt = endsAt;
  }
  return buckets;
}

export function filterByRange(
  orders: OrderRecord[],
  { startsAt, endsAt }: TimeRange,
): OrderRecord[] {
  return orders.filter(
    ({ createdAt }) => createdAt.getTime() >= startsAt && createdAt.getTime() < endsAt,
  );
}
