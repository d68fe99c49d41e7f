import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentStore } from '../../../stores/connections.context';
import { AppText } from '../../../ui/components/AppText';
import { Badge } from '../../../ui/components/Badge';
import { Chip } from '../../../ui/components/Chip';
import { Divider } from '../../../ui/components/Divider';
import { Icon } from '../../../ui/components/Icon';
import { Thumbnail } from '../../../ui/components/Thumbnail';
import { Touchable } from '../../../ui/components/Touchable';
import { sizes, spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { getVariationTitle } from '../products.labels';
import { isStockTracked } from '../products.rules';
import type { Variation } from '../products.schema';
import { getVariationStockBadge } from '../stockBadges';
import { ProductPrice } from './ProductPrice';

export interface VariationActions {
  isDisabled: boolean;
  onEdit: (variation: Variation) => void;
  onAdjustStock: (variation: Variation) => void;
}

export const VariationRow = memo(function VariationRow({
  variation,
  isDisabled,
  onEdit,
  onAdjustStock,
}: VariationActions & { variation: Variation }): ReactElement {
  const { lowStockThreshold } = useCurrentStore();
  const isCompactLayout = useIsCompactLayout();
  const { regularPrice, salePrice, isOnSale } = variation;
  const title = getVariationTitle(variation);

  // The two buttons are siblings, because a screen reader cannot reach a button inside another.
  return (
    <View>
      <View style={isCompactLayout ? styles.column : styles.row}>
        <Touchable
          accessibilityHint="Edits its prices, SKU and stock"
          disabled={isDisabled}
          onPress={() => onEdit(variation)}
          style={[styles.row, styles.summary]}
        >
          <Thumbnail uri={variation.thumbnailUrl} size={sizes.thumbnailSmall} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <Icon name="chevron-forward" size="sm" color="textSecondary" />
            </View>
            <View style={styles.details}>
              <ProductPrice
                price={isOnSale ? salePrice : regularPrice}
                regularPrice={regularPrice}
                isOnSale={isOnSale}
                variant="inline"
              />
              <Badge {...getVariationStockBadge(variation, lowStockThreshold)} />
              {!variation.isEnabled && <Badge label="Disabled" tone="neutral" />}
            </View>
          </View>
        </Touchable>
        {isStockTracked(variation) && !isDisabled && (
          <Chip
            label="Adjust"
            accessibilityLabel={`Adjust stock of ${title}`}
            onPress={() => onAdjustStock(variation)}
          />
        )}
      </View>
      <Divider />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { paddingBottom: spacing.sm },
  // A row that cannot be edited is still read, so it is not dimmed.
  summary: { flexGrow: 1, flexShrink: 1, paddingVertical: 10, opacity: 1 },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
