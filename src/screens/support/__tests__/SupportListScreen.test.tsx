import { screen } from '@testing-library/react-native';

import type { TicketOverrides } from '../../../../dev/fake-store/support/ticket.record';
import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  pullToRefresh,
  renderApp,
  scrollToListEnd,
  waitForRequests,
} from '../../../../tests/support/renderApp';
import { formatStoreTime } from '../../../core/format/formatStoreDate';

function renderList(tickets: TicketOverrides[], store = new FakeStore()) {
  tickets.forEach(ticket => store.addTicket(ticket));
  return renderApp({ store, routes: [{ name: 'SupportList' }] });
}

function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}

describe('a row', () => {
  test("shows the subject, the customer, today's time and the last message", async () => {
    const createdAt = new Date();
    await renderList([{ subject: 'Late parcel', messages: [{ body: 'Any news?', createdAt }] }]);

    const time = formatStoreTime(createdAt.toISOString());
    expect(await findRow(/Late parcel/)).toHaveTextContent(
      `TRLate parcel${time}Tomas ReedAny news?`,
    );
  });

  test('shows the date of an older message', async () => {
    await renderList([{ messages: [{ createdAt: new Date('2024-12-12T10:00:00Z') }] }]);

    expect(await screen.findByText('Dec 12, 2024')).toBeVisible();
  });

  test('is announced as unread only when the ticket is', async () => {
    await renderList([{ subject: 'New' }, { subject: 'Seen', unread: false }]);

    expect(await findRow(/^Unread, New,/)).toBeVisible();
    expect(await findRow(/^Seen,/)).toBeVisible();
  });

  test("marks a preview that is the store's own reply", async () => {
    await renderList([{ messages: [{}, { author: 'store', body: 'Shipped today' }] }]);

    expect(await screen.findByText('You: Shipped today')).toBeVisible();
  });

  test('shows the email address of a customer without a name', async () => {
    await renderList([{ customerName: '', customerEmail: 'guest@example.com' }]);

    expect(await screen.findByText('guest@example.com')).toBeVisible();
  });

  test('opens a thread that shows its subject before the response', async () => {
    const { store, user } = await renderList([{ subject: 'Late parcel' }]);
    store.faults.add({ kind: 'hold', route: '/tickets/:id' });

    await user.press(await findRow(/Late parcel/));

    expect(screen.getByRole('heading', { name: 'Late parcel' })).toBeVisible();
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('is no longer unread after its thread was opened', async () => {
    const { user } = await renderList([{ subject: 'Late parcel' }]);
    await user.press(await findRow(/^Unread, Late parcel/));
    await screen.findByLabelText('Reply');
    await waitForRequests();

    await goBack();

    expect(await findRow(/^Late parcel/)).toBeVisible();
  });
});

describe('the tabs', () => {
  const tickets: TicketOverrides[] = [{ subject: 'Late' }, { subject: 'Done', status: 'closed' }];

  test('start with the open tickets', async () => {
    await renderList(tickets);

    expect(await screen.findByText('Late')).toBeVisible();
    expect(screen.queryByText('Done')).toBeNull();
  });

  test('switch to the closed tickets', async () => {
    const { user } = await renderList(tickets);

    await user.press(await screen.findByRole('tab', { name: 'Closed' }));

    expect(await screen.findByText('Done')).toBeVisible();
    expect(screen.queryByText('Late')).toBeNull();
  });
});

test('says "No support requests" in an empty store', async () => {
  await renderList([]);

  expect(await screen.findByText('No support requests')).toBeVisible();
});

test('shows a new ticket after a pull', async () => {
  const { store } = await renderList([]);
  await screen.findByText('No support requests');
  store.addTicket({ subject: 'Late parcel' });

  await pullToRefresh();

  expect(await screen.findByText('Late parcel')).toBeVisible();
});

test('loads the 21st ticket at the end of the list', async () => {
  await renderList(Array.from({ length: 21 }, (_, index) => ({ subject: `Ticket ${21 - index}` })));
  await screen.findByText('Ticket 1');

  await scrollToListEnd();

  expect(await screen.findByText('Ticket 21')).toBeVisible();
});

test('loads on Retry after a timeout', async () => {
  const store = new FakeStore();
  const fault = store.faults.add({ kind: 'hold', route: '/tickets', requestCount: 1 });
  const { user } = await renderList([{ subject: 'Late parcel' }], store);
  await fault.triggered;
  await expireRequestTimeout();
  await screen.findByText('Store not responding');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Late parcel')).toBeVisible();
});

test('keeps its rows under the offline label', async () => {
  const { setOffline } = await renderList([{ subject: 'Late parcel' }]);
  await screen.findByText('Late parcel');

  await setOffline(true);

  expect(screen.getByText(/^Offline — showing data from/)).toBeVisible();
  expect(screen.getByText('Late parcel')).toBeVisible();
});
