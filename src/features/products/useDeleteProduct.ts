import type { ReactElement } from 'react';

import type { ApiError } from '../../core/api/ApiError';
import { useApiMutation } from '../../core/cache/useApiMutation';
import { useConfirmation } from '../../ui/components/useConfirmation';
import { trashProduct } from './products.service';

interface DeleteProduct {
  /** Asks first, then moves the product to the trash. Resolves to true once it is there. */
  deleteProduct: (productId: number) => Promise<boolean>;
  isDeleting: boolean;
  error: ApiError | null;
  clearError: () => void;
  confirmationDialog: ReactElement | null;
}

export function useDeleteProduct(): DeleteProduct {
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const { mutate, isPending, error, clearError } = useApiMutation({
    send: (client, productId: number) => trashProduct(client, productId),
  });

  async function deleteProduct(productId: number): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this product?',
      message: 'It leaves your store and moves to the trash. You can restore it in WordPress.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep product',
      isDestructive: true,
    });
    return isConfirmed && (await mutate(productId)).status === 'succeeded';
  }

  return { deleteProduct, isDeleting: isPending, error, clearError, confirmationDialog };
}
