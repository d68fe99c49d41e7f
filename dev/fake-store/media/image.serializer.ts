import type { ProductImage } from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';

export function serializeImage(store: FakeStore, imageId: number): ProductImage {
  const imageUrl = `${store.serverOrigin}/images/${store.host}/${imageId}`;
  return { id: imageId, url: `${imageUrl}/full`, thumbnailUrl: `${imageUrl}/thumbnail` };
}

export function getThumbnailUrl(store: FakeStore, imageId: number | undefined): string | null {
  return imageId === undefined ? null : serializeImage(store, imageId).thumbnailUrl;
}
