import { requestPlugin } from '../support/pluginRequests';
import { createKey, requestAsAdministrator, setSimulations } from '../support/testStore';

let key: string;
let productId: number;
let idempotencyKey: string;

beforeAll(async () => {
  ({ key } = await createKey());
});

beforeEach(async () => {
  productId = await createProduct();
  idempotencyKey = crypto.randomUUID();
});

async function createProduct() {
  const input = { name: 'Linen Tote', manage_stock: true, stock_quantity: 3 };
  return (await requestAsAdministrator<{ id: number }>('POST', '/wc/v3/products', input)).id;
}

async function getStockQuantity(id: number) {
  const route = `/wc/v3/products/${id}`;
  return (await requestAsAdministrator<{ stock_quantity: number }>('GET', route)).stock_quantity;
}

function sendPost(path: string, body: object) {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return requestPlugin({ method: 'POST', path, key, headers, body: JSON.stringify(body) });
}

function adjustStock(quantityDelta: number, id = productId) {
  return sendPost(`/products/${id}/stock`, { quantityDelta });
}

test('a repeat returns the first result', async () => {
  const first = await adjustStock(2);

  expect((await adjustStock(2)).body).toEqual(first.body);
});

test('20 concurrent repeats have one effect', async () => {
  await Promise.all(Array.from({ length: 20 }, () => adjustStock(2)));

  expect(await getStockQuantity(productId)).toBe(5);
});

test('a repeat with its fields in another order is the same request', async () => {
  await sendPost(`/products/${productId}`, { name: 'Tote', regularPrice: '24.00' });

  const repeat = await sendPost(`/products/${productId}`, { regularPrice: '24.00', name: 'Tote' });

  expect(repeat.status).toBe(200);
});

test('another body under the same key is refused with the first result', async () => {
  const first = await adjustStock(2);

  expect(await adjustStock(7)).toMatchObject({
    status: 409,
    body: { code: 'tillside_idempotency_mismatch', data: { currentRecord: first.body } },
  });
});

test('a refused request does not consume its key', async () => {
  await adjustStock(-10);

  expect((await adjustStock(-1)).body.stockQuantity).toBe(2);
});

test('a crashed request does not block its key', async () => {
  const renameProduct = () => sendPost(`/products/${productId}`, { name: 'Tote' });
  await setSimulations({ crashingSave: true });
  const crashed = await renameProduct().finally(() => setSimulations({ crashingSave: false }));
  expect(crashed.status).toBe(500);

  expect((await renameProduct()).body.name).toBe('Tote');
});

test('the same key on another path is another request', async () => {
  const otherProductId = await createProduct();
  await adjustStock(2);

  await adjustStock(2, otherProductId);

  expect(await getStockQuantity(otherProductId)).toBe(5);
});

test.each(['', 'retry-1'])('the key %j is refused', async invalidKey => {
  idempotencyKey = invalidKey;

  expect((await adjustStock(2)).body.data.fieldErrors).toHaveProperty('Idempotency-Key');
});

test('an id in the body does not replace the id in the path', async () => {
  await sendPost(`/products/${productId}/stock`, { id: await createProduct(), quantityDelta: 2 });

  expect(await getStockQuantity(productId)).toBe(5);
});
