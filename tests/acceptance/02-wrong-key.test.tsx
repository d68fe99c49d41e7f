import { screen } from '@testing-library/react-native';

import { submitConnectForm } from '../support/connectSteps';
import { renderApp } from '../support/renderApp';

test('check 2: a wrong key is rejected and nothing is saved', async () => {
  const { store, platform } = await renderApp({ savedStores: [] });

  await submitConnectForm({ ...store.settings, connectionKey: 'wrong-key' });

  expect(await screen.findByText('Connection key rejected')).toBeOnTheScreen();
  expect(platform.secureStorage.entries.size).toBe(0);
  expect(platform.keyValueStorage.entries.size).toBe(0);
});
