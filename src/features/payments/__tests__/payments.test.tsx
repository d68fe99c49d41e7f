import { screen, waitFor } from '@testing-library/react-native';

import { getDateDaysAgo } from '../../../../tests/support/dates';
import { FakeStore, renderApp } from '../../../../tests/support/renderApp';

function renderPayments(store: FakeStore) {
  return renderApp({ store, routes: [{ name: 'PaymentsList' }] });
}

function renderPaymentDetail(orderOverrides: Parameters<FakeStore['addOrder']>[0]) {
  const store = new FakeStore();
  const paymentId = String(store.addOrder(orderOverrides).id);
  return renderApp({ store, routes: [{ name: 'PaymentDetail', params: { paymentId } }] });
}

describe('Payments List', () => {
  test('shows the date, amount, method, customer and order number', async () => {
    const store = new FakeStore({ timeZone: 'Pacific/Auckland' });
    store.addOrder({
      number: '1482',
      total: '118.80',
      createdAt: new Date('2025-01-09T11:30:00Z'),
    });
    await renderPayments(store);

    expect(await screen.findByText('Jan 10, 2025')).toBeOnTheScreen();
    expect(screen.getByText('Mara Quill')).toBeOnTheScreen();
    expect(screen.getByText('Card · #1482 · 12:30 AM')).toBeOnTheScreen();
    expect(screen.getByText('$118.80')).toBeOnTheScreen();
  });

  test('says when there are no payments', async () => {
    await renderPayments(new FakeStore());

    expect(await screen.findByText('No payments in this period')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    const store = new FakeStore();
    store.addOrder({ status: 'completed', customer: { name: 'Paid Customer' } });
    store.addOrder({ status: 'failed', customer: { name: 'Declined Customer' } });
    const { user } = await renderPayments(store);
    await screen.findByText('Paid Customer');

    await user.press(screen.getByLabelText('Failed'));

    await waitFor(() => expect(screen.queryByText('Paid Customer')).not.toBeOnTheScreen());
    expect(screen.getByText('Declined Customer')).toBeOnTheScreen();
  });

  test('filters by period', async () => {
    const store = new FakeStore();
    store.addOrder({ createdAt: getDateDaysAgo(20) });
    const { user } = await renderPayments(store);
    await screen.findByText('Mara Quill');

    await user.press(screen.getByRole('button', { name: 'Period: All time' }));
    await user.press(screen.getByRole('menuitem', { name: '7 days' }));

    expect(await screen.findByText('No payments in this period')).toBeOnTheScreen();
  });

  test('clears a status filter that matches nothing', async () => {
    const store = new FakeStore();
    store.addOrder();
    const { user } = await renderPayments(store);
    await user.press(screen.getByLabelText('Refunded'));

    await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByText('Mara Quill')).toBeOnTheScreen();
  });

  test('shows a partial refund on its row', async () => {
    const store = new FakeStore();
    store.addOrder({ total: '50.00', refundedTotal: '10.00' });
    await renderPayments(store);

    expect(await screen.findByText(/\$10\.00 refunded/)).toBeOnTheScreen();
  });

  test('opens a payment before its response arrives', async () => {
    const store = new FakeStore();
    store.addOrder({ transactionId: 'ch_3Qx81LfT' });
    store.faults.add({ kind: 'hold', route: '/payments/:id' });
    const { user } = await renderPayments(store);

    await user.press(await screen.findByText('Mara Quill'));

    expect(screen.getByText('ch_3Qx81LfT')).toBeOnTheScreen();
  });
});

describe('Payment Detail', () => {
  test('shows the amount, currency, method, status and customer', async () => {
    await renderPaymentDetail({ total: '450.00', currency: 'SEK' });

    expect(await screen.findByText('SEK 450.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Currency: SEK')).toBeOnTheScreen();
    expect(screen.getByLabelText('Method: Card')).toBeOnTheScreen();
    expect(screen.getByText('Paid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Customer: Mara Quill')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email: mara@example.com')).toBeOnTheScreen();
  });

  test('shows a partial refund', async () => {
    await renderPaymentDetail({ total: '50.00', refundedTotal: '10.00' });

    expect(await screen.findByLabelText('Refunded: $10.00')).toBeOnTheScreen();
  });

  test('copies the transaction ID', async () => {
    const { platform, user } = await renderPaymentDetail({ transactionId: 'ch_3Qx81LfT' });

    await user.press(await screen.findByRole('button', { name: 'Copy transaction ID' }));

    expect(platform.clipboard.text).toBe('ch_3Qx81LfT');
  });

  test('opens the order', async () => {
    const { user } = await renderPaymentDetail({ number: '1482' });

    await user.press(await screen.findByRole('button', { name: /Order #1482/ }));

    expect(await screen.findByRole('button', { name: 'Change status' })).toBeOnTheScreen();
  });
});
