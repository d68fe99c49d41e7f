import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Divider } from '../../../ui/components/Divider';
import { InfoRow } from '../../../ui/components/InfoRow';
import { Section } from '../../../ui/components/Section';
import { Thumbnail } from '../../../ui/components/Thumbnail';
import { sizes, spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { TopProduct } from '../sales.schema';

export function TopProducts({ products }: { products: TopProduct[] }): ReactElement {
  return (
    <Section title="Top products">
      <View>
        {products.map((product, index) => (
          <TopProductRow key={index} product={product} />
        ))}
      </View>
    </Section>
  );
}

function TopProductRow({ product }: { product: TopProduct }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useStoreFormat();
  const { productId, name, thumbnailUrl, quantity, revenue } = product;
  const isDeleted = productId === 0;

  return (
    <>
      <InfoRow
        title={name}
        subtitle={`${formatInteger(quantity)} sold${isDeleted ? ' · Deleted' : ''}`}
        leading={<Thumbnail uri={thumbnailUrl} size={sizes.thumbnailSmall} />}
        value={
          <AppText variant="rowTitle" isAmount>
            {formatMoney(revenue)}
          </AppText>
        }
        hasChevron={false}
        onPress={isDeleted ? undefined : () => navigation.navigate('ProductDetail', { productId })}
        style={styles.row}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
