import { createKey, createRestUrl, createStoreUrl } from '../support/testStore';

let headers: Record<string, string>;

beforeAll(async () => {
  headers = { 'X-Tillside-Key': (await createKey()).key };
});

test.each(['/wp/v2/users/me', '/wp/v2/settings', '/wc/v3/orders'])(
  "an administrator's key does not open %s",
  async route => {
    const response = await fetch(createRestUrl(route), { headers });

    expect(response.status).toBe(401);
  },
);

test('the key does not open another namespace when the URL also names ours', async () => {
  const url = createStoreUrl('/wp-json/tillside/v1/status?rest_route=/wp/v2/users/me');

  expect((await fetch(url, { headers })).status).toBe(401);
});

test('the key does not open another namespace that a form field selects', async () => {
  const response = await fetch(createRestUrl('/tillside/v1/status'), {
    method: 'POST',
    headers,
    body: new URLSearchParams({ rest_route: '/wp/v2/users/me' }),
  });

  expect(response.ok).toBe(false);
});

test('the key does not log in to wp-admin', async () => {
  const response = await fetch(createStoreUrl('/wp-admin/?rest_route=/tillside/v1/status'), {
    headers,
    redirect: 'manual',
  });

  expect(response.headers.get('Location')).toContain('wp-login.php');
});

test('an authenticated response sets no cookie', async () => {
  const response = await fetch(createRestUrl('/tillside/v1/status'), { headers });

  expect(response.headers.get('Set-Cookie')).toBeNull();
});

test('a route spelled in another letter case still needs a key', async () => {
  expect((await fetch(createRestUrl('/TILLSIDE/v1/status'))).status).toBe(401);
});
