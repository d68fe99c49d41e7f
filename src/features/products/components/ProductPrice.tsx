import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { ProductSummary } from '../products.schema';

interface ProductPriceProps extends Pick<ProductSummary, 'price' | 'regularPrice' | 'isOnSale'> {
  maxPrice?: string | null;
  variant: 'stacked' | 'inline' | 'large';
}

/** The active price, then the top of its range or the regular price that a sale replaces. */
export function ProductPrice({
  price,
  maxPrice = price,
  regularPrice,
  isOnSale,
  variant,
}: ProductPriceProps): ReactElement {
  const { formatMoney } = useStoreFormat();
  const secondaryVariant = variant === 'large' ? 'bodyMedium' : 'secondary';

  if (price === null) {
    return (
      <AppText variant={secondaryVariant} color="textSecondary">
        No price
      </AppText>
    );
  }

  return (
    <View style={variant === 'stacked' ? styles.column : styles.row}>
      <AppText variant={variant === 'large' ? 'title' : 'rowTitle'} isAmount>
        {formatMoney(price)}
      </AppText>
      {maxPrice !== null && maxPrice !== price && (
        <AppText variant={secondaryVariant} color="textSecondary" isAmount>
          {`to ${formatMoney(maxPrice)}`}
        </AppText>
      )}
      {isOnSale && regularPrice !== null && (
        <AppText
          variant={secondaryVariant}
          color="textSecondary"
          isAmount
          aria-label={`On sale, was ${formatMoney(regularPrice)}`}
          style={styles.replacedPrice}
        >
          {formatMoney(regularPrice)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.xxs },
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  replacedPrice: { textDecorationLine: 'line-through' },
});
