import { screen } from '@testing-library/react-native';

import { readSavedStores, submitConnectionKey } from '../../../../tests/support/connectSteps';
import { FakeStore, goBack, renderApp, waitForRequests } from '../../../../tests/support/renderApp';

function renderSettings(store = new FakeStore()) {
  return renderApp({ store, routes: [{ name: 'Settings' }] });
}

test('shows the last 4 characters of the key', async () => {
  await renderSettings(new FakeStore({ connectionKey: 'long-secret-7Qk2' }));

  expect(screen.getByText('Ends in 7Qk2')).toBeOnTheScreen();
});

test('shows the currency of the store', async () => {
  await renderSettings();

  expect(screen.getByText('USD · $1,234.00')).toBeOnTheScreen();
});

test('has a low-stock threshold of 5 by default', async () => {
  await renderSettings();

  expect(screen.getByLabelText('Low stock threshold')).toHaveDisplayValue('5');
});

test('applies a new threshold to the low-stock count of the Dashboard', async () => {
  const store = new FakeStore();
  store.addProduct({ stockQuantity: 8 });
  const { user } = await renderSettings(store);

  await user.paste(screen.getByLabelText('Low stock threshold'), ' 10 ');
  await goBack();

  expect(await screen.findByText('1 low in stock')).toBeOnTheScreen();
});

test.each(['', '-1', '2.5', 'five', '10000'])(
  'keeps the threshold when %j is entered',
  async text => {
    const { platform, user } = await renderSettings();

    await user.paste(screen.getByLabelText('Low stock threshold'), text);

    expect(screen.getByText(/It stays at 5/)).toBeOnTheScreen();
    expect(await readSavedStores(platform)).toMatchObject([{ lowStockThreshold: 5 }]);
  },
);

test('deletes the key when the store is disconnected', async () => {
  const { platform, user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: 'Disconnect store' }));
  await user.press(screen.getByRole('button', { name: 'Disconnect' }));

  await screen.findByLabelText('Store address');
  expect(platform.secureStorage.entries.size).toBe(0);
});

test('uses a replaced key for the next request', async () => {
  const { store, user } = await renderApp();
  await screen.findByLabelText('Orders: 0');
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  store.settings.connectionKey = 'replacement-Zz99';

  await user.press(screen.getByRole('button', { name: 'Replace key' }));
  await submitConnectionKey('replacement-Zz99');
  await screen.findByText('Ends in Zz99');
  store.addOrder();
  await goBack();

  expect(await screen.findByLabelText('Orders: 1')).toBeOnTheScreen();
});

test('keeps the saved key when its replacement is rejected', async () => {
  const { store, platform, user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: 'Replace key' }));
  await submitConnectionKey('wrong-key');

  await screen.findByText('Connection key rejected');
  await waitForRequests();
  expect([...platform.secureStorage.entries.values()]).toEqual([store.settings.connectionKey]);
});
