import { createPhotoFile, getInvalidFields, setUpCatalog } from './support/setUpCatalog';

const { api, fixtures, uploadImages } = setUpCatalog();

async function updateImageIds(productId: number, imageIds: number[]) {
  return (await api.updateProduct(productId, { imageIds })).images.map(image => image.id);
}

describe('uploading', () => {
  test.each(['url', 'thumbnailUrl'] as const)('the %s serves the image', async fieldName => {
    const image = await api.uploadImage();

    expect((await fetch(image[fieldName])).headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('a retry returns the first image', async () => {
    const key = crypto.randomUUID();
    const image = await api.uploadImage(createPhotoFile(), key);

    expect(await api.uploadImage(createPhotoFile(), key)).toEqual(image);
  });

  test.each([
    ['text', 'Not a photo'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'],
  ])('refuses %s named as a JPEG', async (_, content) => {
    const file = new File([content], 'photo.jpg', { type: 'image/jpeg' });

    expect(await getInvalidFields(api.uploadImage(file))).toEqual(['file']);
  });
});

describe("a product's images", () => {
  let imageIds: number[];

  beforeAll(async () => {
    imageIds = await uploadImages(14);
  });

  test('are reordered', async () => {
    const { id } = await fixtures.addProduct({ imageIds: imageIds.slice(0, 3) });
    const reversedIds = imageIds.slice(0, 3).reverse();

    expect(await updateImageIds(id, reversedIds)).toEqual(reversedIds);
  });

  test('start with the thumbnail', async () => {
    const product = await api.createProduct({ imageIds: imageIds.slice(0, 2).reverse() });

    expect(product.thumbnailUrl).toBe(product.images[0]?.thumbnailUrl);
  });

  test('are all removed by an empty list', async () => {
    const { id } = await fixtures.addProduct({ imageIds: imageIds.slice(0, 2) });

    const product = await api.updateProduct(id, { imageIds: [] });

    expect(product).toMatchObject({ images: [], thumbnailUrl: null });
  });

  test('hold a repeated id once', async () => {
    const { id } = await fixtures.addProduct();
    const twoIds = imageIds.slice(0, 2);

    expect(await updateImageIds(id, [...twoIds, ...twoIds])).toEqual(twoIds);
  });

  test('can be 10', async () => {
    const product = await api.createProduct({ imageIds: imageIds.slice(0, 10) });

    expect(product.images).toHaveLength(10);
  });

  test('cannot be 11', async () => {
    const request = api.createProduct({ imageIds: imageIds.slice(0, 11) });

    expect(await getInvalidFields(request)).toEqual(['imageIds']);
  });

  test('can go from 14 to 13', async () => {
    const { id } = await fixtures.addProduct({ imageIds });

    expect(await updateImageIds(id, imageIds.slice(1))).toEqual(imageIds.slice(1));
  });

  test('cannot gain one while they are over the limit', async () => {
    const { id } = await fixtures.addProduct({ imageIds: imageIds.slice(0, 13) });

    expect(await getInvalidFields(updateImageIds(id, imageIds.slice(1)))).toEqual(['imageIds']);
  });

  test('cannot include the id of a product', async () => {
    const { id } = await fixtures.addProduct();

    expect(await getInvalidFields(updateImageIds(id, [id]))).toEqual(['imageIds']);
  });
});
