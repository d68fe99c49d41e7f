import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isZeroAmount } from '../../../core/format/formatMoney';
import { useCopyText } from '../../../core/platform/useCopyText';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Divider } from '../../../ui/components/Divider';
import { IconButton } from '../../../ui/components/IconButton';
import { IconTile } from '../../../ui/components/IconTile';
import { InfoRow } from '../../../ui/components/InfoRow';
import { LabelValueRow } from '../../../ui/components/LabelValueRow';
import { MainAmount } from '../../../ui/components/MainAmount';
import { Section } from '../../../ui/components/Section';
import { spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { getCustomerDisplayName } from '../../orders/orders.rules';
import { getPaymentMethodIcon, getPaymentMethodLabel } from '../payments.labels';
import type { Payment, PaymentStatus } from '../payments.schema';
import { PaymentStatusBadge } from './PaymentStatusBadge';

const statusExplanations: Record<PaymentStatus, string> = {
  paid: 'Marked as paid in WooCommerce. Payouts to your bank are shown by your payment provider.',
  pending: 'WooCommerce has not recorded this money as received yet.',
  failed: 'The payment was declined or did not finish.',
  refunded: 'Marked as refunded in WooCommerce.',
};

interface PaymentDetailsProps {
  payment: Payment;
  onOpenOrder: () => void;
}

export function PaymentDetails({ payment, onOpenOrder }: PaymentDetailsProps): ReactElement {
  const { formatMoney, formatDayAndTime } = useStoreFormat();
  const copyText = useCopyText();
  const { currency, transactionId, refundedTotal } = payment;

  const rows = [
    { label: 'Customer', value: getCustomerDisplayName(payment.customerName) },
    { label: 'Email', value: payment.customerEmail ?? 'None' },
    { label: 'Method', value: getPaymentMethodLabel(payment.method) },
    { label: 'Currency', value: currency },
    ...(isZeroAmount(refundedTotal)
      ? []
      : [{ label: 'Refunded', value: formatMoney(refundedTotal, currency) }]),
  ];

  return (
    <>
      <View style={styles.summary}>
        <MainAmount amount={formatMoney(payment.amount, currency)} />
        <View style={styles.statusRow}>
          <PaymentStatusBadge status={payment.status} />
          <AppText variant="secondary" color="textSecondary">
            {formatDayAndTime(payment.createdAt)}
          </AppText>
        </View>
      </View>
      <Card>
        <InfoRow
          title={`Order #${payment.orderNumber}`}
          subtitle="Items, addresses and notes"
          leading={<IconTile icon="receipt-outline" />}
          onPress={onOpenOrder}
        />
        <InfoRow
          title="Transaction ID"
          subtitle={transactionId ?? 'None recorded'}
          leading={<IconTile icon={getPaymentMethodIcon(payment.methodId)} />}
          trailing={
            transactionId !== null && (
              <IconButton
                icon="copy-outline"
                accessibilityLabel="Copy transaction ID"
                variant="onCard"
                onPress={() => copyText(transactionId, 'Transaction ID')}
              />
            )
          }
        />
      </Card>
      <Section title="Details">
        <View>
          {rows.map(row => (
            <Fragment key={row.label}>
              <LabelValueRow {...row} style={styles.detailRow} />
              <Divider />
            </Fragment>
          ))}
        </View>
      </Section>
      <AppText variant="secondary" color="textSecondary">
        {statusExplanations[payment.status]}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingBottom: spacing.xs },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  detailRow: { paddingVertical: spacing.md },
});
