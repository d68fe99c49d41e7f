import type { AxiosAdapter } from 'axios';

import type { PlatformServices } from '../../src/core/platform/platformServices';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakePhotos } from './FakePhotos';
import { FakeKeyValueStorage, FakeSecureStorage } from './fakeStorage';
import { FakeClipboard, FakeLinks, FakePermissions } from './fakeSystemServices';
import { failWhenOffline } from './http/failWhenOffline';

export interface FakePlatformServices extends PlatformServices {
  secureStorage: FakeSecureStorage;
  keyValueStorage: FakeKeyValueStorage;
  networkStatus: FakeNetworkStatus;
  photos: FakePhotos;
  permissions: FakePermissions;
  clipboard: FakeClipboard;
  links: FakeLinks;
}

async function createJpegUploadPart(uri: string, fileName: string): Promise<File> {
  const response = await fetch(uri);
  return new File([await response.blob()], fileName, { type: 'image/jpeg' });
}

export function createFakePlatformServices(httpAdapter: AxiosAdapter): FakePlatformServices {
  const networkStatus = new FakeNetworkStatus();
  return {
    secureStorage: new FakeSecureStorage(),
    keyValueStorage: new FakeKeyValueStorage(),
    networkStatus,
    photos: new FakePhotos(),
    permissions: new FakePermissions(),
    clipboard: new FakeClipboard(),
    links: new FakeLinks(),
    httpAdapter: failWhenOffline(httpAdapter, networkStatus),
    createJpegUploadPart,
    createUuid: () => crypto.randomUUID(),
  };
}
