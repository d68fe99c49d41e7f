import { screen } from '@testing-library/react-native';

import type { Fault } from '../../../../dev/fake-store';
import type { TicketOverrides } from '../../../../dev/fake-store/support/ticket.record';
import { FakeStore, goBack, renderApp, waitForRequests } from '../../../../tests/support/renderApp';

export const REPLY_ROUTE = 'POST /tickets/:id/messages';
export const STATUS_ROUTE = 'POST /tickets/:id/status';

/** The refusals of a write, each with the title that the owner sees. */
export const WRITE_FAULTS: [description: string, fault: Fault, expectedTitle: string][] = [
  ['401', { kind: 'keyRejected' }, 'Connection key rejected'],
  ['404', { kind: 'pluginMissing' }, 'Plugin not found or inactive'],
  ['500', { kind: 'serverError' }, 'Store error (500)'],
  [
    'an HTML body',
    { kind: 'response', status: 200, body: '<html>Are you human?</html>' },
    'Can’t read the store’s reply',
  ],
  [
    'a malformed body',
    { kind: 'response', status: 200, body: '{"id":', contentType: 'application/json' },
    'Can’t read the store’s reply',
  ],
];

export function getReplyInput() {
  return screen.getByLabelText('Reply');
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

interface StoreOptions {
  store?: FakeStore;
  otherStores?: FakeStore[];
}

/** Opens a new ticket's thread above the Support list, and waits until it has loaded. */
export async function renderThread(
  overrides: TicketOverrides = {},
  { store = new FakeStore(), otherStores }: StoreOptions = {},
) {
  const ticket = store.addTicket({ unread: false, ...overrides });
  const app = await renderApp({
    store,
    otherStores,
    routes: [{ name: 'SupportList' }, { name: 'TicketThread', params: { ticketId: ticket.id } }],
  });
  await screen.findByLabelText('Reply');
  await waitForRequests();

  async function openFromList(subject = ticket.subject) {
    await app.user.press(await screen.findByRole('button', { name: new RegExp(subject) }));
    await screen.findByLabelText('Reply');
  }

  return {
    ...app,
    ticket,
    openFromList,
    async sendReply(text: string) {
      await app.user.paste(getReplyInput(), text);
      await app.user.press(getButton('Send'));
    },
    async leaveAndReopen() {
      await goBack();
      await openFromList();
    },
    /** Goes from the thread to the Support list of the saved store named `storeName`. */
    async switchStore(storeName: string) {
      await goBack();
      await goBack();
      await app.user.press(await screen.findByRole('button', { name: /switch store/ }));
      await app.user.press(await screen.findByText(storeName));
      await app.user.press(await screen.findByRole('button', { name: /Support/ }));
    },
    listSavedReplies: () =>
      ticket.messages.filter(({ author }) => author === 'store').map(({ body }) => body),
  };
}

export function createSecondStore() {
  return new FakeStore({ storeName: 'Second Store', baseUrl: 'https://second.example' });
}
