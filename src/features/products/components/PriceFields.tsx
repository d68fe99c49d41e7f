import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentStore } from '../../../stores/connections.context';
import { AppText } from '../../../ui/components/AppText';
import { TextField } from '../../../ui/components/TextField';
import { spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { PriceAndStockValues } from '../priceAndStockForm.schema';
import { describeSaleSchedule, type Sale } from '../products.labels';

/** The regular and sale prices of the surrounding FormProvider. `sale` is the stored one. */
export function PriceFields({ sale }: { sale: Sale | null }): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const { formatDay } = useStoreFormat();
  const saleSchedule = sale && describeSaleSchedule(sale, formatDay);

  return (
    <View style={[styles.fields, !isCompactLayout && styles.row]}>
      <PriceField name="regularPrice" label="Regular price" />
      <PriceField name="salePrice" label="Sale price" hint={saleSchedule ?? undefined} />
    </View>
  );
}

interface PriceFieldProps {
  name: 'regularPrice' | 'salePrice';
  label: string;
  hint?: string;
}

function PriceField({ name, label, hint }: PriceFieldProps): ReactElement {
  const { symbol, position } = useCurrentStore().currency;
  const isCompactLayout = useIsCompactLayout();
  // The pair's error is on the sale price, and a new regular price can resolve it.
  const { field, fieldState } = useController<PriceAndStockValues, typeof name>({
    name,
    rules: { deps: 'salePrice' },
  });
  const { ref, value, onChange, onBlur } = field;
  const isSymbolFirst = position.startsWith('left');

  return (
    <TextField
      ref={ref}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      placeholder={name === 'salePrice' ? 'Optional' : undefined}
      prefix={isSymbolFirst ? symbol : undefined}
      trailing={
        !isSymbolFirst && (
          <AppText variant="input" color="textSecondary">
            {symbol}
          </AppText>
        )
      }
      inputMode="decimal"
      enterKeyHint="done"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      style={!isCompactLayout && styles.half}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
