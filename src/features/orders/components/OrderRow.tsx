import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../core/format/formatCount';
import {
  formatStoreDate,
  formatStoreTime,
  getStoreDate,
  getStoreToday,
} from '../../../core/format/formatStoreDate';
import { NO_BREAK_SPACE } from '../../../core/format/text';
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

/** "#1482 · Jan 9, 2:06 PM · 3 items", which can wrap only after a separator. */
function formatDetails({ number, createdAt, itemCount }: OrderSummary): string {
  const time = formatStoreTime(createdAt);
  const isToday = getStoreDate(createdAt) === getStoreToday(createdAt);
  const dateAndTime = isToday ? time : `${formatStoreDate(createdAt)}, ${time}`;
  return [`#${number}`, dateAndTime, formatCount(itemCount, 'item')]
    .map(part => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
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
  const lineStyle = isCompactLayout ? styles.stackedLine : styles.line;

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
        <View style={lineStyle}>
          <AppText variant="rowTitle" numberOfLines={isCompactLayout ? 2 : 1} style={styles.text}>
            {getCustomerDisplayName(order.customerName)}
          </AppText>
          <AppText variant="rowTitle" isAmount>
            {formatMoney(order.total, order.currency)}
          </AppText>
        </View>
        <View style={lineStyle}>
          <AppText variant="secondary" color="textSecondary" style={styles.text}>
            {formatDetails(order)}
          </AppText>
          <View style={isCompactLayout ? styles.stackedBadge : styles.badge}>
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
  content: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedLine: { gap: spacing.xxs },
  text: { flexShrink: 1 },
  badge: { maxWidth: '50%' },
  stackedBadge: { flexDirection: 'row' },
});
