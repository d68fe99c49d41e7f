import { screen } from '@testing-library/react-native';

import {
  chooseFromLibrary,
  fillFields,
  listPostedBodies,
  openEditor,
  pressButton,
  renderEditor,
  renderNewProductEditor,
  renderProductDetail,
  saveProduct,
} from '../../../../tests/support/productSteps';
import {
  expireRequestTimeout,
  FakeStore,
  goBack,
  moveAppToBackground,
  moveAppToForeground,
  waitForRequests,
} from '../../../../tests/support/renderApp';
import { MAX_ENTRY_AGE_MS } from '../../../core/cache/cache.store';

describe('stored data that the owner does not edit', () => {
  const description = '[gallery ids="1,2"]\r\n<table><tr><td>S</td></tr></table><iframe></iframe> ';

  test.each([
    [{ 'Regular price': '26' }, { regularPrice: '26.00' }],
    [{ Name: 'Market Tote' }, { name: 'Market Tote' }],
  ])('sends no description with the edit %j', async (edit, expectedBody) => {
    const { store } = await renderEditor({ description });

    await fillFields(edit);
    await saveProduct();

    expect(listPostedBodies(store)).toEqual([expectedBody]);
  });

  test('sends no description with a new status', async () => {
    const { store, user } = await renderEditor({ description });

    await user.press(screen.getByRole('tab', { name: 'Draft' }));
    await saveProduct();

    expect(listPostedBodies(store)).toEqual([{ status: 'draft' }]);
  });

  test.each<[string, (store: FakeStore) => Parameters<FakeStore['addProduct']>[0]]>([
    ['stock −2', () => ({ stockQuantity: -2 })],
    ['tracked stock without a quantity', () => ({ manageStock: true })],
    ['14 images', store => ({ imageIds: Array.from({ length: 14 }, () => store.addImage().id) })],
    ['the status private', () => ({ status: 'private' })],
    ['no price', () => ({ regularPrice: null })],
  ])('renames a product with %s and changes nothing else', async (_description, createFields) => {
    const store = new FakeStore();
    await renderEditor(createFields(store), store);

    await fillFields({ Name: 'Market Tote' });
    await saveProduct();

    expect(listPostedBodies(store)).toEqual([{ name: 'Market Tote' }]);
  });

  test('sends no request when nothing is edited', async () => {
    const { store } = await renderEditor();

    await saveProduct();

    expect(listPostedBodies(store)).toEqual([]);
  });
});

describe('when a customer buys 2 of 8 while the editor is open', () => {
  async function editDuringSale(edits: Record<string, string>) {
    const app = await renderEditor({ stockQuantity: 8 });
    await fillFields(edits);
    app.product.stockQuantity = 6;
    return app;
  }

  test('a rename leaves the stock at 6', async () => {
    await editDuringSale({ Name: 'Market Tote' });

    await saveProduct();

    expect(screen.getByText('6 in stock')).toBeOnTheScreen();
  });

  test('an edited quantity shows the 6 and keeps the other edits', async () => {
    const { product } = await editDuringSale({ Name: 'Market Tote', Quantity: '20' });

    await pressButton('Save');

    expect(await screen.findByText(/The store now has 6 in stock/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Market Tote');
    expect(product).toMatchObject({ name: 'Linen Tote', stockQuantity: 6 });
  });

  test('a second save applies the edits and keeps other changes in the store', async () => {
    const { product } = await editDuringSale({ Name: 'Market Tote', Quantity: '20' });
    product.sku = 'TOTE-2';
    await pressButton('Save');
    await screen.findByText(/The store now has 6/);

    await saveProduct();

    expect(product).toMatchObject({ name: 'Market Tote', stockQuantity: 20, sku: 'TOTE-2' });
  });
});

describe('when the store saves but answers after the timeout', () => {
  async function saveWithoutResponse(store: FakeStore, route: string) {
    const fault = store.faults.add({ kind: 'hold', phase: 'after', route, requestCount: 1 });
    await pressButton('Save');
    await fault.triggered;
    await expireRequestTimeout();
    await screen.findByText('Store not responding');
  }

  test('saving again creates one product', async () => {
    const { store } = await renderNewProductEditor();
    await fillFields({ Name: 'Linen Tote', 'Regular price': '24' });
    await saveWithoutResponse(store, 'POST /products');

    await saveProduct();

    expect(store.products).toHaveLength(1);
  });

  test('saving again with a changed price gives one product with that price', async () => {
    const { store, platform } = await renderNewProductEditor();
    await fillFields({ Name: 'Linen Tote', 'Regular price': '24' });
    platform.photos.queuePhotos('front');
    await chooseFromLibrary();
    await saveWithoutResponse(store, 'POST /products');

    await fillFields({ 'Regular price': '26' });
    await saveProduct();

    expect(store.products).toMatchObject([
      { regularPrice: '26.00', imageIds: store.images.map(image => image.id) },
    ]);
  });

  test('an edit that the owner then undoes is undone in the store', async () => {
    const { store, product } = await renderEditor();
    await fillFields({ 'Regular price': '26' });
    await saveWithoutResponse(store, 'POST /products/:id');

    await fillFields({ 'Regular price': '24.00' });
    await saveProduct();

    expect(product.regularPrice).toBe('24.00');
  });

  test('a further edit does not restore the stock from before a sale', async () => {
    const { store, product } = await renderEditor({ stockQuantity: 8 });
    product.stockQuantity = 6;
    await fillFields({ Name: 'Market Tote' });
    await saveWithoutResponse(store, 'POST /products/:id');

    await fillFields({ 'Regular price': '26' });
    await saveProduct();

    expect(product).toMatchObject({ regularPrice: '26.00', stockQuantity: 6 });
  });

  test('a quantity edited afterwards still conflicts with an earlier sale', async () => {
    const { store, product } = await renderEditor({ stockQuantity: 8 });
    product.stockQuantity = 6;
    await fillFields({ Name: 'Market Tote' });
    await saveWithoutResponse(store, 'POST /products/:id');

    await fillFields({ Quantity: '10' });
    await pressButton('Save');

    expect(await screen.findByText(/The store now has 6 in stock/)).toBeOnTheScreen();
    expect(product.stockQuantity).toBe(6);
  });
});

test('keeps the edits when the app resumes after the cache has expired', async () => {
  await renderEditor();
  await fillFields({ Name: 'Market Tote' });
  await waitForRequests();
  await moveAppToBackground();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * MAX_ENTRY_AGE_MS);
  await moveAppToForeground();
  clock.mockRestore();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Market Tote');
});

describe('when the product changed in the store after its detail screen loaded', () => {
  async function openOutdatedEditor() {
    const store = new FakeStore();
    const product = store.addProduct({ name: 'Linen Tote', imageIds: [store.addImage().id] });
    const app = await renderProductDetail(store, product.id);
    await waitForRequests();
    product.imageIds.push(store.addImage().id);
    const fault = store.faults.add({ kind: 'hold', route: '/products/:id' });
    await openEditor();
    return { ...app, product, fault };
  }

  test('an added photo does not remove the one that the store gained', async () => {
    const { product, platform, fault } = await openOutdatedEditor();
    fault.remove();
    await waitForRequests();
    platform.photos.queuePhotos('front');

    await chooseFromLibrary();
    await saveProduct();

    expect(product.imageIds).toHaveLength(3);
  });

  test('the response does not replace text that was typed before it', async () => {
    const { fault } = await openOutdatedEditor();
    await fillFields({ Name: 'Market Tote' });

    fault.remove();
    await waitForRequests();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Market Tote');
  });
});

test('leaving during a save does not claim that the edits are discarded', async () => {
  const { store } = await renderEditor();
  const fault = store.faults.add({ kind: 'hold', route: 'POST /products/:id' });
  await fillFields({ Name: 'Market Tote' });
  await pressButton('Save');
  await fault.triggered;

  await goBack();

  expect(await screen.findByText('Leave while saving?')).toBeOnTheScreen();
});
