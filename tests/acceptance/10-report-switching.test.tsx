import { screen } from '@testing-library/react-native';

import { getDateDaysAgo } from '../support/dates';
import { FakeStore, renderApp } from '../support/renderApp';

test('check 10: switching from 7 to 30 days changes the totals, the average and the chart', async () => {
  const store = new FakeStore();
  store.addOrder({ total: '10.00', createdAt: getDateDaysAgo(1) });
  store.addOrder({ total: '30.00', createdAt: getDateDaysAgo(2) });
  store.addOrder({ total: '50.00', createdAt: getDateDaysAgo(20) });
  const { user } = await renderApp({ store });
  await user.press(screen.getByRole('button', { name: /Reports/ }));

  await user.press(screen.getByRole('tab', { name: '7 days' }));
  expect(await screen.findByLabelText('Average order: $20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders: 2')).toBeOnTheScreen();
  expect(screen.getAllByText('$40.00')[0]).toBeOnTheScreen();
  expect(screen.getByRole('adjustable', { name: /Best day: .*\$30\.00/ })).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: '30 days' }));
  expect(await screen.findByLabelText('Average order: $30.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders: 3')).toBeOnTheScreen();
  expect(screen.getAllByText('$90.00')[0]).toBeOnTheScreen();
  expect(screen.getByRole('adjustable', { name: /Best day: .*\$50\.00/ })).toBeOnTheScreen();
});
