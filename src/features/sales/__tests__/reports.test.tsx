import { fireEvent, screen } from '@testing-library/react-native';

import { getDateDaysAgo } from '../../../../tests/support/dates';
import { FakeStore, renderApp, waitForRequests } from '../../../../tests/support/renderApp';

function renderReports(store: FakeStore) {
  return renderApp({ store, routes: [{ name: 'Reports' }] });
}

function createStoreWithTwoWeeks() {
  const store = new FakeStore();
  store.addOrder({ total: '10.00', createdAt: getDateDaysAgo(1) });
  store.addOrder({ total: '30.00', createdAt: getDateDaysAgo(10) });
  return store;
}

async function openCountingRules(store: FakeStore) {
  const { user } = await renderReports(store);
  await user.press(await screen.findByRole('button', { name: 'How this is counted' }));
}

test('shows the number of items sold', async () => {
  const store = new FakeStore();
  store.addOrder({ lineItems: [{ quantity: 3 }, { quantity: 2 }] });
  await renderReports(store);

  expect(await screen.findByLabelText('Items sold: 5')).toBeOnTheScreen();
});

test('explains a period without sales', async () => {
  await renderReports(new FakeStore());

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

test('shows the change against the previous period', async () => {
  await renderReports(createStoreWithTwoWeeks());

  expect(await screen.findByLabelText('↓ 67% vs the 7 days before')).toBeOnTheScreen();
});

test('keeps the figures on screen while another period loads', async () => {
  const { store, user } = await renderReports(createStoreWithTwoWeeks());
  await screen.findByLabelText('Orders: 1');
  const fault = store.faults.add({ kind: 'hold' });

  await user.press(screen.getByRole('tab', { name: '30 days' }));
  await fault.triggered;

  expect(screen.getByLabelText('Orders: 1')).toBeOnTheScreen();
});

test('does not show the previous figures under a period that failed to load', async () => {
  const { store, user } = await renderReports(createStoreWithTwoWeeks());
  await screen.findByLabelText('Orders: 1');
  store.faults.add({ kind: 'serverError' });

  await user.press(screen.getByRole('tab', { name: '30 days' }));

  await screen.findByText('Store error (500)');
  expect(screen.queryByLabelText('Orders: 1')).not.toBeOnTheScreen();
});

test('drops the late response of a period that is no longer selected', async () => {
  const { store, user } = await renderReports(createStoreWithTwoWeeks());
  await screen.findByLabelText('Orders: 1');
  const fault = store.faults.add({ kind: 'hold', route: '/reports/sales', requestCount: 1 });
  await user.press(screen.getByRole('tab', { name: '30 days' }));
  await fault.triggered;

  await user.press(screen.getByRole('tab', { name: 'Today' }));
  await screen.findByText('No sales yet today');
  fault.remove();
  await waitForRequests();

  expect(screen.getByLabelText('Orders: 0')).toBeOnTheScreen();
});

test('lets a screen reader step to the exact value of the next day', async () => {
  const store = createStoreWithTwoWeeks();
  store.addOrder({ total: '4.25' });
  await renderReports(store);

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /\$4\.25/ });
});

test('opens a top product', async () => {
  const store = new FakeStore();
  const product = store.addProduct({ name: 'Oak Board', sku: 'OAK-01' });
  store.addOrder({ lineItems: [{ product }] });
  const { user } = await renderReports(store);

  await user.press(await screen.findByRole('button', { name: /Oak Board/ }));

  expect(await screen.findByText('OAK-01')).toBeOnTheScreen();
});

test('shows partial refunds in the counting rules', async () => {
  const store = new FakeStore();
  store.addOrder({ status: 'completed', total: '50.00', refundedTotal: '10.00' });

  await openCountingRules(store);

  expect(screen.getByLabelText('Partial refunds, not deducted: $10.00')).toBeOnTheScreen();
});

test('shows the on-hold and custom-status amounts that are left out', async () => {
  const store = new FakeStore({
    customOrderStatuses: [{ slug: 'awaiting-pickup', label: 'Ready to collect' }],
  });
  store.addOrder({ status: 'on-hold', total: '86.00' });
  store.addOrder({ status: 'awaiting-pickup', total: '12.00' });

  await openCountingRules(store);

  expect(screen.getByLabelText('On hold · 1 order: $86.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ready to collect · 1 order: $12.00')).toBeOnTheScreen();
});

test('lists another currency separately, with its code', async () => {
  const store = new FakeStore();
  store.addOrder({ total: '450.00', currency: 'SEK' });

  await openCountingRules(store);

  expect(screen.getByLabelText('In SEK · 1 order: SEK 450.00')).toBeOnTheScreen();
});
