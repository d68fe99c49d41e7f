import type { ReactElement } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';

import { formatInteger } from '../../../core/format/formatCount';
import { useIsOffline } from '../../../core/session/storeSession.context';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { FieldGroup } from '../../../ui/components/FieldGroup';
import { LabelValueRow } from '../../../ui/components/LabelValueRow';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useToast } from '../../../ui/components/Toast';
import { EditSheet } from '../../connection/components/EditSheet';
import { getProductTitle, getVariationTitle } from '../products.labels';
import { stockAdjustmentSchema } from '../stockAdjustment.schema';
import { useStockAdjustment, type StockTarget } from '../useStockAdjustment';
import { QuantityField } from './QuantityField';

const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
] as const;

interface AdjustStockSheetProps extends StockTarget {
  isVisible: boolean;
  onClose: () => void;
}

function describeTarget({ product, variation }: StockTarget): string {
  const productTitle = getProductTitle(product);
  if (variation === undefined) return productTitle;
  return variation.stockSource === 'parent'
    ? `Shared with other variations of ${productTitle}`
    : `${getVariationTitle(variation)} · ${productTitle}`;
}

export function AdjustStockSheet({
  product,
  variation,
  isVisible,
  onClose,
}: AdjustStockSheetProps): ReactElement {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { form, currentQuantity, submit, isPending, error } = useStockAdjustment(
    { product, variation },
    level => {
      showToast(`Stock is now ${formatInteger(level.stockQuantity ?? 0)}`);
      onClose();
    },
  );
  const values = useWatch({ control: form.control });
  const quantityDelta = stockAdjustmentSchema.safeParse(values).data?.quantityDelta ?? 0;
  const verb = values.direction === 'add' ? 'Add' : 'Remove';
  const amount = quantityDelta === 0 ? 'stock' : formatInteger(Math.abs(quantityDelta));

  return (
    <EditSheet
      isVisible={isVisible}
      onRequestClose={onClose}
      title="Adjust stock"
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={isPending}
      error={error}
      footer={
        <Button
          label={isPending ? 'Saving…' : `${verb} ${amount}`}
          isLoading={isPending}
          isDisabled={isOffline}
          onPress={submit}
        />
      }
    >
      <FormProvider {...form}>
        <FieldGroup isLocked={isPending}>
          <AppText color="textSecondary" numberOfLines={2}>
            {describeTarget({ product, variation })}
          </AppText>
          <Controller
            control={form.control}
            name="direction"
            render={({ field }) => (
              <SegmentedControl
                options={DIRECTION_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Card>
            <QuantityField name="quantity" />
            <LabelValueRow label="In stock now" value={formatInteger(currentQuantity)} isAmount />
            <LabelValueRow
              label="After this change"
              value={formatInteger(currentQuantity + quantityDelta)}
              isAmount
              isEmphasized
            />
          </Card>
        </FieldGroup>
      </FormProvider>
    </EditSheet>
  );
}
