import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentStore } from '../../../stores/connections.context';
import { AppText } from '../../../ui/components/AppText';
import { Badge } from '../../../ui/components/Badge';
import { Thumbnail } from '../../../ui/components/Thumbnail';
import { Touchable } from '../../../ui/components/Touchable';
import { sizes, spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { getProductStatusLabel, getProductTitle } from '../products.labels';
import type { ProductSummary } from '../products.schema';
import { getProductStockBadges } from '../stockBadges';
import { ProductPrice } from './ProductPrice';

/** Below this width, a long price beside the name would leave the name a few characters. */
const NARROW_WIDTH = 360;
const LONG_PRICE_LENGTH = 7;

interface ProductRowProps {
  product: ProductSummary;
  onPress: (product: ProductSummary) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  onPress,
}: ProductRowProps): ReactElement {
  const { lowStockThreshold } = useCurrentStore();
  const isCompactLayout = useIsCompactLayout();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const isPriceBelowName =
    isCompactLayout || (isNarrow && (product.maxPrice ?? '').length > LONG_PRICE_LENGTH);
  const statusLabel = getProductStatusLabel(product.status);

  return (
    <Touchable onPress={() => onPress(product)} style={styles.row}>
      <Thumbnail uri={product.thumbnailUrl} size={sizes.thumbnailLarge} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {getProductTitle(product)}
        </AppText>
        {isPriceBelowName && <ProductPrice {...product} variant="inline" />}
        <View style={styles.badges}>
          {getProductStockBadges(product, lowStockThreshold).map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
          {product.status === 'publish' ? (
            <AppText variant="secondary" color="textSecondary">
              {statusLabel}
            </AppText>
          ) : (
            <Badge label={statusLabel} tone="neutral" />
          )}
        </View>
      </View>
      {!isPriceBelowName && <ProductPrice {...product} variant="stacked" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
