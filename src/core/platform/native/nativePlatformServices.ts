import type { PlatformServices } from '../platformServices';
import { clipboard } from './clipboard';
import { createUuid } from './createUuid';
import { createJpegUploadPart, httpAdapter } from './http';
import { keyValueStorage } from './keyValueStorage';
import { links } from './links';
import { networkStatus } from './networkStatus';
import { permissions } from './permissions';
import { photos } from './photos';
import { secureStorage } from './secureStorage';

export const nativePlatformServices: PlatformServices = {
  secureStorage,
  keyValueStorage,
  networkStatus,
  photos,
  permissions,
  clipboard,
  links,
  httpAdapter,
  createJpegUploadPart,
  createUuid,
};
