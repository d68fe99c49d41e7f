import { useState } from 'react';

import type { PhotoPickResult } from '../../core/platform/platformServices';
import { usePlatformServices } from '../../core/platform/platformServices.context';
import type { EditorPhoto } from './photos.rules';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPickFailure {
  source: PhotoSource;
  reason: 'denied' | 'unavailable' | 'failed';
}

interface PhotoPicker {
  /** Resolves to no photos when the owner cancels or the source fails. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<EditorPhoto[]>;
  failure: PhotoPickFailure | null;
}

export function usePhotoPicker(): PhotoPicker {
  const { photos, permissions, createUuid } = usePlatformServices();
  const [failure, setFailure] = useState<PhotoPickFailure | null>(null);

  async function openCamera(): Promise<PhotoPickResult> {
    const permission = await permissions.requestCameraPermission();
    return permission === 'granted' ? photos.takePhoto() : { status: permission };
  }

  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<EditorPhoto[]> {
    setFailure(null);
    const request = source === 'camera' ? openCamera() : photos.pickFromLibrary(maxCount);
    const result = await request.catch((): PhotoPickResult => ({ status: 'failed' }));

    if (result.status === 'picked') {
      return result.uris.map(uri => ({ key: createUuid(), uri, imageId: null }));
    }
    if (result.status !== 'cancelled') setFailure({ source, reason: result.status });
    return [];
  }

  return { pickPhotos, failure };
}
