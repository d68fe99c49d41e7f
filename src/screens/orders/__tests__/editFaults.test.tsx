import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Fault } from '../../../../dev/fake-store';
import { submitConnectionKey } from '../../../../tests/support/connectSteps';
import {
  addOrders,
  enterText,
  listWrites,
  NOTE_ROUTE,
  pressButton,
  renderOrderDetail,
  renderOrderList,
  selectStatus,
  STATUS_ROUTE,
} from '../../../../tests/support/orderSteps';
import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  waitForRequests,
  type renderApp,
} from '../../../../tests/support/renderApp';

interface Edit {
  route: string;
  /** Runs every step but the last, which is to press `submitLabel`. */
  prepare: () => ReturnType<typeof renderApp>;
  /** Returns to the last step, for an edit whose confirmation closes before the request. */
  reopen?: () => Promise<void>;
  submitLabel: string;
  retryLabel: string;
  successText: string;
  /** True once the store holds the edit, with the text that was typed. */
  isSaved: (store: FakeStore) => boolean;
}

const edits = {
  'a status change': {
    route: STATUS_ROUTE,
    prepare: async () => {
      const app = await renderOrderDetail();
      await selectStatus('On hold');
      return app;
    },
    reopen: () => selectStatus('On hold'),
    submitLabel: 'Put on hold',
    retryLabel: 'Retry',
    successText: 'Order marked on hold',
    isSaved: ({ orders }) => orders[0]!.status === 'on-hold',
  },
  'a completion with tracking': {
    route: STATUS_ROUTE,
    prepare: async () => {
      const app = await renderOrderDetail();
      await pressButton('Mark completed');
      await enterText('Tracking number', '9400');
      return app;
    },
    submitLabel: 'Complete order',
    retryLabel: 'Complete order',
    successText: 'Order completed',
    isSaved: ({ orders }) => orders[0]!.tracking?.number === '9400',
  },
  'a note': {
    route: NOTE_ROUTE,
    prepare: async () => {
      const app = await renderOrderDetail();
      await pressButton('Add note');
      await enterText('Note', 'Fragile');
      return app;
    },
    submitLabel: 'Save private note',
    retryLabel: 'Save private note',
    successText: 'Note added',
    isSaved: ({ orders }) => orders[0]!.notes[0]?.body === 'Fragile',
  },
  'a bulk change': {
    route: STATUS_ROUTE,
    prepare: async () => {
      const store = new FakeStore();
      addOrders(store, 1);
      const app = await renderOrderList(store);
      for (const label of ['Select', 'Select all 1', 'Mark completed']) await pressButton(label);
      return app;
    },
    submitLabel: 'Complete order',
    retryLabel: 'Retry 1 order',
    successText: '1 order completed',
    isSaved: ({ orders }) => orders[0]!.status === 'completed',
  },
} satisfies Record<string, Edit>;

const UNREADABLE_MESSAGE = /Can’t read the store’s reply/;
const retryableFaults: [string, Fault, RegExp][] = [
  ['a 404', { kind: 'pluginMissing' }, /Plugin not found or inactive/],
  ['a 500', { kind: 'serverError', message: 'Database is full.' }, /Database is full\./],
  ['an HTML body', { kind: 'response', status: 200, body: '<html>' }, UNREADABLE_MESSAGE],
  [
    'a malformed body',
    { kind: 'response', status: 200, body: '{"id":', contentType: 'application/json' },
    UNREADABLE_MESSAGE,
  ],
];

describe.each<[string, Edit]>(Object.entries(edits))('%s', (_name, edit) => {
  async function submitWithFault(fault: Fault) {
    const app = await edit.prepare();
    const activeFault = app.store.faults.add({ ...fault, route: edit.route, requestCount: 1 });
    await pressButton(edit.submitLabel);
    await activeFault.triggered;
    return app;
  }

  async function expectSuccessAfter(label: string, store: FakeStore) {
    await pressButton(label);
    await screen.findByText(edit.successText);
    expect(edit.isSaved(store)).toBe(true);
  }

  test.each(retryableFaults)('explains %s and can be repeated', async (_cause, fault, message) => {
    const { store } = await submitWithFault(fault);

    await screen.findAllByText(message);

    await expectSuccessAfter(edit.retryLabel, store);
  });

  test('explains a timeout and can be repeated', async () => {
    const { store } = await submitWithFault({ kind: 'hold' });

    await expireRequestTimeout();
    await screen.findByText('Store not responding');

    await expectSuccessAfter(edit.retryLabel, store);
  });

  test('explains a lost connection and can be repeated after reconnecting', async () => {
    const { store, setOffline } = await submitWithFault({ kind: 'hold' });

    await setOffline(true);
    await screen.findByText('Can’t reach the store');
    await setOffline(false);
    await waitForRequests();

    await expectSuccessAfter(edit.retryLabel, store);
  });

  test('explains a 401 and can be repeated after key re-entry', async () => {
    const { store } = await submitWithFault({ kind: 'keyRejected' });
    await screen.findByText('Connection key rejected');

    await pressButton('Enter key');
    await submitConnectionKey(store.settings.connectionKey);
    await screen.findByText('Key replaced');
    await waitForRequests();

    expect(screen.queryByLabelText('Enter key')).not.toBeOnTheScreen();
    await edit.reopen?.();
    await expectSuccessAfter(edit.reopen ? edit.submitLabel : edit.retryLabel, store);
  });

  test('is not reported as saved after a redirect', async () => {
    await submitWithFault({ kind: 'redirect', baseUrl: 'https://shop.example/new' });

    expect(await screen.findByText('Store address has changed')).toBeOnTheScreen();
    expect(screen.queryByText(edit.successText)).not.toBeOnTheScreen();
  });

  test('explains that the order was deleted', async () => {
    const { store } = await edit.prepare();
    store.orders.pop();

    await pressButton(edit.submitLabel);

    expect(await screen.findAllByText(/deleted or moved to the trash/)).not.toEqual([]);
  });

  test('is sent once after a double tap', async () => {
    const { store } = await edit.prepare();
    const button = await screen.findByLabelText(edit.submitLabel);

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText(edit.successText);
    expect(listWrites(store)).toHaveLength(1);
  });

  test('is not queued when the phone is offline before it is sent', async () => {
    const { store, setOffline } = await edit.prepare();
    await setOffline(true);

    await pressButton(edit.submitLabel);
    await screen.findAllByText('You can’t make changes while offline');
    await setOffline(false);
    await waitForRequests();

    expect(listWrites(store)).toEqual([]);
  });
});

describe.each<[string, Edit]>([
  ['tracking', edits['a completion with tracking']],
  ['note', edits['a note']],
])('the %s sheet', (_name, edit) => {
  test('stays open while saving, so the store cannot be switched', async () => {
    const { store } = await edit.prepare();
    const fault = store.faults.add({ kind: 'hold', route: edit.route });
    await pressButton(edit.submitLabel);
    await fault.triggered;

    await goBack();

    expect(screen.getByLabelText(edit.submitLabel)).toBeBusy();
  });

  test('does not cover the key re-entry screen', async () => {
    const { store } = await edit.prepare();
    store.faults.add({ kind: 'keyRejected', route: edit.route });
    await pressButton(edit.submitLabel);

    await pressButton('Enter key');

    expect(
      screen.queryByLabelText(edit.submitLabel, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('leaves offline mode on "Check again" once the store is reachable', async () => {
    const { store } = await edit.prepare();
    store.faults.add({ kind: 'dropConnection', route: edit.route });
    await pressButton(edit.submitLabel);

    await pressButton('Check again');

    await waitFor(() => expect(screen.getByLabelText(edit.submitLabel)).toBeEnabled());
  });
});
