import { ApiError } from '../../../src/core/api/ApiError';
import {
  createPhotoFile,
  createUniqueWord,
  setUpCatalog,
} from '../../contract/products/support/setUpCatalog';
import { requestAsAdministrator, setOptions } from '../support/testStore';

const { api, fixtures, listProductIds } = setUpCatalog();

const REQUEST_COUNT = 20;

/** Resends a request that was told to wait, as the owner's Retry does, and returns its error kind or "success". */
async function getOutcome(sendRequest: () => Promise<unknown>): Promise<string> {
  try {
    await sendRequest();
    return 'success';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.kind === 'requestInProgress' ? getOutcome(sendRequest) : error.kind;
  }
}

/** Sends 20 requests at once and counts their outcomes. */
async function sendConcurrently(sendRequest: (index: number) => Promise<unknown>) {
  const outcomes = await Promise.all(
    Array.from({ length: REQUEST_COUNT }, (_, index) => getOutcome(() => sendRequest(index))),
  );
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

async function getStockQuantity(productId: number) {
  return (await api.getProduct(productId)).stockQuantity;
}

describe('20 concurrent repeats', () => {
  // A second effect of this update would be a conflict.
  const stockUpdate = { stockQuantity: 20, expectedStockQuantity: 8 };

  test('create one product', async () => {
    const name = createUniqueWord();
    const key = crypto.randomUUID();

    expect(await sendConcurrently(() => api.createProduct({ name }, key))).toEqual({ success: 20 });
    expect(await listProductIds({ search: name })).toHaveLength(1);
  });

  test('update a product once', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });
    const key = crypto.randomUUID();

    const counts = await sendConcurrently(() => api.updateProduct(id, stockUpdate, key));

    expect(counts).toEqual({ success: 20 });
    expect(await getStockQuantity(id)).toBe(20);
  });

  test('update a variation once', async () => {
    const { id, variationIds } = await fixtures.addProduct({
      variations: [{ size: 'S', stockQuantity: 8 }],
    });
    const key = crypto.randomUUID();

    const counts = await sendConcurrently(() =>
      api.updateVariation(id, variationIds[0]!, stockUpdate, key),
    );

    expect(counts).toEqual({ success: 20 });
    expect((await api.listVariations(id)).items).toMatchObject([{ stockQuantity: 20 }]);
  });

  test('adjust stock once', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 3 });
    const key = crypto.randomUUID();

    expect(await sendConcurrently(() => api.adjustStock(id, 12, key))).toEqual({ success: 20 });
    expect(await getStockQuantity(id)).toBe(15);
  });

  test('upload one image', async () => {
    const name = createUniqueWord();
    const key = crypto.randomUUID();

    const counts = await sendConcurrently(() =>
      api.uploadImage(createPhotoFile(`${name}.jpg`), key),
    );

    expect(counts).toEqual({ success: 20 });
    expect(await requestAsAdministrator('GET', `/wp/v2/media?search=${name}`)).toHaveLength(1);
  });

  test('of a trash request all succeed', async () => {
    const { id } = await fixtures.addProduct();

    expect(await sendConcurrently(() => api.trashProduct(id))).toEqual({ success: 20 });
  });
});

describe('20 concurrent', () => {
  test.each([0, null])('additions of 1 to 20 to a stock of %j add up', async stockQuantity => {
    const { id } = await fixtures.addProduct({ stockQuantity });

    await sendConcurrently(index => api.adjustStock(id, index + 1));

    expect(await getStockQuantity(id)).toBe(210);
  });

  test('removals of 2 from a stock of 11 stop at 1', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 11 });

    const counts = await sendConcurrently(() => api.adjustStock(id, -2));

    expect(counts).toEqual({ success: 5, validation: 15 });
    expect(await getStockQuantity(id)).toBe(1);
  });

  test('removals through two variations stop at a shared stock of 0', async () => {
    const { id, variationIds } = await fixtures.addProduct({
      stockQuantity: 7,
      variations: [{ size: 'S' }, { size: 'M' }],
    });

    await sendConcurrently(index => api.adjustStock(variationIds[index % 2]!, -1));

    expect(await api.getProduct(id)).toMatchObject({ stockQuantity: 0, stockStatus: 'outofstock' });
  });

  test('edits of one quantity have one success', async () => {
    const { id } = await fixtures.addProduct({ stockQuantity: 8 });

    const counts = await sendConcurrently(index =>
      api.updateProduct(id, { stockQuantity: 100 + index, expectedStockQuantity: 8 }),
    );

    expect(counts).toEqual({ success: 1, conflict: 19 });
  });

  test('new products with one SKU have one success', async () => {
    const sku = createUniqueWord();

    const counts = await sendConcurrently(() => api.createProduct({ sku }));

    expect(counts).toEqual({ success: 1, validation: 19 });
  });
});

describe('a sale between the read and the write', () => {
  async function addProductWithPendingSale() {
    const { id } = await fixtures.addProduct({ stockQuantity: 3 });
    await setOptions({ tillside_test_concurrent_sale_quantity: 1 });
    return id;
  }

  test('is kept by an adjustment', async () => {
    const productId = await addProductWithPendingSale();

    expect(await api.adjustStock(productId, 12)).toMatchObject({ stockQuantity: 14 });
  });

  test('is kept by an edited quantity', async () => {
    const productId = await addProductWithPendingSale();

    const update = { stockQuantity: 15, expectedStockQuantity: 3 };

    expect(await api.updateProduct(productId, update)).toMatchObject({ stockQuantity: 14 });
  });
});
