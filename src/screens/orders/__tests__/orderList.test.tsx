import { screen, waitFor } from '@testing-library/react-native';

import { findDashboard } from '../../../../tests/support/connectSteps';
import { getDateDaysAgo } from '../../../../tests/support/dates';
import {
  addOrders,
  enterText,
  getListedOrderIds,
  pressButton,
  renderOrderList,
  selectStatus,
} from '../../../../tests/support/orderSteps';
import {
  FakeStore,
  goBack,
  renderApp,
  scrollToListEnd,
  waitForRequests,
} from '../../../../tests/support/renderApp';

const SEARCH_LABEL = 'Order number or customer';

test('a row shows the customer, number, date, item count, total and status', async () => {
  const store = new FakeStore();
  store.addOrder({
    number: '1482',
    customer: { name: 'Mara Quill' },
    createdAt: new Date('2026-03-04T14:06:00Z'),
    lineItems: [{ quantity: 3, unitPrice: '10.00' }],
  });

  await renderOrderList(store);

  expect(screen.getByRole('button', { name: /Mara Quill/ })).toHaveTextContent(
    'Mara Quill$30.00#1482 · Mar 4, 2:06 PM · 3 itemsProcessing',
  );
});

test('groups orders by day', async () => {
  const store = new FakeStore();
  [0, 1, 1].forEach(dayCount => store.addOrder({ createdAt: getDateDaysAgo(dayCount) }));

  await renderOrderList(store);

  expect(screen.getAllByText(/^(Today|Yesterday)$/).map(label => label.props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});

test.each([
  ['Pacific/Auckland', '2025-01-09T11:30:00Z', 'Jan 10, 2025', /12:30\sAM/],
  ['+05:30', '2025-01-09T19:00:00Z', 'Jan 10, 2025', /12:30\sAM/],
  ['America/New_York', '2025-03-09T06:59:00Z', 'Mar 9, 2025', /1:59\sAM/],
  ['America/New_York', '2025-03-09T07:00:00Z', 'Mar 9, 2025', /3:00\sAM/],
])('in %s, shows %s on the store’s calendar and clock', async (timeZone, instant, day, time) => {
  const store = new FakeStore({ timeZone });
  store.addOrder({ createdAt: new Date(instant) });
  const { user } = await renderOrderList(store);
  expect(screen.getByText(day)).toBeOnTheScreen();

  await user.press(screen.getByText(time));

  expect(await screen.findByText(new RegExp(`^${day} at ${time.source}`))).toBeOnTheScreen();
});

test('shows an order in another currency with its code', async () => {
  const store = new FakeStore();
  store.addOrder({ currency: 'SEK', total: '450.00' });

  await renderOrderList(store);

  expect(screen.getByText('SEK 450.00')).toBeOnTheScreen();
});

test('calls a customer without a name Guest', async () => {
  const store = new FakeStore();
  store.addOrder({ customer: { name: '' } });

  await renderOrderList(store);

  expect(screen.getByText('Guest')).toBeOnTheScreen();
});

test('says "No orders yet" in an empty store', async () => {
  await renderApp({ routes: [{ name: 'OrdersList' }] });

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

describe('filters', () => {
  test.each([
    ['Pending', 'pending'],
    ['Processing', 'processing'],
    ['On hold', 'on-hold'],
    ['Completed', 'completed'],
    ['Cancelled', 'cancelled'],
  ])('the %s chip lists only that status', async (label, status) => {
    const store = new FakeStore();
    store.addOrder({ status, customer: { name: 'Matching' } });
    store.addOrder({ status: 'failed', customer: { name: 'Other' } });
    await renderOrderList(store);

    await pressButton(label);

    await waitFor(() => expect(screen.queryByText('Other')).not.toBeOnTheScreen());
    expect(screen.getByText('Matching')).toBeOnTheScreen();
  });

  test('a store’s own status has a chip, and its label in the row and the detail', async () => {
    const customOrderStatuses = [{ slug: 'awaiting-pickup', label: 'Ready to collect' }];
    const store = new FakeStore({ customOrderStatuses });
    store.addOrder({ status: 'awaiting-pickup', customer: { name: 'Caleb' } });
    store.addOrder({ customer: { name: 'Other' } });
    const { user } = await renderApp({ store });
    await user.press(await screen.findByText('1 to process'));
    await screen.findByText('Other');

    await pressButton('Ready to collect');
    await waitFor(() => expect(screen.queryByText('Other')).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: /Caleb/ })).toHaveTextContent(/Ready to collect/);

    await user.press(screen.getByText('Caleb'));
    await screen.findByText('Addresses');
    expect(screen.getByText('Ready to collect')).toBeOnTheScreen();
  });

  test.each(['FF-0057', '#FF-0057', ' ff-0057 ', 'mara'])('finds an order by "%s"', async text => {
    const store = new FakeStore();
    store.addOrder({ id: 9120, number: 'FF-0057', customer: { name: 'Mara Quill' } });
    store.addOrder({ customer: { name: 'Other', email: 'other@example.com' } });
    await renderOrderList(store);

    await enterText(SEARCH_LABEL, text);

    await waitFor(() => expect(screen.queryByText('Other')).not.toBeOnTheScreen());
    expect(screen.getByText(/^#FF-0057 ·/)).toBeOnTheScreen();
  });

  test('Clear filters restores the list after no matches', async () => {
    const store = new FakeStore();
    addOrders(store, 1);
    await renderOrderList(store);
    await pressButton('Cancelled');
    await enterText(SEARCH_LABEL, 'Zebulon');

    await pressButton('Clear filters');

    expect(await screen.findByText('Customer 1')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('the next page', () => {
  async function renderTwoPages() {
    const store = new FakeStore();
    addOrders(store, 21);
    return renderOrderList(store);
  }

  test('shows a skeleton below the loaded rows', async () => {
    const { store } = await renderTwoPages();
    store.faults.add({ kind: 'hold', route: '/orders' });

    await scrollToListEnd();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByText('Customer 20')).toBeOnTheScreen();
  });

  test('keeps the loaded rows when it fails', async () => {
    const { store } = await renderTwoPages();
    store.faults.add({ kind: 'serverError', route: '/orders' });

    await scrollToListEnd();

    expect(await screen.findByText('Store error (500)')).toBeOnTheScreen();
    expect(screen.getByText('Customer 20')).toBeOnTheScreen();
  });

  test('loads on Retry', async () => {
    const { store } = await renderTwoPages();
    store.faults.add({ kind: 'serverError', route: '/orders', requestCount: 1 });
    await scrollToListEnd();

    await pressButton('Retry');

    expect(await screen.findByText('Customer 21')).toBeOnTheScreen();
  });

  test('lists each of 45 orders of one second once, though another arrives meanwhile', async () => {
    const store = new FakeStore();
    const createdAt = getDateDaysAgo(1);
    const orderIds = Array.from({ length: 45 }, () => store.addOrder({ createdAt }).id).reverse();
    await renderOrderList(store);
    store.addOrder();

    for (const expectedCount of [40, 45]) {
      await scrollToListEnd();
      await waitFor(() => expect(getListedOrderIds()).toHaveLength(expectedCount));
    }

    expect(getListedOrderIds()).toEqual(orderIds);
  });
});

test('without a pull, a cancelled order leaves Processing, restocks and lowers revenue', async () => {
  const store = new FakeStore();
  const product = store.addProduct({ name: 'Linen Tote', regularPrice: '24', stockQuantity: 9 });
  store.addOrder({ customer: { name: 'Mara Quill' }, lineItems: [{ product, quantity: 3 }] });
  store.addOrder({ customer: { name: 'Other' }, total: '10.00' });
  const { user } = await renderApp({ store });
  await screen.findByText('$82.00');
  await user.press(screen.getByText('2 to process'));
  await pressButton('Processing');
  await user.press(await screen.findByText('Mara Quill'));

  await selectStatus('Cancelled');
  await pressButton('Cancel order');
  await screen.findByText('Order cancelled');

  await goBack();
  await waitFor(() => expect(screen.queryByText('Mara Quill')).not.toBeOnTheScreen());
  await goBack();
  await waitFor(() => expect(screen.queryByText('$82.00')).not.toBeOnTheScreen());
  await user.press(screen.getByText('Products'));
  expect(await screen.findByText(/^12 in stock/)).toBeOnTheScreen();
});

describe('after a switch from store A to store B, which both have order 1042', () => {
  async function switchStoreDuring(route: string, startRequest: () => Promise<void>) {
    const store = new FakeStore({ storeName: 'A' });
    const storeB = new FakeStore({ storeName: 'B', baseUrl: 'https://b.example' });
    store.addOrder({ id: 1042, customer: { name: 'Customer of A' } });
    storeB.addOrder({ id: 1042, customer: { name: 'Customer of B' } });
    const fault = store.faults.add({ kind: 'hold', route, phase: 'after' });
    const { user } = await renderApp({
      store,
      otherStores: [storeB],
      routes: [{ name: 'OrderDetail', params: { orderId: 1042 } }],
    });
    await startRequest();
    await fault.triggered;

    await goBack();
    await user.press(await findDashboard('A'));
    await user.press(screen.getByText('B'));
    await user.press(await screen.findByText('1 to process'));
    await user.press(await screen.findByText('Customer of B'));
    await screen.findByText('Addresses');
    fault.remove();
    await waitForRequests();
  }

  test('a late order of A does not appear', async () => {
    await switchStoreDuring('/orders/:id', async () => {});

    expect(screen.getByText('Customer of B')).toBeOnTheScreen();
    expect(screen.queryByText(/Customer of A/)).not.toBeOnTheScreen();
  });

  test('a late status change of A does not appear', async () => {
    await switchStoreDuring('POST /orders/:id/status', async () => {
      await selectStatus('On hold');
      await pressButton('Put on hold');
    });

    expect(screen.getByText('Processing')).toBeOnTheScreen();
    expect(screen.queryByText(/Customer of A|on hold/i)).not.toBeOnTheScreen();
  });
});
