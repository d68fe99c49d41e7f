import { getSalesReport } from '../../../src/features/sales/sales.service';
import { setUpContractStore } from '../support/ContractStore';
import { CUSTOM_ORDER_STATUS } from '../support/contractTarget';
import { setUpSalesFixtures } from './salesFixtures';
import { createStoreTime } from './storeTime';

const store = setUpContractStore();
const fixtures = setUpSalesFixtures(store);

function getReport() {
  return getSalesReport(store.client, '7d');
}

test('reports zeros for a period without sales', async () => {
  expect(await getReport()).toMatchObject({
    totalSales: '0.00',
    orderCount: 0,
    averageOrderValue: '0.00',
    itemsSold: 0,
    topProducts: [],
    refundedTotal: '0.00',
    excludedStatuses: [],
    changePercent: null,
  });
});

test('counts only processing and completed orders', async () => {
  await fixtures.createOrder({ status: 'processing', total: '10.00' });
  await fixtures.createOrder({ status: 'completed', total: '20.50' });
  for (const status of ['pending', 'on-hold', 'cancelled', 'failed', 'refunded']) {
    await fixtures.createOrder({ status, total: '100.00' });
  }

  expect(await getReport()).toMatchObject({ totalSales: '30.50', orderCount: 2 });
});

test('includes shipping and fees in sales', async () => {
  const lines = [{ productId: await fixtures.createProduct('Linen Tote'), total: '30.00' }];
  await fixtures.createOrder({ lines, total: '3.00', shippingTotal: '5.00' });

  expect((await getReport()).totalSales).toBe('38.00');
});

test('rounds an average of half a cent up', async () => {
  await fixtures.createOrder({ total: '1.00' });
  await fixtures.createOrder({ total: '1.01' });

  expect((await getReport()).averageOrderValue).toBe('1.01');
});

test('drops a fully refunded order and reports a partial refund beside the sales', async () => {
  const orderInput = { total: '50.00' };
  await fixtures.createOrder(orderInput);
  await fixtures.refundOrder(await fixtures.createOrder(orderInput), '50.00');
  await fixtures.refundOrder(await fixtures.createOrder(orderInput), '10.00');

  expect(await getReport()).toMatchObject({
    totalSales: '100.00',
    orderCount: 2,
    averageOrderValue: '50.00',
    refundedTotal: '10.00',
  });
});

test("attributes a refund to its order's date", async () => {
  const orderId = await fixtures.createOrder({ total: '50.00', createdAt: createStoreTime(-8) });
  await fixtures.refundOrder(orderId, '10.00');

  expect((await getReport()).refundedTotal).toBe('0.00');
  expect((await getSalesReport(store.client, '30d')).refundedTotal).toBe('10.00');
});

test('lists another currency separately from sales', async () => {
  await fixtures.createOrder({ total: '40.00' });
  await fixtures.createOrder({ total: '450.00', currency: 'SEK' });
  await fixtures.createOrder({ total: '99.00', currency: 'SEK', status: 'on-hold' });

  const report = await getReport();

  expect(report.totalSales).toBe('40.00');
  expect(report.otherCurrencies).toContainEqual({
    currency: 'SEK',
    orderCount: 1,
    total: '450.00',
  });
});

test("lists on-hold and the store's own statuses as excluded", async () => {
  await store.updateSettings({ hasCustomOrderStatus: true });
  await fixtures.createOrder({ status: CUSTOM_ORDER_STATUS.slug, total: '7.00' });
  await fixtures.createOrder({ status: 'on-hold', total: '12.00' });
  await fixtures.createOrder({ status: 'on-hold', total: '13.00' });
  await fixtures.createOrder({ status: 'cancelled', total: '99.00' });

  expect((await getReport()).excludedStatuses).toEqual([
    { status: 'on-hold', statusLabel: 'On hold', orderCount: 2, total: '25.00' },
    { status: 'awaiting-pickup', statusLabel: 'Ready to collect', orderCount: 1, total: '7.00' },
  ]);
});

test.each([
  { code: 'JPY', decimals: 0, total: '1500', expected: '3000' },
  { code: 'KWD', decimals: 3, total: '3.125', expected: '6.250' },
])('sums $code with $decimals decimals', async ({ code, decimals, total, expected }) => {
  await store.updateSettings({ currency: { code, decimals } });
  await fixtures.createOrder({ total });
  await fixtures.createOrder({ total });

  expect(await getReport()).toMatchObject({ totalSales: expected, averageOrderValue: total });
});

test('drops a past order from sales as soon as it is cancelled', async () => {
  const lines = [{ productId: await fixtures.createProduct('Tote'), quantity: 3, total: '72.00' }];
  const orderId = await fixtures.createOrder({ lines, createdAt: createStoreTime(-2) });
  expect(await getReport()).toMatchObject({ totalSales: '72.00', itemsSold: 3 });

  await fixtures.setOrderStatus(orderId, 'cancelled');

  expect(await getReport()).toMatchObject({ totalSales: '0.00', itemsSold: 0, topProducts: [] });
});
