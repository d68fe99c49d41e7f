import { formatCount, formatInteger } from '../../core/format/formatCount';
import type { ConfirmationOptions } from '../../ui/components/useConfirmation';
import { describeOrders, describeStatusChange } from './orders.labels';
import { listOrdersToChange, mayBeUnpaid } from './orders.rules';
import type { OrderSummary, SelectableOrderStatus } from './orders.schema';

type Orders = readonly OrderSummary[];

/** "This order" or "3 of these orders", for a subset of `orders` of size `count`. */
function describeSubset(count: number, orders: Orders): string {
  return orders.length === 1 ? 'This order' : `${formatInteger(count)} of these orders`;
}

function addUnpaidWarning(message: string, orders: Orders): string {
  const unpaidCount = orders.filter(mayBeUnpaid).length;
  if (unpaidCount === 0) return message;
  return `${describeSubset(unpaidCount, orders)} may not be paid yet. ${message}`;
}

function getCancelLabel(orders: Orders): string {
  return orders.length === 1 ? 'Keep order' : 'Keep orders';
}

export function getStatusConfirmation(
  orders: Orders,
  status: SelectableOrderStatus,
): ConfirmationOptions {
  const subject = describeOrders(orders);
  const isSingle = orders.length === 1;
  const customer = isSingle ? 'the customer' : 'each customer';

  switch (status) {
    case 'processing':
      return {
        title: `Mark ${subject} as processing?`,
        message: addUnpaidWarning(
          `Processing orders count as sales and go on the pick list. Your store may email ${customer}.`,
          orders,
        ),
        confirmLabel: 'Mark processing',
        cancelLabel: 'Not now',
      };
    case 'completed':
      return {
        title: `Complete ${subject}?`,
        message: addUnpaidWarning(
          `Your store will email ${customer} that the order is complete.`,
          orders,
        ),
        confirmLabel: isSingle ? 'Complete order' : 'Complete orders',
        cancelLabel: 'Not now',
      };
    case 'on-hold':
      return {
        title: `Put ${subject} on hold?`,
        message: 'Orders on hold keep their stock, but are left out of sales and the pick list.',
        confirmLabel: 'Put on hold',
        cancelLabel: 'Not now',
      };
    case 'cancelled':
      return {
        title: `Cancel ${subject}?`,
        message: `This can’t be undone in the app. The items go back into stock, but ${isSingle ? 'the customer is not' : 'no customer is'} refunded.`,
        confirmLabel: isSingle ? 'Cancel order' : 'Cancel orders',
        cancelLabel: getCancelLabel(orders),
        isDestructive: true,
      };
  }
}

/** Every confirmation that a change needs, in order. Cancelling a completed order needs two. */
function listStatusConfirmations(
  selectedOrders: Orders,
  status: SelectableOrderStatus,
): ConfirmationOptions[] {
  const orders = listOrdersToChange(selectedOrders, status);
  const firstConfirmation = getStatusConfirmation(orders, status);
  const skippedCount = selectedOrders.length - orders.length;
  if (skippedCount > 0) {
    firstConfirmation.message += ` This skips ${formatCount(skippedCount, 'order')} already ${describeStatusChange(status)}.`;
  }

  const completedCount = orders.filter(order => order.status === 'completed').length;
  if (status !== 'cancelled' || completedCount === 0) return [firstConfirmation];

  return [
    firstConfirmation,
    {
      title: `${describeSubset(completedCount, orders)} ${completedCount === 1 ? 'is' : 'are'} already completed`,
      message: 'The items may have shipped. Cancelling still puts them back into stock.',
      confirmLabel: 'Cancel anyway',
      cancelLabel: getCancelLabel(orders),
      isDestructive: true,
    },
  ];
}

/** Resolves to true when the user accepts every confirmation for changing `orders` to `status`. */
export async function confirmStatusChange(
  orders: Orders,
  status: SelectableOrderStatus,
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>,
): Promise<boolean> {
  for (const confirmation of listStatusConfirmations(orders, status)) {
    if (!(await requestConfirmation(confirmation))) return false;
  }
  return true;
}
