import { screen } from '@testing-library/react-native';

import { submitConnectForm } from '../support/connectSteps';
import { FakeStore, renderApp } from '../support/renderApp';

async function submitHttpAddress() {
  const store = new FakeStore({ baseUrl: 'http://shop.example' });
  const app = await renderApp({ store, savedStores: [] });
  await submitConnectForm(store.settings);
  return app;
}

test('check 3: an http address shows a warning before any request', async () => {
  const { store } = await submitHttpAddress();

  expect(await screen.findByText('Connect without HTTPS?')).toBeOnTheScreen();
  expect(store.requests).toEqual([]);
});

test('check 3: declining the warning names the cause and sends nothing', async () => {
  const { store, user } = await submitHttpAddress();

  await user.press(await screen.findByRole('button', { name: 'Go back' }));

  expect(await screen.findByText('This address is not HTTPS')).toBeOnTheScreen();
  expect(store.requests).toEqual([]);
});

test('check 3: acknowledging the warning connects, and the Dashboard shows a banner', async () => {
  const { user } = await submitHttpAddress();

  await user.press(await screen.findByRole('button', { name: 'Connect anyway' }));

  expect(await screen.findByText('Not secure: this store does not use HTTPS')).toBeOnTheScreen();
});
