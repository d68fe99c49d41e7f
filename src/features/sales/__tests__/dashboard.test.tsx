import { screen } from '@testing-library/react-native';

import { findDashboard, readSavedStores } from '../../../../tests/support/connectSteps';
import { getDateDaysAgo } from '../../../../tests/support/dates';
import {
  FakeStore,
  pullToRefresh,
  renderApp,
  waitForRequests,
} from '../../../../tests/support/renderApp';

test('needs one request', async () => {
  const { store } = await renderApp();

  await screen.findByLabelText('Orders: 0');
  await waitForRequests();

  expect(store.requests.map(({ path }) => path)).toEqual(['/dashboard']);
});

test('shows a live count on each shortcut', async () => {
  const store = new FakeStore();
  store.addOrder({ status: 'processing' });
  store.addOrder({ status: 'pending' });
  store.addProduct({ stockQuantity: 3 });
  store.addTicket({ unread: true });
  await renderApp({ store });

  expect(await screen.findByText('1 to process')).toBeOnTheScreen();
  expect(screen.getByText('1 low in stock')).toBeOnTheScreen();
  expect(screen.getByText('1 pending')).toBeOnTheScreen();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('shows the number of open tickets', async () => {
  const store = new FakeStore();
  store.addTicket();
  store.addTicket({ status: 'closed' });
  await renderApp({ store });

  expect(await screen.findByLabelText('Open tickets: 1')).toBeOnTheScreen();
});

test.each(['Orders', 'Products', 'Payments', 'Support', 'Reports'])(
  'opens %s with one press, before the sales have loaded',
  async title => {
    const store = new FakeStore();
    store.faults.add({ kind: 'hold', route: '/dashboard' });
    const { user } = await renderApp({ store });

    await user.press(screen.getByRole('button', { name: title }));

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('compares the selected period with the one before', async () => {
  const store = new FakeStore();
  store.addOrder({ total: '59.00', createdAt: getDateDaysAgo(2) });
  store.addOrder({ total: '50.00', createdAt: getDateDaysAgo(10) });
  const { user } = await renderApp({ store });

  await user.press(screen.getByRole('button', { name: 'Period: Today' }));
  await user.press(screen.getByRole('menuitem', { name: '7 days' }));

  expect(await screen.findByText('↑ 18% vs the 7 days before')).toBeOnTheScreen();
});

test('shows no percentage when the previous period has no sales', async () => {
  await renderApp();

  expect(await screen.findByText('No sales to compare with this time yesterday')).toBeOnTheScreen();
});

test('describes the chart for a screen reader', async () => {
  const store = new FakeStore();
  store.addOrder({ total: '42.00' });
  await renderApp({ store });

  expect(await screen.findByRole('img', { name: /Best hour: .*\$42\.00/ })).toBeOnTheScreen();
});

test('shows a new order after a pull', async () => {
  const { store } = await renderApp();
  await screen.findByLabelText('Orders: 0');
  store.addOrder();

  await pullToRefresh();

  expect(await screen.findByLabelText('Orders: 1')).toBeOnTheScreen();
});

test('saves a changed store name', async () => {
  const { store, platform } = await renderApp();
  await screen.findByLabelText('Orders: 0');
  store.settings.storeName = 'Renamed Shop';

  await pullToRefresh();

  await findDashboard('Renamed Shop');
  expect(await readSavedStores(platform)).toMatchObject([{ storeName: 'Renamed Shop' }]);
});

test('says which side to update when the API version differs', async () => {
  const store = new FakeStore();
  store.faults.add({ kind: 'apiVersion', apiVersion: 2 });
  await renderApp({ store });

  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
});
