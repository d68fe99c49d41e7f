import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { ErrorText } from '../../../ui/components/ErrorText';
import { IconButton } from '../../../ui/components/IconButton';
import { TextField } from '../../../ui/components/TextField';
import { spacing } from '../../../ui/tokens';
import { stepQuantity } from '../fields.schema';

const MIN_INPUT_WIDTH = 68;
const DIGIT_WIDTH = 11;
const MAX_VISIBLE_DIGIT_COUNT = 9;

/** A quantity with step buttons, bound to the field `name` of the surrounding FormProvider. */
export function QuantityField({ name }: { name: 'stockQuantity' | 'quantity' }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController<Record<typeof name, string>>({ name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  const textWidth = Math.min(value.length, MAX_VISIBLE_DIGIT_COUNT) * DIGIT_WIDTH * fontScale;

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="rowTitle">Quantity</AppText>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            accessibilityLabel="Decrease quantity"
            variant="onCard"
            onPress={() => onChange(stepQuantity(value, -1))}
          />
          <TextField
            ref={ref}
            label="Quantity"
            isLabelHidden
            isCentered
            isInvalid={error !== undefined}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[styles.input, { width: Math.max(MIN_INPUT_WIDTH, textWidth + spacing.xxl) }]}
          />
          <IconButton
            icon="add"
            accessibilityLabel="Increase quantity"
            variant="onCard"
            onPress={() => onChange(stepQuantity(value, 1))}
          />
        </View>
      </View>
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stepper: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flexShrink: 1 },
});
