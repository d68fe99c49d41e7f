import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ApiClient } from '../../../../src/core/api/createApiClient';
import { ApiError } from '../../../../src/core/api/ApiError';
import type {
  ProductInput,
  ProductUpdate,
  VariationUpdate,
} from '../../../../src/features/products/products.schema';
import * as service from '../../../../src/features/products/products.service';
import { setUpContractStore } from '../../support/ContractStore';
import { createFakeFixtures } from './createFakeFixtures';
import { createRealFixtures } from './createRealFixtures';

/** A JPEG of 1200 × 900 pixels. */
export const PHOTO_BYTES = readFileSync(path.join(__dirname, 'photo.jpg'));

const DAY_MS = 86_400_000;

export function createPhotoFile(name = 'photo.jpg') {
  return new File([PHOTO_BYTES], name, { type: 'image/jpeg' });
}

/** A word that no other record holds, since a real store keeps the records of earlier runs. */
export function createUniqueWord() {
  return `w${crypto.randomUUID().replaceAll('-', '').slice(0, 12)}`;
}

/** Whole seconds, as WooCommerce stores them. */
export function createDateInDays(dayCount: number) {
  return new Date(Math.floor(Date.now() / 1000) * 1000 + dayCount * DAY_MS);
}

function createProductInput(overrides: Partial<ProductInput> = {}): ProductInput {
  return {
    name: 'Linen Tote',
    description: '',
    descriptionFormat: 'text',
    regularPrice: '24.00',
    salePrice: null,
    sku: null,
    categoryIds: [],
    manageStock: false,
    status: 'publish',
    imageIds: [],
    ...overrides,
  };
}

/** Returns the sorted names of the fields that the store refused, and throws for any other outcome. */
export async function getInvalidFields(request: Promise<unknown>) {
  const outcome = await request.catch((error: unknown) => error);
  if (!(outcome instanceof ApiError) || outcome.kind !== 'validation') {
    throw new Error(`Expected a validation error, received ${JSON.stringify(outcome)}.`);
  }
  return Object.keys(outcome.details.fieldErrors ?? {}).sort();
}

/** The app's service functions, bound to a client. Each write has a new idempotency key by default. */
export function bindProductService(getClient: () => ApiClient) {
  return {
    listProducts: (query: Parameters<typeof service.listProducts>[1]) =>
      service.listProducts(getClient(), query),
    getProduct: (productId: number) => service.getProduct(getClient(), productId),
    createProduct: (overrides?: Partial<ProductInput>, key = crypto.randomUUID()) =>
      service.createProduct(getClient(), createProductInput(overrides), key),
    updateProduct: (productId: number, update: ProductUpdate, key = crypto.randomUUID()) =>
      service.updateProduct(getClient(), productId, update, key),
    trashProduct: (productId: number) => service.trashProduct(getClient(), productId),
    adjustStock: (id: number, quantityDelta: number, key = crypto.randomUUID()) =>
      service.adjustStock(getClient(), id, quantityDelta, key),
    listVariations: (productId: number, cursor?: string | null) =>
      service.listVariations(getClient(), productId, { cursor }),
    updateVariation: (
      productId: number,
      variationId: number,
      update: VariationUpdate,
      key = crypto.randomUUID(),
    ) => service.updateVariation(getClient(), productId, variationId, update, key),
    listCategories: () => service.listCategories(getClient()),
    uploadImage: (file = createPhotoFile(), key = crypto.randomUUID()) =>
      service.uploadImage(getClient(), file, key),
  };
}

/** Call once, at the top level of a test file. */
export function setUpCatalog() {
  const store = setUpContractStore();
  const fixtures = store.selectFixtures({ fake: createFakeFixtures, real: createRealFixtures });
  const api = bindProductService(() => store.client);

  return {
    store,
    fixtures,
    api,
    async listProductIds(query: Parameters<typeof api.listProducts>[0]) {
      return (await api.listProducts(query)).items.map(product => product.id);
    },
    async uploadImages(imageCount: number) {
      const imageIds: number[] = [];
      while (imageIds.length < imageCount) imageIds.push((await api.uploadImage()).id);
      return imageIds;
    },
  };
}
