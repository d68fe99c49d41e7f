import { screen, waitFor } from '@testing-library/react-native';

import {
  addOrders,
  enterText,
  listWrites,
  pressButton,
  renderOrderList,
  selectStatus,
  STATUS_ROUTE,
} from '../../../../tests/support/orderSteps';
import { FakeStore, goBack, waitForRequests } from '../../../../tests/support/renderApp';

async function selectAllOrders(orderCount: number, prepareStore?: (store: FakeStore) => void) {
  const store = new FakeStore();
  addOrders(store, orderCount);
  prepareStore?.(store);
  const app = await renderOrderList(store);
  await pressButton('Select');
  await pressButton(/^Select all/);
  return app;
}

async function completeSelection() {
  await pressButton('Mark completed');
  await pressButton(/^Complete orders?$/);
}

function listStatuses(store: FakeStore) {
  return store.orders.map(order => order.status);
}

function getRow(customerName: string) {
  return screen.getByRole('checkbox', { name: new RegExp(`^${customerName}$`) });
}

function getResult(customerName: string) {
  return screen.getByRole('listitem', { name: new RegExp(`· ${customerName}$`) });
}

describe('selection', () => {
  test('starts with a long press', async () => {
    const store = new FakeStore();
    addOrders(store, 2);
    const { user } = await renderOrderList(store);

    await user.longPress(screen.getByText('Customer 2'));

    expect(getRow('Customer 2')).toBeChecked();
    expect(getRow('Customer 1')).not.toBeChecked();
  });

  test('leaves out cancelled and refunded orders', async () => {
    await selectAllOrders(3, store => {
      store.orders[0]!.status = 'cancelled';
      store.orders[1]!.status = 'refunded';
    });

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(getRow('Customer 1')).toBeDisabled();
  });

  test('leaves out the orders that a search hides', async () => {
    const { store } = await selectAllOrders(2);
    await enterText('Order number or customer', 'Customer 2');
    await screen.findByText('1 selected');

    await completeSelection();

    await screen.findByText('1 order completed');
    expect(listStatuses(store)).toEqual(['processing', 'completed']);
  });

  test('ends on Back, which stays on the list', async () => {
    await selectAllOrders(1);

    await goBack();

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
    expect(screen.getByText('Customer 1')).toBeOnTheScreen();
  });
});

test('completes 20 loaded orders and returns to the list in 5 taps', async () => {
  const store = new FakeStore();
  addOrders(store, 20);
  await renderOrderList(store);

  for (const label of ['Select', 'Select all 20', 'Mark completed', 'Complete orders', 'Done']) {
    await pressButton(label);
  }

  expect(listStatuses(store)).toEqual(Array(20).fill('completed'));
  expect(screen.getByLabelText('Select')).toBeOnTheScreen();
});

test('sends one request at a time and shows the progress', async () => {
  const { store } = await selectAllOrders(4);
  const fault = store.faults.add({ kind: 'hold', route: STATUS_ROUTE, skipCount: 1 });

  await completeSelection();
  await fault.triggered;

  expect(await screen.findByText('1 of 4 orders completed')).toBeOnTheScreen();
  expect(listWrites(store)).toHaveLength(2);
});

test('skips an order that already has the status', async () => {
  await selectAllOrders(3, store => (store.orders[0]!.status = 'completed'));

  await pressButton('Mark completed');

  expect(await screen.findByText('Complete 2 orders?')).toBeOnTheScreen();
  expect(screen.getByText(/This skips 1 order already completed/)).toBeOnTheScreen();
});

test('cancelling asks a second time when an order is completed', async () => {
  const { store } = await selectAllOrders(3, ({ orders }) => (orders[0]!.status = 'completed'));
  await selectStatus('Cancelled');

  await pressButton('Cancel orders');

  expect(await screen.findByText('1 of these orders is already completed')).toBeOnTheScreen();
  expect(listWrites(store)).toEqual([]);
});

test.each([
  ['Stop', () => pressButton('Stop')],
  ['Back', goBack],
])('%s ends the run after the current order', async (_name, stopRun) => {
  const { store } = await selectAllOrders(3);
  const fault = store.faults.add({ kind: 'hold', route: STATUS_ROUTE });
  await completeSelection();
  await fault.triggered;

  await stopRun();
  fault.remove();

  expect(await screen.findByText('2 not sent')).toBeOnTheScreen();
  expect(listStatuses(store)).toEqual(['completed', 'processing', 'processing']);
});

test('sends no more orders once the store’s screens are gone', async () => {
  const { store, restartApp } = await selectAllOrders(3);
  const fault = store.faults.add({ kind: 'hold', route: STATUS_ROUTE });
  await completeSelection();
  await fault.triggered;

  await restartApp();
  fault.remove();
  await waitForRequests();

  expect(listWrites(store)).toHaveLength(1);
});

describe('when the second of three orders changed in wp-admin', () => {
  async function completeWithConflict() {
    const app = await selectAllOrders(3);
    app.store.orders[1]!.status = 'on-hold';
    await completeSelection();
    await screen.findByText('1 not changed');
    return app;
  }

  test('the others are completed', async () => {
    const { store } = await completeWithConflict();

    expect(listStatuses(store)).toEqual(['completed', 'on-hold', 'completed']);
  });

  test('it alone stays selected, with its reason', async () => {
    await completeWithConflict();

    await pressButton('Done');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(getRow('Customer 2')).toHaveTextContent(/Not changed: It changed while you were/);
  });
});

test('Retry repeats only the failed orders', async () => {
  const { store } = await selectAllOrders(3);
  store.faults.add({ kind: 'serverError', route: STATUS_ROUTE, skipCount: 1, requestCount: 1 });
  await completeSelection();

  await pressButton('Retry 1 order');

  await screen.findByText('3 orders completed');
  expect(listWrites(store).map(request => request.path)).toEqual(
    [0, 1, 2, 1].map(index => `/orders/${store.orders[index]!.id}/status`),
  );
});

describe('when the connection is lost after the store saved the third of five orders', () => {
  async function loseConnection() {
    const app = await selectAllOrders(5);
    const fault = app.store.faults.add({
      kind: 'hold',
      route: STATUS_ROUTE,
      phase: 'after',
      skipCount: 2,
    });
    await completeSelection();
    await fault.triggered;
    await app.setOffline(true);
    await screen.findByText('1 not confirmed · 2 not sent');
    fault.remove();
    return app;
  }

  test('each order has an accurate result', async () => {
    const { store } = await loseConnection();

    expect(listStatuses(store).lastIndexOf('completed')).toBe(2);
    ['Changed', 'Changed', 'Not confirmed', 'Not sent', 'Not sent'].forEach((label, index) =>
      expect(getResult(`Customer ${index + 1}`)).toHaveTextContent(new RegExp(label)),
    );
  });

  test('the offline list shows the confirmed changes and keeps the rest selected', async () => {
    await loseConnection();

    await pressButton('Close');

    expect(getRow('Customer 2')).toHaveTextContent(/Completed/);
    expect(getRow('Customer 3')).toHaveTextContent(/Not confirmed: Can’t reach the store/);
    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  test('reconnecting sends nothing by itself', async () => {
    const { store, setOffline } = await loseConnection();

    await setOffline(false);
    await waitForRequests();

    expect(listWrites(store)).toHaveLength(3);
  });

  test('Retry completes the rest, with one email an order', async () => {
    const { store, setOffline } = await loseConnection();
    await setOffline(false);
    await waitFor(() => expect(screen.getByLabelText('Retry 3 orders')).toBeEnabled());

    await pressButton('Retry 3 orders');

    await screen.findByText('5 orders completed');
    expect(store.mails).toHaveLength(5);
  });
});
