import type { FakeStore } from '../FakeStore';
import { getStartOfDay } from '../shared/time';
import type { RelativeTime } from './fixture.schema';

/** The hour that a demo store's clock shows when the store is created. */
export const DEMO_HOUR = 14;

/** Returns the UTC offset at which it is now early afternoon, so that Today always has orders. */
export function getDemoTimeZone(): string {
  const offsetHours = DEMO_HOUR - new Date().getUTCHours();
  return `${offsetHours < 0 ? '-' : '+'}${String(Math.abs(offsetHours)).padStart(2, '0')}:00`;
}

export function resolveRelativeTime(store: FakeStore, { daysAgo, time }: RelativeTime): Date {
  const timeOfDayMs = Date.parse(`1970-01-01T${time}Z`);
  return new Date(getStartOfDay(store, Date.now(), -daysAgo) + timeOfDayMs);
}
