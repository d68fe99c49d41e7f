import {
  createDateInDays,
  createUniqueWord,
  getInvalidFields,
  setUpCatalog,
} from '../../contract/products/support/setUpCatalog';
import { wooCommerceClient } from '../../contract/support/wooCommerceClient';
import { requestAsAdministrator, setOptions } from '../support/testStore';
import { readStoredProduct, writeStoredProduct } from './support/storedProduct';

const { api, fixtures, listProductIds, uploadImages } = setUpCatalog();

describe('the database', () => {
  test('changes only in the title and the modification date on a rename', async () => {
    const { id } = await wooCommerceClient.post('/products', {
      name: 'Linen Tote',
      regular_price: '24',
      sale_price: '20',
      short_description: '<b>Short</b>',
      weight: '0.4',
      featured: true,
      catalog_visibility: 'search',
      manage_stock: true,
      stock_quantity: -2,
      backorders: 'notify',
      tags: [{ name: createUniqueWord() }],
      attributes: [{ name: 'Material', options: ['Linen'] }],
      meta_data: [{ key: '_seo_title', value: 'Totes' }],
    });
    const storedProduct = await readStoredProduct(id);

    await api.updateProduct(id, { name: 'Renamed' });

    expect(await readStoredProduct(id)).toEqual({
      ...storedProduct,
      columns: {
        ...storedProduct.columns,
        post_title: 'Renamed',
        post_modified: expect.any(String),
        post_modified_gmt: expect.any(String),
      },
    });
  });

  test('does not change on a refused update', async () => {
    const { id } = await fixtures.addProduct();
    const storedProduct = await readStoredProduct(id);

    await getInvalidFields(api.updateProduct(id, { name: 'Renamed', salePrice: '99' }));

    expect(await readStoredProduct(id)).toEqual(storedProduct);
  });
});

describe('the storefront', () => {
  test('shows a new product with its price and photos', async () => {
    const product = await api.createProduct({ imageIds: await uploadImages(2) });

    const html = await (await fetch(product.permalink)).text();

    for (const expectedText of ['Linen Tote', '24.00', ...product.images.map(({ url }) => url)]) {
      expect(html).toContain(expectedText);
    }
  });

  test('prints a name, a text description and a SKU as text', async () => {
    const text = `<marquee>${createUniqueWord()}`;
    const product = await api.createProduct({ name: text, description: text, sku: text });

    expect(await (await fetch(product.permalink)).text()).not.toContain('<marquee>');
  });
});

describe('data that wp-admin, importers and extensions leave', () => {
  test.each(['S&P', 'S&amp;P'])('the title %j is found and decoded', async title => {
    const word = createUniqueWord();
    const { id } = await fixtures.addProduct();
    await writeStoredProduct(id, { columns: { post_title: `${title} ${word}` } });

    const { items } = await api.listProducts({ search: `S&P ${word}` });

    expect(items).toMatchObject([{ id, name: `S&P ${word}` }]);
  });

  test.each(['auto-draft', 'importing'])('an %s placeholder is not listed', async status => {
    const { id } = await fixtures.addProduct();
    await writeStoredProduct(id, { columns: { post_status: status } });

    expect(await listProductIds({})).not.toContain(id);
  });

  test("an extension's stock status is reported as in stock", async () => {
    const { id } = await fixtures.addProduct();
    await writeStoredProduct(id, { meta: { _stock_status: 'preorder' } });

    expect((await api.getProduct(id)).stockStatus).toBe('instock');
  });

  test('a deleted image and a repeated main image are omitted', async () => {
    const [mainId, deletedId] = await uploadImages(2);
    const { id } = await fixtures.addProduct({ imageIds: [mainId!] });
    await requestAsAdministrator('DELETE', `/wp/v2/media/${deletedId}?force=true`);
    await writeStoredProduct(id, { meta: { _product_image_gallery: `${mainId},${deletedId}` } });

    expect((await api.getProduct(id)).images).toMatchObject([{ id: mainId }]);
  });

  test('a scheduled product is published at once', async () => {
    const { id } = await wooCommerceClient.post('/products', {
      name: 'Linen Tote',
      date_created_gmt: createDateInDays(7).toISOString(),
    });

    expect((await api.updateProduct(id, { status: 'publish' })).status).toBe('publish');
  });

  test("a grouped product has its children's current price range", async () => {
    const cheapest = await fixtures.addProduct({ regularPrice: '12' });
    const mostExpensive = await fixtures.addProduct({ regularPrice: '100' });
    const { id } = await wooCommerceClient.post('/products', {
      type: 'grouped',
      grouped_products: [mostExpensive.id, cheapest.id],
    });

    await api.updateProduct(cheapest.id, { salePrice: '9' });

    expect(await api.getProduct(id)).toMatchObject({
      price: '9.00',
      maxPrice: '100.00',
      isOnSale: true,
    });
  });

  test('a variation has the names of a global attribute, and "Any" for an unset one', async () => {
    const colour = await wooCommerceClient.post('/products/attributes', {
      name: 'Colour',
      slug: createUniqueWord(),
    });
    const { id } = await wooCommerceClient.post('/products', {
      type: 'variable',
      attributes: [
        { id: colour.id, variation: true, options: ['Black & White'] },
        { name: 'Größe', variation: true, options: ['S', 'M'] },
        { name: 'Logo', variation: true, options: ['Yes', 'No'] },
        { name: 'Material', options: ['Linen'] },
      ],
    });
    await wooCommerceClient.post(`/products/${id}/variations`, {
      attributes: [
        { id: colour.id, option: 'Black & White' },
        { name: 'Größe', option: 'M' },
      ],
    });

    expect((await api.listVariations(id)).items[0]?.attributes).toEqual([
      { label: 'Colour', value: 'Black & White' },
      { label: 'Größe', value: 'M' },
      { label: 'Logo', value: 'Any' },
    ]);
  });

  test('a variation has the names of a global attribute with a Cyrillic slug', async () => {
    const attributeSlug = `цвет${createUniqueWord()}`;
    const colour = await wooCommerceClient.post('/products/attributes', {
      name: 'Цвет',
      slug: attributeSlug,
    });
    const { id } = await wooCommerceClient.post('/products', {
      type: 'variable',
      attributes: [{ id: colour.id, variation: true, options: ['Синий'] }],
    });
    const variation = await wooCommerceClient.post(`/products/${id}/variations`, {});
    // WooCommerce 9.9's wc/v3 drops an attribute with such a slug, so this stores it as wp-admin does.
    const encodeSlug = (slug: string) => encodeURIComponent(slug).toLowerCase();
    await writeStoredProduct(variation.id, {
      meta: { [`attribute_pa_${encodeSlug(attributeSlug)}`]: encodeSlug('синий') },
    });

    expect((await api.listVariations(id)).items[0]?.attributes).toEqual([
      { label: 'Цвет', value: 'Синий' },
    ]);
  });
});

describe('a product whose type belongs to an inactive extension', () => {
  let productId: number;

  beforeAll(async () => {
    productId = (await fixtures.addProduct()).id;
    await writeStoredProduct(productId, { type: 'bundle' });
  });

  test('opens with its own type', async () => {
    expect((await api.getProduct(productId)).type).toBe('bundle');
  });

  test('is not saved, which would make it a simple product', async () => {
    const request = api.updateProduct(productId, { name: 'Renamed' });

    expect(await getInvalidFields(request)).toEqual(['type']);
  });
});

describe('a site without a trash', () => {
  beforeAll(() => setOptions({ tillside_test_trash_disabled: true }));
  afterAll(() => setOptions({ tillside_test_trash_disabled: null }));

  test('does not delete a product permanently', async () => {
    const { id } = await fixtures.addProduct();

    await getInvalidFields(api.trashProduct(id));

    expect((await api.getProduct(id)).status).toBe('publish');
  });
});
