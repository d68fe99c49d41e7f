import { act, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { createPhotoUri } from '../../../../dev/fake-platform/FakePhotos';
import {
  chooseFromLibrary,
  fillFields,
  listPostedBodies,
  pressButton,
  pressMenuItem,
  renderEditor,
  renderNewProductEditor,
  saveProduct,
  waitForRemoval,
} from '../../../../tests/support/productSteps';
import { expireRequestTimeout, FakeStore, goBack } from '../../../../tests/support/renderApp';

const route = 'POST /media';

async function renderWithNewPhotos(uris: string[], store?: FakeStore) {
  const app = await renderNewProductEditor(store);
  await fillFields({ Name: 'Linen Tote', 'Regular price': '24' });
  app.platform.photos.queueResult({ status: 'picked', uris });
  await chooseFromLibrary();
  return app;
}

function createUris(...names: string[]) {
  return names.map(name => createPhotoUri(name));
}

/** Reads back the names that `createPhotoUri` wrote after the 4-byte signature. */
function listSavedPhotoNames(store: FakeStore) {
  return store.products[0]!.imageIds.map(imageId => {
    const { bytes } = store.images.find(image => image.id === imageId)!.upload!;
    return Buffer.from(bytes).toString('latin1', 4).trim();
  });
}

async function renderWithStoredPhotos(photoCount: number) {
  const store = new FakeStore();
  const imageIds = Array.from({ length: photoCount }, () => store.addImage().id);
  return { ...(await renderEditor({ imageIds }, store)), imageIds };
}

describe('adding', () => {
  test('adds a photo from the camera', async () => {
    const { platform } = await renderNewProductEditor();
    platform.photos.queuePhotos('front');

    await pressButton('Add photos');
    await pressMenuItem('Take photo');

    expect(await screen.findByRole('button', { name: 'Photo 1, main' })).toBeOnTheScreen();
  });

  test('stops at 10 photos', async () => {
    const { platform } = await renderWithStoredPhotos(8);
    platform.photos.queuePhotos('a', 'b', 'c');

    await chooseFromLibrary();

    expect(await screen.findByText(/^10 of 10/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Photo access is off'],
    ['failed', 'Those photos did not open'],
  ] as const)('explains a library result of %s', async (status, message) => {
    const { platform } = await renderNewProductEditor();
    platform.photos.queueResult({ status });

    await pressButton('Add photos');
    await pressMenuItem('Choose from library');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('counts an added photo as an unsaved edit', async () => {
    const { platform } = await renderNewProductEditor();
    platform.photos.queuePhotos('front');
    await chooseFromLibrary();

    await goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('arranging', () => {
  test.each([
    [3, 'Set as main', [2, 0, 1]],
    [3, 'Move left', [0, 2, 1]],
    [1, 'Move right', [1, 0, 2]],
    [1, 'Remove', [1, 2]],
  ])('on photo %i, %j saves the order %j', async (position, action, expectedIndexes) => {
    const { product, imageIds } = await renderWithStoredPhotos(3);

    await pressButton(new RegExp(`^Photo ${position}`));
    await pressMenuItem(action);
    await saveProduct();

    expect(product.imageIds).toEqual(expectedIndexes.map(index => imageIds[index]));
  });

  test('saves the order in which a drag ends', async () => {
    const { product, imageIds } = await renderWithStoredPhotos(2);
    const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList as never).props;

    await act(async () => onDragEnd({ from: 0, to: 1, data: [...data].reverse() }));
    await saveProduct();

    expect(product.imageIds).toEqual([...imageIds].reverse());
  });
});

describe('uploading', () => {
  test('resizes each photo to 2048 px at JPEG quality 0.8', async () => {
    const uris = createUris('front', 'back');
    const { platform } = await renderWithNewPhotos(uris);

    await saveProduct();

    const options = { maxDimension: 2048, jpegQuality: 0.8 };
    expect(platform.photos.resizeCalls).toEqual(uris.map(uri => ({ uri, options })));
  });

  test('uploads nothing while a field is invalid', async () => {
    const { store } = await renderWithNewPhotos(createUris('front'));
    await fillFields({ Name: '' });

    await pressButton('Save');

    await screen.findByText('Enter a name');
    expect(store.images).toEqual([]);
  });

  test('shows the progress of the photo that is uploading', async () => {
    const { store } = await renderWithNewPhotos(createUris('front', 'back'));
    store.faults.add({ kind: 'hold', route, skipCount: 1 });

    await pressButton('Save');

    expect(
      await screen.findByRole('progressbar', { name: 'Photo 2 upload', value: { now: 100 } }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Uploading photos…' })).toBeDisabled();
  });

  test('keeps four of five photos in order when the third gets an HTML 413', async () => {
    const { store } = await renderWithNewPhotos(createUris('1', '2', '3', '4', '5'));
    const body = '<h1>413 Request Entity Too Large</h1>';
    store.faults.add({ kind: 'response', status: 413, body, route, skipCount: 2, requestCount: 1 });
    await pressButton('Save');
    await screen.findByText('Photo 3: Too large for the store');

    await pressButton('Remove');
    await saveProduct();

    expect(listSavedPhotoNames(store)).toEqual(['1', '2', '4', '5']);
  });

  test('names the store’s limit without sending a larger photo', async () => {
    const store = new FakeStore({ maxUploadBytes: 512 * 1024 });
    await renderWithNewPhotos([createPhotoUri('large', 512 * 1024 + 1)], store);

    await pressButton('Save');

    expect(await screen.findByText(/Your store’s limit is 512 KB/)).toBeOnTheScreen();
    expect(listPostedBodies(store, /media/)).toEqual([]);
  });

  test('names a photo that cannot be read', async () => {
    await renderWithNewPhotos([createPhotoUri('front'), 'file:///broken.heic']);

    await pressButton('Save');

    expect(await screen.findByText('Photo 2: Can’t read this image')).toBeOnTheScreen();
  });

  test('retries a failed photo alone, and uploads no photo twice', async () => {
    const { store } = await renderWithNewPhotos(createUris('1', '2', '3'));
    store.faults.add({ kind: 'serverError', route, skipCount: 1, requestCount: 1 });
    await pressButton('Save');
    await screen.findByText(/^Photo 2: Store error/);

    await pressButton('Retry photo 2');
    await waitForRemoval('Uploading photos…');
    await saveProduct();

    expect(listSavedPhotoNames(store)).toEqual(['1', '2', '3']);
    expect(listPostedBodies(store, /media/)).toHaveLength(4);
  });

  test('stores one copy of a photo whose upload was answered after the timeout', async () => {
    const { store } = await renderWithNewPhotos(createUris('front'));
    const fault = store.faults.add({ kind: 'hold', phase: 'after', route, requestCount: 1 });
    await pressButton('Save');
    await fault.triggered;
    await expireRequestTimeout();
    await screen.findByText('Photo 1: Store not responding');

    await saveProduct();

    expect(store.images).toHaveLength(1);
  });

  test('does not upload again when the product’s save fails', async () => {
    const { store } = await renderWithNewPhotos(createUris('front'));
    store.faults.add({ kind: 'serverError', route: 'POST /products', requestCount: 1 });
    await pressButton('Save');
    await screen.findByText('Store error (500)');

    await saveProduct();

    expect(listPostedBodies(store, /media/)).toHaveLength(1);
  });
});
