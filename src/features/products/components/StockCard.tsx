import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentStore } from '../../../stores/connections.context';
import { AppText } from '../../../ui/components/AppText';
import { Badge } from '../../../ui/components/Badge';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { spacing } from '../../../ui/tokens';
import { getTypeCapabilities, isVariableProduct } from '../products.rules';
import type { Product } from '../products.schema';
import { getStockBadge } from '../stockBadges';

interface StockCardProps {
  product: Product;
  isDisabled: boolean;
  onAdjust: () => void;
}

/** Renders nothing for a product without stock of its own. */
export function StockCard({ product, isDisabled, onAdjust }: StockCardProps): ReactElement | null {
  const { lowStockThreshold } = useCurrentStore();
  if (!product.manageStock && !getTypeCapabilities(product).hasStockStatus) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.level}>
        <AppText variant="rowTitle">
          {isVariableProduct(product) ? 'Shared stock' : 'Stock'}
        </AppText>
        <Badge {...getStockBadge(product, lowStockThreshold)} />
      </View>
      {product.manageStock ? (
        <Button
          label="Adjust stock"
          variant="onCard"
          isSmall
          isDisabled={isDisabled}
          onPress={onAdjust}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          Quantity not tracked
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  level: { alignItems: 'flex-start', gap: spacing.xs },
});
