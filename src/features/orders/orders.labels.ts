import type { StoreInfo } from '../../core/api/storeInfo.schema';
import { formatCount } from '../../core/format/formatCount';
import type { SheetOption } from '../../ui/components/OptionSheet';
import type { SelectionOption } from '../../ui/selection';
import type { PaymentStatus } from '../payments/payments.schema';
import { isOrderLocked } from './orders.rules';
import {
  selectableOrderStatusSchema,
  type Order,
  type OrderSummary,
  type SelectableOrderStatus,
} from './orders.schema';

const statusDescriptions: Record<SelectableOrderStatus, Omit<SheetOption<never>, 'value'>> = {
  processing: {
    label: 'Processing',
    description: 'Paid, waiting to be packed',
    icon: 'cube-outline',
    tone: 'info',
  },
  completed: {
    label: 'Completed',
    description: 'Shipped or handed over',
    icon: 'checkmark-done',
    tone: 'success',
  },
  'on-hold': {
    label: 'On hold',
    description: 'Waiting for payment or stock',
    icon: 'pause',
    tone: 'warning',
  },
  cancelled: {
    label: 'Cancelled',
    description: 'Restocks items. Does not refund.',
    icon: 'close',
    tone: 'danger',
  },
};

export const statusOptions = selectableOrderStatusSchema.options.map(value => ({
  value,
  ...statusDescriptions[value],
}));

const standardFilterOptions: SelectionOption<string | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'pending', label: 'Pending' },
  ...(['processing', 'on-hold', 'completed', 'cancelled'] as const).map(value => ({
    value,
    label: statusDescriptions[value].label,
  })),
];

/** The standard filters, then the store's other statuses under the store's own labels. */
export function listStatusFilterOptions(
  storeStatuses: StoreInfo['orderStatuses'] = [],
): SelectionOption<string | undefined>[] {
  const otherOptions = storeStatuses
    .filter(({ slug }) => !standardFilterOptions.some(option => option.value === slug))
    .map(({ slug, label }) => ({ value: slug, label }));
  return [...standardFilterOptions, ...otherOptions];
}

/** "order #1482" or "20 orders" */
export function describeOrders(orders: readonly OrderSummary[]): string {
  const [firstOrder] = orders;
  return firstOrder && orders.length === 1
    ? `order #${firstOrder.number}`
    : formatCount(orders.length, 'order');
}

/** The end of a sentence about orders: "completed", "marked on hold". */
export function describeStatusChange(status: SelectableOrderStatus): string {
  return status === 'completed' || status === 'cancelled'
    ? status
    : `marked ${statusDescriptions[status].label.toLowerCase()}`;
}

export function getLockedReason(order: OrderSummary): string | null {
  return isOrderLocked(order) ? `${order.statusLabel} orders can’t be changed` : null;
}

export function describePayment({ paymentStatus, paymentMethod }: Order): string | null {
  const descriptions: Record<PaymentStatus, string> = {
    paid: paymentMethod ? `Paid by ${paymentMethod}` : 'Paid',
    pending: 'Not paid yet',
    failed: 'Payment failed',
    refunded: 'Payment refunded',
  };
  return paymentStatus && descriptions[paymentStatus];
}
