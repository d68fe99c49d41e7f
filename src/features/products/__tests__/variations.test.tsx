import { screen } from '@testing-library/react-native';

import {
  fillFields,
  listPostedBodies,
  pressButton,
  renderProductDetail,
  waitForRemoval,
} from '../../../../tests/support/productSteps';
import { FakeStore, goBack, renderApp } from '../../../../tests/support/renderApp';

function createShirt(parentQuantity: number | null = 9) {
  const store = new FakeStore();
  const shirt = store.addProduct({ name: 'Linen Shirt', stockQuantity: parentQuantity });
  const addSize = (value: string, stockQuantity: number | null) =>
    store.addVariation(shirt, { attributes: [{ label: 'Size', value }], stockQuantity });
  return { store, shirt, medium: addSize('M', 2), large: addSize('L', null) };
}

async function renderShirt(parentQuantity?: number | null) {
  const records = createShirt(parentQuantity);
  return { ...(await renderProductDetail(records.store, records.shirt.id)), ...records };
}

async function saveVariation() {
  await pressButton('Save');
  await screen.findByText('Variation saved');
}

test('shows a variation’s own stock', async () => {
  await renderShirt();

  expect(await screen.findByRole('button', { name: 'M' })).toHaveTextContent(/2 left/);
});

test('shows the stock that a variation shares with its parent', async () => {
  await renderShirt();

  expect(await screen.findByRole('button', { name: 'L' })).toHaveTextContent(/9 shared/);
});

test('shows an untracked variation as in stock', async () => {
  await renderShirt(null);

  expect(await screen.findByRole('button', { name: 'L' })).toHaveTextContent(/In stock/);
});

test('finds a product with one low variation under the Low filter', async () => {
  const { store } = createShirt();
  store.addProduct({ name: 'Oak Board', stockQuantity: 31 });
  await renderApp({ store, routes: [{ name: 'ProductsList' }] });
  await screen.findByText('Oak Board');

  await pressButton('Low');

  await waitForRemoval('Oak Board');
  expect(screen.getByText('Linen Shirt')).toBeOnTheScreen();
});

test('loads the variations after the first 20 on request', async () => {
  const store = new FakeStore();
  const shirt = store.addProduct();
  for (let size = 1; size <= 21; size += 1) {
    store.addVariation(shirt, { attributes: [{ label: 'Size', value: `Size ${size}` }] });
  }
  const { user } = await renderProductDetail(store, shirt.id);

  await user.press(await screen.findByText('Show more variations'));

  expect(await screen.findByText('Size 21')).toBeOnTheScreen();
});

test('sends only the edited field of a variation, and shows the result', async () => {
  const { store } = await renderShirt();
  await pressButton('M');

  await fillFields({ 'Regular price': '70,50' });
  await saveVariation();

  expect(listPostedBodies(store)).toEqual([{ regularPrice: '70.50' }]);
  expect(screen.getByRole('button', { name: 'M' })).toHaveTextContent(/\$70\.50/);
});

test('applies the sale price rule to a variation', async () => {
  await renderShirt();
  await pressButton('M');

  await fillFields({ 'Sale price': '30' });
  await pressButton('Save');

  expect(await screen.findByText('Must be less than the regular price')).toBeOnTheScreen();
});

test('gives a variation that shared stock a quantity of its own', async () => {
  const { user, shirt, large } = await renderShirt();
  await pressButton('L');

  await user.press(screen.getByRole('switch', { name: 'Track stock' }));
  await fillFields({ Quantity: '4' });
  await saveVariation();

  expect([large.stockQuantity, shirt.stockQuantity]).toEqual([4, 9]);
});

test('shows the current quantity after a stock conflict', async () => {
  const { medium } = await renderShirt();
  await pressButton('M');
  medium.stockQuantity = 1;

  await fillFields({ Quantity: '10' });
  await pressButton('Save');

  expect(await screen.findByText(/The store now has 1 in stock/)).toBeOnTheScreen();
  expect(medium.stockQuantity).toBe(1);
});

test('adjusts the parent’s stock through a variation that shares it', async () => {
  await renderShirt();

  await pressButton('Adjust stock of L');
  await pressButton('Add 1');

  expect(await screen.findByText('10 shared')).toBeOnTheScreen();
  expect(await screen.findByText('10 in stock')).toBeOnTheScreen();
});

test('asks before Back closes a variation with edits', async () => {
  await renderShirt();
  await pressButton('M');
  await fillFields({ SKU: 'SHIRT-M' });

  await goBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('starts from the stored values after discarded edits', async () => {
  await renderShirt();
  await pressButton('M');
  await fillFields({ SKU: 'SHIRT-M' });
  await goBack();
  await pressButton('Discard');

  await pressButton('M');

  expect(screen.getByLabelText('SKU')).toHaveDisplayValue('');
});
