import { requestPlugin } from '../support/pluginRequests';
import {
  createKey,
  createRestUrl,
  requestAsAdministrator,
  setOptions,
  setSimulations,
} from '../support/testStore';

let key: string;

beforeAll(async () => {
  ({ key } = await createKey());
});

describe('with a security plugin that refuses anonymous REST requests', () => {
  beforeAll(() => setSimulations({ securityPlugin: true }));
  afterAll(() => setSimulations({ securityPlugin: false }));

  test('a valid key works', async () => {
    expect((await requestPlugin({ path: '/status', key })).status).toBe(200);
  });

  test('a wrong key is reported as a wrong key', async () => {
    const { body } = await requestPlugin({ path: '/status', key: 'wrong' });

    expect(body.code).toBe('tillside_key_invalid');
  });

  test('the key does not lift the restriction from public routes', async () => {
    const response = await fetch(createRestUrl('/wp/v2/posts'), {
      headers: { 'X-Tillside-Key': key },
    });

    expect((await response.json()).code).toBe('rest_login_required');
  });
});

describe('with a plugin that prints a PHP notice before and after the response', () => {
  beforeAll(() => setSimulations({ printedNotice: true }));
  afterAll(() => setSimulations({ printedNotice: false }));

  test('a success is clean JSON', async () => {
    expect((await requestPlugin({ path: '/status', key })).body.apiVersion).toBe(1);
  });

  test('an error is clean JSON with its status', async () => {
    expect(await requestPlugin({ path: '/status' })).toMatchObject({
      status: 401,
      body: { code: 'tillside_key_missing' },
    });
  });
});

describe('with WooCommerce inactive', () => {
  let previousOptions: Record<string, unknown>;

  beforeAll(async () => {
    const plugins = await requestAsAdministrator<{ plugin: string }[]>(
      'GET',
      '/wp/v2/plugins?status=active',
    );
    previousOptions = await setOptions({
      active_plugins: plugins
        .map(({ plugin }) => `${plugin}.php`)
        .filter(file => !file.endsWith('/woocommerce.php')),
    });
  });
  afterAll(() => setOptions(previousOptions));

  test.each(['/status', '/orders'])('%s answers 503', async path => {
    expect(await requestPlugin({ path, key })).toMatchObject({
      status: 503,
      body: { code: 'tillside_woocommerce_inactive' },
    });
  });
});
