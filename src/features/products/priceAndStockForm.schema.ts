import { z } from 'zod';

import type { CurrencyFormat } from '../../core/api/storeInfo.schema';
import { formatPriceInput } from '../../core/format/parsePrice';
import { createTextSchema } from '../../core/format/text';
import { createPriceSchema, quantitySchema } from './fields.schema';
import { pickChangedValues } from './formChanges';
import type { TypeCapabilities } from './products.rules';
import {
  stockStatusSchema,
  type Product,
  type StockStatus,
  type Variation,
  type VariationUpdate,
} from './products.schema';

const MAX_SKU_LENGTH = 100;

/** The stored fields that a product and a variation share. */
type PriceAndStock = Pick<
  Product,
  'regularPrice' | 'salePrice' | 'sku' | 'manageStock' | 'stockQuantity' | 'stockStatus'
>;

export interface PriceAndStockValues {
  regularPrice: string;
  salePrice: string;
  sku: string;
  manageStock: boolean;
  stockQuantity: string;
  stockStatus: StockStatus;
}

export function getVariationPriceAndStock(variation: Variation): PriceAndStock {
  return { ...variation, manageStock: variation.stockSource === 'own' };
}

/** `record` is null for a new product. */
export function getPriceAndStockValues(
  record: PriceAndStock | null,
  currency: CurrencyFormat,
): PriceAndStockValues {
  return {
    regularPrice: formatPriceInput(record?.regularPrice ?? null, currency),
    salePrice: formatPriceInput(record?.salePrice ?? null, currency),
    sku: record?.sku ?? '',
    manageStock: record?.manageStock ?? false,
    stockQuantity: record?.manageStock ? String(record.stockQuantity ?? '') : '',
    // Without this default, turning tracking off at 0 would leave the product unbuyable.
    stockStatus: record === null || record.manageStock ? 'instock' : record.stockStatus,
  };
}

interface PriceAndStockContext {
  record: PriceAndStock | null;
  currency: CurrencyFormat;
  capabilities: TypeCapabilities;
}

/** Returns the edited fields and the fields that those edits make required. */
function selectFieldsToSave(
  values: PriceAndStockValues,
  { record, currency, capabilities }: PriceAndStockContext,
): Partial<PriceAndStockValues> {
  const changedValues = pickChangedValues(values, getPriceAndStockValues(record, currency));
  const { stockQuantity, stockStatus, ...fields }: Partial<PriceAndStockValues> = changedValues;
  const hasTrackingChanged = fields.manageStock !== undefined;

  if (record === null) fields.regularPrice = values.regularPrice;
  if (values.manageStock && (hasTrackingChanged || stockQuantity !== undefined)) {
    return { ...fields, stockQuantity: values.stockQuantity };
  }
  const hasStockStatus = capabilities.hasStockStatus && !values.manageStock;
  if (hasStockStatus && (hasTrackingChanged || stockStatus !== undefined)) {
    return { ...fields, stockStatus: values.stockStatus };
  }
  return fields;
}

function isPricePairValid(update: VariationUpdate, record: PriceAndStock | null): boolean {
  if (update.regularPrice === undefined && update.salePrice === undefined) return true;
  const { regularPrice, salePrice } = { ...record, ...update };
  return !salePrice || Number(salePrice) < Number(regularPrice ?? 0);
}

/**
 * Converts the form's values to an update that holds only what the owner edited. Other fields are
 * not validated, so stored data outside these rules survives a save.
 */
export function createPriceAndStockSchema(
  context: PriceAndStockContext,
): z.ZodType<VariationUpdate, PriceAndStockValues> {
  const { record, currency } = context;
  const priceSchema = createPriceSchema(currency);
  const updateSchema = z
    .object({
      regularPrice: priceSchema.pipe(z.string('Enter a price')),
      salePrice: priceSchema,
      sku: createTextSchema(MAX_SKU_LENGTH).transform(sku => sku || null),
      manageStock: z.boolean(),
      stockQuantity: quantitySchema,
      stockStatus: stockStatusSchema,
    })
    .partial()
    .refine(update => isPricePairValid(update, record), {
      path: ['salePrice'],
      error: 'Must be less than the regular price',
      when: ({ issues }) => !issues.some(issue => String(issue.path?.[0]).endsWith('Price')),
    });

  return z
    .custom<PriceAndStockValues>()
    .transform(values => selectFieldsToSave(values, context))
    .pipe(updateSchema)
    .transform(update =>
      record !== null && update.stockQuantity !== undefined
        ? { ...update, expectedStockQuantity: record.stockQuantity }
        : update,
    );
}
