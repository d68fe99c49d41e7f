import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../../ui/components/FormTextField';
import type { PriceAndStockValues } from '../priceAndStockForm.schema';
import type { Sale } from '../products.labels';
import type { TypeCapabilities } from '../products.rules';
import { PriceFields } from './PriceFields';
import { StockFields } from './StockFields';

interface PriceAndStockFieldsProps {
  capabilities: TypeCapabilities;
  sale: Sale | null;
  /** Shown when `capabilities.hasStockStatus` is false. */
  untrackedDescription: string;
}

/** The fields that the Product Editor and the variation sheet share. Needs a FormProvider. */
export function PriceAndStockFields({
  capabilities: { hasPrices, hasStock, hasStockStatus },
  sale,
  untrackedDescription,
}: PriceAndStockFieldsProps): ReactElement {
  const { control } = useFormContext<PriceAndStockValues>();

  return (
    <>
      {hasPrices && <PriceFields sale={sale} />}
      {hasStock && (
        <StockFields untrackedDescription={hasStockStatus ? undefined : untrackedDescription} />
      )}
      <FormTextField
        control={control}
        name="sku"
        label="SKU"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
