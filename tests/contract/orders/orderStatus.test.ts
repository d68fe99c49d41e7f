import type { OrderStatusChange, Tracking } from '../../../src/features/orders/orders.schema';
import {
  getOrder,
  listOrderNotes,
  listOrders,
  updateOrderStatus,
} from '../../../src/features/orders/orders.service';
import { getProduct } from '../../../src/features/products/products.service';
import { getDashboard } from '../../../src/features/sales/sales.service';
import { setUpContractStore } from '../support/ContractStore';
import { setUpOrderFixtures } from './orderFixtures';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

const COMPLETE = { status: 'completed', expectedStatus: 'processing' } as const;
const CANCEL = { status: 'cancelled', expectedStatus: 'processing' } as const;
const TRACKING = {
  carrier: 'Royal Mail',
  number: 'RM123456785GB',
  url: 'https://carrier.example/track?id=RM123456785GB&lang=en',
};

function changeStatus(orderId: number, change: OrderStatusChange) {
  return updateOrderStatus(store.client, orderId, change);
}

async function listNoteBodies(orderId: number, text: string) {
  const { items } = await listOrderNotes(store.client, orderId, {});
  return items.map(note => note.body).filter(body => body.includes(text));
}

describe('changes', () => {
  test.each(['processing', 'completed', 'on-hold', 'cancelled'] as const)(
    'changes a pending order to %s',
    async status => {
      const id = await fixtures.createOrder({ status: 'pending' });

      const order = await changeStatus(id, { status, expectedStatus: 'pending' });

      expect(order.status).toBe(status);
      expect(await getOrder(store.client, id)).toEqual(order);
    },
  );

  test('records the change in a note', async () => {
    const id = await fixtures.createOrder();

    await changeStatus(id, COMPLETE);

    expect(await listNoteBodies(id, 'from Processing to Completed')).toHaveLength(1);
  });

  test('emails the customer once when a completion is retried', async () => {
    const id = await fixtures.createOrder();
    await store.clearMail();

    await changeStatus(id, COMPLETE);
    await changeStatus(id, COMPLETE);

    expect(await store.listMail()).toMatchObject([{ to: 'mara@example.com' }]);
  });

  test('accepts a retried cancellation although the order is now locked', async () => {
    const id = await fixtures.createOrder();
    await changeStatus(id, CANCEL);

    expect(await changeStatus(id, CANCEL)).toMatchObject({ status: 'cancelled' });
  });
});

describe('cancelling an order of 3 totes', () => {
  async function createToteOrder() {
    const tote = await fixtures.createProduct({ name: 'Tote', price: '24.00', stockQuantity: 10 });
    return { ...tote, id: await fixtures.createOrder({ lineItems: [{ ...tote, quantity: 3 }] }) };
  }

  function getTodayDashboard() {
    return getDashboard(store.client, { period: 'today', lowStockThreshold: 5 });
  }

  test('removes it from the Processing filter', async () => {
    const { id } = await createToteOrder();

    await changeStatus(id, CANCEL);

    const { items } = await listOrders(store.client, { status: 'processing', search: `#${id}` });
    expect(items).toEqual([]);
  });

  test('raises the stock by 3', async () => {
    const { id, productId } = await createToteOrder();
    expect(await getProduct(store.client, productId)).toMatchObject({ stockQuantity: 7 });

    await changeStatus(id, CANCEL);

    expect(await getProduct(store.client, productId)).toMatchObject({ stockQuantity: 10 });
  });

  test('lowers the revenue and the processing count', async () => {
    const { id } = await createToteOrder();
    const before = await getTodayDashboard();

    await changeStatus(id, CANCEL);

    const after = await getTodayDashboard();
    expect(Number(before.sales.totalSales) - Number(after.sales.totalSales)).toBeCloseTo(72);
    expect(before.processingOrderCount - after.processingOrderCount).toBe(1);
  });
});

describe('refusals', () => {
  test.each(['cancelled', 'refunded'])(
    'refuses an order that was %s in wp-admin, and returns it',
    async status => {
      const id = await fixtures.createOrder();
      await fixtures.setOrderStatus(id, status);
      const order = await getOrder(store.client, id);

      await expect(changeStatus(id, COMPLETE)).rejects.toMatchObject({
        kind: 'orderLocked',
        details: { currentRecord: order },
      });
      expect(await getOrder(store.client, id)).toMatchObject({ status });
    },
  );

  test('refuses an outdated expectedStatus and saves nothing', async () => {
    const id = await fixtures.createOrder({ status: 'on-hold' });
    const order = await getOrder(store.client, id);

    await expect(changeStatus(id, { ...COMPLETE, tracking: TRACKING })).rejects.toMatchObject({
      kind: 'conflict',
      details: { currentRecord: order },
    });
    expect(await getOrder(store.client, id)).toEqual(order);
  });

  test.each(['refunded', 'pending', 'wc-completed', ''])(
    'refuses the status "%s"',
    async status => {
      const id = await fixtures.createOrder();

      await expect(
        changeStatus(id, { ...COMPLETE, status } as OrderStatusChange),
      ).rejects.toMatchObject({ details: { fieldErrors: { status: expect.any(String) } } });
    },
  );

  test('does not restore a trashed order', async () => {
    const id = await fixtures.createOrder();
    await fixtures.trashOrder(id);

    await expect(changeStatus(id, COMPLETE)).rejects.toMatchObject({ kind: 'notFound' });
  });
});

describe('tracking', () => {
  async function completeWithTracking(tracking: Tracking) {
    const id = await fixtures.createOrder();
    await store.clearMail();
    return changeStatus(id, { ...COMPLETE, tracking });
  }

  test.each([
    ['every value', TRACKING],
    ['only a number', { carrier: '', number: '1Z999', url: null }],
    ['only a link', { carrier: '', number: '', url: 'HTTP://carrier.example/a%20b' }],
    ['markup characters', { carrier: "D'Arcy & <Sons>", number: 'A\\1 "2"', url: null }],
  ])('saves %s', async (_description, tracking) => {
    const { id } = await completeWithTracking(tracking);

    expect(await getOrder(store.client, id)).toMatchObject({ tracking });
  });

  test('trims pasted values', async () => {
    const order = await completeWithTracking({
      carrier: ` ${TRACKING.carrier} `,
      number: `${TRACKING.number}\n`,
      url: ` ${TRACKING.url}\n`,
    });

    expect(order.tracking).toEqual(TRACKING);
  });

  test('treats blank values as no tracking', async () => {
    const order = await completeWithTracking({ carrier: ' ', number: '', url: '' });

    expect(order.tracking).toBeNull();
  });

  test('puts the number in the one Completed email', async () => {
    await completeWithTracking(TRACKING);

    expect(await store.listMail()).toMatchObject([
      { body: expect.stringContaining(TRACKING.number) },
    ]);
  });

  test('adds one note when the change is retried', async () => {
    const { id } = await completeWithTracking(TRACKING);

    await changeStatus(id, { ...COMPLETE, tracking: TRACKING });

    expect(await listNoteBodies(id, TRACKING.number)).toEqual([
      `Carrier: Royal Mail\nTracking number: RM123456785GB\nTracking link: ${TRACKING.url}`,
    ]);
  });

  test('corrects the number of a completed order without another email', async () => {
    const { id } = await completeWithTracking(TRACKING);
    const tracking = { carrier: 'UPS', number: '1Z999', url: null };

    expect(await changeStatus(id, { ...COMPLETE, tracking })).toMatchObject({ tracking });
    expect(await store.listMail()).toHaveLength(1);
  });

  test('refuses new tracking on a cancelled order', async () => {
    const id = await fixtures.createOrder({ status: 'cancelled' });

    await expect(changeStatus(id, { ...CANCEL, tracking: TRACKING })).rejects.toMatchObject({
      kind: 'orderLocked',
    });
  });

  test.each([
    ['a link without a scheme', { url: 'carrier.example/track' }],
    ['a link of another scheme', { url: 'ftp://carrier.example/track' }],
    ['a link without a host', { url: 'https://' }],
    ['a number of 101 characters', { number: '1'.repeat(101) }],
  ])('refuses %s and keeps the status', async (_description, values) => {
    const id = await fixtures.createOrder();

    await expect(
      changeStatus(id, { ...COMPLETE, tracking: { ...TRACKING, ...values } }),
    ).rejects.toMatchObject({ details: { fieldErrors: { tracking: expect.any(String) } } });
    expect(await getOrder(store.client, id)).toMatchObject({ status: 'processing' });
  });
});
