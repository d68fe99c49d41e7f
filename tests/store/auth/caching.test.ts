import { requestPlugin } from '../support/pluginRequests';
import { UNKNOWN_ID } from '../support/pluginRoutes';
import { createKey } from '../support/testStore';

let key: string;

beforeAll(async () => {
  ({ key } = await createKey());
});

test.each([
  ['a success', 200, { path: '/status' }],
  ['an invalid argument', 400, { path: '/dashboard?period=year' }],
  ['a missing key', 401, { path: '/status', key: undefined }],
  ['a wrong key', 401, { path: '/status', key: 'wrong' }],
  ['an unknown record', 404, { path: `/orders/${UNKNOWN_ID}` }],
  ['an unknown route', 404, { path: '/unknown' }],
])('the response to %s forbids caching', async (_description, expectedStatus, request) => {
  const { status, headers } = await requestPlugin({ key, ...request });

  expect([status, headers.get('Cache-Control')]).toEqual([expectedStatus, 'no-store, private']);
});
