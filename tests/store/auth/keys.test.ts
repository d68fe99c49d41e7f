import { endpoints } from '../../../src/core/api/endpoints';
import { requestPlugin, type PluginRequest } from '../support/pluginRequests';
import { listPluginRoutes, UNKNOWN_ID, type PluginRoute } from '../support/pluginRoutes';
import {
  createKey,
  createUser,
  getAdministratorHeaders,
  requestAsAdministrator,
  revokeKey,
  setUserRole,
} from '../support/testStore';

let routes: PluginRoute[];

beforeAll(async () => {
  routes = await listPluginRoutes();
});

async function expectEveryRouteToRefuse(
  credentials: Pick<PluginRequest, 'key' | 'headers'>,
  expectedCode: string,
) {
  for (const { method, path } of routes) {
    const response = await requestPlugin({ method, path, ...credentials });

    expect({ method, path, ...response }).toMatchObject({
      method,
      path,
      status: 401,
      body: { code: expectedCode },
    });
  }
}

test('serves exactly the paths that the app calls', () => {
  const appPaths = Object.values(endpoints).map(endpoint =>
    typeof endpoint === 'string' ? endpoint : endpoint(UNKNOWN_ID as never, UNKNOWN_ID),
  );

  expect(new Set(routes.map(route => route.path))).toEqual(new Set(appPaths));
});

test.each(['administrator', 'shop_manager'])('accepts the key of the role %s', async role => {
  const { key } = await createKey({ userId: (await createUser(role)).id });

  expect((await requestPlugin({ path: '/status', key })).status).toBe(200);
});

test('revoking one key leaves another working', async () => {
  const [revokedKey, otherKey] = [await createKey(), await createKey()];
  await revokeKey(revokedKey.id);

  expect((await requestPlugin({ path: '/status', key: otherKey.key })).status).toBe(200);
});

describe('every route refuses', () => {
  test('a missing key', async () => {
    await expectEveryRouteToRefuse({}, 'tillside_key_missing');
  });

  test("an administrator's application password without a key", async () => {
    await expectEveryRouteToRefuse({ headers: getAdministratorHeaders() }, 'tillside_key_missing');
  });

  test('a key with one wrong character', async () => {
    const { key } = await createKey();

    await expectEveryRouteToRefuse({ key: `${key.slice(0, -1)}x` }, 'tillside_key_invalid');
  });

  test('a revoked key', async () => {
    const { id, key } = await createKey();
    await revokeKey(id);

    await expectEveryRouteToRefuse({ key }, 'tillside_key_invalid');
  });

  test('the key of a demoted user', async () => {
    const user = await createUser('shop_manager');
    const { key } = await createKey({ userId: user.id });
    await setUserRole(user.id, 'editor');

    await expectEveryRouteToRefuse({ key }, 'tillside_key_invalid');
  });

  test('the key of a deleted user', async () => {
    const user = await createUser('shop_manager');
    const { key } = await createKey({ userId: user.id });
    await requestAsAdministrator('DELETE', `/wp/v2/users/${user.id}?force=true&reassign=false`);

    await expectEveryRouteToRefuse({ key }, 'tillside_key_invalid');
  });
});
