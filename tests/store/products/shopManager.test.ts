import type { ApiClient } from '../../../src/core/api/createApiClient';
import type { ProductUpdate } from '../../../src/features/products/products.schema';
import { bindProductService, setUpCatalog } from '../../contract/products/support/setUpCatalog';
import { createKey, createUser } from '../support/testStore';
import { readStoredProduct, writeStoredProduct } from './support/storedProduct';

const { api: administratorApi, fixtures, store } = setUpCatalog();

const IFRAME = '<iframe src="https://video.example/1"></iframe>';

// Each line is changed by one of WordPress's filters on saving.
const STORED_TEXT = {
  post_content: [
    `[gallery ids="1,2"]<table><tr><td>S & M</td></tr></table>${IFRAME}`,
    '<!-- wp:paragraph {"style":{"css":"color:red"},"note":"\\u003cb\\u003e"} --><p>Linen</p><!-- /wp:paragraph -->',
    'From &#128;5 in C:\\totes',
  ].join('\r\n'),
  post_excerpt: IFRAME,
};

let managerClient: ApiClient;
const managerApi = bindProductService(() => managerClient);

beforeAll(async () => {
  const manager = await createUser('shop_manager');
  managerClient = store.createClient((await createKey({ userId: manager.id })).key);
});

async function addProductWithMarkup() {
  const { id } = await fixtures.addProduct({ stockQuantity: 8 });
  await writeStoredProduct(id, { columns: STORED_TEXT });
  return id;
}

describe("a shop manager's key", () => {
  test.each<ProductUpdate>([
    { regularPrice: '30' },
    { name: 'Renamed' },
    { status: 'draft' },
    { name: 'Renamed', stockQuantity: 2, expectedStockQuantity: 8 },
    { description: STORED_TEXT.post_content, descriptionFormat: 'html', status: 'draft' },
  ])('keeps both descriptions byte for byte on the update %j', async update => {
    const productId = await addProductWithMarkup();

    await managerApi.updateProduct(productId, update);

    expect((await readStoredProduct(productId)).columns).toMatchObject(STORED_TEXT);
  });

  test('keeps both descriptions byte for byte in the trash', async () => {
    const productId = await addProductWithMarkup();

    await managerApi.trashProduct(productId);

    expect((await readStoredProduct(productId)).columns).toMatchObject({
      ...STORED_TEXT,
      post_status: 'trash',
    });
  });

  test('keeps a name that is stored unencoded', async () => {
    const { id } = await fixtures.addProduct();
    await writeStoredProduct(id, { columns: { post_title: 'Dogs <5 kg and >2 kg' } });

    const product = await managerApi.updateProduct(id, { status: 'draft' });

    expect(product.name).toBe('Dogs <5 kg and >2 kg');
  });

  test('saves a name and a text description as typed', async () => {
    const text = 'Dogs <5 kg & >2 kg "Rex" C:\\new &amp;';

    const product = await managerApi.createProduct({ name: text, description: text });

    expect(product).toMatchObject({ name: text, description: text });
  });

  test('cannot add a script to an existing description', async () => {
    const { id } = await fixtures.addProduct();

    const product = await managerApi.updateProduct(id, {
      description: '<b onclick="run()">Linen</b><script src="/a.js"></script>',
      descriptionFormat: 'html',
    });

    expect(product.description).toBe('<b>Linen</b>');
  });

  test('cannot create a product with an iframe', async () => {
    const product = await managerApi.createProduct({
      description: `<b>Linen</b>${IFRAME}`,
      descriptionFormat: 'html',
    });

    expect(product.description).toBe('<b>Linen</b>');
  });

  test('uploads a photo', async () => {
    expect((await managerApi.uploadImage()).url).toMatch(/\.jpg$/);
  });
});

test("an administrator's key saves an iframe", async () => {
  const product = await administratorApi.createProduct({
    description: IFRAME,
    descriptionFormat: 'html',
  });

  expect(product.description).toBe(IFRAME);
});
