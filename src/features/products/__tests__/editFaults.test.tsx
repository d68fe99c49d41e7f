import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Fault } from '../../../../dev/fake-store';
import { findDashboard, submitConnectionKey } from '../../../../tests/support/connectSteps';
import {
  chooseFromLibrary,
  fillFields,
  listPostedBodies,
  openEditor,
  pressButton,
  waitForRemoval,
} from '../../../../tests/support/productSteps';
import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  renderApp,
  waitForRequests,
} from '../../../../tests/support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

interface Edit {
  name: string;
  route: string;
  /** Opens the form from Product Detail. */
  openForm: (app: App) => Promise<void>;
  typedFields: Record<string, string>;
  buttonName: string;
  /** The button of the dialog that `buttonName` opens. */
  confirmationName?: string;
  isSheet?: boolean;
  successText: string;
  isApplied: (store: FakeStore) => boolean;
}

const edits: Edit[] = [
  {
    name: 'saving a product',
    route: 'POST /products/:id',
    openForm: openEditor,
    typedFields: { Name: 'Market Shirt' },
    buttonName: 'Save',
    successText: 'Product saved',
    isApplied: store => store.products[0]!.name === 'Market Shirt',
  },
  {
    name: 'creating a product',
    route: 'POST /products',
    openForm: async () => {
      await goBack();
      await pressButton('Add product');
    },
    typedFields: { Name: 'Linen Tote', 'Regular price': '24' },
    buttonName: 'Save',
    successText: 'Product added',
    isApplied: store => store.products.length === 2,
  },
  {
    name: 'deleting a product',
    route: 'POST /products/:id/trash',
    openForm: openEditor,
    typedFields: { Name: 'Market Shirt' },
    buttonName: 'Delete product',
    confirmationName: 'Delete',
    successText: 'Product moved to the trash',
    isApplied: store => store.products[0]!.status === 'trash',
  },
  {
    name: 'saving a variation',
    route: 'POST /products/:id/variations/:id',
    openForm: () => pressButton('M'),
    isSheet: true,
    typedFields: { SKU: 'SHIRT-M' },
    buttonName: 'Save',
    successText: 'Variation saved',
    isApplied: store => store.products[0]!.variations[0]!.sku === 'SHIRT-M',
  },
  {
    name: 'adjusting stock',
    route: 'POST /products/:id/stock',
    openForm: () => pressButton('Adjust stock'),
    isSheet: true,
    typedFields: { Quantity: '12' },
    buttonName: 'Add 12',
    successText: 'Stock is now 15',
    isApplied: store => store.products[0]!.stockQuantity === 15,
  },
  {
    name: 'uploading a photo',
    route: 'POST /media',
    openForm: async ({ platform }) => {
      await openEditor();
      platform.photos.queuePhotos('front');
      await chooseFromLibrary();
    },
    typedFields: { Name: 'Market Shirt' },
    buttonName: 'Save',
    successText: 'Product saved',
    isApplied: store => store.images.length === 1 && store.products[0]!.imageIds.length === 1,
  },
];

const responseFaults: [string, Fault, RegExp][] = [
  ['a 404', { kind: 'pluginMissing' }, /Plugin not found or inactive/],
  ['a 500', { kind: 'serverError', message: 'The database is full.' }, /The database is full/],
  [
    'an HTML body',
    { kind: 'response', status: 200, body: '<h1>Checking your browser</h1>' },
    /Can’t read the store’s reply/,
  ],
  [
    'a malformed body from a write that took effect',
    {
      kind: 'response',
      status: 200,
      body: '{"id":',
      contentType: 'application/json',
      phase: 'after',
    },
    /Can’t read the store’s reply/,
  ],
  ['a redirect', { kind: 'redirect', baseUrl: 'https://second.example' }, /address has changed/],
];

describe.each(edits)('$name', edit => {
  const { route, typedFields, buttonName, confirmationName } = edit;

  async function renderForm() {
    const store = new FakeStore();
    const shirt = store.addProduct({ name: 'Linen Shirt', stockQuantity: 3 });
    store.addVariation(shirt, { attributes: [{ label: 'Size', value: 'M' }] });
    const secondStore = new FakeStore({ storeName: 'Second', baseUrl: 'https://second.example' });
    const app = await renderApp({
      store,
      otherStores: [secondStore],
      routes: [
        { name: 'ProductsList' },
        { name: 'ProductDetail', params: { productId: shirt.id } },
      ],
    });
    await screen.findByText('3 shared');
    await edit.openForm(app);
    await fillFields(typedFields);
    await waitForRequests();
    return { ...app, secondStore };
  }

  async function submitForm() {
    await screen.findByRole('button', { name: buttonName, disabled: false });
    await pressButton(buttonName);
    if (confirmationName) await pressButton(confirmationName);
  }

  /** Checks that the typed text is still there, and that the same action then has one effect. */
  async function expectRecovery(store: FakeStore) {
    for (const [label, text] of Object.entries(typedFields)) {
      expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
    }
    await submitForm();
    await screen.findByText(edit.successText);
    expect(edit.isApplied(store)).toBe(true);
  }

  test.each(responseFaults)('explains %s and recovers', async (_description, fault, message) => {
    const { store } = await renderForm();
    store.faults.add({ ...fault, route, requestCount: 1 });

    await submitForm();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    await expectRecovery(store);
  });

  test('explains a timeout and recovers', async () => {
    const { store } = await renderForm();
    const fault = store.faults.add({ kind: 'hold', phase: 'after', route, requestCount: 1 });

    await submitForm();
    await fault.triggered;
    await expireRequestTimeout();

    expect(await screen.findByText(/Store not responding/)).toBeOnTheScreen();
    await expectRecovery(store);
  });

  test('is disabled while offline and recovers', async () => {
    const { store, setOffline } = await renderForm();

    await setOffline(true);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
    expect(screen.getAllByText(/can’t make changes while offline/)[0]).toBeOnTheScreen();
    await setOffline(false);
    await expectRecovery(store);
  });

  test('explains a connection lost during the request and recovers through Check again', async () => {
    const { store } = await renderForm();
    store.faults.add({ kind: 'dropConnection', route, requestCount: 1 });

    await submitForm();

    expect(await screen.findByText(/Can’t reach the store/)).toBeOnTheScreen();
    await pressButton('Check again');
    await expectRecovery(store);
  });

  test('keeps the form through key re-entry after a 401', async () => {
    const { store } = await renderForm();
    store.settings.connectionKey = store.settings.connectionKey.replace(/.{4}$/, 'ZZZZ');

    await submitForm();
    await screen.findByText(/Connection key rejected/);
    await pressButton('Enter key');
    await submitConnectionKey(store.settings.connectionKey);

    await screen.findByText('Key replaced');
    await waitForRemoval(/Connection key rejected/);
    await expectRecovery(store);
  });

  test('sends one request for a double tap', async () => {
    const { store } = await renderForm();
    if (confirmationName) await pressButton(buttonName);
    const button = await screen.findByRole('button', { name: confirmationName ?? buttonName });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText(edit.successText);
    expect(listPostedBodies(store)).toHaveLength(1);
    expect(edit.isApplied(store)).toBe(true);
  });

  if (edit.isSheet) {
    test('stays open during the request, which rules out a store switch', async () => {
      const { store } = await renderForm();
      const fault = store.faults.add({ kind: 'hold', route });
      await submitForm();
      await fault.triggered;

      await goBack();

      expect(screen.getByRole('button', { name: 'Saving…' })).toBeOnTheScreen();
    });
    return;
  }

  test('shows nothing of a response that arrives after a store switch', async () => {
    const { store, secondStore, user } = await renderForm();
    const fault = store.faults.add({ kind: 'hold', route });
    await submitForm();
    await fault.triggered;

    await goBack();
    await pressButton(/^(Discard|Leave)$/);
    await waitForRemoval(/^(Discard|Leave)$/);
    while (!screen.queryByRole('button', { name: /switch store/ })) await goBack();
    await user.press(await findDashboard('Test Store'));
    await user.press(screen.getByText('Second'));
    fault.remove();
    await waitForRequests();
    await pressButton(/^Products/);

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
    expect(screen.queryByText(edit.successText)).not.toBeOnTheScreen();
    expect(listPostedBodies(secondStore, /./)).toEqual([]);
  });
});
