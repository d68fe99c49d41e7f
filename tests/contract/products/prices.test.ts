import { createDateInDays, getInvalidFields, setUpCatalog } from './support/setUpCatalog';

const { api, fixtures, store } = setUpCatalog();

const EXPIRED_SALE = {
  salePrice: '20',
  saleStartsAt: createDateInDays(-9),
  saleEndsAt: createDateInDays(-2),
};
const SCHEDULED_SALE = {
  salePrice: '20',
  saleStartsAt: createDateInDays(2),
  saleEndsAt: createDateInDays(9),
};

describe('prices', () => {
  test.each([
    ['USD', 2, '19.90'],
    ['USD', 2, '0.00'],
    ['USD', 2, '1234567.89'],
    ['KWD', 3, '3.125'],
    ['JPY', 0, '1500'],
  ])('a %s store with %i decimals saves %s exactly', async (code, decimals, regularPrice) => {
    await store.updateSettings({ currency: { code, decimals } });

    const product = await api.createProduct({ regularPrice });

    expect(product).toMatchObject({ regularPrice, price: regularPrice });
  });

  test('a stored price with more decimals than the store is not rounded', async () => {
    const { id } = await fixtures.addProduct({ regularPrice: '8.3333' });

    expect((await api.getProduct(id)).regularPrice).toBe('8.3333');
  });

  test('a product without a price has null prices', async () => {
    const { id } = await fixtures.addProduct({ regularPrice: null });

    expect(await api.getProduct(id)).toMatchObject({ price: null, regularPrice: null });
  });

  test('lowering the regular price to the sale price is refused', async () => {
    const { id } = await fixtures.addProduct({ regularPrice: '24', salePrice: '20' });

    const request = api.updateProduct(id, { regularPrice: '20' });

    expect(await getInvalidFields(request)).toEqual(['salePrice']);
  });

  test('a sale price without a regular price is refused', async () => {
    const { id } = await fixtures.addProduct({ regularPrice: null });

    expect(await getInvalidFields(api.updateProduct(id, { salePrice: '5' }))).toEqual([
      'salePrice',
    ]);
  });

  test('both prices can drop below the old sale price together', async () => {
    const { id } = await fixtures.addProduct({ regularPrice: '24', salePrice: '20' });

    const product = await api.updateProduct(id, { regularPrice: '10', salePrice: '9' });

    expect(product).toMatchObject({ regularPrice: '10.00', salePrice: '9.00', price: '9.00' });
  });
});

describe('sales', () => {
  test('clearing the sale price ends the sale instead of saving 0', async () => {
    const { id } = await fixtures.addProduct({ salePrice: '20' });

    expect(await api.updateProduct(id, { salePrice: null })).toMatchObject({
      salePrice: null,
      price: '24.00',
      isOnSale: false,
    });
  });

  test('a sale price of 0 is a sale', async () => {
    const { id } = await fixtures.addProduct();

    const product = await api.updateProduct(id, { salePrice: '0' });

    expect(product).toMatchObject({ price: '0.00', isOnSale: true });
  });

  test('clearing the sale price clears its dates', async () => {
    const { id } = await fixtures.addProduct(SCHEDULED_SALE);

    const product = await api.updateProduct(id, { salePrice: null });

    expect(product).toMatchObject({ saleStartsAt: null, saleEndsAt: null });
  });

  test.each(['15.00', '20.00'])('the sale price %s applies after an expired sale', async price => {
    const { id } = await fixtures.addProduct(EXPIRED_SALE);

    const product = await api.updateProduct(id, { salePrice: price });

    expect(product).toMatchObject({ price, isOnSale: true, saleEndsAt: null });
  });

  test('a new sale price keeps a future schedule', async () => {
    const { id } = await fixtures.addProduct(SCHEDULED_SALE);

    expect(await api.updateProduct(id, { salePrice: '15' })).toMatchObject({
      salePrice: '15.00',
      price: '24.00',
      isOnSale: false,
    });
  });

  test("sale dates have the store's offset", async () => {
    await store.updateSettings({ timeZone: '+05:45' });
    const { id } = await fixtures.addProduct({
      salePrice: '20',
      saleEndsAt: new Date('2037-01-01T00:00:00Z'),
    });

    expect((await api.getProduct(id)).saleEndsAt).toBe('2037-01-01T05:45:00+05:45');
  });
});
