import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ApiError } from '../../core/api/ApiError';
import { useApiMutation } from '../../core/cache/useApiMutation';
import { updateCachedProduct, updateCachedVariation } from './cacheUpdates';
import { stockLevelSchema, type Product, type StockLevel, type Variation } from './products.schema';
import { adjustStock } from './products.service';
import {
  stockAdjustmentSchema,
  type StockAdjustment,
  type StockAdjustmentValues,
} from './stockAdjustment.schema';

/** A product, or one of its variations. */
export interface StockTarget {
  product: Product;
  variation?: Variation;
}

interface StockAdjustmentForm {
  form: UseFormReturn<StockAdjustmentValues, unknown, StockAdjustment>;
  /** The last quantity that the store reported. */
  currentQuantity: number;
  submit: () => Promise<void>;
  isPending: boolean;
  /** The failure of the latest attempt, unless the quantity field shows it. */
  error: ApiError | null;
}

export function useStockAdjustment(
  { product, variation }: StockTarget,
  onAdjusted: (level: StockLevel) => void,
): StockAdjustmentForm {
  const record = variation ?? product;
  const [currentQuantity, setCurrentQuantity] = useState(record.stockQuantity);
  const form = useForm<StockAdjustmentValues, unknown, StockAdjustment>({
    resolver: zodResolver(stockAdjustmentSchema),
    defaultValues: { direction: 'add', quantity: '1' },
  });
  const { mutate, isPending, error } = useApiMutation({
    send: (client, quantityDelta: number, idempotencyKey) =>
      adjustStock(client, record.id, quantityDelta, idempotencyKey),
    updateCache: (cache, level) =>
      variation
        ? updateCachedVariation(cache, product.id, { ...level, id: variation.id })
        : updateCachedProduct(cache, product.id, level),
  });

  async function sendAdjustment({ quantityDelta }: StockAdjustment): Promise<void> {
    Keyboard.dismiss();
    const outcome = await mutate(quantityDelta);
    if (outcome.status === 'succeeded') onAdjusted(outcome.result);
    if (outcome.status !== 'failed') return;

    const { fieldErrors, currentRecord } = outcome.error.details;
    const earlierResult = stockLevelSchema.safeParse(currentRecord).data;
    if (earlierResult) setCurrentQuantity(earlierResult.stockQuantity);
    if (fieldErrors?.quantityDelta)
      form.setError('quantity', { message: fieldErrors.quantityDelta });
  }

  return {
    form,
    currentQuantity: currentQuantity ?? 0,
    submit: () => form.handleSubmit(sendAdjustment)(),
    isPending,
    error: error?.details.fieldErrors?.quantityDelta ? null : error,
  };
}
