import { fireEvent, screen } from '@testing-library/react-native';

import type { Fault } from '../../../../dev/fake-store';
import {
  findDashboard,
  readSavedStores,
  submitConnectForm,
} from '../../../../tests/support/connectSteps';
import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  renderApp,
} from '../../../../tests/support/renderApp';

function renderFreshInstall(store = new FakeStore(), otherStores: FakeStore[] = []) {
  return renderApp({ store, otherStores, savedStores: [] });
}

test('names both fields when the form is empty', async () => {
  const { user } = await renderFreshInstall();

  await user.press(screen.getByRole('button', { name: 'Connect' }));

  expect(await screen.findByText('Enter your store’s address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your connection key')).toBeOnTheScreen();
});

test('connects a subdirectory store from its pasted admin address and a padded key', async () => {
  const { store, platform } = await renderFreshInstall(
    new FakeStore({ baseUrl: 'https://shop.example/store' }),
  );

  await submitConnectForm({
    baseUrl: ' HTTPS://Shop.Example/store/wp-admin/admin.php?page=tillside ',
    connectionKey: ` ${store.settings.connectionKey}\n`,
  });

  await findDashboard('Test Store');
  expect(await readSavedStores(platform)).toMatchObject([
    { baseUrl: 'https://shop.example/store' },
  ]);
});

test('Paste fills the key from the clipboard', async () => {
  const { platform, user } = await renderFreshInstall();
  platform.clipboard.text = 'copied-key\n';

  await user.press(screen.getByRole('button', { name: 'Paste key' }));

  expect(await screen.findByDisplayValue('copied-key')).toBeOnTheScreen();
});

const failures: [string, Fault, string | RegExp][] = [
  ['an unreachable store', { kind: 'dropConnection' }, 'Can’t reach the store'],
  ['a missing plugin', { kind: 'pluginMissing' }, 'Plugin not found or inactive'],
  [
    'an HTML page with status 200',
    { kind: 'response', status: 200, body: '<html>' },
    'Plugin not found or inactive',
  ],
  [
    'an HTML page with status 202',
    { kind: 'response', status: 202, body: '<html>' },
    'Plugin not found or inactive',
  ],
  [
    'a firewall page',
    { kind: 'response', status: 403, body: '<html>' },
    /A firewall or security plugin/,
  ],
  ['an older plugin', { kind: 'apiVersion', apiVersion: 0 }, 'Update the plugin'],
  ['a newer plugin', { kind: 'apiVersion', apiVersion: 2 }, 'Update the app'],
];

test.each(failures)('names the cause and saves nothing for %s', async (_cause, fault, message) => {
  const { store, platform } = await renderFreshInstall();
  store.faults.add(fault);

  await submitConnectForm(store.settings);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await readSavedStores(platform)).toEqual([]);
});

test('keeps what was typed after a timeout', async () => {
  const { store } = await renderFreshInstall();
  const fault = store.faults.add({ kind: 'hold' });
  await submitConnectForm(store.settings);
  await fault.triggered;

  await expireRequestTimeout();

  await screen.findByText('Store not responding');
  expect(screen.getByDisplayValue(store.settings.baseUrl)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(store.settings.connectionKey)).toBeOnTheScreen();
});

test('sends one request when the form is submitted twice', async () => {
  const { store } = await renderFreshInstall();
  const fault = store.faults.add({ kind: 'hold', route: '/status' });
  await submitConnectForm(store.settings);
  await fault.triggered;

  fireEvent(screen.getByLabelText('Connection key'), 'submitEditing');
  fault.remove();

  await findDashboard('Test Store');
  expect(store.requests.filter(({ path }) => path === '/status')).toHaveLength(1);
});

test('saves no store when the keychain fails', async () => {
  const { store, platform } = await renderFreshInstall();
  platform.secureStorage.isAvailable = false;

  await submitConnectForm(store.settings);

  expect(await screen.findByText('Can’t save the key on this phone')).toBeOnTheScreen();
  expect(await readSavedStores(platform)).toEqual([]);
});

test('Paste keeps the typed key when the clipboard is empty or refused', async () => {
  const { user } = await renderFreshInstall();
  await user.paste(screen.getByLabelText('Connection key'), 'typed-key');

  await user.press(screen.getByText('Paste'));

  expect(screen.getByLabelText('Connection key')).toHaveDisplayValue('typed-key');
});

test('asks before Back discards an entered key, which the store shows only once', async () => {
  const { user } = await renderApp({ routes: [{ name: 'AddStore' }] });
  await user.paste(screen.getByLabelText('Connection key'), 'typed-key');

  await goBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
