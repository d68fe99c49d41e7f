import { screen, waitFor } from '@testing-library/react-native';

import {
  FakeStore,
  goBack,
  pullToRefresh,
  renderApp,
  waitForRequests,
} from '../../../../tests/support/renderApp';
import { getButton, renderThread } from './renderThread';

test('shows the messages in time order, each with its side', async () => {
  await renderThread({
    messages: [{ body: 'Any news?' }, { author: 'store', body: 'Soon' }, { body: 'Thanks' }],
  });

  const labels = screen
    .getAllByLabelText(/^(Customer|You): /)
    .map(text => text.props['aria-label']);
  expect(labels).toEqual(['Customer: Any news?', 'You: Soon', 'Customer: Thanks']);
});

test("starts a day at the store's midnight", async () => {
  const times = ['2024-01-09T10:30Z', '2024-01-09T11:30Z', '2024-01-09T12:30Z'];
  await renderThread(
    { messages: times.map(time => ({ createdAt: new Date(time) })) },
    { store: new FakeStore({ timeZone: 'Pacific/Auckland' }) },
  );

  const dayLabels = screen.getAllByText(/, 2024$/).map(text => text.props.children);
  expect(dayLabels).toEqual(['Jan 9, 2024', 'Jan 10, 2024']);
});

test('opens a thread of 500 messages at its end, without mounting its start', async () => {
  await renderThread({
    messages: Array.from({ length: 500 }, (_, index) => ({ body: `Message ${index + 1}` })),
  });

  expect(await screen.findByText('Message 500')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(30);
});

test('opens its order', async () => {
  const store = new FakeStore();
  const order = store.addOrder({ customer: { name: 'Mara Quill' } });
  const { user } = await renderThread({ order, customerName: 'Tomas Reed' }, { store });

  await user.press(getButton(new RegExp(`Order #${order.number}`)));

  expect(await screen.findAllByText(/Mara Quill/)).not.toHaveLength(0);
});

test('has no order link when the ticket is about none', async () => {
  await renderThread({ order: null });

  expect(screen.queryByText(/^Order #/)).toBeNull();
});

test('shows a new message after a pull', async () => {
  const { store, ticket } = await renderThread();
  store.addTicketMessage(ticket, { body: 'One more thing' });

  await pullToRefresh();

  expect(await screen.findByText('One more thing')).toBeVisible();
});

test('shows a new message when it is opened again', async () => {
  const { store, ticket, leaveAndReopen } = await renderThread();
  store.addTicketMessage(ticket, { body: 'One more thing' });

  await leaveAndReopen();

  expect(await screen.findByLabelText('Customer: One more thing')).toBeVisible();
});

test('keeps its messages when a refresh fails', async () => {
  const { store } = await renderThread({ messages: [{ body: 'Any news?' }] });
  store.faults.add({ kind: 'serverError', message: 'The database is down.' });

  await pullToRefresh();

  expect(await screen.findByText('The database is down.')).toBeVisible();
  expect(screen.getByText('Any news?')).toBeVisible();
});

test('says that an erased ticket no longer exists', async () => {
  await renderApp({ routes: [{ name: 'TicketThread', params: { ticketId: 404 } }] });

  expect(await screen.findByText('No longer in your store')).toBeVisible();
});

describe('the read marker', () => {
  test('is sent when an unread thread opens', async () => {
    const { ticket } = await renderThread({ unread: true });

    await waitFor(() => expect(ticket.unread).toBe(false));
  });

  test('is not sent for a thread that was already read', async () => {
    const { store } = await renderThread({ unread: false });

    expect(store.requests.filter(({ method }) => method === 'POST')).toEqual([]);
  });

  test('fails without an error, and leaves the ticket unread', async () => {
    const store = new FakeStore();
    const fault = store.faults.add({ kind: 'serverError', route: 'POST /tickets/:id/read' });
    await renderThread({ unread: true }, { store });
    await fault.triggered;
    await waitForRequests();

    expect(screen.queryByRole('alert')).toBeNull();
    await goBack();
    expect(await screen.findByRole('button', { name: /^Unread/ })).toBeVisible();
  });
});
