import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isZeroAmount } from '../../../core/format/formatMoney';
import { formatStoreTime } from '../../../core/format/formatStoreDate';
import { AppText } from '../../../ui/components/AppText';
import { IconTile } from '../../../ui/components/IconTile';
import { InfoRow } from '../../../ui/components/InfoRow';
import { spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { getCustomerDisplayName } from '../../orders/orders.rules';
import { getPaymentMethodIcon, getPaymentMethodLabel } from '../payments.labels';
import type { Payment } from '../payments.schema';
import { PaymentStatusBadge } from './PaymentStatusBadge';

interface PaymentRowProps {
  payment: Payment;
  onPress: (payment: Payment) => void;
}

export const PaymentRow = memo(function PaymentRow({
  payment,
  onPress,
}: PaymentRowProps): ReactElement {
  const { formatMoney } = useStoreFormat();
  const isCompactLayout = useIsCompactLayout();
  const { method, orderNumber, createdAt, refundedTotal, currency, status } = payment;
  const isPartlyRefunded = status !== 'refunded' && !isZeroAmount(refundedTotal);
  const details = `${getPaymentMethodLabel(method)} · #${orderNumber} · ${formatStoreTime(createdAt)}`;

  return (
    <InfoRow
      title={getCustomerDisplayName(payment.customerName)}
      subtitle={
        isPartlyRefunded ? `${details}\n${formatMoney(refundedTotal, currency)} refunded` : details
      }
      leading={<IconTile icon={getPaymentMethodIcon(payment.methodId)} background="surface" />}
      value={
        <View style={[styles.value, isCompactLayout && styles.stackedValue]}>
          <AppText variant="rowTitle" isAmount>
            {formatMoney(payment.amount, currency)}
          </AppText>
          <PaymentStatusBadge status={status} />
        </View>
      }
      hasChevron={false}
      onPress={() => onPress(payment)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { alignItems: 'flex-end', gap: spacing.xxs },
  stackedValue: { alignItems: 'flex-start' },
});
