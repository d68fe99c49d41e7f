import type { Period } from '../../../src/core/api/common.schema';
import { getSalesReport } from '../../../src/features/sales/sales.service';
import { setUpContractStore } from '../support/ContractStore';
import { setUpSalesFixtures } from './salesFixtures';
import {
  addCalendarDays,
  addMinutes,
  createStoreTime,
  findLatestClockChange,
  findStartOfDay,
  getLocalDate,
  NOON_TIME_ZONE,
} from './storeTime';

const store = setUpContractStore();
const fixtures = setUpSalesFixtures(store);

const PERIODS: { period: Period; dayCount: number }[] = [
  { period: 'today', dayCount: 1 },
  { period: '7d', dayCount: 7 },
  { period: '30d', dayCount: 30 },
  { period: '90d', dayCount: 90 },
];

function getPrecedingSecond(instant: Date) {
  return new Date(instant.getTime() - 1000);
}

async function listDaysWithSales() {
  const { daily, previousPeriod } = await getSalesReport(store.client, '90d');
  return [...previousPeriod.daily, ...daily].filter(day => day.revenue !== '0.00');
}

test.each(PERIODS)('starts $period at a local midnight', async ({ period, dayCount }) => {
  const midnight = createStoreTime(1 - dayCount, 0);
  await fixtures.createOrder({ total: '10.00', createdAt: midnight });
  await fixtures.createOrder({ total: '99.00', createdAt: getPrecedingSecond(midnight) });

  const report = await getSalesReport(store.client, period);

  expect(new Date(report.startsAt)).toEqual(midnight);
  expect(report.totalSales).toBe('10.00');
});

test.each(PERIODS)('lists every day of $period and of the period before', async input => {
  const { daily, previousPeriod } = await getSalesReport(store.client, input.period);

  const expectedDates = Array.from({ length: 2 * input.dayCount }, (_, index) =>
    getLocalDate(NOON_TIME_ZONE, index + 1 - 2 * input.dayCount),
  );
  expect(previousPeriod.daily.map(day => day.date)).toEqual(expectedDates.slice(0, input.dayCount));
  expect(daily.map(day => day.date)).toEqual(expectedDates.slice(input.dayCount));
});

test('leaves out an order dated later today', async () => {
  const lines = [{ productId: await fixtures.createProduct('Tote'), total: '10.00' }];
  await fixtures.createOrder({ lines, createdAt: createStoreTime(0, 9) });
  await fixtures.createOrder({ lines, createdAt: createStoreTime(0, 20) });

  expect(await getSalesReport(store.client, 'today')).toMatchObject({
    totalSales: '10.00',
    itemsSold: 1,
  });
});

test("puts today's sales in their hour", async () => {
  await fixtures.createOrder({ total: '10.00', createdAt: createStoreTime(0, 9.5) });

  const { hourly } = await getSalesReport(store.client, 'today');

  expect(hourly?.filter(hour => hour.revenue !== '0.00')).toEqual([
    { startsAt: expect.stringContaining('T09:00:00'), revenue: '10.00' },
  ]);
});

test("ends today's hours with the current one, and lists all of yesterday's", async () => {
  const earliestStart = addMinutes(new Date(), -60).getTime();

  const { hourly, previousPeriod } = await getSalesReport(store.client, 'today');

  const lastStart = Date.parse(hourly!.at(-1)!.startsAt);
  expect(lastStart).toBeGreaterThan(earliestStart);
  expect(lastStart).toBeLessThanOrEqual(Date.now());
  expect(previousPeriod.hourly).toHaveLength(24);
});

test('has no hours for a longer period', async () => {
  expect(await getSalesReport(store.client, '7d')).toMatchObject({
    hourly: null,
    previousPeriod: { hourly: null },
  });
});

test('compares with the previous period up to the same time of day', async () => {
  await fixtures.createOrder({ total: '40.00', createdAt: createStoreTime(0, 9) });
  await fixtures.createOrder({ total: '30.00', createdAt: createStoreTime(-7, 9) });
  await fixtures.createOrder({ total: '500.00', createdAt: createStoreTime(-7, 20) });

  const report = await getSalesReport(store.client, '7d');

  expect(report).toMatchObject({ previousPeriod: { totalSales: '30.00' }, changePercent: 33.3 });
  expect(report.previousPeriod.daily.at(-1)?.revenue).toBe('530.00');
});

test.each([
  { timeZone: 'Pacific/Auckland', namedZone: 'Pacific/Auckland' },
  { timeZone: '+05:30', namedZone: 'Asia/Kolkata' },
])("counts an order at 00:30 on the store's day in $timeZone", async ({ timeZone, namedZone }) => {
  await store.updateSettings({ timeZone });
  const date = getLocalDate(namedZone, -3);
  const createdAt = addMinutes(findStartOfDay(namedZone, date), 30);
  await fixtures.createOrder({ total: '10.00', createdAt });

  expect(await listDaysWithSales()).toEqual([{ date, revenue: '10.00' }]);
});

test('gives the day of a clock change its 23 or 25 hours', async () => {
  const { timeZone, date, startsAt, endsAt } = findLatestClockChange();
  await store.updateSettings({ timeZone });
  await fixtures.createOrder({ total: '1.00', createdAt: getPrecedingSecond(startsAt) });
  await fixtures.createOrder({ total: '2.00', createdAt: startsAt });
  await fixtures.createOrder({ total: '4.00', createdAt: getPrecedingSecond(endsAt) });
  await fixtures.createOrder({ total: '8.00', createdAt: endsAt });

  expect(await listDaysWithSales()).toEqual([
    { date: addCalendarDays(date, -1), revenue: '1.00' },
    { date, revenue: '6.00' },
    { date: addCalendarDays(date, 1), revenue: '8.00' },
  ]);
});

test('refuses an unknown period', async () => {
  await expect(getSalesReport(store.client, '1y' as Period)).rejects.toMatchObject({
    details: { fieldErrors: { period: expect.any(String) } },
  });
});
