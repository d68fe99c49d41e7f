import { getBody, postFields } from '../support/pluginRequests';
import { createKey, requestAsAdministrator, setSimulations } from '../support/testStore';

let key: string;

function createOrder() {
  return requestAsAdministrator<{ id: number }>('POST', '/wc/v3/orders', { status: 'processing' });
}

beforeAll(async () => {
  ({ key } = await createKey({ name: 'Sam’s 📱' }));
  await setSimulations({ utf8mb3Tables: true });
});

afterAll(() => setSimulations({ utf8mb3Tables: false }));

test.each(['name', 'description', 'sku'])(
  "a product's %s keeps an emoji and a rare Chinese character",
  async fieldName => {
    const product = await postFields(key, '/products', {
      name: 'Linen Tote',
      regularPrice: '24.00',
    });
    const text = `🧸 𠮷 ${product.id}`;

    const updatedProduct = await postFields(key, `/products/${product.id}`, { [fieldName]: text });

    expect(updatedProduct[fieldName]).toBe(text);
  },
);

test('a product is found by its emoji', async () => {
  const name = `Kids’ Room 🧸 ${crypto.randomUUID()}`;
  await postFields(key, '/products', { name, regularPrice: '24.00' });

  expect(await getBody(key, `/products?search=${encodeURIComponent(name)}`)).toMatchObject({
    items: [{ name }],
  });
});

test('an order search for an absent emoji finds nothing', async () => {
  expect(await getBody(key, `/orders?search=${encodeURIComponent('🦩')}`)).toMatchObject({
    items: [],
  });
});

test('an order note keeps its emoji', async () => {
  const order = await createOrder();

  const note = await postFields(key, `/orders/${order.id}/notes`, {
    body: 'Thanks 🧸',
    isCustomerNote: true,
  });

  expect(note.body).toBe('Thanks 🧸');
});

test('a status change names a key that has an emoji', async () => {
  const order = await createOrder();

  await postFields(key, `/orders/${order.id}/status`, {
    status: 'completed',
    expectedStatus: 'processing',
  });

  expect((await getBody(key, `/orders/${order.id}/notes`)).items).toContainEqual(
    expect.objectContaining({ body: expect.stringContaining('Sam’s 📱') }),
  );
});
