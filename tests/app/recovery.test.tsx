import { screen } from '@testing-library/react-native';

import * as formatCountModule from '../../src/core/format/formatCount';
import { findDashboard } from '../support/connectSteps';
import { renderApp } from '../support/renderApp';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('shows the recovery screen after a render error, and starts again', async () => {
  const formatInteger = jest.spyOn(formatCountModule, 'formatInteger').mockImplementation(() => {
    throw new Error('Render failure');
  });
  const { user } = await renderApp();
  await screen.findByText('Tillside hit a problem');

  formatInteger.mockRestore();
  await user.press(screen.getByRole('button', { name: 'Start again' }));

  expect(await screen.findByLabelText('Orders: 0')).toBeOnTheScreen();
});

test('keeps the saved stores when reading them fails once', async () => {
  const { user } = await renderApp({
    preparePlatform: ({ keyValueStorage }) =>
      jest.spyOn(keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('Storage failure')),
  });

  await user.press(await screen.findByRole('button', { name: 'Start again' }));

  expect(await findDashboard('Test Store')).toBeOnTheScreen();
});
