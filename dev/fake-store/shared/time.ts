import type { FakeStore } from '../FakeStore';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** The length of a day in wall-clock time. An elapsed day can be an hour shorter or longer. */
export const DAY_MS = 24 * HOUR_MS;

const offsetFormatters = new Map<string, Intl.DateTimeFormat>();

/** Returns the store's UTC offset at `instant`, such as `+05:30`. */
function getOffset({ settings: { timeZone } }: FakeStore, instant: number): string {
  if (/^[+-]/.test(timeZone)) return timeZone;

  const formatter =
    offsetFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  offsetFormatters.set(timeZone, formatter);
  return formatter.format(instant).split('GMT')[1] || '+00:00';
}

function getOffsetMs(store: FakeStore, instant: number): number {
  return -Date.parse(`1970-01-01T00:00:00${getOffset(store, instant)}`);
}

/** Returns the time value whose UTC fields are the store's date and time at `instant`. */
export function toWallClock(store: FakeStore, instant: number): number {
  return instant + getOffsetMs(store, instant);
}

/** A repeated time resolves to its first occurrence, and a skipped time moves forward. */
export function fromWallClock(store: FakeStore, wallClock: number): number {
  const withEarlierOffset = wallClock - getOffsetMs(store, wallClock - DAY_MS);
  const withLaterOffset = wallClock - getOffsetMs(store, wallClock + DAY_MS);
  const candidates = [withEarlierOffset, withLaterOffset];
  return candidates.find(instant => toWallClock(store, instant) === wallClock) ?? withEarlierOffset;
}

/** Returns the store's midnight `dayOffset` calendar days after the day of `instant`. */
export function getStartOfDay(store: FakeStore, instant: number, dayOffset: number): number {
  const dayIndex = Math.floor(toWallClock(store, instant) / DAY_MS);
  return fromWallClock(store, (dayIndex + dayOffset) * DAY_MS);
}

export function formatTimestamp(store: FakeStore, date: Date | number): string {
  const instant = date.valueOf();
  const dateTime = new Date(toWallClock(store, instant)).toISOString().slice(0, 19);
  return `${dateTime}${getOffset(store, instant)}`;
}
