import { createPhotoFile, setUpCatalog } from '../../contract/products/support/setUpCatalog';
import { requestPlugin, type PluginRequest } from '../support/pluginRequests';
import { clearNotices, listNotices } from '../support/testStore';

const { api, fixtures, store } = setUpCatalog();

let productId: number;
let variationId: number;

beforeAll(async () => {
  const product = await fixtures.addProduct({ variations: [{ size: 'S', stockQuantity: 3 }] });
  productId = product.id;
  variationId = product.variationIds[0]!;
});
beforeEach(clearNotices);

async function expectRefusalWithoutNotice(request: PluginRequest, expectedStatus = 400) {
  const { status } = await requestPlugin({ ...request, key: store.connectionKey });

  expect({ status, notices: await listNotices() }).toEqual({ status: expectedStatus, notices: [] });
}

function createPost(path: string, body: object): PluginRequest {
  return { method: 'POST', path, body: JSON.stringify(body) };
}

describe('a malformed request is refused without a PHP notice', () => {
  test.each([
    'search[]=a',
    'categoryId=abc',
    'categoryId=0',
    'stock=none',
    'stock[]=low',
    'lowStockThreshold=-1',
    'lowStockThreshold=1.5',
    'cursor=7c',
  ])('product list with %s', query => expectRefusalWithoutNotice({ path: `/products?${query}` }));

  test.each(['0', '99999999999999999999'])('product %s', id =>
    expectRefusalWithoutNotice({ path: `/products/${id}` }, 404),
  );

  test.each([
    { name: null },
    { name: ['a'] },
    { description: 5 },
    { descriptionFormat: 'markdown' },
    { status: 'trash' },
    { sku: {} },
    { categoryIds: [null] },
    { categoryIds: { a: 1 } },
    { imageIds: [[1]] },
    { imageIds: null },
  ])('product update %j', body =>
    expectRefusalWithoutNotice(createPost(`/products/${productId}`, body)),
  );

  test.each([
    { regularPrice: 24 },
    { regularPrice: null },
    { regularPrice: '' },
    { salePrice: '' },
    { manageStock: 'maybe' },
    { stockStatus: 'gone' },
    { stockQuantity: 1e30, expectedStockQuantity: 3 },
    { stockQuantity: 1, expectedStockQuantity: 'three' },
  ])('variation update %j', body =>
    expectRefusalWithoutNotice(
      createPost(`/products/${productId}/variations/${variationId}`, body),
    ),
  );

  test.each([{}, { quantityDelta: null }, { quantityDelta: 'one' }, { quantityDelta: 1e30 }])(
    'stock adjustment %j',
    body => expectRefusalWithoutNotice(createPost(`/products/${variationId}/stock`, body)),
  );

  test.each(['photo', 'file[]'])('upload in the field %s', fieldName => {
    const body = new FormData();
    body.append(fieldName, createPhotoFile());

    return expectRefusalWithoutNotice({ method: 'POST', path: '/media', body });
  });
});

test('the variation route ignores the fields of a product', async () => {
  const request = createPost(`/products/${productId}/variations/${variationId}`, {
    status: 'draft',
  });

  await requestPlugin({ ...request, key: store.connectionKey });

  expect((await api.listVariations(productId)).items).toMatchObject([{ isEnabled: true }]);
});
