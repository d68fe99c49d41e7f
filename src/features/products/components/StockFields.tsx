import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useStoreInfo } from '../../../core/session/storeSession.context';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import type { SelectionOption } from '../../../ui/selection';
import { spacing } from '../../../ui/tokens';
import type { PriceAndStockValues } from '../priceAndStockForm.schema';
import type { StockStatus } from '../products.schema';
import { QuantityField } from './QuantityField';

const STATUS_OPTIONS: SelectionOption<StockStatus>[] = [
  { value: 'instock', label: 'In stock' },
  { value: 'outofstock', label: 'Out of stock' },
  { value: 'onbackorder', label: 'On backorder' },
];

interface StockFieldsProps {
  /** Says where untracked stock comes from. Without it, the owner chooses a status. */
  untrackedDescription?: string;
}

/** The stock fields of the surrounding FormProvider. */
export function StockFields({ untrackedDescription }: StockFieldsProps): ReactElement {
  const canTrackStock = useStoreInfo()?.isStockManagementEnabled ?? true;
  const tracking = useController<PriceAndStockValues, 'manageStock'>({ name: 'manageStock' }).field;
  const status = useController<PriceAndStockValues, 'stockStatus'>({ name: 'stockStatus' }).field;
  const initialStatus = useFormState<PriceAndStockValues>().defaultValues?.stockStatus;

  return (
    <View style={styles.fields}>
      <Card style={[styles.card, tracking.value && styles.trackedCard]}>
        {canTrackStock ? (
          <SwitchRow
            label="Track stock"
            description={tracking.value ? undefined : untrackedDescription}
            value={tracking.value}
            onChange={tracking.onChange}
          />
        ) : (
          <AppText variant="secondary" color="textSecondary">
            Stock tracking is turned off in WooCommerce’s settings.
          </AppText>
        )}
        {tracking.value && <QuantityField name="stockQuantity" />}
      </Card>
      {!tracking.value && untrackedDescription === undefined && (
        <SegmentedControl
          options={STATUS_OPTIONS.filter(
            ({ value }) => value !== 'onbackorder' || value === initialStatus,
          )}
          value={status.value}
          onChange={status.onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  trackedCard: { paddingBottom: spacing.md },
});
