import { getOrder, getPickList, listOrders } from '../../../src/features/orders/orders.service';
import { getPayment } from '../../../src/features/payments/payments.service';
import { createUniqueWord, setUpOrderFixtures } from '../../contract/orders/orderFixtures';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { wooCommerceClient } from '../../contract/support/wooCommerceClient';
import { setOptions } from '../support/testStore';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

describe('rows that are not orders', () => {
  async function createRefund() {
    const orderId = await fixtures.createOrder();
    const body = { amount: '10.00', api_refund: false };
    return (await wooCommerceClient.post(`/orders/${orderId}/refunds`, body)).id;
  }

  test.each([
    ['a refund', createRefund],
    ['a checkout draft', () => fixtures.createOrder({ status: 'checkout-draft' })],
  ])('%s is neither listed nor opened', async (_description, createRow) => {
    const id = await createRow();

    const { items } = await listOrders(store.client, {});

    expect(items.map(order => order.id)).not.toContain(id);
    await expect(getOrder(store.client, id)).rejects.toMatchObject({ kind: 'notFound' });
    await expect(getPayment(store.client, String(id))).rejects.toMatchObject({ kind: 'notFound' });
  });
});

test('an order without a billing name is shown and found by its shipping name', async () => {
  const lastName = createUniqueWord();
  const id = await fixtures.createOrder({ customer: null });
  await wooCommerceClient.post(`/orders/${id}`, {
    shipping: { first_name: 'Otto', last_name: lastName },
  });

  const { items } = await listOrders(store.client, { search: `otto ${lastName}` });

  expect(items).toMatchObject([{ id, customerName: `Otto ${lastName}` }]);
});

describe('a tax-inclusive store', () => {
  const couponCode = createUniqueWord();
  let previousOptions: Record<string, unknown>;
  let taxRateId: number;

  beforeAll(async () => {
    previousOptions = await setOptions({
      woocommerce_calc_taxes: 'yes',
      woocommerce_prices_include_tax: 'yes',
    });
    taxRateId = (await wooCommerceClient.post('/taxes', { name: 'VAT', rate: '20' })).id;
    await wooCommerceClient.post('/coupons', {
      code: couponCode,
      discount_type: 'percent',
      amount: '15',
    });
  });

  afterAll(async () => {
    await wooCommerceClient.delete(`/taxes/${taxRateId}?force=true`);
    await setOptions(previousOptions);
  });

  test("the rows of one item at 9.99 with 15% off add up to WooCommerce's 8.49", async () => {
    const soap = await fixtures.createProduct({ name: 'Olive Soap', price: '9.99' });
    const id = await fixtures.createOrder({
      status: 'pending',
      lineItems: [{ ...soap, quantity: 1 }],
    });
    await wooCommerceClient.post(`/orders/${id}`, { coupon_lines: [{ code: couponCode }] });

    const order = await getOrder(store.client, id);

    const rowSum =
      Number(order.subtotal) -
      Number(order.discountTotal) +
      Number(order.taxTotal) +
      Number(order.roundingAdjustment);
    expect(order).toMatchObject({ total: '8.49', subtotal: '8.33', couponCodes: [couponCode] });
    expect(Math.abs(Number(order.roundingAdjustment))).toBeLessThanOrEqual(0.01);
    expect(rowSum.toFixed(2)).toBe('8.49');
  });
});

describe('pick list', () => {
  interface RestLineItem {
    product_id: number;
    variation_id: number;
    quantity: number;
  }
  interface RestOrder {
    id: number;
    line_items: RestLineItem[];
    refunds: unknown[];
  }

  async function createMixedOrders() {
    const products = [
      await fixtures.createProduct({ name: 'Tote', price: '10.00' }),
      await fixtures.createProduct({ name: 'Class', price: '10.00', isVirtual: true }),
      ...(await fixtures.createVariations(
        { name: 'Shirt', price: '10.00' },
        ['S', 'M', 'L'].map(value => [{ label: 'Size', value }]),
      )),
    ];
    const ids = await fixtures.createOrders(
      Array.from({ length: 24 }, (_, index) => ({
        status: index % 4 === 3 ? 'on-hold' : 'processing',
        lineItems: [index, index * 3 + 1].map(seed => ({
          ...products[seed % products.length]!,
          quantity: (seed % 3) + 1,
        })),
      })),
    );
    for (const id of ids.slice(0, 6)) {
      await fixtures.refundOrder(id, { amount: '10.00', quantity: 1 });
    }
  }

  async function listLinesFromRestApi() {
    const lines = [];
    for (const page of [1, 2]) {
      const path = `/orders?status=processing&orderby=date&order=asc&per_page=100&page=${page}`;
      for (const order of await wooCommerceClient.get<RestOrder[]>(path)) {
        const refunds = order.refunds.length
          ? await wooCommerceClient.get<RestOrder[]>(`/orders/${order.id}/refunds`)
          : [];
        // The lines of a refund have negative quantities.
        lines.push(...[order, ...refunds].flatMap(record => record.line_items));
      }
    }
    return lines;
  }

  function sumQuantitiesById(entries: [id: number, quantity: number][]) {
    const sums = new Map<number, number>();
    for (const [id, quantity] of entries) sums.set(id, (sums.get(id) ?? 0) + quantity);
    return new Map([...sums].filter(([, quantity]) => quantity > 0));
  }

  test('equals a sum computed from wc/v3/orders', async () => {
    await createMixedOrders();
    const lines = await listLinesFromRestApi();
    const expectedSums = sumQuantitiesById(
      lines.map(line => [line.variation_id || line.product_id, line.quantity]),
    );
    for (const id of [...expectedSums.keys()].filter(Boolean)) {
      const product = await wooCommerceClient.get<{ virtual: boolean }>(`/products/${id}`);
      if (product.virtual) expectedSums.delete(id);
    }

    const { items } = await getPickList(store.client);

    expect(expectedSums.size).toBeGreaterThanOrEqual(4);
    expect(
      sumQuantitiesById(items.map(item => [item.variationId ?? item.productId, item.quantity])),
    ).toEqual(expectedSums);
  });
});
