import { screen, userEvent } from '@testing-library/react-native';

import { FakeStore, renderApp, waitForRequests } from './renderApp';

export type OrderOverrides = Parameters<FakeStore['addOrder']>[0];

export const STATUS_ROUTE = 'POST /orders/:id/status';
export const NOTE_ROUTE = 'POST /orders/:id/notes';

/** Adds the orders of "Customer 1" to "Customer <orderCount>", and returns them in list order. */
export function addOrders(store: FakeStore, orderCount: number) {
  const newestTime = Date.now();
  return Array.from({ length: orderCount }, (_, index) =>
    store.addOrder({
      customer: { name: `Customer ${index + 1}` },
      createdAt: new Date(newestTime - index * 1000),
    }),
  );
}

export async function renderOrderList(store: FakeStore) {
  const app = await renderApp({ store, routes: [{ name: 'OrdersList' }] });
  await screen.findByRole('button', { name: 'Select' });
  return app;
}

export async function renderOrderDetail(overrides: OrderOverrides = {}, store = new FakeStore()) {
  const order = store.addOrder(overrides);
  const app = await renderApp({
    store,
    routes: [{ name: 'OrderDetail', params: { orderId: order.id } }],
  });
  await screen.findByText('Addresses');
  await waitForRequests();
  return { ...app, order };
}

/** Every button has a label, and a query by label is much faster than one by role. */
export async function pressButton(label: string | RegExp) {
  await userEvent.press(await screen.findByLabelText(label));
}

export async function selectStatus(statusLabel: string) {
  await pressButton('Change status');
  await userEvent.press(await screen.findByRole('menuitem', { name: statusLabel }));
}

export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function listWrites(store: FakeStore) {
  return store.requests.filter(request => request.method === 'POST');
}

/** Includes the loaded rows that the list has not mounted. */
export function getListedOrderIds(): number[] {
  const [list] = screen.UNSAFE_root.findAll(({ props }) => props.data && props.onEndReached);
  return list!.props.data.map((order: { id: number }) => order.id);
}
