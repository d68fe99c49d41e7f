import { FakeStore } from '..';
import { formatTimestamp, getStartOfDay, HOUR_MS } from '../shared/time';

test.each([
  ['UTC', '2027-01-09T11:30:00+00:00'],
  ['Pacific/Auckland', '2027-01-10T00:30:00+13:00'],
  ['America/St_Johns', '2027-01-09T08:00:00-03:30'],
  ['+05:30', '2027-01-09T17:00:00+05:30'],
])('formats an instant in the time zone %s', (timeZone, expected) => {
  const store = new FakeStore({ timeZone });

  expect(formatTimestamp(store, new Date('2027-01-09T11:30:00Z'))).toBe(expected);
});

test.each([
  ['America/New_York', '2027-03-14', 23],
  ['America/New_York', '2026-11-01', 25],
  ['America/Santiago', '2026-09-06', 23],
])('in %s the day %s has %i hours', (timeZone, date, expectedHourCount) => {
  const store = new FakeStore({ timeZone });
  const instant = Date.parse(`${date}T17:00:00Z`);

  const durationMs = getStartOfDay(store, instant, 1) - getStartOfDay(store, instant, 0);

  expect(durationMs / HOUR_MS).toBe(expectedHourCount);
});
