import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addOrders,
  getListedOrderIds,
  pressButton,
  renderOrderList,
  selectStatus,
} from '../../../../tests/support/orderSteps';
import {
  FakeStore,
  goBack,
  pullToRefresh,
  scrollToListEnd,
  waitForRequests,
} from '../../../../tests/support/renderApp';
import * as orderRules from '../../../features/orders/orders.rules';

/** A row formats its customer's name once a render, so the spy's calls are the row renders. */
const nameSpy = jest.spyOn(orderRules, 'getCustomerDisplayName');

function listRenderedRows() {
  return nameSpy.mock.calls.map(([customerName]) => customerName);
}

function renderOrders(orderCount: number) {
  const store = new FakeStore();
  addOrders(store, orderCount);
  return renderOrderList(store);
}

function changeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Order number or customer'), text);
}

function listSearches(store: FakeStore) {
  return store.requests.flatMap(request => request.query.search ?? []);
}

describe('before any response', () => {
  test('an opened row shows its total, status and customer', async () => {
    const { store, user } = await renderOrders(1);
    store.faults.add({ kind: 'hold' });

    await user.press(screen.getByText('Customer 1'));

    expect(screen.getByRole('heading', { name: '$24.00' })).toBeOnTheScreen();
    expect(screen.getByText('Processing')).toBeOnTheScreen();
    expect(screen.getByText('Customer 1')).toBeOnTheScreen();
  });

  test('going back shows the list with the status that was just saved', async () => {
    const { store, user } = await renderOrders(1);
    await user.press(screen.getByText('Customer 1'));
    await selectStatus('On hold');
    await pressButton('Put on hold');
    await screen.findByText('Order marked on hold');
    store.faults.add({ kind: 'hold' });

    await goBack();

    expect(screen.getByRole('button', { name: /Customer 1/ })).toHaveTextContent(/On hold/);
  });
});

describe('search', () => {
  test('sends one request for consecutive keystrokes', async () => {
    const { store } = await renderOrders(2);

    ['C', 'Cu', 'Customer 2'].forEach(changeSearch);

    await waitFor(() => expect(screen.queryByText('Customer 1')).not.toBeOnTheScreen());
    expect(listSearches(store)).toEqual(['Customer 2']);
  });

  test('cancels a superseded request', async () => {
    const { store } = await renderOrders(2);
    const fault = store.faults.add({ kind: 'hold', route: '/orders', requestCount: 1 });
    changeSearch('Customer 1');
    await fault.triggered;

    changeSearch('Customer 2');

    await waitFor(() => expect(screen.queryByText('Customer 1')).not.toBeOnTheScreen());
    // The store still holds the first request, so only its cancellation lets this resolve.
    await waitForRequests();
  });
});

describe('row renders', () => {
  test('a keystroke renders no row', async () => {
    await renderOrders(5);
    nameSpy.mockClear();

    changeSearch('C');

    expect(listRenderedRows()).toEqual([]);
  });

  test('a selection renders only its row', async () => {
    const { user } = await renderOrders(5);
    await pressButton('Select');
    nameSpy.mockClear();

    await user.press(screen.getByText('Customer 3'));

    expect(listRenderedRows()).toEqual(['Customer 3']);
  });

  test('a refresh renders only the row that changed', async () => {
    const { store } = await renderOrders(5);
    store.orders[1]!.status = 'failed';
    nameSpy.mockClear();

    await pullToRefresh();
    await screen.findByText('Failed');

    expect(listRenderedRows()).toEqual(['Customer 2']);
  });

  test('a new page renders only its rows', async () => {
    const { store } = await renderOrders(21);
    const fault = store.faults.add({ kind: 'hold', route: '/orders' });
    await scrollToListEnd();
    await fault.triggered;
    await screen.findByText('Customer 20');
    nameSpy.mockClear();

    fault.remove();
    await screen.findByText('Customer 21');

    expect(listRenderedRows()).toEqual(['Customer 21']);
  });
});

test('mounts fewer than 40 of 2,000 loaded rows', async () => {
  await renderOrders(2000);

  for (let loadedCount = 40; loadedCount <= 2000; loadedCount += 20) {
    await scrollToListEnd();
    await waitFor(() => expect(getListedOrderIds()).toHaveLength(loadedCount), { interval: 5 });
  }

  expect(screen.getAllByText(/^Customer \d+$/).length).toBeLessThan(40);
}, 300_000);
