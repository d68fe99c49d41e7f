import { randomUUID } from 'node:crypto';

import { FakeStore } from '..';
import { listOrders } from '../../../src/features/orders/orders.service';
import { getProduct, uploadImage } from '../../../src/features/products/products.service';
import { createClient, setUpFakeStore } from './setUpFakeStore';

const fake = setUpFakeStore();

test('selects the store by the forwarded host', async () => {
  const otherStore = fake.server.addStore(new FakeStore({ baseUrl: 'https://other.example' }));
  otherStore.addOrder({ number: 'OTHER-1' });

  const page = await listOrders(createClient(fake.server, otherStore.settings), {});

  expect(page.items).toMatchObject([{ number: 'OTHER-1' }]);
});

test('serves the first store to a direct request', async () => {
  fake.store.addOrder({ number: 'FIRST-1' });
  const client = createClient(fake.server, { ...fake.store.settings, baseUrl: fake.server.origin });

  const page = await listOrders(client, {});

  expect(page.items).toMatchObject([{ number: 'FIRST-1' }]);
});

test('serves a store in a subdirectory only under that path', async () => {
  fake.store.settings.baseUrl = 'https://shop.example/store';
  const subdirectoryClient = createClient(fake.server, fake.store.settings);

  await expect(listOrders(subdirectoryClient, {})).resolves.toBeDefined();
  await expect(listOrders(fake.client, {})).rejects.toMatchObject({ kind: 'pluginMissing' });
});

test('logs the path and query of a request', async () => {
  await listOrders(fake.client, { search: 'Mara Quill' });

  expect(fake.store.requests).toMatchObject([
    { method: 'GET', path: '/orders', query: { search: 'Mara Quill' } },
  ]);
});

test('serves an illustration at the image URL', async () => {
  const { id } = fake.store.addProduct({ imageIds: [fake.store.addImage().id] });

  const product = await getProduct(fake.client, id);
  const response = await fetch(product.thumbnailUrl!);

  expect(response.headers.get('Content-Type')).toBe('image/png');
});

test('serves an uploaded file unchanged', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

  const image = await uploadImage(fake.client, new File([bytes], 'photo.jpg'), randomUUID());
  const response = await fetch(image.url);

  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([...bytes]);
});
