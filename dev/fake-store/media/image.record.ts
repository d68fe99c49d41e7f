import path from 'node:path';

import type { FakeStore } from '../FakeStore';

export const ILLUSTRATION_DIRECTORY = path.join(__dirname, 'illustrations');

export interface ImageRecord {
  id: number;
  /** A file name in `ILLUSTRATION_DIRECTORY`, without the extension. An unknown name gives a 404. */
  illustration: string;
  /** An uploaded file, which is served instead of `illustration`. */
  upload: { bytes: ArrayBuffer; contentType: string } | null;
}

export function addImage(store: FakeStore, overrides: Partial<ImageRecord>): ImageRecord {
  const image = { id: store.allocateId(), illustration: 'linen-tote', upload: null, ...overrides };
  store.images.push(image);
  return image;
}
