import { screen } from '@testing-library/react-native';

import { getDateDaysAgo } from '../../../../tests/support/dates';
import {
  fillFields,
  pressButton,
  renderProductDetail,
} from '../../../../tests/support/productSteps';
import {
  expireRequestTimeout,
  FakeStore,
  pullToRefresh,
} from '../../../../tests/support/renderApp';

async function renderDetail(
  fields: Parameters<FakeStore['addProduct']>[0],
  store = new FakeStore(),
) {
  const product = store.addProduct(fields);
  return { product, ...(await renderProductDetail(store, product.id)) };
}

test('shows the prices, SKU, stock, categories and description', async () => {
  const store = new FakeStore();
  const categoryIds = ['Kitchen', 'Ceramics'].map(name => store.addCategory({ name }).id);
  const fields = { regularPrice: '28.00', salePrice: '22.00', sku: 'MUG-01', stockQuantity: 3 };

  await renderDetail({ ...fields, categoryIds, description: '<p>Holds 350 ml.</p>' }, store);

  expect(await screen.findByLabelText('Categories: Kitchen, Ceramics')).toBeOnTheScreen();
  expect(screen.getByText('$22.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('On sale, was $28.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('SKU: MUG-01')).toBeOnTheScreen();
  expect(screen.getByText('3 left')).toBeOnTheScreen();
  expect(screen.getByText('Holds 350 ml.')).toBeOnTheScreen();
});

test('says that a stored sale price has expired', async () => {
  await renderDetail({ salePrice: '18.00', saleEndsAt: getDateDaysAgo(30) });

  expect(screen.getByLabelText(/^Sale price: \$18\.00 · Ended/)).toBeOnTheScreen();
});

test('opens the product in WordPress', async () => {
  const { platform, product } = await renderDetail({});

  await pressButton(/Open in WordPress/);

  expect(platform.links.openedUrls).toEqual([expect.stringContaining(`post=${product.id}`)]);
});

test('offers no edit once the product is deleted in the store', async () => {
  const { product } = await renderDetail({ stockQuantity: 3 });
  product.status = 'trash';

  await pullToRefresh();

  await screen.findByText('No longer in your store');
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('disables Edit and Adjust stock while offline', async () => {
  const { setOffline } = await renderDetail({ stockQuantity: 3 });

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Adjust stock' })).toBeDisabled();
});

describe('Adjust stock', () => {
  async function openAdjustment(quantity: string) {
    const app = await renderDetail({ stockQuantity: 3 });
    await pressButton('Adjust stock');
    await fillFields({ Quantity: quantity });
    return app;
  }

  async function applyWithoutResponse(store: FakeStore) {
    const route = 'POST /products/:id/stock';
    const fault = store.faults.add({ kind: 'hold', phase: 'after', route, requestCount: 1 });
    await pressButton('Add 12');
    await fault.triggered;
    await expireRequestTimeout();
    await screen.findByRole('button', { name: 'Add 12', busy: false });
  }

  test('is not offered for untracked stock', async () => {
    await renderDetail({});

    expect(screen.queryByRole('button', { name: 'Adjust stock' })).not.toBeOnTheScreen();
  });

  test('adds 12 to a stock of 3 while an order takes 1', async () => {
    const { product } = await openAdjustment('12');
    product.stockQuantity = 2;

    await pressButton('Add 12');

    expect(await screen.findByText('14 in stock')).toBeOnTheScreen();
  });

  test('removes a quantity', async () => {
    const { user } = await openAdjustment('2');

    await user.press(screen.getByRole('tab', { name: 'Remove' }));
    await pressButton('Remove 2');

    expect(await screen.findByText('1 left')).toBeOnTheScreen();
  });

  test('shows the store’s refusal to go below 0', async () => {
    const { user, product } = await openAdjustment('4');

    await user.press(screen.getByRole('tab', { name: 'Remove' }));
    await pressButton('Remove 4');

    expect(
      await screen.findByRole('alert', { name: /more than is in stock \(3\)/ }),
    ).toBeOnTheScreen();
    expect(product.stockQuantity).toBe(3);
  });

  test('refuses a quantity of 0', async () => {
    await openAdjustment('0');

    await pressButton('Add stock');

    expect(await screen.findByText('Enter 1 or more')).toBeOnTheScreen();
  });

  test('applies a change once when the store answers after the timeout', async () => {
    const { store, product } = await openAdjustment('12');
    await applyWithoutResponse(store);

    await pressButton('Add 12');

    await screen.findByText('Stock is now 15');
    expect(product.stockQuantity).toBe(15);
  });

  test('does not add a different quantity on top of an unconfirmed one', async () => {
    const { store, product } = await openAdjustment('12');
    await applyWithoutResponse(store);

    await fillFields({ Quantity: '10' });
    await pressButton('Add 10');

    expect(await screen.findByText('Your earlier attempt was saved')).toBeOnTheScreen();
    expect(await screen.findByLabelText('In stock now: 15')).toBeOnTheScreen();
    expect(product.stockQuantity).toBe(15);
  });
});
