import { getInvalidFields, setUpCatalog } from './support/setUpCatalog';

const { api, fixtures } = setUpCatalog();

describe('editing stock', () => {
  test.each([20, 8, 3])('sets a quantity of 8 to %i', async stockQuantity => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });

    const product = await api.updateProduct(id, { stockQuantity, expectedStockQuantity: 8 });

    expect(product.stockQuantity).toBe(stockQuantity);
  });

  test('saves other fields with the quantity', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });

    const update = { name: 'Renamed', regularPrice: '9.00', stockQuantity: 0 };
    await api.updateProduct(id, { ...update, expectedStockQuantity: 8 });

    expect(await api.getProduct(id)).toMatchObject({ ...update, stockStatus: 'outofstock' });
  });

  test.each([0, 4])('sets a null quantity to %i', async stockQuantity => {
    const { id } = await fixtures.addProduct({ stockQuantity: null });

    const product = await api.updateProduct(id, { stockQuantity, expectedStockQuantity: null });

    expect(product.stockQuantity).toBe(stockQuantity);
  });

  test('a rename keeps a sale made while the editor was open', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });
    await fixtures.sellProduct(id, 2);

    expect(await api.updateProduct(id, { name: 'Renamed' })).toMatchObject({ stockQuantity: 6 });
  });

  test('a quantity edited before a sale is a conflict that holds the unchanged product', async () => {
    const { id } = await fixtures.addProduct({ name: 'Tote', stockQuantity: 8 });
    await fixtures.sellProduct(id, 2);

    const update = { name: 'Renamed', stockQuantity: 20, expectedStockQuantity: 8 };

    await expect(api.updateProduct(id, update)).rejects.toMatchObject({
      kind: 'conflict',
      details: { currentRecord: { id, name: 'Tote', stockQuantity: 6 } },
    });
  });

  test('a quantity edited before tracking was turned off is a conflict', async () => {
    const { id } = await fixtures.addProduct();

    const request = api.updateProduct(id, { stockQuantity: 20, expectedStockQuantity: 8 });

    await expect(request).rejects.toMatchObject({ kind: 'conflict' });
  });

  test('a retry succeeds although the expected quantity is now out of date', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });
    const key = crypto.randomUUID();
    const update = { stockQuantity: 20, expectedStockQuantity: 8 };
    const product = await api.updateProduct(id, update, key);

    expect(await api.updateProduct(id, update, key)).toEqual(product);
  });

  test('a quantity needs the expected quantity', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });

    const request = api.updateProduct(id, { stockQuantity: 20 });

    expect(await getInvalidFields(request)).toEqual(['expectedStockQuantity']);
  });

  test('turns tracking on', async () => {
    const { id } = await fixtures.addProduct({ stockStatus: 'outofstock' });

    const update = { manageStock: true, stockQuantity: 4 };
    const product = await api.updateProduct(id, { ...update, expectedStockQuantity: null });

    expect(product).toMatchObject({ ...update, stockStatus: 'instock' });
  });

  test('turning tracking on needs a quantity', async () => {
    const { id } = await fixtures.addProduct();

    const request = api.updateProduct(id, { manageStock: true });

    expect(await getInvalidFields(request)).toEqual(['stockQuantity']);
  });

  test('turning tracking off at 0 can put the product back in stock', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 0 });

    const update = { manageStock: false, stockStatus: 'instock' } as const;

    expect(await api.updateProduct(id, update)).toMatchObject({ ...update, stockQuantity: null });
  });

  test('tracked stock refuses a status', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });

    const request = api.updateProduct(id, { stockStatus: 'outofstock' });

    expect(await getInvalidFields(request)).toEqual(['stockStatus']);
  });
});

describe('adjusting stock', () => {
  test.each([
    [3, 12, 15, 'instock'],
    [3, -3, 0, 'outofstock'],
    [0, 1, 1, 'instock'],
    [-5, 2, -3, 'outofstock'],
    [null, 4, 4, 'instock'],
  ])('%j changed by %i is %i', async (initialQuantity, delta, stockQuantity, stockStatus) => {
    const { id } = await fixtures.addProduct({ stockQuantity: initialQuantity });

    expect(await api.adjustStock(id, delta)).toEqual({ stockQuantity, stockStatus });
  });

  test('adding 12 to 3 while an order takes 1 gives 14', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 3 });

    await Promise.all([api.adjustStock(id, 12), fixtures.sellProduct(id, 1)]);

    expect((await api.getProduct(id)).stockQuantity).toBe(14);
  });

  test('a retry has no second effect', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 3 });
    const key = crypto.randomUUID();

    await api.adjustStock(id, 12, key);
    await api.adjustStock(id, 12, key);

    expect((await api.getProduct(id)).stockQuantity).toBe(15);
  });

  test.each([-4, 0, 1.5, 999_999_999])('a stock of 3 refuses a change of %d', async delta => {
    const { id } = await fixtures.addProduct({ stockQuantity: 3 });

    expect(await getInvalidFields(api.adjustStock(id, delta))).toEqual(['quantityDelta']);
  });

  test('untracked stock refuses a change', async () => {
    const { id } = await fixtures.addProduct();

    expect(await getInvalidFields(api.adjustStock(id, 1))).toEqual(['quantityDelta']);
  });
});
