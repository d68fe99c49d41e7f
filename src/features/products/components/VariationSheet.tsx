import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useToast } from '../../../ui/components/Toast';
import { getVariationTitle } from '../products.labels';
import { getVariationCapabilities } from '../products.rules';
import type { Product, Variation } from '../products.schema';
import { useVariationForm } from '../useVariationForm';
import { EditSheet, type EditSheetState } from './EditSheet';
import { PriceAndStockFields } from './PriceAndStockFields';

interface VariationSheetProps extends EditSheetState {
  product: Product;
  variation: Variation;
}

export function VariationSheet({
  product,
  variation,
  ...sheetState
}: VariationSheetProps): ReactElement {
  const showToast = useToast();
  const { form, record, submit, error } = useVariationForm(product, variation);

  async function saveVariation(): Promise<void> {
    if (!(await submit())) return;
    showToast('Variation saved');
    sheetState.onClose();
  }

  return (
    <EditSheet
      {...sheetState}
      title={getVariationTitle(variation)}
      hasUnsavedChanges={form.formState.isDirty}
      saveLabel="Save"
      isSaving={form.formState.isSubmitting}
      error={error}
      onSave={saveVariation}
    >
      <FormProvider {...form}>
        <PriceAndStockFields
          capabilities={getVariationCapabilities(product)}
          sale={record}
          untrackedDescription="Off: shares the product’s stock"
        />
      </FormProvider>
    </EditSheet>
  );
}
