import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../../core/session/storeSession.context';
import { ActionBar } from '../../../ui/components/ActionBar';
import { Button } from '../../../ui/components/Button';
import { FieldGroup } from '../../../ui/components/FieldGroup';
import { FormLayout } from '../../../ui/components/FormLayout';
import { spacing } from '../../../ui/tokens';
import { HttpBanner } from '../../connection/components/ConnectionBanners';
import { ErrorBanner } from '../../connection/components/ErrorBanner';
import { OfflineNotice } from '../../connection/components/OfflineNotice';
import type { Product } from '../products.schema';
import { useProductEditor } from '../useProductEditor';
import { PhotoFailureBanner } from './PhotoFailureBanner';
import { PhotoSection } from './PhotoSection';
import { ProductFields } from './ProductFields';
import { StockConflictBanner } from './StockConflictBanner';

const SAVE_LABELS = { uploading: 'Uploading photos…', saving: 'Saving…', deleting: 'Save' };

/** Edits `storedProduct`, or creates a product when it is null. */
export function ProductForm({ storedProduct }: { storedProduct: Product | null }): ReactElement {
  const isOffline = useIsOffline();
  const editor = useProductEditor(storedProduct);
  const { form, uploads, activity } = editor;
  const isBusy = activity !== null;
  const isDeleting = activity === 'deleting';

  return (
    <FormProvider {...form}>
      <FormLayout
        footer={
          <ActionBar
            notice={
              <>
                {!isBusy && <PhotoFailureBanner uploadByKey={uploads.uploadByKey} />}
                <StockConflictBanner level={editor.conflictingLevel} />
                <ErrorBanner error={editor.error} />
                <OfflineNotice />
              </>
            }
            primaryAction={
              <Button
                label={isBusy ? SAVE_LABELS[activity] : 'Save'}
                isLoading={isBusy && !isDeleting}
                isDisabled={isOffline || isDeleting}
                onPress={editor.saveProduct}
              />
            }
          />
        }
      >
        <HttpBanner />
        <PhotoSection uploads={uploads} isLocked={isBusy} />
        <FieldGroup isLocked={isBusy}>
          <ProductFields product={editor.product} />
        </FieldGroup>
        {storedProduct && (
          <Button
            label={isDeleting ? 'Deleting…' : 'Delete product'}
            variant="destructiveSecondary"
            isLoading={isDeleting}
            isDisabled={isOffline || isBusy}
            onPress={() => editor.deleteProduct(storedProduct.id)}
            style={styles.deleteButton}
          />
        )}
        {editor.confirmationDialog}
      </FormLayout>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: spacing.sm },
});
