import { setUpOrderFixtures } from '../../contract/orders/orderFixtures';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { requestPlugin } from '../support/pluginRequests';
import { clearNotices, listNotices } from '../support/testStore';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

const COMPLETE = { status: 'completed', expectedStatus: 'pending' };

beforeEach(clearNotices);

test.each([
  ['/orders?status[]=pending', 400],
  ['/orders?status=', 400],
  ['/orders?search[a]=b', 400],
  ['/orders?cursor[]=1', 400],
  ['/orders/0', 404],
  ['/orders/99999999999999999999999', 404],
  ['/orders/0/notes', 404],
  ['/payments?status[]=paid', 400],
  ['/payments?period=1y', 400],
  ['/payments/0', 404],
])('GET %s answers %i without a PHP notice', async (path, expectedStatus) => {
  const { status } = await requestPlugin({ path, key: store.connectionKey });

  expect(status).toBe(expectedStatus);
  expect(await listNotices()).toEqual([]);
});

test.each([
  ['status', {}],
  ['status', { status: 'completed' }],
  ['status', { ...COMPLETE, status: ['completed'] }],
  ['status', { ...COMPLETE, expectedStatus: null }],
  ['status', { ...COMPLETE, tracking: '1Z999' }],
  ['status', { ...COMPLETE, tracking: { number: 999 } }],
  ['status', { ...COMPLETE, tracking: { url: ['https://carrier.example'] } }],
  ['status', { ...COMPLETE, tracking: ['1Z999'] }],
  ['notes', { body: 'Packed' }],
  ['notes', { body: 7, isCustomerNote: false }],
  ['notes', { body: '\u200b', isCustomerNote: false }],
  ['notes', { body: 'Packed', isCustomerNote: 'maybe' }],
])('POST to %s with %j answers 400 without a PHP notice', async (route, body) => {
  const id = await fixtures.createOrder({ status: 'pending' });

  const response = await requestPlugin({
    method: 'POST',
    path: `/orders/${id}/${route}`,
    key: store.connectionKey,
    body: JSON.stringify(body),
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'tillside_validation_failed' } });
  expect(await listNotices()).toEqual([]);
});
