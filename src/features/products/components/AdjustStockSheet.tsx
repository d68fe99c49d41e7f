import type { ReactElement } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { LabelValueRow } from '../../../ui/components/LabelValueRow';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useToast } from '../../../ui/components/Toast';
import { getProductTitle, getVariationTitle } from '../products.labels';
import { stockAdjustmentSchema } from '../stockAdjustment.schema';
import { useStockAdjustment, type StockTarget } from '../useStockAdjustment';
import { EditSheet, type EditSheetState } from './EditSheet';
import { QuantityField } from './QuantityField';

const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
] as const;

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
  ...sheetState
}: StockTarget & EditSheetState): ReactElement {
  const showToast = useToast();
  const { form, currentQuantity, submit, isPending, error } = useStockAdjustment(
    { product, variation },
    level => {
      showToast(`Stock is now ${formatInteger(level.stockQuantity ?? 0)}`);
      sheetState.onClose();
    },
  );
  const values = useWatch({ control: form.control });
  const quantityDelta = stockAdjustmentSchema.safeParse(values).data?.quantityDelta ?? 0;
  const verb = values.direction === 'add' ? 'Add' : 'Remove';

  return (
    <EditSheet
      {...sheetState}
      title="Adjust stock"
      hasUnsavedChanges={form.formState.isDirty}
      saveLabel={`${verb} ${quantityDelta === 0 ? 'stock' : formatInteger(Math.abs(quantityDelta))}`}
      isSaving={isPending}
      error={error}
      onSave={submit}
    >
      <FormProvider {...form}>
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
      </FormProvider>
    </EditSheet>
  );
}
