import { createUniqueWord, getInvalidFields, setUpCatalog } from './support/setUpCatalog';

const { api, fixtures, listProductIds, uploadImages } = setUpCatalog();

describe('product list', () => {
  test('summarizes a product on sale', async () => {
    const name = createUniqueWord();
    const imageIds = await uploadImages(1);
    const { id } = await fixtures.addProduct({
      name,
      regularPrice: '24',
      salePrice: '19.9',
      stockQuantity: 12,
      imageIds,
    });

    expect((await api.listProducts({ search: name })).items).toEqual([
      {
        id,
        name,
        type: 'simple',
        status: 'publish',
        thumbnailUrl: expect.stringMatching(/^http/),
        price: '19.90',
        maxPrice: '19.90',
        regularPrice: '24.00',
        isOnSale: true,
        manageStock: true,
        stockQuantity: 12,
        stockStatus: 'instock',
        variationCount: 0,
        lowStockVariationCount: 0,
        outOfStockVariationCount: 0,
      },
    ]);
  });

  test('starts with the newest product', async () => {
    const older = await fixtures.addProduct();
    const newer = await fixtures.addProduct();

    expect((await listProductIds({})).slice(0, 2)).toEqual([newer.id, older.id]);
  });

  test.each(['draft', 'pending', 'private'])('includes a %s product', async status => {
    const { id } = await fixtures.addProduct({ status });

    expect((await api.listProducts({})).items[0]).toMatchObject({ id, status });
  });

  test('refuses a cursor that it did not issue', async () => {
    expect(await getInvalidFields(api.listProducts({ cursor: 'unknown' }))).toEqual(['cursor']);
  });
});

describe('paging', () => {
  const name = createUniqueWord();
  const descendingIds: number[] = [];

  async function addProduct() {
    descendingIds.unshift((await fixtures.addProduct({ name })).id);
  }

  beforeAll(async () => {
    while (descendingIds.length < 20) await addProduct();
  });

  test('has no cursor after exactly 20 products', async () => {
    const page = await api.listProducts({ search: name });

    expect(page.items).toHaveLength(20);
    expect(page.nextCursor).toBeNull();
  });

  test('lists each product once when another is added between two pages', async () => {
    await addProduct();
    const firstPage = await api.listProducts({ search: name });
    await fixtures.addProduct({ name });
    const secondPage = await api.listProducts({ search: name, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(item => item.id)).toEqual(descendingIds);
  });
});

describe('search', () => {
  test.each([
    ['Salt & Pepper Mill', 'salt & pepper'],
    ['Collar for dogs <5 kg', 'dogs <5'],
    ['Kids’ Room 🧸', 'Kids’ Room 🧸'],
    ['Kids’ Room', "kids' room"],
    ["Men's Shirt", 'men’s'],
    ['Crème Bowl', 'CREME'],
    ['Linen Tote Bag', '  bag\u00a0linen\n'],
    ['100% Wool', '100%'],
    ['Back\\slash Mug', 'back\\slash'],
  ])('finds %j by %j', async (name, search) => {
    const word = createUniqueWord();
    const { id } = await api.createProduct({ name: `${name} ${word}` });

    expect(await listProductIds({ search: `${search} ${word}` })).toEqual([id]);
  });

  test.each(['%', '_', "' OR 1=1 --", 'wool'])('does not find a linen tote by %j', async search => {
    const word = createUniqueWord();
    await fixtures.addProduct({ name: `Linen Tote ${word}` });

    expect(await listProductIds({ search: `${word} ${search}` })).toEqual([]);
  });

  test('finds a product by part of its SKU', async () => {
    const word = createUniqueWord();
    const { id } = await fixtures.addProduct({ sku: `LT-${word}-01` });

    expect(await listProductIds({ search: word.toUpperCase() })).toEqual([id]);
  });

  test("finds a product once by its variations' SKUs", async () => {
    const word = createUniqueWord();
    const { id } = await fixtures.addProduct({
      variations: [
        { size: 'S', sku: `${word}-S` },
        { size: 'M', sku: `${word}-M` },
      ],
    });

    expect(await listProductIds({ search: word })).toEqual([id]);
  });

  test('does not search the description', async () => {
    const word = createUniqueWord();
    await fixtures.addProduct({ description: word });

    expect(await listProductIds({ search: word })).toEqual([]);
  });

  test('refuses 201 characters and names the limit', async () => {
    await expect(api.listProducts({ search: 'a'.repeat(201) })).rejects.toMatchObject({
      kind: 'payloadTooLarge',
      details: { serverMessage: expect.stringContaining('200 characters') },
    });
  });
});

describe('categories', () => {
  test('lists empty categories with their parents and plain names', async () => {
    const name = `Salt & Pepper ${createUniqueWord()}`;
    const parentId = await fixtures.addCategory(name);
    const childId = await fixtures.addCategory('Mills', parentId);

    expect(await api.listCategories()).toEqual(
      expect.arrayContaining([
        { id: parentId, name, parentId: null },
        { id: childId, name: 'Mills', parentId },
      ]),
    );
  });

  test('the filter includes the products of descendant categories once', async () => {
    const rootId = await fixtures.addCategory(createUniqueWord());
    const childId = await fixtures.addCategory('Bags', rootId);
    const grandchildId = await fixtures.addCategory('Totes', childId);
    const { id } = await fixtures.addProduct({ categoryIds: [childId, grandchildId] });
    const deepest = await fixtures.addProduct({ categoryIds: [grandchildId] });

    expect(await listProductIds({ categoryId: rootId })).toEqual([deepest.id, id]);
  });

  test("the filter excludes the parent category's products", async () => {
    const parentId = await fixtures.addCategory(createUniqueWord());
    const childId = await fixtures.addCategory('Bags', parentId);
    await fixtures.addProduct({ categoryIds: [parentId] });

    expect(await listProductIds({ categoryId: childId })).toEqual([]);
  });

  test('the filter lists nothing for an unknown category', async () => {
    await fixtures.addProduct();

    expect(await listProductIds({ categoryId: 999_999_999 })).toEqual([]);
  });
});
