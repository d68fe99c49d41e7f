import { getSalesReport } from '../../../src/features/sales/sales.service';
import { setCreationDates, setUpSalesFixtures } from '../../contract/sales/salesFixtures';
import { createStoreTime } from '../../contract/sales/storeTime';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { wooCommerceClient } from '../../contract/support/wooCommerceClient';
import {
  clearNotices,
  listNotices,
  requestAsAdministrator,
  setPluginStatus,
} from '../support/testStore';

const store = setUpContractStore();
const fixtures = setUpSalesFixtures(store);

let productId: number;
let orderId: number;

function getReport() {
  return getSalesReport(store.client, '7d');
}

function editLineItem(edit: object) {
  return requestAsAdministrator(
    'POST',
    `/tillside-test/v1/orders/${orderId}/line-item-edits`,
    edit,
  );
}

// Two orders share the day, so that it still has sales, and a cached row, after either is gone.
beforeEach(async () => {
  productId = await fixtures.createProduct('Linen Tote');
  const createdAt = createStoreTime(-6, 0.5);
  orderId = await fixtures.createOrder({
    createdAt,
    lines: [{ productId, quantity: 2, total: '48.00' }],
  });
  await fixtures.createOrder({ createdAt, lines: [{ productId, total: '24.00' }] });
  expect(await getReport()).toMatchObject({ totalSales: '72.00', itemsSold: 3 });
  await clearNotices();
});

afterEach(async () => {
  expect(await listNotices()).toEqual([]);
});

test('includes a new order', async () => {
  await fixtures.createOrder({ lines: [{ productId, total: '24.00' }] });

  expect(await getReport()).toMatchObject({ totalSales: '96.00', itemsSold: 4 });
});

test('follows a quantity and total edited through the order', async () => {
  const order = await wooCommerceClient.get<{ line_items: { id: number }[] }>(`/orders/${orderId}`);
  await wooCommerceClient.post(`/orders/${orderId}`, {
    line_items: [{ id: order.line_items[0]!.id, quantity: 5, total: '120.00' }],
  });

  expect(await getReport()).toMatchObject({
    totalSales: '144.00',
    topProducts: [{ quantity: 6, revenue: '144.00' }],
  });
});

test.each([
  { change: 'cancelled', apply: () => fixtures.setOrderStatus(orderId, 'cancelled') },
  { change: 'fully refunded', apply: () => fixtures.refundOrder(orderId, '48.00') },
  { change: 'trashed', apply: () => wooCommerceClient.delete(`/orders/${orderId}`) },
  { change: 'deleted', apply: () => wooCommerceClient.delete(`/orders/${orderId}?force=true`) },
  { change: 'backdated', apply: () => setCreationDates({ [orderId]: createStoreTime(-20) }) },
  { change: 'made a draft', apply: () => fixtures.setOrderStatus(orderId, 'checkout-draft') },
  {
    change: 'changed to another currency',
    apply: () => wooCommerceClient.post(`/orders/${orderId}`, { currency: 'SEK' }),
  },
])('drops a past order that is $change', async ({ apply }) => {
  await apply();

  expect(await getReport()).toMatchObject({
    totalSales: '24.00',
    orderCount: 1,
    itemsSold: 1,
    excludedStatuses: [],
  });
});

test("reports a partial refund without subtracting the refund's lines", async () => {
  const order = await wooCommerceClient.get<{ line_items: { id: number }[] }>(`/orders/${orderId}`);
  await wooCommerceClient.post(`/orders/${orderId}/refunds`, {
    api_refund: false,
    line_items: [{ id: order.line_items[0]!.id, quantity: 1, refund_total: 24 }],
  });

  expect(await getReport()).toMatchObject({
    totalSales: '72.00',
    itemsSold: 3,
    refundedTotal: '24.00',
  });
});

test.each([
  { change: 'saved', edit: { action: 'update', properties: { quantity: 7 } }, itemsSold: 8 },
  {
    change: 'edited as meta',
    edit: { action: 'updateMeta', key: '_qty', value: 9 },
    itemsSold: 10,
  },
  { change: 'added', edit: { action: 'add', properties: { quantity: 4 } }, itemsSold: 7 },
  { change: 'deleted', edit: { action: 'delete' }, itemsSold: 1 },
  { change: 'removed in bulk', edit: { action: 'removeAll' }, itemsSold: 1 },
])('follows a line item that is $change while its order is unchanged', async input => {
  await editLineItem(input.edit);

  expect((await getReport()).itemsSold).toBe(input.itemsSold);
});

test('follows a line item that moves to an order outside the period', async () => {
  const oldOrderId = await fixtures.createOrder({ total: '1.00', createdAt: createStoreTime(-20) });

  await editLineItem({ action: 'update', properties: { order_id: oldOrderId } });

  expect((await getReport()).itemsSold).toBe(1);
});

test('follows a line item whose product is replaced', async () => {
  const otherProductId = await fixtures.createProduct('Wool Throw');

  await editLineItem({ action: 'update', properties: { product_id: otherProductId } });

  expect((await getReport()).topProducts).toMatchObject([
    { productId: otherProductId, revenue: '48.00' },
    { productId, revenue: '24.00' },
  ]);
});

test('follows a line item that is edited while the plugin is inactive', async () => {
  await setPluginStatus('inactive');
  try {
    await editLineItem({ action: 'updateMeta', key: '_qty', value: 9 });
  } finally {
    await setPluginStatus('active');
  }

  expect((await getReport()).itemsSold).toBe(10);
});

test('sums a fractional quantity', async () => {
  await editLineItem({ action: 'updateMeta', key: '_qty', value: 0.25 });

  expect((await getReport()).itemsSold).toBe(1.25);
});

test("moves the period's start when the time zone changes", async () => {
  const { startsAt } = await getReport();
  const offsetHours = Number(startsAt.slice(19, 22)) - 1;
  const sign = offsetHours < 0 ? '-' : '+';

  await store.updateSettings({
    timeZone: `${sign}${String(Math.abs(offsetHours)).padStart(2, '0')}:00`,
  });

  expect(await getReport()).toMatchObject({ totalSales: '0.00', itemsSold: 0 });
});

test("rounds each line again when the store's decimals change", async () => {
  await editLineItem({ action: 'updateMeta', key: '_line_total', value: '48.1234' });
  expect((await getReport()).topProducts).toMatchObject([{ revenue: '72.12' }]);

  await store.updateSettings({ currency: { code: 'EUR', decimals: 3 } });

  expect((await getReport()).topProducts).toMatchObject([{ revenue: '72.123' }]);
});

test("shows a product's new name", async () => {
  await wooCommerceClient.post(`/products/${productId}`, { name: 'Flax Tote' });

  expect((await getReport()).topProducts).toMatchObject([{ productId, name: 'Flax Tote' }]);
});

test('names a deleted product as its orders do', async () => {
  await wooCommerceClient.delete(`/products/${productId}?force=true`);

  expect((await getReport()).topProducts).toEqual([
    { productId: 0, name: 'Linen Tote', thumbnailUrl: null, quantity: 3, revenue: '72.00' },
  ]);
});
