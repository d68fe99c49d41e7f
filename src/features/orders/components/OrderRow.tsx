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
        <View style={!isCompactLayout && styles.line}>
          <AppText variant="rowTitle" numberOfLines={isCompactLayout ? 2 : 1} style={styles.text}>
            {getCustomerDisplayName(order.customerName)}
          </AppText>
          <AppText variant="rowTitle" isAmount>
            {formatMoney(order.total, order.currency)}
          </AppText>
        </View>
        <View style={[styles.line, styles.wrappingLine]}>
          <AppText variant="secondary" color="textSecondary" style={styles.text}>
            {`#${order.number} · ${formatStoreTime(order.createdAt)} · ${formatCount(order.itemCount, 'item')}`}
          </AppText>
          <OrderStatusBadge status={order.status} label={order.statusLabel} />
        </View>
        {failure && <BulkOutcomeText result={failure} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // A long status label moves to its own line instead of being truncated.
  wrappingLine: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flexShrink: 1 },
});
