import { Random } from '../../../dev/benchmark/seeder/Random';
import { getSalesReport } from '../../../src/features/sales/sales.service';
import { createOrderBody, setCreationDates } from '../../contract/sales/salesFixtures';
import {
  addMinutes,
  findLatestClockChange,
  formatLocalTime,
  getLocalDate,
} from '../../contract/sales/storeTime';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { wooCommerceClient } from '../../contract/support/wooCommerceClient';
import {
  calculateExpectedReport,
  listOrdersSince,
  type DatedOrder,
} from './calculateExpectedReport';

// The comparison covers every order in the store. Other tests leave orders of deleted products in USD,
// and wc/v3 hides their ids, so the default is another currency. Set USD for a seeded store.
const CURRENCY = process.env.TILLSIDE_STORE_SALES_CURRENCY ?? 'CHF';
const ORDER_COUNT = 60;
const STATUS_WEIGHTS = { completed: 6, processing: 3, 'on-hold': 1, cancelled: 1, pending: 1 };

const store = setUpContractStore();
const { timeZone } = findLatestClockChange();
const random = new Random(1);
let orders: DatedOrder[];

async function createRecords(path: string, count: number, createBody: () => object) {
  const body = { create: Array.from({ length: count }, createBody) };
  const result = await wooCommerceClient.post<{ create: { id: number }[] }>(`${path}/batch`, body);
  return result.create.map(record => record.id);
}

async function createMixedOrders() {
  const productIds = await createRecords('/products', 8, () => ({ name: 'Linen Tote' }));
  const orderIds = await createRecords('/orders', ORDER_COUNT, () =>
    createOrderBody({
      status: random.pickWeightedKey(STATUS_WEIGHTS),
      currency: random.getBoolean(0.1) ? 'NOK' : CURRENCY,
      shippingTotal: '6.95',
      // Tax-inclusive stores keep line totals with more decimals than the currency has.
      lines: Array.from({ length: random.getInteger(1, 3) }, () => ({
        productId: random.pickValue(productIds),
        quantity: random.getInteger(1, 3),
        total: (random.getInteger(50_000, 900_000) / 10_000).toFixed(4),
      })),
    }),
  );
  for (const orderId of orderIds.filter(() => random.getBoolean(0.15))) {
    await wooCommerceClient.post(`/orders/${orderId}/refunds`, {
      amount: '4.35',
      api_refund: false,
    });
  }
  const createPastDate = () => addMinutes(new Date(), -(random.getFraction() ** 3) * 185 * 24 * 60);
  await setCreationDates(Object.fromEntries(orderIds.map(id => [id, createPastDate()])));
}

beforeAll(async () => {
  await store.updateSettings({ timeZone, currency: { code: CURRENCY, decimals: 2 } });
  await createMixedOrders();
  orders = await listOrdersSince(getLocalDate(timeZone, -182), timeZone);
}, 600_000);

test.each([
  { period: 'today', dayCount: 1 },
  { period: '7d', dayCount: 7 },
  { period: '30d', dayCount: 30 },
  { period: '90d', dayCount: 90 },
] as const)('equals the totals of wc/v3/orders for $period', async ({ period, dayCount }) => {
  const now = formatLocalTime(Date.now(), timeZone);

  const report = await getSalesReport(store.client, period);

  expect(report).toMatchObject(
    calculateExpectedReport(orders, { now, dayCount, currency: CURRENCY }),
  );
});
