import type { BadgeProps } from '../../ui/components/Badge';
import type { IconName } from '../../ui/components/Icon';
import type { PaymentStatus } from './payments.schema';

export const paymentStatusBadges: Record<PaymentStatus, BadgeProps> = {
  paid: { label: 'Paid', tone: 'success' },
  pending: { label: 'Pending', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

/** WooCommerce's built-in offline gateways. */
const iconByMethodId = new Map<string | null, IconName>([
  ['bacs', 'business-outline'],
  ['cheque', 'document-text-outline'],
  ['cod', 'cash-outline'],
]);

export function getPaymentMethodIcon(methodId: string | null): IconName {
  return iconByMethodId.get(methodId) ?? 'card-outline';
}

export function getPaymentMethodLabel(method: string | null): string {
  return method ?? 'No method';
}
