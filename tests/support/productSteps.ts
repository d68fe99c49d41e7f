import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeStore, renderApp } from './renderApp';

type ProductFields = Parameters<FakeStore['addProduct']>[0];

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressMenuItem(name: string) {
  await userEvent.press(await screen.findByRole('menuitem', { name }));
}

/** Replaces the text of each field, by label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Picks the photos that the test has queued on the fake platform. */
export async function chooseFromLibrary() {
  await pressButton('Add photos');
  await pressMenuItem('Choose from library');
  await screen.findByRole('button', { name: 'Photo 1, main' });
}

export async function saveProduct() {
  await pressButton('Save');
  await screen.findByText(/^Product (saved|added)$/);
}

export async function renderProductDetail(store: FakeStore, productId: number) {
  const app = await renderApp({
    store,
    routes: [{ name: 'ProductsList' }, { name: 'ProductDetail', params: { productId } }],
  });
  await screen.findByText('Open in WordPress');
  return app;
}

export async function openEditor() {
  await pressButton('Edit');
  await screen.findByLabelText('Name');
}

/** Adds a product to `store` and opens its editor, above its detail screen and the list. */
export async function renderEditor(fields: ProductFields = {}, store = new FakeStore()) {
  const product = store.addProduct({ name: 'Linen Tote', ...fields });
  const app = await renderProductDetail(store, product.id);
  await openEditor();
  return { ...app, product };
}

export async function renderNewProductEditor(store = new FakeStore()) {
  const app = await renderApp({ store });
  // The Dashboard's response carries the store's upload limit and stock setting.
  await screen.findByLabelText('Orders: 0');
  await pressButton(/^Products/);
  await screen.findByText('Add your first product');
  await pressButton('Add product');
  await screen.findByLabelText('Name');
  return app;
}

export function listPostedBodies(store: FakeStore, pathPattern = /^\/products/) {
  return store.requests
    .filter(({ method, path }) => method === 'POST' && pathPattern.test(path))
    .map(request => request.body);
}

export async function waitForRemoval(text: string | RegExp) {
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
