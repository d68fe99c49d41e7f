import { startFakeServer, type FakeServer } from '..';
import { getOrder, getPickList, listOrders } from '../../../src/features/orders/orders.service';
import { listPayments } from '../../../src/features/payments/payments.service';
import { getProduct, listProducts } from '../../../src/features/products/products.service';
import { getSalesReport } from '../../../src/features/sales/sales.service';
import { getTicket, listTickets } from '../../../src/features/support/support.service';
import { createDemoStores } from '../demo/createDemoStores';
import { DEMO_STORES } from '../demo/demoStores';
import { createSalesTotals } from '../sales/salesTotals';
import { createClient } from './setUpFakeStore';

let server: FakeServer;

beforeAll(async () => {
  server = await startFakeServer({ createStores: createDemoStores });
});
afterAll(() => server.close());
afterEach(() => jest.useRealTimers());

describe.each(['main', 'second', 'awkward'] as const)('the %s store', storeKey => {
  const getClient = () => createClient(server, DEMO_STORES[storeKey]);

  test.each([
    ['order', listOrders, getOrder],
    ['product', listProducts, getProduct],
    ['ticket', listTickets, getTicket],
  ])('serves every %s of the first page in the schema', async (_, listRecords, getRecord) => {
    const { items } = await listRecords(getClient(), {});

    const records = await Promise.all(items.map(({ id }) => getRecord(getClient(), id)));

    expect(records.length).toBeGreaterThan(0);
  });

  test('has items to pick', async () => {
    expect((await getPickList(getClient())).items).not.toHaveLength(0);
  });

  test('has top products', async () => {
    expect((await getSalesReport(getClient(), '90d')).topProducts).not.toHaveLength(0);
  });
});

test.each(['paid', 'pending', 'failed', 'refunded'] as const)(
  'the main store has a %s payment in the last 7 days',
  async status => {
    const page = await listPayments(createClient(server, DEMO_STORES.main), {
      status,
      period: '7d',
    });

    expect(page.items).not.toHaveLength(0);
  },
);

test("the main store has the same sales today at any hour of the machine's clock", () => {
  const totals = ['00:00', '05:30', '14:00', '23:59'].map(time => {
    jest.useFakeTimers({ now: new Date(`2027-03-01T${time}Z`) });
    return createSalesTotals(createDemoStores()[0]!, 'today').totalSales;
  });

  expect(Number(totals[0])).toBeGreaterThan(0);
  expect(new Set(totals).size).toBe(1);
});
