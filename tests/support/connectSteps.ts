import { screen, userEvent } from '@testing-library/react-native';

import type { FakePlatformServices } from '../../dev/fake-platform/createFakePlatformServices';
import { createConnectionsStore } from '../../src/stores/connections.store';

export async function submitConnectionKey(connectionKey: string) {
  await userEvent.paste(await screen.findByLabelText('Connection key'), connectionKey);
  await userEvent.press(screen.getByRole('button', { name: 'Connect' }));
}

export async function submitConnectForm(form: { baseUrl: string; connectionKey: string }) {
  await userEvent.paste(await screen.findByLabelText('Store address'), form.baseUrl);
  await submitConnectionKey(form.connectionKey);
}

export function findDashboard(storeName: string) {
  return screen.findByRole('button', { name: `${storeName}, switch store` });
}

export async function readSavedStores(platform: FakePlatformServices) {
  return (await createConnectionsStore(platform.keyValueStorage)).getState().stores;
}
