import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_ENTRY_AGE_MS } from '../../src/core/cache/cache.store';
import { submitConnectionKey } from '../support/connectSteps';
import { pressButton, selectStatus } from '../support/orderSteps';
import {
  FakeStore,
  goBack,
  interruptApp,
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

test('reloads nothing after a system prompt', async () => {
  const { store } = await renderLoadedDashboard();

  await interruptApp();
  await waitForRequests();

  expect(store.requests).toHaveLength(1);
});

test('loads the next page after its rejected key is replaced', async () => {
  const { store } = await renderPaymentList(21);
  store.settings.connectionKey = store.settings.connectionKey.replace(/.{4}$/, 'ZZZZ');
  await scrollToListEnd();
  await pressButton('Enter key');

  await submitConnectionKey(store.settings.connectionKey);
  await screen.findByText('Key replaced');

  await scrollToLastPayment();
  expect(screen.queryByText('Connection key rejected')).not.toBeOnTheScreen();
});

test('does not fall back to the list row of a changed order when its copy expires', async () => {
  const store = new FakeStore();
  store.addOrder({ customer: { name: 'Mara Quill' } });
  const { user } = await renderApp({ store, routes: [{ name: 'OrdersList' }] });
  await user.press(await screen.findByText('Mara Quill'));
  await selectStatus('On hold');
  await pressButton('Put on hold');
  await screen.findByText('Order marked on hold');
  await waitForRequests();
  store.faults.add({ kind: 'hold' });

  await resumeAfterCacheExpiry();

  expect(screen.queryByText('Processing')).not.toBeOnTheScreen();
});

test('shows nothing of the first product when a second row is pressed during the transition', async () => {
  const store = new FakeStore();
  store.addProduct({ name: 'Linen Tote', sku: 'TOTE' });
  store.addProduct({ name: 'Wool Throw' });
  const { user } = await renderApp({ store, routes: [{ name: 'ProductsList' }] });
  const secondRow = await screen.findByText('Wool Throw');
  await user.press(screen.getByText('Linen Tote'));
  await screen.findByLabelText('SKU: TOTE');
  store.faults.add({ kind: 'hold' });

  fireEvent.press(secondRow);

  expect(await screen.findByRole('heading', { name: 'Wool Throw' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('SKU: TOTE')).not.toBeOnTheScreen();
});
