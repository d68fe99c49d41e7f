import { createRoot } from 'react-dom/client';

import { App } from '../../../src/app/App';
import { createFakePlatformServices } from '../../fake-platform/createFakePlatformServices';
import { createNavigationState } from '../../fake-platform/createNavigationState';
import type { VerifiedConnection } from '../../../src/features/connection/saveConnection';
import { browserHttpAdapter } from '../../fake-platform/http/browserHttpAdapter';
import { saveConnections } from '../../fake-platform/saveConnections';
import {
  DEMO_CONNECTIONS_PATH,
  parsePhoneLaunchOptions,
  type DemoStoreName,
} from '../phoneLaunchOptions';
import { browserPhotos } from './browserPhotos';

async function fetchDemoConnection(name: DemoStoreName): Promise<VerifiedConnection> {
  const response = await fetch(`${DEMO_CONNECTIONS_PATH}/${name}`);
  return response.json();
}

export async function mountApp(): Promise<void> {
  const { savedStoreNames, isOffline, isCameraDenied, routes } = parsePhoneLaunchOptions(
    location.search,
  );
  const platform = createFakePlatformServices(browserHttpAdapter);
  platform.networkStatus.setConnected(!isOffline);
  platform.permissions.cameraPermission = isCameraDenied ? 'denied' : 'granted';
  window.fakePlatformServices = platform;
  await saveConnections(platform, await Promise.all(savedStoreNames.map(fetchDemoConnection)));

  createRoot(document.getElementById('root') as HTMLElement).render(
    <App
      platformServices={{ ...platform, photos: browserPhotos }}
      initialNavigationState={createNavigationState(routes)}
    />,
  );
}
