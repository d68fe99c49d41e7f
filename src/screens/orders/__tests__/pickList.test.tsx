import { screen } from '@testing-library/react-native';

import { addOrders, pressButton, renderOrderList } from '../../../../tests/support/orderSteps';
import { FakeStore, goBack, pullToRefresh, renderApp } from '../../../../tests/support/renderApp';

const attributes = [
  { label: 'Colour', value: 'Navy' },
  { label: 'Size', value: 'M' },
];
const shirt = { name: 'Linen Shirt', sku: 'LS-NVY-M', attributes };

async function openPickList() {
  const store = new FakeStore();
  store.addOrder({ number: '1481', lineItems: [{ ...shirt, quantity: 4 }, { name: 'Mug' }] });
  store.addOrder({ number: '1482', lineItems: [{ ...shirt, quantity: 3 }] });
  const app = await renderOrderList(store);
  await pressButton('Pick list');
  await screen.findByText('7 × Linen Shirt');
  return app;
}

function getShirtRow() {
  return screen.getByRole('checkbox', { name: /Linen Shirt/ });
}

test('sums a product over the processing orders, with its options and SKU', async () => {
  await openPickList();

  expect(getShirtRow()).toHaveTextContent(/7 × Linen ShirtColour: Navy · Size: M · LS-NVY-M/);
});

test('a row expands to its orders', async () => {
  await openPickList();

  await pressButton('Show 2 orders with Linen Shirt');

  expect(screen.getByRole('button', { name: 'Order #1481' })).toHaveTextContent(/× 4/);
  expect(screen.getByRole('button', { name: 'Order #1482' })).toHaveTextContent(/× 3/);
});

test('an order of an expanded row opens', async () => {
  const { user } = await openPickList();
  await pressButton('Show 2 orders with Linen Shirt');

  await user.press(screen.getByText('Order #1482'));

  expect(await screen.findByText('3 × $24.00')).toBeOnTheScreen();
});

describe('a check mark', () => {
  async function checkShirt() {
    const app = await openPickList();
    await app.user.press(getShirtRow());
    return app;
  }

  test('counts toward the progress', async () => {
    await checkShirt();

    expect(screen.getByText('7 of 8 items picked · 2 processing orders')).toBeOnTheScreen();
  });

  test('stays after leaving the screen', async () => {
    await checkShirt();

    await goBack();
    await pressButton('Pick list');

    expect(getShirtRow()).toBeChecked();
  });

  test('stays when one of its orders is completed', async () => {
    const { store } = await checkShirt();
    store.orders[0]!.status = 'completed';

    await pullToRefresh();

    await screen.findByText('3 × Linen Shirt');
    expect(getShirtRow()).toBeChecked();
  });

  test('clears when a new order needs the product', async () => {
    const { store } = await checkShirt();
    store.addOrder({ lineItems: [shirt] });

    await pullToRefresh();

    await screen.findByText('8 × Linen Shirt');
    expect(getShirtRow()).not.toBeChecked();
  });

  test('clears on "Uncheck all"', async () => {
    await checkShirt();

    await pressButton('Uncheck all');

    expect(getShirtRow()).not.toBeChecked();
  });

  test('is gone after a restart', async () => {
    const { restartApp } = await checkShirt();

    await restartApp([{ name: 'PickList' }]);

    await screen.findByText('7 × Linen Shirt');
    expect(getShirtRow()).not.toBeChecked();
  });
});

test('says when it covers only the oldest 200 orders', async () => {
  const store = new FakeStore();
  addOrders(store, 201);

  await renderApp({ store, routes: [{ name: 'PickList' }] });

  expect(
    await screen.findByText('Covers the oldest 200 of 201 processing orders'),
  ).toBeOnTheScreen();
});

test('says "Nothing to pick" without processing orders', async () => {
  await renderApp({ routes: [{ name: 'PickList' }] });

  expect(await screen.findByText('Nothing to pick')).toBeOnTheScreen();
});
