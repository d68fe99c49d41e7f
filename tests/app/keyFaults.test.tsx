import { screen } from '@testing-library/react-native';

import type { Fault } from '../../dev/fake-store';
import { submitConnectionKey } from '../support/connectSteps';
import { FakeStore, renderApp } from '../support/renderApp';

function renderWithFault(fault: Fault) {
  const store = new FakeStore();
  store.faults.add(fault);
  return renderApp({ store });
}

const refusals: [string, Fault][] = [
  ['a firewall page', { kind: 'response', status: 403, body: '<h1>Forbidden</h1>' }],
  [
    'the error code of another plugin',
    {
      kind: 'response',
      status: 401,
      body: '{"code":"rest_disabled"}',
      contentType: 'application/json',
    },
  ],
];

describe.each(refusals)('after %s', (_cause, fault) => {
  test('offers key re-entry and names the firewall', async () => {
    await renderWithFault(fault);

    expect(await screen.findByText('Connection key rejected')).toBeOnTheScreen();
    expect(screen.getByText(/A firewall or security plugin refused the request/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter key' })).toBeOnTheScreen();
  });

  test('keeps the saved key', async () => {
    const { store, platform } = await renderWithFault(fault);

    await screen.findByText('Connection key rejected');

    expect([...platform.secureStorage.entries.values()]).toEqual([store.settings.connectionKey]);
  });
});

test('shows the number of status 429, with Retry', async () => {
  await renderWithFault({ kind: 'response', status: 429, body: 'Too Many Requests' });

  expect(await screen.findByText('Store refused the request (429)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('recovers from a key that is missing from the keychain', async () => {
  const { store, user } = await renderApp({
    preparePlatform: platform => platform.secureStorage.entries.clear(),
  });
  await screen.findByText('Connection key not found');

  await user.press(screen.getByRole('button', { name: 'Enter key' }));
  await submitConnectionKey(store.settings.connectionKey);

  expect(await screen.findByLabelText('Orders: 0')).toBeOnTheScreen();
});
