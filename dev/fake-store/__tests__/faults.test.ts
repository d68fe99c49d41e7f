import { getOrder, updateOrderStatus } from '../../../src/features/orders/orders.service';
import { getDashboard } from '../../../src/features/sales/sales.service';
import { setUpFakeStore } from './setUpFakeStore';

const fake = setUpFakeStore();
const completion = { status: 'completed', expectedStatus: 'processing' } as const;

function requestDashboard() {
  return getDashboard(fake.client, { period: 'today', lowStockThreshold: 5 });
}

test.each([
  [{ kind: 'keyRejected' }, 'keyRejected'],
  [{ kind: 'pluginMissing' }, 'pluginMissing'],
  [{ kind: 'serverError' }, 'server'],
  [{ kind: 'dropConnection' }, 'unreachable'],
  [{ kind: 'response', status: 403, body: '<h1>Blocked</h1>' }, 'blocked'],
  [{ kind: 'response', status: 200, body: '{"sales":' }, 'unreadableResponse'],
  [{ kind: 'response', status: 455, body: '' }, 'unexpectedStatus'],
  [{ kind: 'redirect', baseUrl: 'http://shop.example', requestCount: 1 }, 'redirected'],
  [{ kind: 'apiVersion', apiVersion: 2 }, 'appOutdated'],
] as const)('the fault %j causes the error kind %s', async (fault, kind) => {
  fake.store.faults.add(fault);

  await expect(requestDashboard()).rejects.toMatchObject({ kind });
});

test('a fault with a route does not affect other routes', async () => {
  const order = fake.store.addOrder();
  fake.store.faults.add({ kind: 'serverError', route: 'POST /orders/:id/status' });

  await expect(getOrder(fake.client, order.id)).resolves.toMatchObject({ id: order.id });
  await expect(updateOrderStatus(fake.client, order.id, completion)).rejects.toMatchObject({
    kind: 'server',
  });
});

test('a fault affects requestCount requests after skipCount requests', async () => {
  fake.store.faults.add({ kind: 'serverError', skipCount: 1, requestCount: 1 });

  await expect(requestDashboard()).resolves.toBeDefined();
  await expect(requestDashboard()).rejects.toMatchObject({ kind: 'server' });
  await expect(requestDashboard()).resolves.toBeDefined();
});

test('a held request takes effect only after the fault is removed', async () => {
  const order = fake.store.addOrder();
  const hold = fake.store.faults.add({ kind: 'hold' });

  const response = updateOrderStatus(fake.client, order.id, completion);
  await hold.triggered;
  expect(order.status).toBe('processing');

  hold.remove();
  await expect(response).resolves.toMatchObject({ status: 'completed' });
});

test('a connection that drops after the effect leaves the change saved', async () => {
  const order = fake.store.addOrder();
  fake.store.faults.add({ kind: 'dropConnection', phase: 'after' });

  await expect(updateOrderStatus(fake.client, order.id, completion)).rejects.toMatchObject({
    kind: 'unreachable',
  });
  expect(order.status).toBe('completed');
});

test('removing a delay releases its request', async () => {
  const delay = fake.store.faults.add({ kind: 'delay', durationMs: 3_600_000 });

  const response = requestDashboard();
  await delay.triggered;
  delay.remove();

  await expect(response).resolves.toBeDefined();
});

test('the control route sets the faults of a store', async () => {
  await fetch(`${fake.server.origin}/control/stores/shop.example/faults`, {
    method: 'POST',
    body: JSON.stringify([{ kind: 'keyRejected' }]),
  });

  await expect(requestDashboard()).rejects.toMatchObject({ kind: 'keyRejected' });
});
