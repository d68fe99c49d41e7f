import { screen, waitFor } from '@testing-library/react-native';

import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  moveAppToBackground,
  moveAppToForeground,
  pullToRefresh,
  renderApp,
  waitForRequests,
} from '../support/renderApp';

test('opens the given route for the first saved store', async () => {
  await renderApp({
    store: new FakeStore({ storeName: 'First Shop' }),
    otherStores: [new FakeStore({ storeName: 'Second Shop', baseUrl: 'https://second.example' })],
    routes: [{ name: 'Settings' }],
  });

  expect(screen.getByText('First Shop')).toBeOnTheScreen();
});

test('goBack closes an open dialog and keeps the screen', async () => {
  const { user } = await renderApp({ routes: [{ name: 'Settings' }] });
  await user.press(screen.getByRole('button', { name: 'Disconnect store' }));

  await goBack();

  expect(screen.queryByRole('button', { name: 'Disconnect' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Disconnect store' })).toBeOnTheScreen();
});

test('a dialog reports its dismissal, so the confirmed action runs', async () => {
  const { user } = await renderApp({ routes: [{ name: 'Settings' }] });
  await user.press(screen.getByRole('button', { name: 'Disconnect store' }));

  await user.press(screen.getByRole('button', { name: 'Disconnect' }));

  expect(await screen.findByLabelText('Store address')).toBeOnTheScreen();
});

test('goBack leaves the screen when no dialog is open', async () => {
  await renderApp({ routes: [{ name: 'Settings' }] });

  await goBack();

  expect(screen.queryByRole('button', { name: 'Disconnect store' })).not.toBeOnTheScreen();
});

test('expireRequestTimeout times out a held request', async () => {
  const { store, user } = await renderApp({ savedStores: [] });
  store.faults.add({ kind: 'hold' });
  await user.paste(screen.getByLabelText('Store address'), store.settings.baseUrl);
  await user.paste(screen.getByLabelText('Connection key'), store.settings.connectionKey);
  await user.press(screen.getByRole('button', { name: 'Connect' }));

  await expireRequestTimeout();

  expect(await screen.findByText('Store not responding')).toBeOnTheScreen();
});

test('restartApp keeps a store that was connected', async () => {
  const { store, user, restartApp } = await renderApp({ savedStores: [] });
  await user.paste(screen.getByLabelText('Store address'), store.settings.baseUrl);
  await user.paste(screen.getByLabelText('Connection key'), store.settings.connectionKey);
  await user.press(screen.getByRole('button', { name: 'Connect' }));
  await waitFor(() => expect(screen.queryByLabelText('Store address')).not.toBeOnTheScreen());

  await restartApp([{ name: 'Settings' }]);

  expect(screen.getByText(store.settings.storeName)).toBeOnTheScreen();
});

test('pullToRefresh reloads the visible screen', async () => {
  const { store } = await renderApp();
  await waitForRequests();

  await pullToRefresh();
  await waitForRequests();

  expect(store.requests.map(({ path }) => path)).toEqual(['/dashboard', '/dashboard']);
});

test('moveAppToForeground reloads the visible screen', async () => {
  const { store } = await renderApp();
  await waitForRequests();
  await moveAppToBackground();

  await moveAppToForeground();
  await waitForRequests();

  expect(store.requests.map(({ path }) => path)).toEqual(['/dashboard', '/dashboard']);
});
