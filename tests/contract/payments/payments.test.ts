import type { Period } from '../../../src/core/api/common.schema';
import { getOrder, updateOrderStatus } from '../../../src/features/orders/orders.service';
import {
  paymentStatusSchema,
  type PaymentStatus,
} from '../../../src/features/payments/payments.schema';
import { getPayment, listPayments } from '../../../src/features/payments/payments.service';
import { getDashboard } from '../../../src/features/sales/sales.service';
import { collectPages, getTimeAgo } from '../orders/collectPages';
import { CASH_ON_DELIVERY, setUpOrderFixtures } from '../orders/orderFixtures';
import { setUpContractStore } from '../support/ContractStore';
import { CUSTOM_ORDER_STATUS } from '../support/contractTarget';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

/** Returns those of `orderIds` that the list holds, in its order. */
async function listOrderIds(
  orderIds: number[],
  query: { status?: PaymentStatus; period?: Period },
  since = getTimeAgo({ minutes: 5 }),
) {
  const payments = await collectPages(
    cursor => listPayments(store.client, { ...query, cursor }),
    since,
  );
  return payments.map(payment => payment.orderId).filter(id => orderIds.includes(id));
}

function getDashboardOfToday() {
  return getDashboard(store.client, { period: 'today', lowStockThreshold: 5 });
}

describe('fields', () => {
  test('describes the payment of an order', async () => {
    const orderId = await fixtures.createOrder({
      number: 'FF-0057',
      currency: 'SEK',
      transactionId: 'ch_3Nq8',
      createdAt: new Date('2026-03-04T05:06:07Z'),
    });
    await store.updateSettings({ timeZone: 'Asia/Tokyo' });

    expect(await getPayment(store.client, String(orderId))).toEqual({
      id: String(orderId),
      orderId,
      orderNumber: 'FF-0057',
      transactionId: 'ch_3Nq8',
      amount: '50.00',
      refundedTotal: '0.00',
      currency: 'SEK',
      method: 'Card',
      methodId: 'stripe',
      status: 'paid',
      createdAt: '2026-03-04T14:06:07+09:00',
      customerName: 'Mara Quill',
      customerEmail: 'mara@example.com',
    });
  });

  test('reports absent values as null', async () => {
    const id = await fixtures.createOrder({ customer: null, paymentMethod: null });

    expect(await getPayment(store.client, String(id))).toMatchObject({
      transactionId: null,
      method: null,
      methodId: null,
      customerName: '',
      customerEmail: null,
    });
  });

  test('shows a partial refund on a paid payment', async () => {
    const id = await fixtures.createOrder();
    await fixtures.refundOrder(id, { amount: '10.00' });

    expect(await getPayment(store.client, String(id))).toMatchObject({
      status: 'paid',
      amount: '50.00',
      refundedTotal: '10.00',
    });
  });
});

describe('status', () => {
  async function createOrderThen(status: string, nextStatus: string) {
    const id = await fixtures.createOrder({ status });
    await fixtures.setOrderStatus(id, nextStatus);
    return id;
  }

  async function createFullyRefundedCompletedOrder() {
    const id = await fixtures.createOrder();
    await fixtures.refundOrder(id, { amount: '19.90' });
    await fixtures.refundOrder(id, { amount: '30.10' });
    await fixtures.setOrderStatus(id, 'completed');
    return id;
  }

  function createCashOrder(status: string) {
    return fixtures.createOrder({ status, paymentMethod: CASH_ON_DELIVERY });
  }

  /** Returns what each route says about the order's payment. */
  async function readPaymentStatus(id: number) {
    const filters = [];
    for (const status of [undefined, ...paymentStatusSchema.options]) {
      if ((await listOrderIds([id], { status })).length > 0) filters.push(status ?? 'all');
    }
    const { paymentId, paymentStatus } = await getOrder(store.client, id);
    const detail = await getPayment(store.client, String(id)).then(
      payment => payment.status,
      error => error.kind,
    );
    return { filters, paymentId, paymentStatus, detail };
  }

  beforeAll(() => store.updateSettings({ hasCustomOrderStatus: true }));

  test.each([
    ['paid', 'a processing order', () => fixtures.createOrder()],
    ['paid', 'completed cash on delivery', () => createCashOrder('completed')],
    ['paid', 'a paid order put on hold', () => createOrderThen('completed', 'on-hold')],
    ['paid', 'a paid order that was cancelled', () => createOrderThen('completed', 'cancelled')],
    ['pending', 'a pending order', () => fixtures.createOrder({ status: 'pending' })],
    ['pending', 'an order on hold', () => fixtures.createOrder({ status: 'on-hold' })],
    ['pending', 'processing cash on delivery', () => createCashOrder('processing')],
    ['pending', "the store's own status", () => createCashOrder(CUSTOM_ORDER_STATUS.slug)],
    ['failed', 'a failed order', () => createOrderThen('completed', 'failed')],
    ['refunded', 'a refunded order', () => createOrderThen('completed', 'refunded')],
    ['refunded', 'a completed order refunded in two parts', createFullyRefundedCompletedOrder],
  ])('every route reports %s for %s', async (status, _description, createOrder) => {
    const { pendingPaymentCount } = await getDashboardOfToday();

    const id = await createOrder();

    expect(await readPaymentStatus(id)).toEqual({
      filters: ['all', status],
      paymentId: String(id),
      paymentStatus: status,
      detail: status,
    });
    expect(await getDashboardOfToday()).toMatchObject({
      pendingPaymentCount: pendingPaymentCount + (status === 'pending' ? 1 : 0),
    });
  });

  test.each([
    ['a free order', { status: 'pending', fees: [] }],
    ['an unpaid cancelled order', { status: 'cancelled' }],
  ])('no route reports a payment for %s', async (_description, order) => {
    const { pendingPaymentCount } = await getDashboardOfToday();

    const id = await fixtures.createOrder(order);

    expect(await readPaymentStatus(id)).toEqual({
      filters: [],
      paymentId: null,
      paymentStatus: null,
      detail: 'notFound',
    });
    expect(await getDashboardOfToday()).toMatchObject({ pendingPaymentCount });
  });

  test('keeps cash on delivery pending when the app sets its order to processing', async () => {
    const id = await createCashOrder('on-hold');

    const order = await updateOrderStatus(store.client, id, {
      status: 'processing',
      expectedStatus: 'on-hold',
    });

    expect(order.paymentStatus).toBe('pending');
  });

  test('refuses an unknown status', async () => {
    await expect(
      listPayments(store.client, { status: 'completed' as PaymentStatus }),
    ).rejects.toMatchObject({ details: { fieldErrors: { status: expect.any(String) } } });
  });
});

describe('list', () => {
  test.each(['today', '7d'] as const)("starts %s at the store's midnight", async period => {
    await store.updateSettings({ timeZone: 'Pacific/Auckland' });
    const { sales } = await getDashboard(store.client, { period, lowStockThreshold: 5 });
    const startsAt = new Date(sales.startsAt);
    const justBefore = new Date(startsAt.getTime() - 1000);
    const ids = await fixtures.createOrders(
      [startsAt, justBefore].map(createdAt => ({ status: 'failed', createdAt })),
    );

    expect(await listOrderIds(ids, { status: 'failed', period }, justBefore)).toEqual([ids[0]]);
  });

  test('covers all time without a period, newest first', async () => {
    const dates = [1, 2, 8, 30, 100, 400, 4000].map(days => getTimeAgo({ days }));
    const ids = await fixtures.createOrders(
      dates.map(createdAt => ({ status: 'failed', createdAt })),
    );

    expect(await listOrderIds(ids, { status: 'failed' }, dates.at(-1))).toEqual(ids);
  });

  test('lists each of 45 payments of one second once, newest first', async () => {
    const createdAt = getTimeAgo({ minutes: 1 });
    const ids = await fixtures.createOrders(Array(45).fill({ status: 'pending', createdAt }));

    expect(await listOrderIds(ids, { status: 'pending' })).toEqual([...ids].reverse());
  });
});
