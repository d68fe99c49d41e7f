import { screen } from '@testing-library/react-native';

import {
  enterText,
  listWrites,
  NOTE_ROUTE,
  pressButton,
  renderOrderDetail,
} from '../../../../tests/support/orderSteps';
import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  pullToRefresh,
} from '../../../../tests/support/renderApp';

async function writeNote(text: string) {
  const app = await renderOrderDetail();
  await pressButton('Add note');
  await enterText('Note', text);
  return app;
}

test('the history marks a note to the customer', async () => {
  const { store, order } = await renderOrderDetail();
  store.addOrderNote(order, { body: 'On its way', isCustomerNote: true });
  store.addOrderNote(order, { body: 'Fragile' });

  await pullToRefresh();

  await screen.findByText('On its way');
  expect(screen.getAllByText('To customer')).toHaveLength(1);
});

test('the history loads older notes on request', async () => {
  const { store, order } = await renderOrderDetail();
  for (let index = 1; index <= 21; index++) store.addOrderNote(order, { body: `Note ${index}` });
  await pullToRefresh();

  await pressButton('Show older notes');

  expect(await screen.findByText('Note 1')).toBeOnTheScreen();
});

test('a history that fails to load leaves the order usable', async () => {
  const store = new FakeStore();
  store.faults.add({ kind: 'serverError', route: '/orders/:id/notes' });

  await renderOrderDetail({}, store);

  expect(await screen.findByText('Store error (500)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mark completed')).toBeEnabled();
});

test('a note is private by default, and sends no email', async () => {
  const { store } = await writeNote('Fragile');

  await pressButton('Save private note');

  await screen.findByText('Note added');
  expect(screen.getByText('Fragile')).toBeOnTheScreen();
  expect(store.mails).toEqual([]);
});

test('a note to the customer names its recipient before sending', async () => {
  const { user } = await writeNote('On its way');

  await user.press(screen.getByText('To customer'));

  expect(screen.getByText(/^Emailed to mara@example\.com/)).toBeOnTheScreen();
});

test('a note to the customer is emailed', async () => {
  const { store, user } = await writeNote('On its way');
  await user.press(screen.getByText('To customer'));

  await pressButton('Send to customer');

  await screen.findByText('Note added');
  expect(store.mails).toMatchObject([{ to: 'mara@example.com', body: 'On its way' }]);
});

test('the note after one to the customer starts empty and private', async () => {
  const { user } = await writeNote('On its way');
  await user.press(screen.getByText('To customer'));
  await pressButton('Send to customer');
  await screen.findByText('Note added');

  await pressButton('Add note');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  expect(screen.getByRole('tab', { name: 'Private' })).toBeSelected();
});

test.each([
  ['a blank note', ' \n', 'Enter a note'],
  ['a note over the limit', 'a'.repeat(5001), 'Use up to 5,000 characters'],
])('refuses %s', async (_name, text, message) => {
  const { store } = await writeNote(text);

  await pressButton('Save private note');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listWrites(store)).toEqual([]);
});

test('asks before discarding a note', async () => {
  await writeNote('Fragile');

  await goBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a repeat after a late answer adds the note once', async () => {
  const { store, order } = await writeNote('Fragile');
  const fault = store.faults.add({ kind: 'hold', route: NOTE_ROUTE, phase: 'after' });
  await pressButton('Save private note');
  await fault.triggered;
  await expireRequestTimeout();
  await screen.findByText('Fragile');
  fault.remove();

  await pressButton('Save private note');

  await screen.findByText('Note added');
  expect(screen.getAllByText('Fragile')).toHaveLength(1);
  expect(order.notes).toHaveLength(1);
});

test('keeps the text of a note for an order that was cancelled meanwhile', async () => {
  const { order } = await writeNote('Fragile');
  order.status = 'cancelled';

  await pressButton('Save private note');

  expect(await screen.findByText('This order can’t be changed')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Fragile')).toBeOnTheScreen();
});

test('a note after a discarded, unconfirmed one is a new note', async () => {
  const { store, order } = await writeNote('Fragile');
  const fault = store.faults.add({ kind: 'hold', route: NOTE_ROUTE, phase: 'after' });
  await pressButton('Save private note');
  await fault.triggered;
  await expireRequestTimeout();
  await screen.findByText('Store not responding');
  fault.remove();
  await goBack();
  await pressButton('Discard');

  await pressButton('Add note');
  await enterText('Note', 'Gift');
  await pressButton('Save private note');

  await screen.findByText('Note added');
  expect(order.notes).toHaveLength(2);
});
