import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Thumbnail } from '../../../ui/components/Thumbnail';
import { spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { LineItem } from '../orders.schema';
import { ProductOptions } from './ProductOptions';

interface LineItemRowProps {
  lineItem: LineItem;
  currency: string;
}

export function LineItemRow({ lineItem, currency }: LineItemRowProps): ReactElement {
  const { formatMoney } = useStoreFormat();
  const { name, thumbnailUrl, quantity, refundedQuantity, unitPrice, total } = lineItem;

  return (
    <View accessible style={styles.row}>
      <Thumbnail uri={thumbnailUrl} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{name}</AppText>
        <ProductOptions product={lineItem} />
        <View style={styles.priceRow}>
          <AppText variant="secondary" color="textSecondary" isAmount style={styles.unitPrice}>
            {`${formatInteger(quantity)} × ${formatMoney(unitPrice, currency)}`}
          </AppText>
          <AppText variant="rowTitle" isAmount>
            {formatMoney(total, currency)}
          </AppText>
        </View>
        {refundedQuantity > 0 && (
          <AppText variant="label" color="danger">
            {`${formatInteger(refundedQuantity)} refunded`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  text: { flex: 1, justifyContent: 'center' },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  unitPrice: { flexGrow: 1, flexShrink: 1 },
});
