import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { submitConnectionKey } from '../../../../tests/support/connectSteps';
import { expireRequestTimeout, goBack, waitForRequests } from '../../../../tests/support/renderApp';
import {
  createSecondStore,
  getButton,
  getReplyInput,
  renderThread,
  REPLY_ROUTE,
  WRITE_FAULTS,
} from './renderThread';

async function waitForDelivery() {
  await waitFor(() => expect(screen.queryByText(/^(Sending…|Not sent)$/)).toBeNull());
  await waitForRequests();
}

async function renderFailedReply() {
  const thread = await renderThread();
  thread.store.faults.add({ kind: 'serverError', route: REPLY_ROUTE, requestCount: 1 });
  await thread.sendReply('Shipped today');
  await screen.findByText('Not sent');
  return thread;
}

describe('a reply in progress', () => {
  test("is shown as sending, then replaced by the store's copy", async () => {
    const { store, sendReply } = await renderThread();
    const fault = store.faults.add({ kind: 'hold', route: REPLY_ROUTE });

    await sendReply('Shipped today');
    expect(await screen.findByText('Sending…')).toBeVisible();
    fault.remove();
    await waitForDelivery();

    expect(screen.getAllByLabelText('You: Shipped today')).toHaveLength(1);
  });

  test('disables Send, so that the next reply cannot overtake it', async () => {
    const { store, user, sendReply } = await renderThread();
    store.faults.add({ kind: 'hold', route: REPLY_ROUTE });
    await sendReply('First');

    await user.paste(getReplyInput(), 'Second');

    expect(getButton('Send')).toBeDisabled();
  });

  test('is sent once on a double tap', async () => {
    const { user, listSavedReplies } = await renderThread();
    await user.paste(getReplyInput(), 'Shipped today');

    await act(async () => {
      fireEvent.press(getButton('Send'));
      fireEvent.press(getButton('Send'));
    });
    await waitForDelivery();

    expect(listSavedReplies()).toEqual(['Shipped today']);
  });

  test('is marked in the list when it fails after the thread was left', async () => {
    const { store, sendReply } = await renderThread();
    const fault = store.faults.add({ kind: 'hold', route: REPLY_ROUTE });
    await sendReply('Shipped today');
    await fault.triggered;

    await goBack();
    await expireRequestTimeout();

    expect(await screen.findByText('Not sent: Shipped today')).toBeVisible();
  });

  test("does not appear in another store's ticket of the same id", async () => {
    const secondStore = createSecondStore();
    secondStore.addTicket({ subject: 'Second question' });
    const thread = await renderThread({}, { otherStores: [secondStore] });
    const fault = thread.store.faults.add({ kind: 'hold', route: REPLY_ROUTE });
    await thread.sendReply('Shipped today');

    await thread.switchStore('Second Store');
    await thread.openFromList('Second question');
    fault.remove();
    await waitForRequests();

    expect(secondStore.tickets[0]?.id).toBe(thread.ticket.id);
    expect(screen.queryByText('Shipped today')).toBeNull();
  });
});

describe('a failed reply', () => {
  test.each(WRITE_FAULTS)(
    'names the cause after %s, and is sent on Retry',
    async (_description, fault, expectedTitle) => {
      const { store, user, sendReply, listSavedReplies } = await renderThread();
      store.faults.add({ ...fault, route: REPLY_ROUTE, requestCount: 1 });

      await sendReply('Shipped today');
      expect(await screen.findByText(expectedTitle)).toBeVisible();
      expect(screen.getByText('Not sent')).toBeVisible();
      await user.press(getButton('Retry reply'));
      await waitForDelivery();

      expect(listSavedReplies()).toEqual(['Shipped today']);
    },
  );

  test('outlasts key re-entry after a 401, which clears the error', async () => {
    const { store, user, sendReply } = await renderThread();
    store.faults.add({ kind: 'keyRejected', route: REPLY_ROUTE });
    await sendReply('Shipped today');

    await user.press(await screen.findByRole('button', { name: 'Enter key' }));
    await submitConnectionKey(store.settings.connectionKey);

    expect(await screen.findByRole('button', { name: 'Retry reply' })).toBeEnabled();
    expect(screen.queryByText('Connection key rejected')).toBeNull();
  });

  test('says "Store not responding" after a timeout', async () => {
    const { store, sendReply } = await renderThread();
    const fault = store.faults.add({ kind: 'hold', route: REPLY_ROUTE });
    await sendReply('Shipped today');
    await fault.triggered;

    await expireRequestTimeout();

    expect(await screen.findByText('Store not responding')).toBeVisible();
    expect(screen.getByText('Not sent')).toBeVisible();
  });

  test("is replaced by the store's copy when only the response timed out", async () => {
    const { store, sendReply } = await renderThread();
    const fault = store.faults.add({ kind: 'hold', phase: 'after', route: REPLY_ROUTE });
    await sendReply('Shipped today');
    await fault.triggered;

    await expireRequestTimeout();
    await waitForDelivery();

    expect(screen.getAllByLabelText('You: Shipped today')).toHaveLength(1);
  });

  test('makes one message and one email when a saved attempt is retried', async () => {
    const { store, user, sendReply, listSavedReplies } = await renderThread();
    const gatewayError = { kind: 'response', status: 502, body: 'Bad Gateway' } as const;
    store.faults.add({ ...gatewayError, phase: 'after', route: REPLY_ROUTE, requestCount: 1 });
    await sendReply('Shipped today');

    await user.press(await screen.findByRole('button', { name: 'Retry reply' }));
    await waitForDelivery();

    expect(listSavedReplies()).toEqual(['Shipped today']);
    expect(store.mails).toHaveLength(1);
  });

  test('is not mistaken for an earlier reply with the same text', async () => {
    const { store, sendReply, leaveAndReopen } = await renderThread({
      messages: [{}, { author: 'store', body: 'Thanks' }],
    });
    store.faults.add({ kind: 'serverError', route: REPLY_ROUTE });
    await sendReply('Thanks');

    await leaveAndReopen();
    await waitForRequests();

    expect(screen.getByText('Not sent')).toBeVisible();
  });

  test('keeps the current draft on Retry', async () => {
    const { user } = await renderFailedReply();
    await user.paste(getReplyInput(), 'By courier');

    await user.press(getButton('Retry reply'));

    expect(getReplyInput()).toHaveDisplayValue('By courier');
  });

  test('moves in front of the current draft on Edit', async () => {
    const { user } = await renderFailedReply();
    await user.paste(getReplyInput(), 'By courier');

    await user.press(getButton('Edit reply'));

    expect(getReplyInput().props.value).toBe('Shipped today\n\nBy courier');
    expect(screen.queryByText('Not sent')).toBeNull();
  });
});

describe('offline', () => {
  test('Send is disabled with a reason, and the draft stays', async () => {
    const { user, setOffline } = await renderThread();
    await user.paste(getReplyInput(), 'Shipped today');

    await setOffline(true);

    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByText('You can’t make changes while offline')).toBeVisible();
    expect(getReplyInput()).toHaveDisplayValue('Shipped today');
  });

  test('Retry is disabled', async () => {
    const { setOffline } = await renderFailedReply();

    await setOffline(true);

    expect(getButton('Retry reply')).toBeDisabled();
  });

  test('an interrupted reply is not sent again on reconnect', async () => {
    const { store, sendReply, setOffline } = await renderThread();
    const fault = store.faults.add({ kind: 'hold', route: REPLY_ROUTE });
    await sendReply('Shipped today');
    await fault.triggered;

    await setOffline(true);
    await screen.findByText('Not sent');
    await setOffline(false);
    await waitForRequests();

    expect(getButton('Retry reply')).toBeEnabled();
    expect(store.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });
});
