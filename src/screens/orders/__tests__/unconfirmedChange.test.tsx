import { screen } from '@testing-library/react-native';

import {
  pressButton,
  renderOrderDetail,
  selectStatus,
  STATUS_ROUTE,
} from '../../../../tests/support/orderSteps';
import { expireRequestTimeout } from '../../../../tests/support/renderApp';

const LOCKED_REASON = 'Cancelled orders can’t be changed';

test('a cancellation that was saved before a timeout leaves no error', async () => {
  const { store } = await renderOrderDetail();
  const fault = store.faults.add({ kind: 'hold', route: STATUS_ROUTE, phase: 'after' });
  await selectStatus('Cancelled');
  await pressButton('Cancel order');
  await fault.triggered;

  await expireRequestTimeout();

  await screen.findByText(LOCKED_REASON);
  expect(screen.queryByText('Store not responding')).not.toBeOnTheScreen();
});

test('a cancellation that was saved before a server error is shown without a pull', async () => {
  const { store } = await renderOrderDetail();
  store.faults.add({
    kind: 'response',
    status: 500,
    body: '',
    route: STATUS_ROUTE,
    phase: 'after',
  });
  await selectStatus('Cancelled');

  await pressButton('Cancel order');

  expect(await screen.findByText(LOCKED_REASON)).toBeOnTheScreen();
});
