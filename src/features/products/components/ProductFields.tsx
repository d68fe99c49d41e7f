import type { ReactElement } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { FormTextField } from '../../../ui/components/FormTextField';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import type { SelectionOption } from '../../../ui/selection';
import type { ProductFormValues } from '../productForm.schema';
import { getProductStatusLabel } from '../products.labels';
import { getTypeCapabilities, isVariableProduct } from '../products.rules';
import type { Product } from '../products.schema';
import { CategoryField } from './CategoryField';
import { PriceAndStockFields } from './PriceAndStockFields';

/** A stored status such as private stays on offer, so that the owner can return to it. */
function listStatusOptions(storedStatus = 'publish'): SelectionOption<string>[] {
  return [...new Set(['publish', 'draft', storedStatus])].map(status => ({
    value: status,
    label: getProductStatusLabel(status),
  }));
}

/** Every editor field but the photos. Needs a FormProvider. `product` is null for a new product. */
export function ProductFields({ product }: { product: Product | null }): ReactElement {
  const { control, setFocus } = useFormContext<ProductFormValues>();
  const isHtml = useWatch({ control, name: 'description.format' }) === 'html';

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description.text')}
      />
      <FormTextField
        control={control}
        name="description.text"
        label="Description"
        hint={isHtml ? 'Shown as HTML to keep its formatting.' : undefined}
        multiline
        autoCorrect={!isHtml}
        autoCapitalize={isHtml ? 'none' : 'sentences'}
        // With other keyboards, iOS replaces the straight quotes of HTML attributes with curly ones.
        keyboardType={isHtml ? 'ascii-capable' : 'default'}
      />
      {product && isVariableProduct(product) && (
        <AppText variant="secondary" color="textSecondary">
          Each variation has its own price. Edit it from the product’s page.
        </AppText>
      )}
      <PriceAndStockFields
        capabilities={getTypeCapabilities(product)}
        sale={product}
        untrackedDescription="Off: each variation has its own"
      />
      <CategoryField />
      <View style={styles.statusField}>
        <AppText variant="label">Status</AppText>
        <Controller
          control={control}
          name="status"
          render={({ field }) => (
            <SegmentedControl
              options={listStatusOptions(product?.status)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statusField: { gap: 6 },
});
