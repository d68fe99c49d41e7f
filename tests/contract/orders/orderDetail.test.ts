import { getOrder, listOrders } from '../../../src/features/orders/orders.service';
import { setUpContractStore } from '../support/ContractStore';
import { CUSTOM_ORDER_STATUS } from '../support/contractTarget';
import { ADDRESS, createUniqueWord, setUpOrderFixtures, type OrderFixture } from './orderFixtures';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

async function createAndGetOrder(order: Partial<OrderFixture>) {
  return getOrder(store.client, await fixtures.createOrder(order));
}

function createTote(price = '15.00') {
  return fixtures.createProduct({ name: 'Linen Tote', price });
}

describe('header and customer', () => {
  test('repeats the row of the list', async () => {
    const order = await createAndGetOrder({ number: 'FF-0057' });

    const { items } = await listOrders(store.client, { search: 'FF-0057' });

    expect(order).toMatchObject(items[0]!);
  });

  test("labels the store's own status", async () => {
    await store.updateSettings({ hasCustomOrderStatus: true });

    const order = await createAndGetOrder({ status: CUSTOM_ORDER_STATUS.slug });

    expect(order.statusLabel).toBe('Ready to collect');
  });

  test('has the contact details of a guest', async () => {
    const { customer } = await createAndGetOrder({});

    expect(customer).toEqual({
      id: null,
      name: 'Mara Quill',
      email: 'mara@example.com',
      phone: null,
    });
  });

  test("formats the address for the customer's country", async () => {
    const { shipping } = await createAndGetOrder({});

    expect(shipping).toEqual({
      ...ADDRESS,
      name: 'Mara Quill',
      company: null,
      line2: null,
      formattedLines: ['Mara Quill', '418 Alder Street', 'Portland, OR 97204'],
    });
  });

  test('reports absent values as null', async () => {
    expect(await createAndGetOrder({ customer: null, paymentMethod: null })).toMatchObject({
      customer: { name: '', email: null },
      billing: null,
      shipping: null,
      shippingMethod: null,
      customerNote: null,
      paymentMethod: null,
      transactionId: null,
      tracking: null,
    });
  });

  test("has the customer's note as typed", async () => {
    const customerNote = "Ring twice & wait.\nIt's the blue door 🧸";

    expect(await createAndGetOrder({ customerNote })).toMatchObject({ customerNote });
  });

  test('links to the order in wp-admin', async () => {
    const { id, adminUrl } = await createAndGetOrder({});

    expect(adminUrl).toMatch(new RegExp(`/wp-admin/.*[?&](id|post)=${id}\\b`));
  });
});

describe('line items', () => {
  test('describes a line', async () => {
    const sku = createUniqueWord();
    const mill = await fixtures.createProduct({ name: 'Salt & Pepper Mill', price: '12.50', sku });

    const { lineItems } = await createAndGetOrder({ lineItems: [{ ...mill, quantity: 3 }] });

    expect(lineItems).toEqual([
      {
        id: expect.any(Number),
        productId: mill.productId,
        variationId: null,
        name: 'Salt & Pepper Mill',
        sku,
        thumbnailUrl: null,
        attributes: [],
        quantity: 3,
        refundedQuantity: 0,
        unitPrice: '12.50',
        total: '37.50',
      },
    ]);
  });

  test('has the labelled options of a line and no internal meta', async () => {
    const options = [
      { label: 'Size', value: 'M' },
      { label: 'Colour', value: 'Navy' },
    ];
    const monogram = { label: 'Monogram', value: 'M & Q' };
    const [shirt] = await fixtures.createVariations({ name: 'Linen Shirt', price: '60' }, [
      options,
    ]);

    const { lineItems } = await createAndGetOrder({
      lineItems: [
        { ...shirt!, quantity: 1, meta: [monogram, { label: '_reduced_stock', value: '1' }] },
      ],
    });

    expect(lineItems).toMatchObject([
      { ...shirt, name: 'Linen Shirt', attributes: [...options, monogram] },
    ]);
  });

  test('keeps the line of a deleted product', async () => {
    const tote = await createTote();
    const id = await fixtures.createOrder({ lineItems: [{ ...tote, quantity: 1 }] });
    await fixtures.deleteProduct(tote.productId);

    const { lineItems } = await getOrder(store.client, id);

    expect(lineItems).toMatchObject([{ productId: 0, name: 'Linen Tote', total: '15.00' }]);
  });
});

describe('totals', () => {
  test('has rows for items, a fee and shipping that add up to the total', async () => {
    const order = await createAndGetOrder({
      lineItems: [{ ...(await createTote()), quantity: 2 }],
      fees: [{ name: 'Gift wrap', total: '3.00' }],
      shipping: { method: 'Standard', total: '5.00' },
    });

    expect(order).toMatchObject({
      subtotal: '30.00',
      fees: [{ name: 'Gift wrap', total: '3.00' }],
      shippingMethod: 'Standard',
      shippingTotal: '5.00',
      discountTotal: '0.00',
      taxTotal: '0.00',
      roundingAdjustment: '0.00',
      total: '38.00',
    });
  });

  test('opens an order that has only a fee', async () => {
    const order = await createAndGetOrder({ fees: [{ name: 'Repair', total: '12.00' }] });

    expect(order).toMatchObject({ lineItems: [], itemCount: 0, subtotal: '0.00', total: '12.00' });
  });

  test('subtracts a negative fee', async () => {
    const order = await createAndGetOrder({
      lineItems: [{ ...(await createTote()), quantity: 2 }],
      fees: [{ name: 'Goodwill', total: '-4.00' }],
    });

    expect(order).toMatchObject({ roundingAdjustment: '0.00', total: '26.00' });
  });

  test.each([
    ['KWD', 3, '3.125', '6.250'],
    ['JPY', 0, '1500', '3000'],
  ])('has amounts in %s with %i decimals', async (code, decimals, unitPrice, total) => {
    await store.updateSettings({ currency: { code, decimals } });

    const order = await createAndGetOrder({
      lineItems: [{ ...(await createTote(unitPrice)), quantity: 2 }],
    });

    expect(order).toMatchObject({ lineItems: [{ unitPrice, total }], total });
  });

  test('shows partial refunds without changing the total', async () => {
    const id = await fixtures.createOrder({
      lineItems: [{ ...(await createTote()), quantity: 3 }],
    });
    await fixtures.refundOrder(id, { amount: '15.00', quantity: 1 });
    await fixtures.refundOrder(id, { amount: '15.00', quantity: 1 });

    expect(await getOrder(store.client, id)).toMatchObject({
      lineItems: [{ quantity: 3, refundedQuantity: 2 }],
      refundedTotal: '30.00',
      total: '45.00',
    });
  });
});

describe('missing orders', () => {
  test('does not find a trashed order', async () => {
    const id = await fixtures.createOrder();
    await fixtures.trashOrder(id);

    await expect(getOrder(store.client, id)).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('does not find an order by the id of a product', async () => {
    const { productId } = await createTote();

    await expect(getOrder(store.client, productId)).rejects.toMatchObject({ kind: 'notFound' });
  });
});
