import type { ReactElement } from 'react';

import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { InfoRow } from '../../../ui/components/InfoRow';
import { Section } from '../../../ui/components/Section';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { PaymentStatusBadge } from '../../payments/components/PaymentStatusBadge';
import { getPaymentMethodLabel } from '../../payments/payments.labels';
import type { Order } from '../orders.schema';

interface OrderPaymentSectionProps {
  order: Order;
  onOpenPayment: (paymentId: string) => void;
}

export function OrderPaymentSection({
  order,
  onOpenPayment,
}: OrderPaymentSectionProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const { paymentId, paymentMethod, paymentStatus, transactionId } = order;
  const badge = paymentStatus && <PaymentStatusBadge status={paymentStatus} />;

  return (
    <Section title="Payment" action={isCompactLayout && badge}>
      <Card>
        <InfoRow
          title={getPaymentMethodLabel(paymentMethod)}
          subtitle={paymentId === null ? 'No payment was taken' : transactionId}
          leading={<IconTile icon="card-outline" />}
          value={!isCompactLayout && badge}
          onPress={paymentId === null ? undefined : () => onOpenPayment(paymentId)}
        />
      </Card>
    </Section>
  );
}
