import { useEffect, useRef, useState } from 'react';

import { toApiError, type ApiError, type ApiErrorKind } from '../../core/api/ApiError';
import { usePlatformServices } from '../../core/platform/platformServices.context';
import { useStoreInfo, useStoreSession } from '../../core/session/storeSession.context';
import { PHOTO_RESIZE_OPTIONS, type EditorPhoto } from './photos.rules';
import { uploadImage } from './products.service';

export type PhotoFailure =
  | { reason: 'unreadable' }
  | { reason: 'tooLarge'; maxByteCount: number }
  | { reason: 'request'; error: ApiError };

export type PhotoUpload =
  | { status: 'uploading'; progress: number }
  | { status: 'done' }
  | { status: 'failed'; failure: PhotoFailure };

export interface PhotoUploads {
  /** Has no entry for a photo whose upload has not started. */
  uploadByKey: Readonly<Record<string, PhotoUpload>>;
  isUploading: boolean;
  /** Uploads those of `photos` that have no `imageId`, in order. Resolves to true if all succeed. */
  uploadPhotos: (photos: EditorPhoto[]) => Promise<boolean>;
}

/** Failures that every later photo would repeat. */
const BLOCKING_ERROR_KINDS: readonly ApiErrorKind[] = [
  'unreachable',
  'timeout',
  'cancelled',
  'keyRejected',
];

export function usePhotoUploads(
  onUploaded: (photoKey: string, imageId: number) => void,
): PhotoUploads {
  const { client } = useStoreSession();
  const { photos: photoService, createJpegUploadPart } = usePlatformServices();
  const maxByteCount = useStoreInfo()?.maxUploadBytes ?? Infinity;
  const [uploadByKey, setUploadByKey] = useState<Record<string, PhotoUpload>>({});
  const [isUploading, setIsUploading] = useState(false);
  const activeController = useRef<AbortController | null>(null);
  // A retry must send the same bytes, or the store would not recognize it as a repeat.
  const jpegByKey = useRef(new Map<string, { uri: string; byteCount: number }>());

  // Key re-entry replaces the client, which makes the previous client's failures obsolete.
  const [uploadClient, setUploadClient] = useState(client);
  if (uploadClient !== client) {
    setUploadClient(client);
    setUploadByKey({});
  }

  useEffect(() => () => activeController.current?.abort(), []);

  function setUpload(key: string, upload: PhotoUpload): void {
    setUploadByKey(uploads => ({ ...uploads, [key]: upload }));
  }

  async function uploadPhoto(
    { key, uri }: EditorPhoto,
    signal: AbortSignal,
  ): Promise<PhotoFailure | null> {
    setUpload(key, { status: 'uploading', progress: 0 });
    const jpeg =
      jpegByKey.current.get(key) ??
      (await photoService.resizePhoto(uri, PHOTO_RESIZE_OPTIONS).catch(() => null));
    if (jpeg === null) return { reason: 'unreadable' };
    jpegByKey.current.set(key, jpeg);

    if (jpeg.byteCount > maxByteCount) return { reason: 'tooLarge', maxByteCount };

    try {
      const file = await createJpegUploadPart(jpeg.uri, `product-${key.slice(0, 8)}.jpg`);
      const image = await uploadImage(client, file, key, {
        signal,
        onProgress: progress =>
          setUploadByKey(uploads =>
            // axios throttles progress events, so the last one can follow the response.
            uploads[key]?.status === 'uploading'
              ? { ...uploads, [key]: { status: 'uploading', progress } }
              : uploads,
          ),
      });
      onUploaded(key, image.id);
      return null;
    } catch (error) {
      return { reason: 'request', error: toApiError(error) };
    }
  }

  // One at a time: parallel uploads would share the bandwidth, and resize several images in memory.
  async function uploadPhotos(photos: EditorPhoto[]): Promise<boolean> {
    if (activeController.current !== null) return false;
    const controller = new AbortController();
    activeController.current = controller;
    setIsUploading(true);

    let hasFailure = false;
    for (const photo of photos.filter(({ imageId }) => imageId === null)) {
      const failure = await uploadPhoto(photo, controller.signal);
      setUpload(photo.key, failure ? { status: 'failed', failure } : { status: 'done' });
      hasFailure ||= failure !== null;
      if (failure?.reason === 'request' && BLOCKING_ERROR_KINDS.includes(failure.error.kind)) break;
    }

    activeController.current = null;
    setIsUploading(false);
    return !hasFailure && !controller.signal.aborted;
  }

  return { uploadByKey, isUploading, uploadPhotos };
}
