import { getPickList } from '../../../src/features/orders/orders.service';
import { setUpContractStore } from '../support/ContractStore';
import {
  createUniqueWord,
  setUpOrderFixtures,
  type LineItemFixture,
  type ProductFixture,
} from './orderFixtures';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

/** Older than any other test's orders, so these orders are among the oldest 200. */
const OLD_DATE = new Date('2001-01-01T00:00:00Z');
const BULK_FIXTURE_TIMEOUT_MS = 600_000;
const NAME_SUFFIX = ` ${createUniqueWord()}`;

function createProduct(name: string, fields: Partial<ProductFixture> = {}) {
  return fixtures.createProduct({ name: name + NAME_SUFFIX, price: '10.00', ...fields });
}

function createOrder(lineItems: LineItemFixture[], status = 'processing') {
  return fixtures.createOrder({ status, lineItems, createdAt: OLD_DATE });
}

async function listOwnItems() {
  const { items } = await getPickList(store.client);
  return items
    .filter(item => item.name.endsWith(NAME_SUFFIX))
    .map(item => ({ ...item, name: item.name.replace(NAME_SUFFIX, '') }));
}

test('sums a product over its orders, and lists them oldest first', async () => {
  const sku = createUniqueWord();
  const tote = await createProduct('Tote', { sku });
  const firstId = await createOrder([{ ...tote, quantity: 2 }]);
  const secondId = await createOrder([{ ...tote, quantity: 5 }]);

  expect(await listOwnItems()).toEqual([
    {
      productId: tote.productId,
      variationId: null,
      name: 'Tote',
      sku,
      thumbnailUrl: null,
      attributes: [],
      quantity: 7,
      orders: [
        { id: firstId, number: String(firstId), quantity: 2 },
        { id: secondId, number: String(secondId), quantity: 5 },
      ],
    },
  ]);
});

test('lists an order once when it has two lines of a product', async () => {
  const tote = await createProduct('Tote');
  const id = await createOrder([1, 2].map(quantity => ({ ...tote, quantity })));

  expect(await listOwnItems()).toMatchObject([{ orders: [{ id, quantity: 3 }] }]);
});

test('has a row for each variation, sorted by its options', async () => {
  const [navy, ecru] = await fixtures.createVariations(
    { name: `Shirt${NAME_SUFFIX}`, price: '60.00' },
    ['Navy', 'Ecru'].map(value => [{ label: 'Colour', value }]),
  );
  await createOrder([navy!, ecru!, navy!].map(shirt => ({ ...shirt, quantity: 1 })));

  expect(await listOwnItems()).toMatchObject([
    { ...ecru, name: 'Shirt', attributes: [{ label: 'Colour', value: 'Ecru' }], quantity: 1 },
    { ...navy, name: 'Shirt', attributes: [{ label: 'Colour', value: 'Navy' }], quantity: 2 },
  ]);
});

test('has a row for each personalization', async () => {
  const tote = await createProduct('Tote');
  await createOrder(
    ['AB', 'MQ', 'AB'].map(value => ({
      ...tote,
      quantity: 1,
      meta: [{ label: 'Monogram', value }],
    })),
  );

  expect(await listOwnItems()).toMatchObject([
    { attributes: [{ value: 'AB' }], quantity: 2 },
    { attributes: [{ value: 'MQ' }], quantity: 1 },
  ]);
});

test('sorts by name, ignoring case and accents and comparing numbers by value', async () => {
  const lineItems = [];
  for (const name of ['Pot 12', 'apron', 'Pot 9', 'Étagère']) {
    lineItems.push({ ...(await createProduct(name)), quantity: 1 });
  }
  await createOrder(lineItems);

  const names = (await listOwnItems()).map(item => item.name);

  expect(names).toEqual(['apron', 'Étagère', 'Pot 9', 'Pot 12']);
});

test('subtracts refunded quantities', async () => {
  const id = await createOrder([{ ...(await createProduct('Tote')), quantity: 3 }]);
  await fixtures.refundOrder(id, { amount: '10.00', quantity: 1 });

  expect(await listOwnItems()).toMatchObject([{ quantity: 2, orders: [{ quantity: 2 }] }]);
});

test('omits a line that was refunded in full', async () => {
  const products = [await createProduct('Tote'), await createProduct('Mug')];
  const id = await createOrder(products.map(product => ({ ...product, quantity: 1 })));
  await fixtures.refundOrder(id, { amount: '10.00', quantity: 1 });

  expect(await listOwnItems()).toMatchObject([{ name: 'Mug' }]);
});

test('omits a virtual product', async () => {
  const products = [await createProduct('Class', { isVirtual: true }), await createProduct('Mug')];
  await createOrder(products.map(product => ({ ...product, quantity: 1 })));

  expect(await listOwnItems()).toMatchObject([{ name: 'Mug' }]);
});

test('omits orders that are not processing', async () => {
  const tote = await createProduct('Tote');
  for (const status of ['processing', 'on-hold', 'completed']) {
    await createOrder([{ ...tote, quantity: 1 }], status);
  }

  expect(await listOwnItems()).toMatchObject([{ quantity: 1 }]);
});

test('keeps deleted products apart', async () => {
  const products = [await createProduct('Mug'), await createProduct('Tote')];
  await createOrder(products.map(product => ({ ...product, quantity: 1 })));
  for (const { productId } of products) await fixtures.deleteProduct(productId);

  expect(await listOwnItems()).toMatchObject([
    { productId: 0, name: 'Mug', quantity: 1 },
    { productId: 0, name: 'Tote', quantity: 1 },
  ]);
});

test(
  'covers the oldest 200 orders and counts all of them',
  async () => {
    const { totalOrderCount: previousOrderCount } = await getPickList(store.client);
    const lineItems = [{ ...(await createProduct('Tote')), quantity: 1 }];
    await fixtures.createOrders(
      Array(201).fill({ customer: null, lineItems, createdAt: OLD_DATE }),
    );

    expect(await getPickList(store.client)).toMatchObject({
      orderCount: 200,
      totalOrderCount: previousOrderCount + 201,
      items: [{ quantity: 200 }],
    });
  },
  BULK_FIXTURE_TIMEOUT_MS,
);
