import { screen, waitFor } from '@testing-library/react-native';

import { MAX_ENTRY_AGE_MS } from '../../src/core/cache/cache.store';
import {
  FakeStore,
  goBack,
  moveAppToBackground,
  moveAppToForeground,
  pullToRefresh,
  renderApp,
  scrollToListEnd,
  waitForRequests,
} from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function renderLoadedDashboard() {
  const app = await renderApp();
  await screen.findByLabelText('Orders: 0');
  return app;
}

async function resumeAfterCacheExpiry() {
  await moveAppToBackground();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MAX_ENTRY_AGE_MS + 1);
  await moveAppToForeground();
}

async function renderPaymentList(paymentCount: number) {
  const store = new FakeStore();
  for (let number = 1; number <= paymentCount; number += 1) {
    store.addOrder({ customer: { name: `Customer ${number}` } });
  }
  const app = await renderApp({ store, routes: [{ name: 'PaymentsList' }] });
  await screen.findByText(`Customer ${paymentCount}`);
  return {
    ...app,
    countPageRequests: () => store.requests.filter(({ path }) => path === '/payments').length,
  };
}

async function scrollToLastPayment() {
  await waitFor(async () => {
    await scrollToListEnd();
    expect(screen.getByText('Customer 1')).toBeOnTheScreen();
  });
}

test('reloads a screen when the app returns to the foreground', async () => {
  const { store } = await renderLoadedDashboard();
  await moveAppToBackground();
  store.addOrder();

  await moveAppToForeground();

  expect(await screen.findByLabelText('Orders: 1')).toBeOnTheScreen();
});

test('reloads a screen when the network returns', async () => {
  const { store, setOffline } = await renderLoadedDashboard();
  await setOffline(true);
  store.addOrder();

  await setOffline(false);

  expect(await screen.findByLabelText('Orders: 1')).toBeOnTheScreen();
});

test('shows cached content at once on going back, then reloads it', async () => {
  const { store, user } = await renderLoadedDashboard();
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  store.addOrder();
  const fault = store.faults.add({ kind: 'hold' });

  await goBack();

  expect(screen.getByLabelText('Orders: 0')).toBeOnTheScreen();
  fault.remove();
  expect(await screen.findByLabelText('Orders: 1')).toBeOnTheScreen();
});

test('does not show expired figures when the app resumes online', async () => {
  const { store } = await renderLoadedDashboard();
  store.faults.add({ kind: 'hold' });

  await resumeAfterCacheExpiry();

  expect(screen.queryByLabelText('Orders: 0')).not.toBeOnTheScreen();
});

test('keeps expired figures when the app resumes offline', async () => {
  const { setOffline } = await renderLoadedDashboard();
  await setOffline(true);

  await resumeAfterCacheExpiry();

  expect(screen.getByLabelText('Orders: 0')).toBeOnTheScreen();
});

test('requests no second page for exactly 20 rows', async () => {
  const { countPageRequests } = await renderPaymentList(20);

  await scrollToLastPayment();
  await waitForRequests();

  expect(countPageRequests()).toBe(1);
});

test('loads the 21st row with a second page', async () => {
  const { countPageRequests } = await renderPaymentList(21);

  await scrollToLastPayment();

  expect(countPageRequests()).toBe(2);
});

test('updates a row of a later page in a background reload', async () => {
  const { store } = await renderPaymentList(21);
  await scrollToLastPayment();
  store.orders[0]!.customer.name = 'Renamed Customer';

  await moveAppToForeground();

  expect(await screen.findByText('Renamed Customer')).toBeOnTheScreen();
});

test('keeps the rows on screen during a pull', async () => {
  const { store } = await renderPaymentList(1);
  const fault = store.faults.add({ kind: 'hold' });

  await pullToRefresh();
  await fault.triggered;

  expect(screen.getByText('Customer 1')).toBeOnTheScreen();
});
