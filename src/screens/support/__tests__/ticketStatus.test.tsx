import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expireRequestTimeout, goBack, waitForRequests } from '../../../../tests/support/renderApp';
import {
  createSecondStore,
  getButton,
  getReplyInput,
  renderThread,
  STATUS_ROUTE,
  WRITE_FAULTS,
} from './renderThread';

describe.each([
  { action: 'Close ticket', from: 'open', to: 'closed', toast: 'Ticket closed' },
  { action: 'Reopen ticket', from: 'closed', to: 'open', toast: 'Ticket reopened' },
] as const)('$action', ({ action, from, to, toast }) => {
  /** Presses the action and resolves once the store holds its request. */
  async function renderHeldChange(phase: 'before' | 'after') {
    const thread = await renderThread({ status: from });
    const fault = thread.store.faults.add({ kind: 'hold', phase, route: STATUS_ROUTE });
    await thread.user.press(getButton(action));
    await fault.triggered;
    return thread;
  }

  test('saves the status and confirms it', async () => {
    const { user, ticket } = await renderThread({ status: from });

    await user.press(getButton(action));

    expect(await screen.findByText(toast)).toBeVisible();
    expect(ticket.status).toBe(to);
  });

  test('sends one request on a double tap', async () => {
    const { store } = await renderThread({ status: from });

    await act(async () => {
      fireEvent.press(getButton(action));
      fireEvent.press(getButton(action));
    });
    await screen.findByText(toast);

    expect(store.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });

  test.each(WRITE_FAULTS)(
    'names the cause after %s, and works on the next press',
    async (_description, fault, expectedTitle) => {
      const { store, user, ticket } = await renderThread({ status: from });
      store.faults.add({ ...fault, route: STATUS_ROUTE, requestCount: 1 });

      await user.press(getButton(action));
      expect(await screen.findByText(expectedTitle)).toBeVisible();
      await user.press(await screen.findByRole('button', { name: action }));

      await waitFor(() => expect(ticket.status).toBe(to));
    },
  );

  test('offers Retry after a timeout', async () => {
    const { store, user } = await renderHeldChange('before');
    await expireRequestTimeout();
    await screen.findByText('Store not responding');
    await waitForRequests();

    await user.press(getButton('Retry'));

    await waitFor(() =>
      expect(store.requests.filter(({ method }) => method === 'POST')).toMatchObject([
        { body: { status: to } },
        { body: { status: to } },
      ]),
    );
  });

  test('shows the new status and no error when only the response timed out', async () => {
    await renderHeldChange('after');

    await expireRequestTimeout();

    expect(
      await screen.findByRole('button', { name: to === 'open' ? 'Close ticket' : 'Reopen ticket' }),
    ).toBeEnabled();
    expect(screen.queryByText('Store not responding')).toBeNull();
  });

  test('is disabled offline', async () => {
    const { setOffline } = await renderThread({ status: from });

    await setOffline(true);

    expect(getButton(action)).toBeDisabled();
  });

  test('is available again after a connection loss in mid-request', async () => {
    const { setOffline } = await renderHeldChange('before');

    await setOffline(true);
    await screen.findByText(/^Offline — showing data from/);
    await setOffline(false);

    await waitFor(() => expect(getButton(action)).toBeEnabled());
  });
});

test('a closed ticket says how it reopens', async () => {
  await renderThread({ status: 'closed' });

  expect(screen.getByText(/It reopens if the customer writes again/)).toBeVisible();
});

test('a closed ticket leaves the Open tab without a pull', async () => {
  const { user } = await renderThread();
  await user.press(getButton('Close ticket'));
  await screen.findByText('Ticket closed');

  await goBack();

  expect(await screen.findByText('No support requests')).toBeVisible();
});

test('closing keeps the draft', async () => {
  const { user } = await renderThread();
  await user.paste(getReplyInput(), 'One last note');

  await user.press(getButton('Close ticket'));
  await screen.findByText('Ticket closed');

  expect(getReplyInput()).toHaveDisplayValue('One last note');
});

test("a close that ends after a store switch leaves the other store's ticket open", async () => {
  const secondStore = createSecondStore();
  secondStore.addTicket({ subject: 'Second question' });
  const { store, user, switchStore } = await renderThread({}, { otherStores: [secondStore] });
  const fault = store.faults.add({ kind: 'hold', route: STATUS_ROUTE });
  await user.press(getButton('Close ticket'));

  await switchStore('Second Store');
  await screen.findByText('Second question');
  fault.remove();
  await waitForRequests();

  expect(screen.getByText('Second question')).toBeVisible();
  expect(screen.queryByText('Ticket closed')).toBeNull();
});
