import { z } from 'zod';

import type { CurrencyFormat } from '../../core/api/storeInfo.schema';
import { createTextSchema } from '../../core/format/text';
import { pickChangedValues } from './formChanges';
import type { EditorPhoto } from './photos.rules';
import {
  createPriceAndStockSchema,
  getPriceAndStockValues,
  type PriceAndStockValues,
} from './priceAndStockForm.schema';
import { getTypeCapabilities } from './products.rules';
import type { Product, ProductInput, ProductUpdate } from './products.schema';

const MAX_NAME_LENGTH = 200;

/** The fields of a new product before the owner edits them. */
export const NEW_PRODUCT_DEFAULTS: ProductInput = {
  name: '',
  description: '',
  descriptionFormat: 'text',
  regularPrice: '',
  salePrice: null,
  sku: null,
  categoryIds: [],
  manageStock: false,
  status: 'publish',
  imageIds: [],
};

interface DetailValues {
  name: string;
  /** One field, so that edited text always keeps the format that it was written in. */
  description: { text: string; format: Product['descriptionFormat'] };
  categoryIds: number[];
  status: string;
  photos: EditorPhoto[];
}

export type ProductFormValues = DetailValues & PriceAndStockValues;

/** `product` is null for a new product. */
export function getProductFormValues(
  product: Product | null,
  currency: CurrencyFormat,
): ProductFormValues {
  const { name, description, descriptionFormat, categoryIds, status } =
    product ?? NEW_PRODUCT_DEFAULTS;

  return {
    ...getPriceAndStockValues(product, currency),
    name,
    description: { text: description, format: descriptionFormat },
    categoryIds,
    status,
    // A gallery can list one image twice, so the index is part of the key.
    photos: (product?.images ?? []).map(({ id, thumbnailUrl }, index) => ({
      key: `image-${id}-${index}`,
      uri: thumbnailUrl,
      imageId: id,
    })),
  };
}

const detailUpdateSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name'),
    description: z.custom<DetailValues['description']>(),
    categoryIds: z.array(z.int()),
    status: z.string().pipe(z.enum(['publish', 'draft'])),
    photos: z.custom<EditorPhoto[]>(),
  })
  .partial()
  .transform(({ description, photos, ...fields }): ProductUpdate => ({
    ...fields,
    ...(description && { description: description.text, descriptionFormat: description.format }),
    ...(photos && { imageIds: photos.flatMap(photo => photo.imageId ?? []) }),
  }));

/** Converts the editor's values to an update that holds only what the owner edited. */
export function createProductFormSchema(
  product: Product | null,
  currency: CurrencyFormat,
): z.ZodType<ProductUpdate, ProductFormValues> {
  const initialValues = getProductFormValues(product, currency);
  const detailSchema = z
    .custom<DetailValues>()
    .transform((values): Partial<DetailValues> => ({
      ...pickChangedValues<DetailValues>(values, initialValues),
      ...(product === null && { name: values.name }),
    }))
    .pipe(detailUpdateSchema);

  const capabilities = getTypeCapabilities(product);
  return z.intersection(
    detailSchema,
    createPriceAndStockSchema({ record: product, currency, capabilities }),
  );
}
