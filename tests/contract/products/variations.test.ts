import type { VariationUpdate } from '../../../src/features/products/products.schema';
import type { ProductFixture, VariationFixture } from './support/catalogFixtures';
import { createUniqueWord, getInvalidFields, setUpCatalog } from './support/setUpCatalog';

const { api, fixtures, uploadImages } = setUpCatalog();

async function addShirt(variation: Partial<VariationFixture> = {}, parent: ProductFixture = {}) {
  const { id, variationIds } = await fixtures.addProduct({
    ...parent,
    variations: [{ size: 'M', ...variation }],
  });
  const variationId = variationIds[0]!;
  return {
    id,
    variationId,
    updateVariation: (update: VariationUpdate) => api.updateVariation(id, variationId, update),
  };
}

describe("a variable product's summary", () => {
  test('has the price range of the enabled variations that have a price', async () => {
    const { id } = await fixtures.addProduct({
      variations: [
        { size: 'XS', regularPrice: null },
        { size: 'S', regularPrice: '30', salePrice: '9.5' },
        { size: 'M', regularPrice: '100' },
        { size: 'L', regularPrice: '200', isEnabled: false },
      ],
    });

    expect(await api.getProduct(id)).toMatchObject({
      price: '9.50',
      maxPrice: '100.00',
      regularPrice: null,
      isOnSale: true,
    });
  });

  test('includes a free variation in the range', async () => {
    const { id } = await fixtures.addProduct({
      variations: [{ size: 'S', regularPrice: '0' }, { size: 'M' }],
    });

    expect(await api.getProduct(id)).toMatchObject({ price: '0.00', maxPrice: '24.00' });
  });

  test('counts every variation, and the enabled ones that are low or out', async () => {
    const { id } = await fixtures.addProduct({
      stockQuantity: 3,
      variations: [
        { size: 'XS' },
        { size: 'S', stockQuantity: 2 },
        { size: 'M', stockQuantity: 0 },
        { size: 'L', stockQuantity: 50 },
        { size: 'XL', stockQuantity: 0, isEnabled: false },
        { size: 'XXL', isEnabled: false },
      ],
    });

    expect(await api.getProduct(id)).toMatchObject({
      variationCount: 6,
      lowStockVariationCount: 2,
      outOfStockVariationCount: 1,
    });
  });
});

describe('variation list', () => {
  test('describes a variation without inheriting the SKU', async () => {
    const { id, variationId } = await addShirt(
      { size: 'S & M', salePrice: '20', stockQuantity: 2, isEnabled: false },
      { sku: createUniqueWord() },
    );

    expect((await api.listVariations(id)).items).toEqual([
      {
        id: variationId,
        attributes: [{ label: 'Size', value: 'S & M' }],
        isEnabled: false,
        sku: null,
        regularPrice: '24.00',
        salePrice: '20.00',
        isOnSale: true,
        saleStartsAt: null,
        saleEndsAt: null,
        stockSource: 'own',
        stockQuantity: 2,
        stockStatus: 'instock',
        thumbnailUrl: null,
      },
    ]);
  });

  test('reports untracked stock beside own stock', async () => {
    const { id } = await fixtures.addProduct({
      variations: [{ size: 'S' }, { size: 'M', stockQuantity: 2 }],
    });

    expect((await api.listVariations(id)).items).toMatchObject([
      { stockSource: 'untracked', stockQuantity: null, stockStatus: 'instock' },
      { stockSource: 'own', stockQuantity: 2 },
    ]);
  });

  test("reports the parent's quantity for shared stock", async () => {
    const { id } = await addShirt({}, { stockQuantity: 9 });

    expect((await api.listVariations(id)).items).toMatchObject([
      { stockSource: 'parent', stockQuantity: 9 },
    ]);
  });

  test("uses the parent's image for a variation without one", async () => {
    const { id } = await addShirt({}, { imageIds: await uploadImages(1) });
    const { thumbnailUrl } = await api.getProduct(id);

    expect((await api.listVariations(id)).items).toMatchObject([{ thumbnailUrl }]);
  });

  test('pages by menu order and then id', async () => {
    const variations = Array.from({ length: 22 }, (_, index) => ({
      size: `Size ${index}`,
      menuOrder: index === 0 ? 2 : 1,
    }));
    const { id, variationIds } = await fixtures.addProduct({ variations });

    const firstPage = await api.listVariations(id);
    const secondPage = await api.listVariations(id, firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(variation => variation.id)).toEqual([
      ...variationIds.slice(1),
      variationIds[0],
    ]);
  });

  test('is empty for a simple product', async () => {
    const { id } = await fixtures.addProduct();

    expect(await api.listVariations(id)).toEqual({ items: [], nextCursor: null });
  });
});

describe('editing a variation', () => {
  test('saves its prices, SKU and stock', async () => {
    const shirt = await addShirt({ stockQuantity: 2 });
    const update = {
      regularPrice: '30.00',
      salePrice: '25.00',
      sku: createUniqueWord(),
      stockQuantity: 7,
    };

    await shirt.updateVariation({ ...update, expectedStockQuantity: 2 });

    expect((await api.listVariations(shirt.id)).items).toMatchObject([update]);
  });

  test("updates the parent's price and stock status", async () => {
    const shirt = await addShirt();

    await shirt.updateVariation({ regularPrice: '30', stockStatus: 'outofstock' });

    expect(await api.getProduct(shirt.id)).toMatchObject({
      price: '30.00',
      stockStatus: 'outofstock',
    });
  });

  test('an out-of-date quantity is a conflict that holds the variation', async () => {
    const shirt = await addShirt({ stockQuantity: 2 });

    const request = shirt.updateVariation({ stockQuantity: 7, expectedStockQuantity: 3 });

    await expect(request).rejects.toMatchObject({
      kind: 'conflict',
      details: { currentRecord: { id: shirt.variationId, stockSource: 'own', stockQuantity: 2 } },
    });
  });

  test("giving it its own stock leaves the parent's quantity", async () => {
    const shirt = await addShirt({}, { stockQuantity: 9 });

    const update = { manageStock: true, stockQuantity: 4, expectedStockQuantity: 9 };
    const variation = await shirt.updateVariation(update);

    expect(variation).toMatchObject({ stockSource: 'own', stockQuantity: 4 });
    expect((await api.getProduct(shirt.id)).stockQuantity).toBe(9);
  });

  test("turning its tracking off shares the parent's stock", async () => {
    const shirt = await addShirt({ stockQuantity: 0 }, { stockQuantity: 9 });

    expect(await shirt.updateVariation({ manageStock: false })).toMatchObject({
      stockSource: 'parent',
      stockQuantity: 9,
      stockStatus: 'instock',
    });
  });

  test.each<[VariationUpdate, string]>([
    [{ stockQuantity: 4, expectedStockQuantity: 9 }, 'stockQuantity'],
    [{ stockStatus: 'outofstock' }, 'stockStatus'],
    [{ salePrice: '24' }, 'salePrice'],
  ])('a variation at 24.00 with shared stock refuses %j', async (update, fieldName) => {
    const shirt = await addShirt({}, { stockQuantity: 9 });

    expect(await getInvalidFields(shirt.updateVariation(update))).toEqual([fieldName]);
  });

  test("refuses the parent's SKU", async () => {
    const sku = createUniqueWord();
    const shirt = await addShirt({}, { sku });

    expect(await getInvalidFields(shirt.updateVariation({ sku }))).toEqual(['sku']);
  });

  test("does not find another product's variation", async () => {
    const [shirt, otherShirt] = [await addShirt(), await addShirt()];

    const request = api.updateVariation(shirt.id, otherShirt.variationId, { regularPrice: '1' });

    await expect(request).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('the product route does not find a variation', async () => {
    const { variationId } = await addShirt();

    const request = api.updateProduct(variationId, { name: 'Renamed' });

    await expect(request).rejects.toMatchObject({ kind: 'notFound' });
  });
});

describe("adjusting a variation's stock", () => {
  test('changes its own stock', async () => {
    const shirt = await addShirt({ stockQuantity: 2 }, { stockQuantity: 9 });

    expect(await api.adjustStock(shirt.variationId, 5)).toMatchObject({ stockQuantity: 7 });
  });

  test("changes the parent's stock when it is shared", async () => {
    const shirt = await addShirt({}, { stockQuantity: 9 });
    const expectedLevel = { stockQuantity: 0, stockStatus: 'outofstock' };

    expect(await api.adjustStock(shirt.variationId, -9)).toEqual(expectedLevel);
    expect(await api.getProduct(shirt.id)).toMatchObject(expectedLevel);
  });
});
