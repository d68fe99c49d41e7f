import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useIsOffline } from '../../../core/session/storeSession.context';
import { Button } from '../../../ui/components/Button';
import { FieldGroup } from '../../../ui/components/FieldGroup';
import { useToast } from '../../../ui/components/Toast';
import { EditSheet } from '../../connection/components/EditSheet';
import { getVariationTitle } from '../products.labels';
import { getVariationCapabilities } from '../products.rules';
import type { Product, Variation } from '../products.schema';
import { useVariationForm } from '../useVariationForm';
import { PriceAndStockFields } from './PriceAndStockFields';
import { StockConflictBanner } from './StockConflictBanner';

interface VariationSheetProps {
  isVisible: boolean;
  onClose: () => void;
  product: Product;
  variation: Variation;
}

export function VariationSheet({
  product,
  variation,
  isVisible,
  onClose,
}: VariationSheetProps): ReactElement {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { form, record, submit, error, conflictingLevel } = useVariationForm(product, variation);
  const { isDirty, isSubmitting } = form.formState;

  async function saveVariation(): Promise<void> {
    if (!(await submit())) return;
    showToast('Variation saved');
    onClose();
  }

  return (
    <EditSheet
      isVisible={isVisible}
      onRequestClose={onClose}
      title={getVariationTitle(variation)}
      hasUnsavedChanges={isDirty}
      isSaving={isSubmitting}
      error={error}
      footer={
        <>
          <StockConflictBanner level={conflictingLevel} />
          <Button
            label={isSubmitting ? 'Saving…' : 'Save'}
            isLoading={isSubmitting}
            isDisabled={isOffline}
            onPress={saveVariation}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <FieldGroup isLocked={isSubmitting}>
          <PriceAndStockFields
            capabilities={getVariationCapabilities(product)}
            sale={record}
            untrackedDescription="Off: shares the product’s stock"
          />
        </FieldGroup>
      </FormProvider>
    </EditSheet>
  );
}
