import type { ProductUpdate } from '../../../src/features/products/products.schema';
import type { ProductFixture } from './support/catalogFixtures';
import {
  createDateInDays,
  createUniqueWord,
  getInvalidFields,
  setUpCatalog,
} from './support/setUpCatalog';

const { api, fixtures, listProductIds, uploadImages } = setUpCatalog();

const MARKUP = '[gallery ids="1"]\r\n<table><tr><td>S &amp; M</td></tr></table><iframe></iframe>';

async function expectRenameToChangeOnlyName(fixture: ProductFixture) {
  const { id } = await fixtures.addProduct(fixture);
  const product = await api.getProduct(id);

  await api.updateProduct(id, { name: 'Renamed' });

  expect(await api.getProduct(id)).toEqual({ ...product, name: 'Renamed' });
}

describe('renaming', () => {
  test.each<[string, ProductFixture]>([
    ['a stock of -2', { stockQuantity: -2 }],
    ['a null stock', { stockQuantity: null }],
    ['the status private', { status: 'private' }],
    ['no price', { regularPrice: null }],
    ['a price with 4 decimals', { regularPrice: '8.3333' }],
    ['an expired sale', { salePrice: '20', saleEndsAt: createDateInDays(-1) }],
    ['markup', { description: MARKUP }],
    ['variations', { variations: [{ size: 'S', stockQuantity: 2 }] }],
    ['the type external', { type: 'external' }],
    ['the type grouped', { type: 'grouped', regularPrice: null }],
  ])('a product with %s changes nothing else', (_, fixture) =>
    expectRenameToChangeOnlyName(fixture),
  );

  test('a product with 14 images changes nothing else', async () => {
    await expectRenameToChangeOnlyName({ imageIds: await uploadImages(14) });
  });

  test.each([
    'Salt & Pepper Mill',
    'Collar for dogs <5 kg',
    'Dogs <5 kg and >2 kg',
    'Kids’ Room 🧸',
    '12" <b>Pan</b> &amp; C:\\Lid',
  ])('keeps the name %j through two saves', async name => {
    const created = await api.createProduct({ name });
    const saved = await api.updateProduct(created.id, { name: created.name });

    expect(await api.updateProduct(saved.id, { name: saved.name })).toMatchObject({ name });
  });
});

describe('updating', () => {
  test('a refused update changes nothing', async () => {
    const sku = createUniqueWord();
    await fixtures.addProduct({ sku });
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });
    const product = await api.getProduct(id);

    const update = { name: 'New', regularPrice: '9', stockQuantity: 1, expectedStockQuantity: 8 };
    await getInvalidFields(api.updateProduct(id, { ...update, sku }));

    expect(await api.getProduct(id)).toEqual(product);
  });

  test('an empty update returns the product', async () => {
    const { id } = await fixtures.addProduct();

    expect(await api.updateProduct(id, {})).toEqual(await api.getProduct(id));
  });

  test('publishes a draft', async () => {
    const { id } = await fixtures.addProduct({ status: 'draft' });

    expect(await api.updateProduct(id, { status: 'publish' })).toMatchObject({ status: 'publish' });
  });

  test('replaces the categories', async () => {
    const oldId = await fixtures.addCategory(createUniqueWord());
    const newId = await fixtures.addCategory(createUniqueWord());
    const { id } = await fixtures.addProduct({ categoryIds: [oldId] });

    expect((await api.updateProduct(id, { categoryIds: [newId] })).categoryIds).toEqual([newId]);
  });

  test.each<[string, ProductFixture, ProductUpdate]>([
    ['variable', { variations: [{ size: 'S' }] }, { regularPrice: '9' }],
    ['variable', { variations: [{ size: 'S' }] }, { stockStatus: 'outofstock' }],
    ['grouped', { type: 'grouped' }, { salePrice: '9' }],
    ['grouped', { type: 'grouped' }, { manageStock: true }],
    ['external', { type: 'external' }, { manageStock: true }],
    ['external', { type: 'external' }, { stockStatus: 'outofstock' }],
  ])('the %s product %j refuses %j', async (_, fixture, update) => {
    const { id } = await fixtures.addProduct(fixture);

    expect(await getInvalidFields(api.updateProduct(id, update))).toEqual(Object.keys(update));
  });
});

describe('description', () => {
  test('of paragraphs and line breaks is plain text', async () => {
    const { id } = await fixtures.addProduct({
      description: '<p>Salt &amp;<br />\npepper</p>\n<p>Mill</p>',
    });

    expect(await api.getProduct(id)).toMatchObject({
      descriptionFormat: 'text',
      description: 'Salt &\npepper\n\nMill',
    });
  });

  test('with markup is its source', async () => {
    const { id } = await fixtures.addProduct({ description: MARKUP });

    expect(await api.getProduct(id)).toMatchObject({
      descriptionFormat: 'html',
      description: MARKUP,
    });
  });

  test('is displayed without tags or shortcodes', async () => {
    const { id } = await fixtures.addProduct({ description: MARKUP });

    expect((await api.getProduct(id)).descriptionText).toBe('S & M');
  });

  test('saved as text stays text', async () => {
    const { id } = await fixtures.addProduct();
    const update = { description: '<b>1 & 2</b> C:\\new', descriptionFormat: 'text' } as const;

    expect(await api.updateProduct(id, update)).toMatchObject(update);
  });

  test.each(['<!-- wp:x {"a":"\\u003c"} /-->', '<b>\\\\server</b>'])(
    'saved as %s keeps its backslashes',
    async description => {
      const { id } = await fixtures.addProduct();

      const product = await api.updateProduct(id, { description, descriptionFormat: 'html' });

      expect(product.description).toBe(description);
    },
  );

  test('without a format keeps the current format', async () => {
    const { id } = await fixtures.addProduct({ description: '<b>Old</b>' });

    expect(await api.updateProduct(id, { description: '<b>New</b>' })).toMatchObject({
      descriptionFormat: 'html',
      description: '<b>New</b>',
    });
  });
});

describe('trash', () => {
  test('removes the product from the list', async () => {
    const name = createUniqueWord();
    const { id } = await fixtures.addProduct({ name });

    await api.trashProduct(id);

    expect(await listProductIds({ search: name })).toEqual([]);
  });

  test('succeeds when repeated', async () => {
    const { id } = await fixtures.addProduct();
    await api.trashProduct(id);

    expect(await api.trashProduct(id)).toEqual({ id });
  });

  test.each<[string, (productId: number) => Promise<unknown>]>([
    ['reading', id => api.getProduct(id)],
    ['publishing', id => api.updateProduct(id, { status: 'publish' })],
    ['adjusting the stock of', id => api.adjustStock(id, 1)],
    ['listing the variations of', id => api.listVariations(id)],
  ])('%s a trashed product is not found', async (_, sendRequest) => {
    const { id } = await fixtures.addProduct({ stockQuantity: 1 });
    await api.trashProduct(id);

    await expect(sendRequest(id)).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('does not find an unknown product', async () => {
    await expect(api.trashProduct(999_999_999)).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('does not accept the id of an image', async () => {
    const image = await api.uploadImage();

    await expect(api.trashProduct(image.id)).rejects.toMatchObject({ kind: 'notFound' });
  });
});
