import type { Period } from '../../../src/core/api/common.schema';
import { getDashboard, getSalesReport } from '../../../src/features/sales/sales.service';
import { setUpContractStore } from '../support/ContractStore';
import { setUpSalesFixtures } from './salesFixtures';
import { createStoreTime } from './storeTime';

const store = setUpContractStore();
const fixtures = setUpSalesFixtures(store);

function loadDashboard(period: Period = 'today', lowStockThreshold = 5) {
  return getDashboard(store.client, { period, lowStockThreshold });
}

test("includes the store's current currency", async () => {
  expect((await loadDashboard()).store.currency.code).toBe('EUR');
});

test('has the same totals as the report', async () => {
  await fixtures.createOrder({ total: '40.00', createdAt: createStoreTime(-2) });
  await fixtures.createOrder({ total: '25.00', createdAt: createStoreTime(-40) });

  const { sales } = await loadDashboard('30d');

  expect(sales).toMatchObject({ totalSales: '40.00', changePercent: 60 });
  expect(await getSalesReport(store.client, '30d')).toMatchObject(sales);
});

test('counts a processing order from before the period', async () => {
  const before = await loadDashboard();
  await fixtures.createOrder({
    status: 'processing',
    total: '5.00',
    createdAt: createStoreTime(-200),
  });

  expect((await loadDashboard()).processingOrderCount).toBe(before.processingOrderCount + 1);
});

test('counts an on-hold order as a pending payment', async () => {
  const before = await loadDashboard();
  await fixtures.createOrder({ status: 'on-hold', total: '5.00' });

  expect((await loadDashboard()).pendingPaymentCount).toBe(before.pendingPaymentCount + 1);
});

test.each([
  { threshold: 3, expectedIncrease: 1 },
  { threshold: 2, expectedIncrease: 0 },
])(
  'counts $expectedIncrease more low-stock products for a stock of 3 at threshold $threshold',
  async ({ threshold, expectedIncrease }) => {
    const before = await loadDashboard('today', threshold);
    await fixtures.createProduct('Linen Tote', 3);

    const after = await loadDashboard('today', threshold);

    expect(after.lowStockProductCount - before.lowStockProductCount).toBe(expectedIncrease);
  },
);

test('counts a new ticket as open and unread', async () => {
  const before = await loadDashboard();
  await fixtures.createTicket();

  expect(await loadDashboard()).toMatchObject({
    openTicketCount: before.openTicketCount + 1,
    unreadTicketCount: before.unreadTicketCount + 1,
  });
});

test('refuses a negative lowStockThreshold', async () => {
  await expect(loadDashboard('today', -1)).rejects.toMatchObject({
    details: { fieldErrors: { lowStockThreshold: expect.any(String) } },
  });
});
