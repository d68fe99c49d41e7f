import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../core/format/formatCount';
import { formatStoreTime } from '../../../core/format/formatStoreDate';
import { AppText } from '../../../ui/components/AppText';
import { CheckMark } from '../../../ui/components/CheckMark';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { BulkResult } from '../bulkStatusChange';
import { getLockedReason } from '../orders.labels';
import { getCustomerDisplayName } from '../orders.rules';
import type { OrderSummary } from '../orders.schema';
import { BulkOutcomeText } from './BulkOutcomeText';
import { OrderStatusBadge } from './OrderStatusBadge';

interface OrderRowProps {
  order: OrderSummary;
  isSelecting: boolean;
  isSelected: boolean;
  /** Why the latest bulk change left this order unchanged. */
  failure?: BulkResult;
  onOpen: (order: OrderSummary) => void;
  onToggle: (order: OrderSummary) => void;
}

export const OrderRow = memo(function OrderRow({
  order,
  isSelecting,
  isSelected,
  failure,
  onOpen,
  onToggle,
}: OrderRowProps): ReactElement {
  const { formatMoney } = useStoreFormat();
  const isCompactLayout = useIsCompactLayout();
  const lockedReason = getLockedReason(order);

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityHint={isSelecting && lockedReason ? lockedReason : undefined}
      disabled={isSelecting && lockedReason !== null}
      onPress={() => (isSelecting ? onToggle(order) : onOpen(order))}
      onLongPress={lockedReason ? undefined : () => onToggle(order)}
      style={styles.row}
    >
      {isSelecting && !lockedReason && <CheckMark isChecked={isSelected} />}
      {isSelecting && lockedReason && <Icon name="lock-closed-outline" size="lg" />}
      <View style={styles.content}>
        <View style={isCompactLayout ? styles.stackedColumns : styles.columns}>
          <View style={styles.identity}>
            <AppText variant="rowTitle" numberOfLines={isCompactLayout ? 2 : 1}>
              {getCustomerDisplayName(order.customerName)}
            </AppText>
            <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
              {`#${order.number} · ${formatStoreTime(order.createdAt)} · ${formatCount(order.itemCount, 'item')}`}
            </AppText>
          </View>
          <View style={isCompactLayout ? styles.stackedTrailing : styles.trailing}>
            <AppText variant="rowTitle" isAmount>
              {formatMoney(order.total, order.currency)}
            </AppText>
            <OrderStatusBadge status={order.status} label={order.statusLabel} />
          </View>
        </View>
        {failure && <BulkOutcomeText result={failure} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  columns: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  stackedColumns: { gap: spacing.xs },
  identity: { flexShrink: 1, gap: spacing.xs },
  trailing: { maxWidth: '55%', alignItems: 'flex-end', gap: spacing.xxs },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
