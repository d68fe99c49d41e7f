import { screen } from '@testing-library/react-native';

import {
  findDashboard,
  readSavedStores,
  submitConnectForm,
  submitConnectionKey,
} from '../../../../tests/support/connectSteps';
import { FakeStore, renderApp } from '../../../../tests/support/renderApp';

function createRedirect(fromUrl: string, toUrl: string) {
  const oldSite = new FakeStore({ baseUrl: fromUrl });
  oldSite.faults.add({ kind: 'redirect', baseUrl: toUrl });
  return { oldSite, store: new FakeStore({ baseUrl: toUrl, storeName: 'Moved Shop' }) };
}

async function connectThroughRedirect(fromUrl: string, toUrl: string) {
  const { oldSite, store } = createRedirect(fromUrl, toUrl);
  const app = await renderApp({ store, otherStores: [oldSite], savedStores: [] });
  await submitConnectForm(oldSite.settings);
  return app;
}

test('saves the final address when www redirects to the same site', async () => {
  const { platform } = await connectThroughRedirect(
    'https://www.shop.example',
    'https://shop.example',
  );

  await findDashboard('Moved Shop');

  expect(await readSavedStores(platform)).toMatchObject([{ baseUrl: 'https://shop.example' }]);
});

test('saves the HTTPS address when http redirects to it', async () => {
  const { platform, user } = await connectThroughRedirect(
    'http://www.shop.example',
    'https://shop.example',
  );

  await user.press(await screen.findByRole('button', { name: 'Connect anyway' }));

  await findDashboard('Moved Shop');
  expect(await readSavedStores(platform)).toMatchObject([
    { baseUrl: 'https://shop.example', isHttps: true },
  ]);
});

test('connecting a saved store again through its redirect adds no second store', async () => {
  const { oldSite, store } = createRedirect('https://www.shop.example', 'https://shop.example');
  const { platform } = await renderApp({
    store,
    otherStores: [oldSite],
    savedStores: [store],
    routes: [{ name: 'AddStore' }],
  });

  await submitConnectForm(oldSite.settings);

  await findDashboard('Moved Shop');
  expect(await readSavedStores(platform)).toHaveLength(1);
});

test.each([
  ['another host', 'https://elsewhere.example'],
  ['plain HTTP', 'http://shop.example'],
])('asks before the key follows a redirect to %s', async (_target, toUrl) => {
  const { store } = await connectThroughRedirect('https://www.shop.example', toUrl);

  expect(await screen.findByText(`redirects to ${toUrl}.`, { exact: false })).toBeOnTheScreen();
  expect(store.requests.map(({ headers }) => headers['x-tillside-key'])).toEqual([undefined]);
});

test('connects to the other host after the owner agrees', async () => {
  const { user } = await connectThroughRedirect(
    'https://shop.example',
    'https://elsewhere.example',
  );

  await user.press(await screen.findByRole('button', { name: 'Use this address' }));

  expect(await findDashboard('Moved Shop')).toBeOnTheScreen();
});

test('shows the HTTP warning too after the owner agrees to plain HTTP', async () => {
  const { user } = await connectThroughRedirect('https://www.shop.example', 'http://shop.example');

  await user.press(await screen.findByRole('button', { name: 'Use this address' }));

  expect(await screen.findByText('Connect without HTTPS?')).toBeOnTheScreen();
});

test('moves a saved store to its new address on reconnect', async () => {
  const { oldSite, store } = createRedirect('https://www.shop.example', 'https://shop.example');
  const { platform, user } = await renderApp({
    store,
    otherStores: [oldSite],
    savedStores: [oldSite],
  });
  await screen.findByText('Store address has changed');

  await user.press(screen.getByRole('button', { name: 'Enter key' }));
  await submitConnectionKey(store.settings.connectionKey);

  await findDashboard('Moved Shop');
  expect(await readSavedStores(platform)).toMatchObject([{ baseUrl: 'https://shop.example' }]);
});
