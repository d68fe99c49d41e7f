const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

// Android's Intl rejects fixed-offset time zones, so wall-clock times are formatted as UTC.
// Times follow the phone's 12- or 24-hour convention; dates are English, like the rest of the app.
const timeZone = 'UTC';
const timeFormat = new Intl.DateTimeFormat(undefined, {
  timeZone,
  hour: 'numeric',
  minute: '2-digit',
});
const hourFormat = new Intl.DateTimeFormat(undefined, { timeZone, hour: 'numeric' });
const dateFormat = new Intl.DateTimeFormat('en-US', { timeZone, month: 'short', day: 'numeric' });
const weekdayFormat = new Intl.DateTimeFormat('en-US', { timeZone, weekday: 'long' });

/** Returns a Date whose UTC fields are the wall-clock time of a timestamp or a YYYY-MM-DD date. */
function parseWallClock(timestamp: string): Date {
  return new Date(`${getStoreDate(timestamp)}T${timestamp.slice(11, 19) || '00:00:00'}Z`);
}

/** Returns the store's calendar date as YYYY-MM-DD. */
export function getStoreDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns the store's current date, using the UTC offset of `recentTimestamp`. */
export function getStoreToday(recentTimestamp: string): string {
  const offsetMs = parseWallClock(recentTimestamp).getTime() - Date.parse(recentTimestamp);
  return getStoreDate(new Date(Date.now() + offsetMs).toISOString());
}

/** "2:06 PM" */
export function formatStoreTime(timestamp: string): string {
  return timeFormat.format(parseWallClock(timestamp));
}

/** "2 PM" */
export function formatStoreHour(timestamp: string): string {
  return hourFormat.format(parseWallClock(timestamp));
}

/** "Jan 10" */
export function formatStoreDate(timestamp: string): string {
  return dateFormat.format(parseWallClock(timestamp));
}

/** "Today", "Yesterday", "Friday" within a week, "Jan 3", or "Dec 12, 2026" in another year. */
export function formatStoreDay(timestamp: string, today: string): string {
  const date = getStoreDate(timestamp);
  const elapsedDayCount = (Date.parse(today) - Date.parse(date)) / MS_PER_DAY;
  const year = date.slice(0, 4);

  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  if (elapsedDayCount > 1 && elapsedDayCount < 7) return weekdayFormat.format(parseWallClock(date));
  return today.startsWith(year) ? formatStoreDate(date) : `${formatStoreDate(date)}, ${year}`;
}

/** Formats when the phone fetched something, on the phone's clock: "2:14 PM" or "Jan 9, 2:14 PM". */
export function formatFetchTime(epochMs: number): string {
  const offsetMs = -new Date(epochMs).getTimezoneOffset() * MS_PER_MINUTE;
  const wallClock = new Date(epochMs + offsetMs).toISOString();
  const isToday = new Date(epochMs).toDateString() === new Date().toDateString();
  const time = formatStoreTime(wallClock);
  return isToday ? time : `${formatStoreDate(wallClock)}, ${time}`;
}
