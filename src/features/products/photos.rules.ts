import type { PhotoResizeOptions } from '../../core/platform/platformServices';

export const MAX_PHOTO_COUNT = 10;

export const PHOTO_RESIZE_OPTIONS: PhotoResizeOptions = { maxDimension: 2048, jpegQuality: 0.8 };

/** A gallery entry in the editor. The first one is the main image. */
export interface EditorPhoto {
  /** For a photo from the phone, a UUID that is also its upload's idempotency key. */
  key: string;
  uri: string;
  /** Null until the photo is uploaded. */
  imageId: number | null;
}

export function movePhoto(photos: EditorPhoto[], photo: EditorPhoto, index: number): EditorPhoto[] {
  const otherPhotos = removePhoto(photos, photo);
  return [...otherPhotos.slice(0, index), photo, ...otherPhotos.slice(index)];
}

export function removePhoto(photos: EditorPhoto[], photo: EditorPhoto): EditorPhoto[] {
  return photos.filter(({ key }) => key !== photo.key);
}
