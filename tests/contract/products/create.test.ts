import type { ProductInput } from '../../../src/features/products/products.schema';
import { createUniqueWord, getInvalidFields, setUpCatalog } from './support/setUpCatalog';

const { api, fixtures, listProductIds, uploadImages } = setUpCatalog();

describe('creating a product', () => {
  test('stores every field', async () => {
    const imageIds = await uploadImages(2);
    const fields = {
      name: 'Linen Tote',
      description: 'Woven in Ghent.\n\nHolds <5 kg & folds flat.',
      descriptionFormat: 'text',
      regularPrice: '24.00',
      salePrice: '19.50',
      sku: createUniqueWord(),
      categoryIds: [await fixtures.addCategory(createUniqueWord())],
      manageStock: true,
      stockQuantity: 12,
      status: 'draft',
    } satisfies Partial<ProductInput>;

    const { id } = await api.createProduct({ ...fields, imageIds });

    expect(await api.getProduct(id)).toMatchObject({
      ...fields,
      type: 'simple',
      price: '19.50',
      images: imageIds.map(imageId => ({ id: imageId })),
    });
  });

  test('returns the product as it is read afterwards', async () => {
    const product = await api.createProduct({ manageStock: true, stockQuantity: 0 });

    expect(product).toEqual(await api.getProduct(product.id));
  });

  test('accepts a status for untracked stock', async () => {
    const product = await api.createProduct({ stockQuantity: null, stockStatus: 'outofstock' });

    expect(product).toMatchObject({ stockQuantity: null, stockStatus: 'outofstock' });
  });

  test('counts the 200 characters of a name as typed', async () => {
    const name = '&🧸'.repeat(100);

    expect(await api.createProduct({ name })).toMatchObject({ name });
  });

  test('cleans a pasted name and SKU', async () => {
    const sku = createUniqueWord();

    const product = await api.createProduct({ name: ' Linen\r\nTote\u00a0', sku: ` ${sku}\n` });

    expect(product).toMatchObject({ name: 'Linen Tote', sku });
  });

  test.each<[string, Partial<ProductInput>, string]>([
    ['a blank name', { name: ' \n' }, 'name'],
    ['a name of 201 characters', { name: 'a'.repeat(201) }, 'name'],
    ['no price', { regularPrice: undefined }, 'regularPrice'],
    ['a negative price', { regularPrice: '-1' }, 'regularPrice'],
    ['a price with a comma', { regularPrice: '19,90' }, 'regularPrice'],
    ['a price with 3 decimals', { regularPrice: '1.299' }, 'regularPrice'],
    ['a price of 12 digits', { regularPrice: '100000000000' }, 'regularPrice'],
    ['a sale price above the price', { regularPrice: '10', salePrice: '12' }, 'salePrice'],
    ['a sale price equal to the price', { regularPrice: '10', salePrice: '10.00' }, 'salePrice'],
    ['a SKU of 101 characters', { sku: 'a'.repeat(101) }, 'sku'],
    ['tracking without a quantity', { manageStock: true }, 'stockQuantity'],
    ['a negative quantity', { manageStock: true, stockQuantity: -1 }, 'stockQuantity'],
    ['a fractional quantity', { manageStock: true, stockQuantity: 1.5 }, 'stockQuantity'],
    ['a quantity of a billion', { manageStock: true, stockQuantity: 1e9 }, 'stockQuantity'],
    ['a quantity without tracking', { stockQuantity: 3 }, 'stockQuantity'],
    ['an unknown category', { categoryIds: [999_999_999] }, 'categoryIds'],
    ['an unknown image', { imageIds: [999_999_999] }, 'imageIds'],
  ])('refuses %s', async (_, input, fieldName) => {
    expect(await getInvalidFields(api.createProduct(input))).toEqual([fieldName]);
  });

  test('reports all invalid fields together', async () => {
    const request = api.createProduct({ name: '', salePrice: '30', manageStock: true });

    expect(await getInvalidFields(request)).toEqual(['name', 'salePrice', 'stockQuantity']);
  });

  test('leaves no product behind when it is refused', async () => {
    const name = createUniqueWord();
    await getInvalidFields(api.createProduct({ name, salePrice: '30' }));

    expect(await listProductIds({ search: name })).toEqual([]);
  });
});

describe('retrying a new product', () => {
  test('creates one product', async () => {
    const name = createUniqueWord();
    const key = crypto.randomUUID();
    const { id } = await api.createProduct({ name }, key);
    await api.createProduct({ name }, key);

    expect(await listProductIds({ search: name })).toEqual([id]);
  });

  test('with another price reports the first product, for the editor to update', async () => {
    const key = crypto.randomUUID();
    const product = await api.createProduct({ regularPrice: '24.00' }, key);

    await expect(api.createProduct({ regularPrice: '26.00' }, key)).rejects.toMatchObject({
      kind: 'idempotencyMismatch',
      details: { currentRecord: product },
    });
  });

  test('succeeds with the key of a refused request', async () => {
    const key = crypto.randomUUID();
    await getInvalidFields(api.createProduct({ salePrice: '30' }, key));

    expect(await api.createProduct({ salePrice: '20' }, key)).toMatchObject({ price: '20.00' });
  });
});

describe('SKU', () => {
  test("refuses another product's in any case", async () => {
    const sku = createUniqueWord();
    await fixtures.addProduct({ sku });

    expect(await getInvalidFields(api.createProduct({ sku: sku.toUpperCase() }))).toEqual(['sku']);
  });

  test("refuses a variation's", async () => {
    const sku = createUniqueWord();
    await fixtures.addProduct({ variations: [{ size: 'S', sku }] });

    expect(await getInvalidFields(api.createProduct({ sku }))).toEqual(['sku']);
  });

  test("accepts a trashed product's", async () => {
    const sku = createUniqueWord();
    await api.trashProduct((await fixtures.addProduct({ sku })).id);

    expect(await api.createProduct({ sku })).toMatchObject({ sku });
  });

  test("accepts the product's own", async () => {
    const sku = createUniqueWord();
    const { id } = await fixtures.addProduct({ sku });

    expect(await api.updateProduct(id, { sku })).toMatchObject({ sku });
  });

  test('keeps its punctuation', async () => {
    const sku = `S&P <5 %20 "A" ${createUniqueWord()}`;

    expect(await api.createProduct({ sku })).toMatchObject({ sku });
  });

  test.each([null, ' '])('is cleared by %j', async sku => {
    const { id } = await fixtures.addProduct({ sku: createUniqueWord() });

    expect(await api.updateProduct(id, { sku })).toMatchObject({ sku: null });
  });
});
