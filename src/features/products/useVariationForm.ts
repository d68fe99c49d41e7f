import { useCurrentStore } from '../../stores/connections.context';
import { updateCachedVariation } from './cacheUpdates';
import {
  createPriceAndStockSchema,
  getPriceAndStockValues,
  getVariationPriceAndStock,
  type PriceAndStockValues,
} from './priceAndStockForm.schema';
import { getVariationCapabilities } from './products.rules';
import {
  variationSchema,
  type Product,
  type Variation,
  type VariationUpdate,
} from './products.schema';
import { updateVariation } from './products.service';
import { useRecordForm, type RecordForm } from './useRecordForm';

export function useVariationForm(
  product: Product,
  initialVariation: Variation,
): RecordForm<Variation, PriceAndStockValues, VariationUpdate> {
  const { currency } = useCurrentStore();
  const capabilities = getVariationCapabilities(product);

  return useRecordForm<Variation, Variation, PriceAndStockValues, VariationUpdate>({
    storedRecord: initialVariation,
    recordSchema: variationSchema,
    getValues: variation => getPriceAndStockValues(getVariationPriceAndStock(variation), currency),
    createSchema: variation =>
      createPriceAndStockSchema({
        record: getVariationPriceAndStock(variation),
        currency,
        capabilities,
      }),
    send: (client, variation, update, idempotencyKey) =>
      updateVariation(client, product.id, variation.id, update, idempotencyKey),
    updateCache: (cache, variation) => updateCachedVariation(cache, product.id, variation),
  });
}
