import { listOrders } from '../../../src/features/orders/orders.service';
import { setUpContractStore } from '../support/ContractStore';
import { CUSTOM_ORDER_STATUS } from '../support/contractTarget';
import { collectPages, getTimeAgo } from './collectPages';
import { createUniqueWord, CUSTOMER, setUpOrderFixtures } from './orderFixtures';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

/** Returns those of `orderIds` that the list holds, in its order. */
async function listRecentOrders(orderIds: number[], status?: string) {
  const orders = await collectPages(
    cursor => listOrders(store.client, { status, cursor }),
    getTimeAgo({ minutes: 5 }),
  );
  return orders.filter(order => orderIds.includes(order.id));
}

function getIds(records: { id: number }[]) {
  return records.map(record => record.id);
}

describe('rows', () => {
  test('summarizes an order', async () => {
    const tote = await fixtures.createProduct({ name: 'Linen Tote', price: '24.00' });
    const mug = await fixtures.createProduct({ name: 'Stoneware Mug', price: '9.50' });
    const id = await fixtures.createOrder({
      lineItems: [
        { ...tote, quantity: 2 },
        { ...mug, quantity: 1 },
      ],
    });

    expect(await listRecentOrders([id])).toEqual([
      {
        id,
        number: String(id),
        status: 'processing',
        statusLabel: 'Processing',
        createdAt: expect.any(String),
        customerName: 'Mara Quill',
        itemCount: 3,
        total: '57.50',
        currency: 'USD',
      },
    ]);
  });

  test('gives a guest without a name an empty name', async () => {
    const id = await fixtures.createOrder({ customer: null });

    expect(await listRecentOrders([id])).toMatchObject([{ customerName: '' }]);
  });

  test('shows the number that a numbering plugin assigned', async () => {
    const id = await fixtures.createOrder({ number: 'FF-0057' });

    expect(await listRecentOrders([id])).toMatchObject([{ number: 'FF-0057' }]);
  });

  test('shows an order in another currency with its own code', async () => {
    await store.updateSettings({ currency: { code: 'EUR', decimals: 2 } });
    const id = await fixtures.createOrder({
      currency: 'SEK',
      fees: [{ name: 'Commission', total: '450.00' }],
    });

    expect(await listRecentOrders([id])).toMatchObject([{ total: '450.00', currency: 'SEK' }]);
  });

  test.each([
    ['Pacific/Auckland', '2027-01-09T11:30:00Z', '2027-01-10T00:30:00+13:00'],
    ['+05:30', '2027-01-09T11:30:00Z', '2027-01-09T17:00:00+05:30'],
    ['America/New_York', '2026-11-01T05:30:00Z', '2026-11-01T01:30:00-04:00'],
    ['America/New_York', '2026-11-01T06:30:00Z', '2026-11-01T01:30:00-05:00'],
  ])('in the time zone %s, dates an order of %s as %s', async (timeZone, instant, createdAt) => {
    await store.updateSettings({ timeZone });
    const id = await fixtures.createOrder({ createdAt: new Date(instant) });

    const { items } = await listOrders(store.client, { search: `#${id}` });

    expect(items).toMatchObject([{ createdAt }]);
  });

  test('omits a trashed order', async () => {
    const ids = await fixtures.createOrders([{}, {}]);
    await fixtures.trashOrder(ids[0]!);

    expect(getIds(await listRecentOrders(ids))).toEqual([ids[1]]);
  });
});

describe('status filter', () => {
  test('lists only the orders with that status', async () => {
    const ids = await fixtures.createOrders([{ status: 'on-hold' }, { status: 'pending' }]);

    expect(getIds(await listRecentOrders(ids, 'on-hold'))).toEqual([ids[0]]);
  });

  test("lists the store's own status with its label", async () => {
    await store.updateSettings({ hasCustomOrderStatus: true });
    const ids = await fixtures.createOrders([{ status: CUSTOM_ORDER_STATUS.slug }, {}]);

    expect(await listRecentOrders(ids, CUSTOM_ORDER_STATUS.slug)).toMatchObject([
      { id: ids[0], status: 'awaiting-pickup', statusLabel: 'Ready to collect' },
    ]);
  });

  test.each(['shipped', 'trash', 'checkout-draft'])('refuses the status %s', async status => {
    await expect(listOrders(store.client, { status })).rejects.toMatchObject({
      kind: 'validation',
      details: { fieldErrors: { status: expect.any(String) } },
    });
  });
});

describe('pages', () => {
  async function createOrdersInOneSecond(orderCount: number) {
    const search = createUniqueWord();
    const order = {
      status: 'pending',
      customer: { ...CUSTOMER, lastName: search },
      createdAt: getTimeAgo({ minutes: 1 }),
    };
    return { search, order, ids: await fixtures.createOrders(Array(orderCount).fill(order)) };
  }

  test('sorts by creation time, not by id', async () => {
    const ids = await fixtures.createOrders(
      [2, 1, 3].map(minutes => ({ createdAt: getTimeAgo({ minutes }) })),
    );

    expect(getIds(await listRecentOrders(ids))).toEqual([ids[1], ids[0], ids[2]]);
  });

  test('has no cursor after exactly one page', async () => {
    const { search } = await createOrdersInOneSecond(20);

    const page = await listOrders(store.client, { search });

    expect(page.items).toHaveLength(20);
    expect(page.nextCursor).toBeNull();
  });

  test('lists each of 45 orders of one second once, although one arrives between pages', async () => {
    const { search, order, ids } = await createOrdersInOneSecond(45);
    const firstPage = await listOrders(store.client, { search });
    await fixtures.createOrder({ ...order, createdAt: new Date() });

    const laterOrders = await collectPages(cursor =>
      listOrders(store.client, { search, cursor: cursor ?? firstPage.nextCursor }),
    );

    expect(getIds([...firstPage.items, ...laterOrders])).toEqual(ids.reverse());
  });

  test('refuses a cursor that the store did not issue', async () => {
    await expect(listOrders(store.client, { cursor: 'page-2' })).rejects.toMatchObject({
      kind: 'validation',
    });
  });
});
