import { screen } from '@testing-library/react-native';

import { submitConnectForm } from '../support/connectSteps';
import { FakeStore, renderApp } from '../support/renderApp';

test('check 1: connecting a store opens the Dashboard with its name and the stats of today', async () => {
  const store = new FakeStore({ storeName: 'Fern & Flax' });
  store.addOrder({ total: '30.00' });
  store.addOrder({ total: '50.00' });
  await renderApp({ store, savedStores: [] });

  await submitConnectForm(store.settings);

  expect(await screen.findByText('$80.00')).toBeOnTheScreen();
  expect(screen.getByText('Fern & Flax')).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg. order: $40.00')).toBeOnTheScreen();
});
