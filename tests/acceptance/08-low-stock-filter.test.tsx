import { screen } from '@testing-library/react-native';

import { pressButton, waitForRemoval } from '../support/productSteps';
import { FakeStore, renderApp } from '../support/renderApp';

test('check 8: with the threshold at 5, the Low filter lists a product at stock 3', async () => {
  const store = new FakeStore();
  store.addProduct({ name: 'Stoneware Mug', stockQuantity: 3 });
  store.addProduct({ name: 'Linen Tote', stockQuantity: 6 });
  await renderApp({ store, routes: [{ name: 'ProductsList' }] });
  await screen.findByText('Linen Tote');

  await pressButton('Low');

  await waitForRemoval('Linen Tote');
  expect(screen.getByRole('button', { name: 'Stoneware Mug' })).toHaveTextContent(/3 left/);
});
