import { createRoot, type Root } from 'react-dom/client';

import { App } from '../../../src/app/App';
import type { VerifiedConnection } from '../../../src/features/connection/saveConnection';
import { createFakePlatformServices } from '../../fake-platform/createFakePlatformServices';
import { createNavigationState } from '../../fake-platform/createNavigationState';
import { browserHttpAdapter } from '../../fake-platform/http/browserHttpAdapter';
import { saveConnections } from '../../fake-platform/saveConnections';
import {
  DEMO_CONNECTIONS_PATH,
  type DemoStoreName,
  type PhoneLaunchOptions,
} from '../phoneLaunchOptions';
import { browserPhotos } from './browserPhotos';

let root: Root | undefined;

async function fetchDemoConnection(name: DemoStoreName): Promise<VerifiedConnection> {
  const response = await fetch(`${DEMO_CONNECTIONS_PATH}/${name}`);
  return response.json();
}

function quitApp(): void {
  root?.unmount();
}

/** Replaces the running app, if any, by a new one with its own storage. */
export async function launchApp(options: PhoneLaunchOptions): Promise<void> {
  const { savedStoreNames, isOffline, isCameraDenied, routes } = options;
  quitApp();

  const platform = createFakePlatformServices(browserHttpAdapter);
  platform.networkStatus.setConnected(!isOffline);
  platform.permissions.cameraPermission = isCameraDenied ? 'denied' : 'granted';
  await saveConnections(platform, await Promise.all(savedStoreNames.map(fetchDemoConnection)));
  window.phone = { platform, launchApp, quitApp };

  root = createRoot(document.getElementById('root') as HTMLElement);
  root.render(
    <App
      platformServices={{ ...platform, photos: browserPhotos }}
      initialNavigationState={createNavigationState(routes)}
    />,
  );
}
