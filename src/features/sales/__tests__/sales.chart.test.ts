import { getAxisMaximum, getTrendPoints } from '../sales.chart';
import type { HourlyRevenue, SalesTotals } from '../sales.schema';

function getTodayLine(hourly: HourlyRevenue[]) {
  const sales = { hourly, daily: [], previousPeriod: { hourly: [] } } as unknown as SalesTotals;
  return getTrendPoints(sales).map(point => point.current);
}

test('plots Today as a running total that ends at the current hour', () => {
  const line = getTodayLine([
    { startsAt: '2027-01-10T00:00:00-05:00', revenue: '5.00' },
    { startsAt: '2027-01-10T01:00:00-05:00', revenue: '0.00' },
    { startsAt: '2027-01-10T02:00:00-05:00', revenue: '7.00' },
  ]);

  expect(line.slice(0, 4)).toEqual([5, 5, 12, null]);
});

test('plots both occurrences of a repeated hour at that hour', () => {
  const line = getTodayLine([
    { startsAt: '2026-11-01T00:00:00-04:00', revenue: '1.00' },
    { startsAt: '2026-11-01T01:00:00-04:00', revenue: '2.00' },
    { startsAt: '2026-11-01T01:00:00-05:00', revenue: '4.00' },
  ]);

  expect(line.slice(0, 3)).toEqual([1, 7, null]);
});

test('leaves no gap at a skipped hour', () => {
  const line = getTodayLine([
    { startsAt: '2027-03-14T01:00:00-05:00', revenue: '2.00' },
    { startsAt: '2027-03-14T03:00:00-04:00', revenue: '4.00' },
  ]);

  expect(line.slice(1, 4)).toEqual([2, 2, 6]);
});

test.each([
  [0, 10],
  [1000, 1000],
  [1890, 2000],
  [8001, 10_000],
  [2_499_991, 3_000_000],
])('rounds an axis that must reach %d up to %d', (value, expected) => {
  expect(getAxisMaximum([value, null])).toBe(expected);
});
