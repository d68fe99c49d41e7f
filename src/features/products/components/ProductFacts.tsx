import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Divider } from '../../../ui/components/Divider';
import { LabelValueRow } from '../../../ui/components/LabelValueRow';
import { TextButton } from '../../../ui/components/TextButton';
import { spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { formatCategoryNames } from '../categoryTree';
import { describeSaleSchedule, formatSlug } from '../products.labels';
import type { Product } from '../products.schema';
import { useCategories } from '../useCategories';

const DESCRIPTION_PREVIEW_LENGTH = 280;
const DESCRIPTION_PREVIEW_LINE_COUNT = 5;

/** The sale, SKU, categories, type and description of Product Detail. */
export function ProductFacts({ product }: { product: Product }): ReactElement {
  const { formatMoney, formatDay } = useStoreFormat();
  const categories = useCategories().data;
  const saleSchedule = describeSaleSchedule(product, formatDay);

  const facts = Object.entries({
    'Sale price':
      product.salePrice && saleSchedule && `${formatMoney(product.salePrice)} · ${saleSchedule}`,
    SKU: product.sku ?? 'None',
    Categories: formatCategoryNames(product.categoryIds, categories),
    Type: product.type === 'simple' ? null : formatSlug(product.type),
  });

  return (
    <View>
      {facts.map(
        ([label, value]) =>
          value && (
            <View key={label}>
              <LabelValueRow label={label} value={value} style={styles.fact} />
              <Divider />
            </View>
          ),
      )}
      <ProductDescription text={product.descriptionText || 'No description yet.'} />
    </View>
  );
}

function ProductDescription({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > DESCRIPTION_PREVIEW_LENGTH;

  return (
    <View style={styles.description}>
      <AppText
        color="textSecondary"
        numberOfLines={isLong && !isExpanded ? DESCRIPTION_PREVIEW_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Read more'}
          isLink
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: spacing.md },
  description: { alignItems: 'flex-start', paddingTop: spacing.md },
});
