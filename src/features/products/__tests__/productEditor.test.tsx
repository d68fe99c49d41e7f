import { screen } from '@testing-library/react-native';

import { getDateDaysAgo } from '../../../../tests/support/dates';
import {
  fillFields,
  listPostedBodies,
  openEditor,
  pressButton,
  renderEditor,
  renderNewProductEditor,
  saveProduct,
  waitForRemoval,
} from '../../../../tests/support/productSteps';
import { FakeStore, goBack } from '../../../../tests/support/renderApp';

function createStoreWithCurrency(code: string, symbol: string, decimals: number) {
  const store = new FakeStore();
  store.settings.currency = { ...store.settings.currency, code, symbol, decimals };
  return store;
}

describe('prices', () => {
  test.each([
    ['19,90', '$19.90'],
    ['1.299,00', '$1,299.00'],
    ['.5', '$0.50'],
  ])('saves %j and shows %s', async (text, displayedPrice) => {
    await renderEditor();

    await fillFields({ 'Regular price': text });
    await saveProduct();

    expect(screen.getByText(displayedPrice)).toBeOnTheScreen();
  });

  test('saves 0.75 typed key by key', async () => {
    const { user, product } = await renderEditor({ regularPrice: null });

    await user.type(screen.getByLabelText('Regular price'), '0.75');
    await saveProduct();

    expect(product.regularPrice).toBe('0.75');
  });

  test.each(['1,299', '1.299'])('names the ambiguity of %j', async text => {
    await renderEditor();

    await fillFields({ 'Regular price': text });
    await pressButton('Save');

    expect(await screen.findByText(/^Thousands or decimals\? Enter 1299/)).toBeOnTheScreen();
  });

  test.each([
    ['KWD', 'KD', 3, '3.125', 'KD3.125'],
    ['JPY', '¥', 0, '1500', '¥1,500'],
  ])('saves and shows a %s price exactly', async (code, symbol, decimals, text, displayedPrice) => {
    await renderEditor({}, createStoreWithCurrency(code, symbol, decimals));

    await fillFields({ 'Regular price': text });
    await saveProduct();

    expect(screen.getByText(displayedPrice)).toBeOnTheScreen();
  });

  test('ends the sale when the sale price is cleared', async () => {
    const { store } = await renderEditor({ salePrice: '18.00' });

    await fillFields({ 'Sale price': '' });
    await saveProduct();

    expect(listPostedBodies(store)).toEqual([{ salePrice: null }]);
  });

  test('applies a new sale price after an expired sale', async () => {
    await renderEditor({ salePrice: '18.00', saleEndsAt: getDateDaysAgo(30) });

    await fillFields({ 'Sale price': '15' });
    await saveProduct();

    expect(screen.getByText('$15.00')).toBeOnTheScreen();
  });

  test('clears the sale price’s error when the regular price is raised', async () => {
    await renderEditor();
    await fillFields({ 'Sale price': '30' });
    await pressButton('Save');
    await screen.findByText('Must be less than the regular price');

    await fillFields({ 'Regular price': '40' });

    await waitForRemoval('Must be less than the regular price');
  });
});

describe('fields', () => {
  test.each(['Salt & Pepper Mill', 'Collar for dogs <5 kg', 'Kids’ Room 🧸'])(
    'keeps the name %j through two saves',
    async name => {
      const { product } = await renderEditor();
      await fillFields({ Name: name });
      await saveProduct();

      await openEditor();
      await fillFields({ SKU: 'A-1' });
      await pressButton('Save');

      await screen.findByLabelText('SKU: A-1');
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      expect(product.name).toBe(name);
    },
  );

  test('edits a description with markup as its source', async () => {
    const { product } = await renderEditor({ description: '<b>Soft</b>' });
    expect(screen.getByText('Shown as HTML to keep its formatting.')).toBeOnTheScreen();

    await fillFields({ Description: '<b>Soft</b> linen' });
    await saveProduct();

    expect(product.description).toBe('<b>Soft</b> linen');
  });

  test('saves the chosen categories', async () => {
    const store = new FakeStore();
    const [bags, gifts] = ['Bags', 'Gifts'].map(name => store.addCategory({ name }));
    const { user, product } = await renderEditor({ categoryIds: [bags!.id] }, store);

    await pressButton('Categories: Bags');
    await user.press(await screen.findByRole('checkbox', { name: 'Gifts' }));
    await pressButton('Done');
    await saveProduct();

    expect(product.categoryIds).toEqual([bags!.id, gifts!.id]);
  });

  test('saves a new product as a draft', async () => {
    const { user, store } = await renderNewProductEditor();

    await fillFields({ Name: 'Bud Vase', 'Regular price': '38' });
    await user.press(screen.getByRole('tab', { name: 'Draft' }));
    await saveProduct();

    expect(store.products).toMatchObject([{ name: 'Bud Vase', status: 'draft' }]);
  });

  test('marks untracked stock as out of stock', async () => {
    const { user } = await renderEditor();

    await user.press(screen.getByRole('tab', { name: 'Out of stock' }));
    await saveProduct();

    expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  });

  test('steps the quantity', async () => {
    await renderEditor({ stockQuantity: 8 });

    await pressButton('Increase quantity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('9');
  });

  test('offers no tracking when the store has stock management turned off', async () => {
    await renderNewProductEditor(new FakeStore({ isStockManagementEnabled: false }));

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  test.each([
    ['variable', ['Track stock']],
    ['external', ['Regular price']],
    ['grouped', []],
  ])('shows a %s product only the fields %j', async (type, expectedLabels) => {
    await renderEditor({ type });

    const labels = ['Regular price', 'Track stock'].filter(label => screen.queryByLabelText(label));

    expect(labels).toEqual(expectedLabels);
  });

  test('shows a duplicate SKU on its field', async () => {
    const { store } = await renderEditor();
    store.addProduct({ sku: 'MUG-01' });

    await fillFields({ SKU: 'mug-01' });
    await pressButton('Save');

    expect(await screen.findByHintText(/already/)).toBe(screen.getByLabelText('SKU'));
  });
});

describe('leaving', () => {
  test('closes without a question when nothing is edited', async () => {
    await renderEditor();

    await goBack();

    expect(await screen.findByText('Open in WordPress')).toBeOnTheScreen();
  });

  test('keeps the edits when the owner declines to discard them', async () => {
    await renderEditor();
    await fillFields({ Name: 'Market Tote' });

    await pressButton('Close editor');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Market Tote');
  });

  test('discards the edits after confirmation', async () => {
    await renderEditor();
    await fillFields({ Name: 'Market Tote' });

    await goBack();
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Linen Tote' })).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('moves the product to the trash and returns to the list', async () => {
    const { product } = await renderEditor();

    await pressButton('Delete product');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
    expect(product.status).toBe('trash');
  });

  test('sends nothing when the owner keeps the product', async () => {
    const { store } = await renderEditor();

    await pressButton('Delete product');
    await pressButton('Keep product');

    await waitForRemoval('Delete this product?');
    expect(listPostedBodies(store)).toEqual([]);
  });

  test('is not offered for a new product', async () => {
    await renderNewProductEditor();

    expect(screen.queryByText('Delete product')).not.toBeOnTheScreen();
  });
});
