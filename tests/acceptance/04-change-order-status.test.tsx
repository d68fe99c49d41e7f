import { screen } from '@testing-library/react-native';

import { pressButton, renderOrderList, selectStatus } from '../support/orderSteps';
import { FakeStore, goBack, pullToRefresh, waitForRequests } from '../support/renderApp';

async function completeProcessingOrder() {
  const store = new FakeStore();
  store.addOrder({ status: 'processing', customer: { name: 'Mara Quill' } });
  const { user } = await renderOrderList(store);
  await user.press(screen.getByText('Mara Quill'));
  await selectStatus('Completed');
  await pressButton('Complete order');
  await screen.findByText('Order completed');
}

test('check 4: the detail view shows Completed after the confirmation', async () => {
  await completeProcessingOrder();

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.queryByText('Processing')).not.toBeOnTheScreen();
});

test('check 4: the list shows Completed after a refresh', async () => {
  await completeProcessingOrder();

  await goBack();
  await pullToRefresh();
  await waitForRequests();

  expect(screen.getByRole('button', { name: /Mara Quill/ })).toHaveTextContent(/Completed/);
});
