import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { CheckMark } from '../../../ui/components/CheckMark';
import { IconButton } from '../../../ui/components/IconButton';
import { InfoRow } from '../../../ui/components/InfoRow';
import { Thumbnail } from '../../../ui/components/Thumbnail';
import { Touchable } from '../../../ui/components/Touchable';
import { opacity, spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import type { IdentifiedPickListItem } from '../pickList.rules';
import { ProductOptions } from './ProductOptions';

interface PickListRowProps {
  item: IdentifiedPickListItem;
  isChecked: boolean;
  isExpanded: boolean;
  onToggleCheck: (item: IdentifiedPickListItem) => void;
  onToggleExpansion: (item: IdentifiedPickListItem) => void;
  onOpenOrder: (orderId: number) => void;
}

export const PickListRow = memo(function PickListRow({
  item,
  isChecked,
  isExpanded,
  onToggleCheck,
  onToggleExpansion,
  onOpenOrder,
}: PickListRowProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => onToggleCheck(item)}
          style={styles.product}
        >
          <CheckMark isChecked={isChecked} />
          {!isCompactLayout && (
            <Thumbnail uri={item.thumbnailUrl} style={isChecked && styles.checkedThumbnail} />
          )}
          <View style={styles.text}>
            <AppText
              variant="rowTitle"
              color={isChecked ? 'textSecondary' : 'text'}
              numberOfLines={isExpanded ? undefined : 3}
              style={isChecked && styles.checkedName}
            >
              {`${formatInteger(item.quantity)} × ${item.name}`}
            </AppText>
            <ProductOptions product={item} />
          </View>
        </Touchable>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          accessibilityLabel={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(item.orders.length, 'order')} with ${item.name}`}
          color="textSecondary"
          onPress={() => onToggleExpansion(item)}
          style={styles.expandButton}
        />
      </View>
      {isExpanded && (
        <Card style={styles.orders}>
          {item.orders.map(order => (
            <InfoRow
              key={order.id}
              title={`Order #${order.number}`}
              trailing={
                <AppText variant="bodyMedium" color="textSecondary" isAmount>
                  {`× ${formatInteger(order.quantity)}`}
                </AppText>
              }
              onPress={() => onOpenOrder(order.id)}
            />
          ))}
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  product: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  checkedThumbnail: { opacity: opacity.disabled },
  checkedName: { textDecorationLine: 'line-through' },
  expandButton: { marginRight: -spacing.sm },
  orders: { gap: 0, paddingVertical: spacing.xs, marginBottom: spacing.md },
});
