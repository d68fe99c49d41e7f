import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { describePayment } from '../orders.labels';
import type { Order, OrderSummary } from '../orders.schema';
import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderHeader({ order }: { order: Order | OrderSummary }): ReactElement {
  const { formatMoney, formatDayAndTime } = useStoreFormat();
  const paymentText = 'paymentStatus' in order ? describePayment(order) : null;

  return (
    <View style={styles.header}>
      <View style={styles.totalRow}>
        <AppText variant="pageTitle" role="heading" isAmount style={styles.total}>
          {formatMoney(order.total, order.currency)}
        </AppText>
        <OrderStatusBadge status={order.status} label={order.statusLabel} />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {[formatDayAndTime(order.createdAt), paymentText].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  total: { flexShrink: 1 },
});
