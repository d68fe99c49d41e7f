import { screen } from '@testing-library/react-native';

import {
  FakeStore,
  moveAppToForeground,
  pullToRefresh,
  renderApp,
  waitForRequests,
} from '../support/renderApp';

const NOT_FOUND_TITLE = 'No longer in your store';

const detailScreens = [
  {
    name: 'an order',
    listRoute: 'OrdersList',
    rowText: 'Mara Quill',
    contentLabel: 'Mark completed',
  },
  {
    name: 'a payment',
    listRoute: 'PaymentsList',
    rowText: 'Mara Quill',
    contentLabel: 'Currency: USD',
  },
  {
    name: 'a product',
    listRoute: 'ProductsList',
    rowText: 'Linen Tote',
    contentLabel: 'Adjust stock',
  },
  { name: 'a ticket', listRoute: 'SupportList', rowText: 'Late parcel', contentLabel: 'Reply' },
] as const;

describe.each(detailScreens)('$name that is deleted in the store', detailScreen => {
  const { listRoute, rowText, contentLabel } = detailScreen;

  async function openAndDeleteRecord() {
    const store = new FakeStore();
    store.addOrder({ customer: { name: 'Mara Quill' } });
    store.addProduct({ name: 'Linen Tote', stockQuantity: 3 });
    store.addTicket({ subject: 'Late parcel', unread: false });
    const app = await renderApp({ store, routes: [{ name: listRoute }] });
    await app.user.press(await screen.findByText(rowText));
    await screen.findByLabelText(contentLabel);
    await waitForRequests();

    [store.orders, store.products, store.tickets].forEach(records => records.splice(0));
    await pullToRefresh();
    await screen.findByText(NOT_FOUND_TITLE);
    return app;
  }

  test('loses its content and actions', async () => {
    await openAndDeleteRecord();

    expect(screen.queryByLabelText(contentLabel)).not.toBeOnTheScreen();
  });

  test('does not return during the next reload', async () => {
    const { store } = await openAndDeleteRecord();
    const fault = store.faults.add({ kind: 'hold' });

    await moveAppToForeground();
    await fault.triggered;

    expect(screen.queryByLabelText(contentLabel)).not.toBeOnTheScreen();
  });
});
