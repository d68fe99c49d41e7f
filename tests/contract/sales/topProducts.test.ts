import { getSalesReport } from '../../../src/features/sales/sales.service';
import { setUpContractStore } from '../support/ContractStore';
import { setUpSalesFixtures } from './salesFixtures';
import { createStoreTime } from './storeTime';

const store = setUpContractStore();
const fixtures = setUpSalesFixtures(store);

async function listTopProducts() {
  return (await getSalesReport(store.client, '7d')).topProducts;
}

async function sellProducts(totals: string[]) {
  const lines = [];
  for (const total of totals) {
    lines.push({ productId: await fixtures.createProduct(`Product at ${total}`), total });
  }
  await fixtures.createOrder({ lines });
  return lines.map(line => line.productId);
}

test('lists the five products with the most revenue', async () => {
  await sellProducts(['9.00', '60.00', '30.00', '100.00', '20.00', '40.00']);

  const revenues = (await listTopProducts()).map(product => product.revenue);

  expect(revenues).toEqual(['100.00', '60.00', '40.00', '30.00', '20.00']);
});

test('counts the items of products outside the top five', async () => {
  await sellProducts(['1.00', '2.00', '3.00', '4.00', '5.00', '6.00']);

  expect((await getSalesReport(store.client, '7d')).itemsSold).toBe(6);
});

test('orders products of equal revenue by id', async () => {
  const productIds = await sellProducts(['5.00', '5.00', '5.00']);

  expect((await listTopProducts()).map(product => product.productId)).toEqual(productIds);
});

test('sums a product over several days', async () => {
  const productId = await fixtures.createProduct('Linen Tote');
  const lines = [{ productId, quantity: 2, total: '48.00' }];
  await fixtures.createOrder({ lines, createdAt: createStoreTime(-3) });
  await fixtures.createOrder({ lines });

  expect(await listTopProducts()).toEqual([
    { productId, name: 'Linen Tote', thumbnailUrl: null, quantity: 4, revenue: '96.00' },
  ]);
});

test('counts variations toward their parent', async () => {
  const { productId, variationIds } = await fixtures.createVariableProduct('Linen Shirt');
  const lines = variationIds.map(variationId => ({ productId, variationId, total: '30.00' }));
  await fixtures.createOrder({ lines });

  expect(await listTopProducts()).toMatchObject([
    { productId, name: 'Linen Shirt', quantity: 2, revenue: '60.00' },
  ]);
});

test('ignores the lines of orders that are not sales', async () => {
  const lines = [{ productId: await fixtures.createProduct('Linen Tote'), total: '24.00' }];
  await fixtures.createOrder({ lines });
  await fixtures.createOrder({ lines, status: 'on-hold' });
  await fixtures.createOrder({ lines, currency: 'SEK' });

  expect(await listTopProducts()).toMatchObject([{ quantity: 1, revenue: '24.00' }]);
});

test('returns a name as plain text', async () => {
  const productId = await fixtures.createProduct('Salt & Pepper Mill');
  await fixtures.createOrder({ lines: [{ productId, total: '24.00' }] });

  expect(await listTopProducts()).toMatchObject([{ name: 'Salt & Pepper Mill' }]);
});

test('keeps a trashed product, without an id to open', async () => {
  const productId = await fixtures.createProduct('Linen Tote');
  await fixtures.createOrder({ lines: [{ productId, total: '24.00' }] });
  await fixtures.trashProduct(productId);

  expect(await listTopProducts()).toMatchObject([
    { productId: 0, name: 'Linen Tote', revenue: '24.00' },
  ]);
});
