import { screen, waitFor } from '@testing-library/react-native';

import type { StackRoute } from '../../dev/fake-platform/createNavigationState';
import type { Fault } from '../../dev/fake-store';
import { findDashboard, submitConnectionKey } from '../support/connectSteps';
import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  moveAppToForeground,
  renderApp,
  waitForRequests,
} from '../support/renderApp';

const ORDER_ID = 901;
const PRODUCT_ID = 902;
const TICKET_ID = 903;

function createStore() {
  const store = new FakeStore();
  const product = store.addProduct({ id: PRODUCT_ID, name: 'Oak Board' });
  store.addOrder({ id: ORDER_ID, lineItems: [{ product }], customer: { name: 'Mara Quill' } });
  store.addTicket({ id: TICKET_ID, subject: 'Where is my parcel?' });
  return store;
}

interface LoadingScreen {
  route: StackRoute;
  /** The request that the screen cannot do without. */
  path: string;
  /** Text that appears only once that request has succeeded. */
  content: string | RegExp;
}

const loadingScreens: Record<string, LoadingScreen> = {
  Dashboard: { route: { name: 'Dashboard' }, path: '/dashboard', content: '1 to process' },
  Reports: { route: { name: 'Reports' }, path: '/reports/sales', content: 'Oak Board' },
  'Orders List': { route: { name: 'OrdersList' }, path: '/orders', content: 'Mara Quill' },
  'Order Detail': {
    route: { name: 'OrderDetail', params: { orderId: ORDER_ID } },
    path: '/orders/:id',
    content: 'Oak Board',
  },
  'Pick List': { route: { name: 'PickList' }, path: '/pick-list', content: /Oak Board/ },
  'Products List': { route: { name: 'ProductsList' }, path: '/products', content: 'Oak Board' },
  'Product Detail': {
    route: { name: 'ProductDetail', params: { productId: PRODUCT_ID } },
    path: '/products/:id',
    content: 'Oak Board',
  },
  'Payments List': { route: { name: 'PaymentsList' }, path: '/payments', content: 'Mara Quill' },
  'Payment Detail': {
    route: { name: 'PaymentDetail', params: { paymentId: String(ORDER_ID) } },
    path: '/payments/:id',
    content: 'Mara Quill',
  },
  'Support List': {
    route: { name: 'SupportList' },
    path: '/tickets',
    content: 'Where is my parcel?',
  },
  'Ticket Thread': {
    route: { name: 'TicketThread', params: { ticketId: TICKET_ID } },
    path: '/tickets/:id',
    content: 'Where is my parcel?',
  },
};

const contentType = 'application/json';
const retryableFaults: [string, Fault, string][] = [
  ['a dropped connection', { kind: 'dropConnection' }, 'Can’t reach the store'],
  ['a 404', { kind: 'pluginMissing' }, 'Plugin not found or inactive'],
  ['a 500', { kind: 'serverError', message: '<p>Database is full.</p>' }, 'Database is full.'],
  ['a 455', { kind: 'response', status: 455, body: '' }, 'Store refused the request (455)'],
  [
    'an HTML body',
    { kind: 'response', status: 200, body: '<html>' },
    'Can’t read the store’s reply',
  ],
  [
    'a malformed body',
    { kind: 'response', status: 200, body: '{"items":[{', contentType },
    'Can’t read the store’s reply',
  ],
];

describe.each(Object.entries(loadingScreens))('%s', (_name, { route, path, content }) => {
  const routes = route.name === 'Dashboard' ? [] : [route];

  async function renderWithFault(fault: Fault, otherStores: FakeStore[] = []) {
    const store = createStore();
    const activeFault = store.faults.add({ ...fault, route: path });
    return { ...(await renderApp({ store, otherStores, routes })), activeFault };
  }

  async function renderLoadedScreen() {
    const app = await renderApp({ store: createStore(), routes });
    await screen.findByText(content);
    await waitForRequests();
    return app;
  }

  test.each(retryableFaults)(
    'explains %s and recovers on Retry',
    async (_cause, fault, message) => {
      const { user, activeFault } = await renderWithFault(fault);
      await screen.findByText(message);

      activeFault.remove();
      await user.press(screen.getByRole('button', { name: 'Retry' }));

      expect(await screen.findByText(content)).toBeOnTheScreen();
    },
  );

  test('explains a timeout and recovers on Retry', async () => {
    const { user, activeFault } = await renderWithFault({ kind: 'hold' });
    await activeFault.triggered;
    await expireRequestTimeout();
    await screen.findByText('Store not responding');

    activeFault.remove();
    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(content)).toBeOnTheScreen();
  });

  test('explains a 401 and recovers after key re-entry', async () => {
    const { store, user } = await renderWithFault({ kind: 'keyRejected' });
    await screen.findByText('Connection key rejected');

    store.faults.clear();
    await user.press(screen.getByRole('button', { name: 'Enter key' }));
    await submitConnectionKey(store.settings.connectionKey);

    expect(await screen.findByText(content)).toBeOnTheScreen();
  });

  test('keeps its content under the offline label', async () => {
    const { setOffline } = await renderLoadedScreen();

    await setOffline(true);

    expect(screen.getByText(/^Offline — showing data from \d/)).toBeOnTheScreen();
    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  test('counts an unreachable store as offline until Retry reaches it', async () => {
    const { store, user } = await renderLoadedScreen();
    store.faults.add({ kind: 'dropConnection' });
    await moveAppToForeground();
    await screen.findByText(/^Offline — showing data from/);
    await waitForRequests();

    store.faults.clear();
    await user.press((await screen.findAllByRole('button', { name: 'Retry' }))[0]!);

    await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
  });

  test('keeps its content when a reload fails', async () => {
    const { store } = await renderLoadedScreen();
    store.faults.add({ kind: 'serverError', route: path });

    await moveAppToForeground();

    await screen.findByText('Store error (500)');
    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  test('shows nothing from a response that arrives after a store switch', async () => {
    const secondStore = new FakeStore({ storeName: 'Second', baseUrl: 'https://second.example' });
    const { user, activeFault } = await renderWithFault({ kind: 'hold' }, [secondStore]);
    await activeFault.triggered;
    if (routes.length > 0) await goBack();

    await user.press(await findDashboard('Test Store'));
    await user.press(screen.getByText('Second'));
    activeFault.remove();
    await waitForRequests();

    expect(await screen.findByText('None to process')).toBeOnTheScreen();
    expect(screen.queryByText(content)).not.toBeOnTheScreen();
  });
});
