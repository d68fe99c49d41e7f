import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ApiError } from '../../core/api/ApiError';
import { useToast } from '../../ui/components/Toast';
import { useLeaveConfirmation } from '../../ui/components/useLeaveConfirmation';
import type { ProductFormValues } from './productForm.schema';
import type { Product, ProductUpdate, StockLevel } from './products.schema';
import { useDeleteProduct } from './useDeleteProduct';
import { usePhotoUploads, type PhotoUploads } from './usePhotoUploads';
import { useProductForm } from './useProductForm';

interface ProductEditor {
  form: UseFormReturn<ProductFormValues, unknown, ProductUpdate>;
  /** The stored product that the edits apply to. */
  product: Product | null;
  uploads: PhotoUploads;
  activity: 'uploading' | 'saving' | 'deleting' | null;
  error: ApiError | null;
  conflictingLevel: StockLevel | null;
  /** Validates the fields, uploads the new photos, saves, and closes the editor. */
  saveProduct: () => void;
  deleteProduct: (productId: number) => void;
  confirmationDialog: ReactElement | null;
}

/** Creates a product when `storedProduct` is null. */
export function useProductEditor(storedProduct: Product | null): ProductEditor {
  const navigation = useNavigation();
  const showToast = useToast();

  const { form, record, ...saving } = useProductForm(storedProduct);
  const deletion = useDeleteProduct();
  const uploads = usePhotoUploads((photoKey, imageId) =>
    form.setValue(
      'photos',
      form
        .getValues('photos')
        .map(photo => (photo.key === photoKey ? { ...photo, imageId } : photo)),
    ),
  );
  const { isDirty, isSubmitting } = form.formState;
  const leaving = useLeaveConfirmation(isDirty, isSubmitting && !uploads.isUploading);

  function closeEditor(message: string, screenCount: number): void {
    showToast(message);
    leaving.allowLeaving();
    navigation.dispatch(StackActions.pop(screenCount));
  }

  function getActivity(): ProductEditor['activity'] {
    if (uploads.isUploading) return 'uploading';
    if (isSubmitting) return 'saving';
    return deletion.isDeleting ? 'deleting' : null;
  }

  return {
    form,
    product: record,
    uploads,
    activity: getActivity(),
    error: deletion.error ?? saving.error,
    conflictingLevel: saving.conflictingLevel,
    async saveProduct() {
      deletion.clearError();
      const isSaved = await saving.submit(() => uploads.uploadPhotos(form.getValues('photos')));
      if (isSaved) closeEditor(storedProduct ? 'Product saved' : 'Product added', 1);
    },
    async deleteProduct(productId) {
      saving.clearError();
      const isDeleted = await deletion.deleteProduct(productId);
      // The screen below the editor shows the deleted product, so it closes as well.
      if (isDeleted) closeEditor('Product moved to the trash', 2);
    },
    confirmationDialog: leaving.confirmationDialog ?? deletion.confirmationDialog,
  };
}
