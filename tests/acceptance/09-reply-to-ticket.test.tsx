import { screen, waitFor } from '@testing-library/react-native';

import { FakeStore, goBack, renderApp, waitForRequests } from '../support/renderApp';

test('check 9: a reply appears on the store side and is still there after reopening', async () => {
  const store = new FakeStore();
  const ticket = store.addTicket({ subject: 'Where is my parcel?' });
  const { user } = await renderApp({ store });
  await user.press(await screen.findByRole('button', { name: /Support/ }));
  await user.press(await screen.findByText('Where is my parcel?'));

  await user.type(await screen.findByLabelText('Reply'), 'Shipped today');
  await user.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.getByLabelText('You: Shipped today')).toBeVisible();

  await goBack();
  await user.press(await screen.findByText('Where is my parcel?'));
  await waitForRequests();

  expect(await screen.findByLabelText('You: Shipped today')).toBeVisible();
  expect(ticket.messages.at(-1)).toMatchObject({ author: 'store', body: 'Shipped today' });
});
