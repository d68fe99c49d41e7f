import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../../core/platform/useOpenUrl';
import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { InfoRow } from '../../../ui/components/InfoRow';
import { spacing } from '../../../ui/tokens';
import { isVariableProduct } from '../products.rules';
import type { Product } from '../products.schema';

function describeWordPressFields(product: Product): string {
  if (isVariableProduct(product)) return 'Add variations, shipping and more';
  if (product.type === 'grouped') return 'Grouped products and more';
  if (product.type === 'external') return 'Product link, button text and more';
  return 'Shipping, sale dates and more';
}

export function ProductLinks({ product }: { product: Product }): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <Card style={styles.card}>
      {product.status === 'publish' && (
        <InfoRow
          title="View in store"
          subtitle="As customers see it"
          leading={<IconTile icon="storefront-outline" />}
          onPress={() => openUrl(product.permalink)}
        />
      )}
      <InfoRow
        title="Open in WordPress"
        subtitle={describeWordPressFields(product)}
        leading={<IconTile icon="logo-wordpress" />}
        onPress={() => openUrl(product.adminUrl)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
