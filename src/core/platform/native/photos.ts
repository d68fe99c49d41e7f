import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPickResult, Photos } from '../platformServices';
import { resizeToJpeg } from './resizeToJpeg';

const STATUS_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
  others: 'failed',
} as const;

function toPickResult(response: ImagePickerResponse, selectionLimit: number): PhotoPickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: STATUS_BY_ERROR_CODE[response.errorCode] };
  }
  // Android without the system photo picker opens a document picker, which ignores selectionLimit.
  const uris = (response.assets ?? []).flatMap(asset => asset.uri ?? []).slice(0, selectionLimit);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'failed' };
}

export const photos: Photos = {
  async takePhoto(): Promise<PhotoPickResult> {
    const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
    return toPickResult(response, 1);
  },

  async pickFromLibrary(selectionLimit): Promise<PhotoPickResult> {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      // Skips the picker's HEIC conversion, so that resizePhoto is the only lossy step.
      assetRepresentationMode: 'current',
    });
    return toPickResult(response, selectionLimit);
  },

  // Referencing resizeToJpeg inside a function defers loading the resizer until the first call.
  resizePhoto: (uri, options) => resizeToJpeg(uri, options),
};
