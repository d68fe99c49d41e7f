import { screen, waitFor } from '@testing-library/react-native';

import {
  findDashboard,
  readSavedStores,
  submitConnectForm,
} from '../../../../tests/support/connectSteps';
import { FakeStore, renderApp } from '../../../../tests/support/renderApp';

function createStores() {
  return {
    store: new FakeStore({ storeName: 'First Shop' }),
    secondStore: new FakeStore({ storeName: 'Second Shop', baseUrl: 'https://second.example' }),
  };
}

async function renderSwitcher() {
  const { store, secondStore } = createStores();
  const app = await renderApp({
    store,
    otherStores: [secondStore],
    routes: [{ name: 'StoreSwitcher' }],
  });
  return { ...app, secondStore };
}

test('lists each store with its address and sync time', async () => {
  await renderSwitcher();

  expect(screen.getByRole('button', { name: /second\.example\sSynced \d/ })).toBeOnTheScreen();
});

test('opens the Dashboard of the selected store', async () => {
  const { user, secondStore } = await renderSwitcher();
  secondStore.addOrder({ total: '77.00' });

  await user.press(screen.getByText('Second Shop'));

  expect(await screen.findByLabelText('Avg. order: $77.00')).toBeOnTheScreen();
});

test('keeps the selected store after a restart', async () => {
  const { user, restartApp } = await renderSwitcher();
  await user.press(screen.getByText('Second Shop'));

  await restartApp();

  expect(await findDashboard('Second Shop')).toBeOnTheScreen();
});

test('adds a store and keeps the first', async () => {
  const { store, secondStore } = createStores();
  const { platform, user } = await renderApp({
    store,
    otherStores: [secondStore],
    savedStores: [store],
    routes: [{ name: 'StoreSwitcher' }],
  });

  await user.press(screen.getByRole('button', { name: 'Add a store' }));
  await submitConnectForm(secondStore.settings);

  await findDashboard('Second Shop');
  expect(await readSavedStores(platform)).toHaveLength(2);
});

test('removes a store and its key after confirmation', async () => {
  const { platform, user } = await renderSwitcher();

  await user.press(screen.getByRole('button', { name: 'Remove Second Shop' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  await waitFor(() => expect(screen.queryByText('Second Shop')).not.toBeOnTheScreen());
  expect(platform.secureStorage.entries.size).toBe(1);
});

test('keeps a store when the removal is declined', async () => {
  const { platform, user } = await renderSwitcher();

  await user.press(screen.getByRole('button', { name: 'Remove Second Shop' }));
  await user.press(screen.getByRole('button', { name: 'Keep store' }));

  expect(await readSavedStores(platform)).toHaveLength(2);
});

test('keeps a store whose key cannot be deleted', async () => {
  const { platform, user } = await renderSwitcher();
  platform.secureStorage.isAvailable = false;

  await user.press(screen.getByRole('button', { name: 'Remove Second Shop' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('Couldn’t delete the key. Try again.')).toBeOnTheScreen();
  expect(await readSavedStores(platform)).toHaveLength(2);
});

test('selects the remaining store when the current one is removed', async () => {
  const { user } = await renderSwitcher();

  await user.press(screen.getByRole('button', { name: 'Remove First Shop' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await findDashboard('Second Shop')).toBeOnTheScreen();
});

test('returns to Connect Store when the last store is removed', async () => {
  const { user } = await renderApp({ routes: [{ name: 'StoreSwitcher' }] });

  await user.press(screen.getByRole('button', { name: 'Remove Test Store' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByLabelText('Store address')).toBeOnTheScreen();
});
