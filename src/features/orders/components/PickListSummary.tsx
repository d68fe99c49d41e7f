import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { ProgressBar } from '../../../ui/components/ProgressBar';
import { spacing } from '../../../ui/tokens';
import type { PickList, PickListItem } from '../orders.schema';
import { sumQuantities } from '../pickList.rules';

interface PickListSummaryProps {
  pickList: PickList;
  checkedItems: readonly PickListItem[];
}

export function PickListSummary({ pickList, checkedItems }: PickListSummaryProps): ReactElement {
  const { orderCount, totalOrderCount, items } = pickList;
  const totalQuantity = sumQuantities(items);
  const checkedQuantity = sumQuantities(checkedItems);

  return (
    <>
      {orderCount < totalOrderCount && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          title={`Covers the oldest ${formatInteger(orderCount)} of ${formatCount(totalOrderCount, 'processing order')}`}
          detail="Complete these to bring in the rest."
        />
      )}
      {items.length > 0 && (
        <View style={styles.progress}>
          <AppText variant="secondary" color="textSecondary">
            {`${formatInteger(checkedQuantity)} of ${formatCount(totalQuantity, 'item')} picked · ${formatCount(orderCount, 'processing order')}`}
          </AppText>
          <ProgressBar
            accessibilityLabel="Items picked"
            value={checkedQuantity}
            maxValue={totalQuantity}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.sm },
});
