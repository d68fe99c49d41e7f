import type { StockFilter } from '../../../src/features/products/products.schema';
import { getDashboard } from '../../../src/features/sales/sales.service';
import type { ProductFixture } from './support/catalogFixtures';
import { createUniqueWord, getInvalidFields, setUpCatalog } from './support/setUpCatalog';

const { api, fixtures, listProductIds, store } = setUpCatalog();

async function getMatchingFilters(name: string, lowStockThreshold = 5) {
  const matchingFilters: StockFilter[] = [];
  for (const stock of ['instock', 'low', 'out'] as const) {
    const ids = await listProductIds({ search: name, stock, lowStockThreshold });
    if (ids.length > 0) matchingFilters.push(stock);
  }
  return matchingFilters;
}

async function getLowStockCount(lowStockThreshold: number) {
  const dashboard = await getDashboard(store.client, { period: 'today', lowStockThreshold });
  return dashboard.lowStockProductCount;
}

describe('stock filters at the threshold 5', () => {
  test.each<[string, ProductFixture, StockFilter[]]>([
    ['6 in stock', { stockQuantity: 6 }, ['instock']],
    ['5 in stock', { stockQuantity: 5 }, ['instock', 'low']],
    ['3 in stock', { stockQuantity: 3 }, ['instock', 'low']],
    ['0 in stock', { stockQuantity: 0 }, ['out']],
    ['-2 in stock', { stockQuantity: -2 }, ['out']],
    ['a null quantity', { stockQuantity: null }, ['out']],
    ['0 in stock and backorders', { stockQuantity: 0, allowsBackorders: true }, ['out']],
    ['untracked stock', {}, ['instock']],
    ['the status outofstock', { stockStatus: 'outofstock' }, ['out']],
    ['the status onbackorder', { stockStatus: 'onbackorder' }, ['out']],
    [
      'an untracked and a low variation',
      { variations: [{ size: 'S' }, { size: 'M', stockQuantity: 2 }] },
      ['instock', 'low'],
    ],
    [
      'a shared stock of 9 and a low variation',
      { stockQuantity: 9, variations: [{ size: 'M', stockQuantity: 2 }, { size: 'L' }] },
      ['instock', 'low'],
    ],
    ['a shared stock of 3', { stockQuantity: 3, variations: [{ size: 'L' }] }, ['instock', 'low']],
    [
      'one sold-out variation',
      { variations: [{ size: 'S' }, { size: 'M', stockQuantity: 0 }] },
      ['instock', 'out'],
    ],
    [
      'disabled low and sold-out variations',
      {
        variations: [
          { size: 'S' },
          { size: 'M', stockQuantity: 2, isEnabled: false },
          { size: 'L', stockQuantity: 0, isEnabled: false },
        ],
      },
      ['instock'],
    ],
  ])('a product with %s matches its filters', async (_, fixture, expectedFilters) => {
    const name = createUniqueWord();
    await fixtures.addProduct({ name, ...fixture });

    expect(await getMatchingFilters(name)).toEqual(expectedFilters);
  });
});

describe('low-stock threshold', () => {
  test('decides which products are low', async () => {
    const name = createUniqueWord();
    await fixtures.addProduct({ name, stockQuantity: 8 });

    expect(await getMatchingFilters(name, 8)).toEqual(['instock', 'low']);
  });

  test("decides which of a summary's variations are low", async () => {
    const name = createUniqueWord();
    await fixtures.addProduct({ name, variations: [{ size: 'S', stockQuantity: 8 }] });

    const { items } = await api.listProducts({ search: name, lowStockThreshold: 8 });

    expect(items).toMatchObject([{ lowStockVariationCount: 1 }]);
  });

  test("gives the dashboard the number of the Low filter's products", async () => {
    await fixtures.addProduct({ stockQuantity: 1, status: 'draft' });
    await fixtures.addProduct({
      variations: [
        { size: 'S', stockQuantity: 1 },
        { size: 'M', stockQuantity: 2 },
      ],
    });
    await api.trashProduct((await fixtures.addProduct({ stockQuantity: 1 })).id);

    let listedCount = 0;
    let cursor: string | null = null;
    do {
      const page = await api.listProducts({ stock: 'low', lowStockThreshold: 2, cursor });
      listedCount += page.items.length;
      cursor = page.nextCursor;
    } while (cursor);

    expect(await getLowStockCount(2)).toBe(listedCount);
  });
});

describe('a store with stock management off', () => {
  const name = createUniqueWord();
  let productId: number;

  beforeAll(async () => {
    productId = (await fixtures.addProduct({ name, stockQuantity: 3 })).id;
    await fixtures.setStockManagement(false);
  });
  afterAll(() => fixtures.setStockManagement(true));

  test('reports a formerly tracked product as untracked', async () => {
    expect(await api.getProduct(productId)).toMatchObject({
      manageStock: false,
      stockQuantity: null,
    });
  });

  test('has no low products', async () => {
    expect(await getMatchingFilters(name)).toEqual(['instock']);
  });

  test('refuses to track stock', async () => {
    const request = api.createProduct({ manageStock: true, stockQuantity: 1 });

    expect(await getInvalidFields(request)).toEqual(['manageStock']);
  });

  test('refuses a stock adjustment', async () => {
    expect(await getInvalidFields(api.adjustStock(productId, 1))).toEqual(['quantityDelta']);
  });

  test('sets the status of a formerly tracked product', async () => {
    const product = await api.updateProduct(productId, { stockStatus: 'outofstock' });

    expect(product.stockStatus).toBe('outofstock');
  });
});
