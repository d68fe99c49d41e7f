const QUARTER_HOUR_MS = 15 * 60 * 1000;
const DAY_MS = 24 * 3600 * 1000;

const formatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

/** Returns `YYYY-MM-DD HH:MM:SS`. */
export function formatLocalTime(instant: number, timeZone: string) {
  const options = { timeZone, dateStyle: 'short', timeStyle: 'medium' } as const;
  return (formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', options)).format(
    instant,
  );
}

export function addCalendarDays(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getLocalDate(timeZone: string, dayOffset = 0) {
  return addCalendarDays(formatLocalTime(Date.now(), timeZone).slice(0, 10), dayOffset);
}

/** Searches for the first instant of `date`, so it shares no arithmetic with either server. */
export function findStartOfDay(timeZone: string, date: string) {
  let instant = Date.parse(date) - DAY_MS;
  while (!formatLocalTime(instant, timeZone).startsWith(date)) {
    instant += QUARTER_HOUR_MS;
  }
  return new Date(instant);
}

export function addMinutes(instant: Date, minuteCount: number) {
  return new Date(instant.getTime() + minuteCount * 60 * 1000);
}

/** A zone without clock changes where it is about noon now, so no test runs across midnight. */
export const NOON_TIME_ZONE = getNoonTimeZone();

function getNoonTimeZone() {
  // The sign of an Etc zone is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Returns an instant of the day that is `dayOffset` days from today in `NOON_TIME_ZONE`. */
export function createStoreTime(dayOffset: number, hour = 9) {
  const midnight = findStartOfDay(NOON_TIME_ZONE, getLocalDate(NOON_TIME_ZONE, dayOffset));
  return addMinutes(midnight, hour * 60);
}

/** Finds the latest day of 23 or 25 hours. Between them, these zones have one in any 180 days. */
export function findLatestClockChange() {
  for (let dayOffset = -2; dayOffset > -179; dayOffset--) {
    for (const timeZone of ['America/New_York', 'Pacific/Auckland', 'Africa/Cairo']) {
      const date = getLocalDate(timeZone, dayOffset);
      const startsAt = findStartOfDay(timeZone, date);
      const endsAt = findStartOfDay(timeZone, addCalendarDays(date, 1));
      if (endsAt.getTime() - startsAt.getTime() !== DAY_MS) {
        return { timeZone, date, startsAt, endsAt };
      }
    }
  }
  throw new Error('No clock change was found in the last 180 days.');
}
