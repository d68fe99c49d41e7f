import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SelectionProps } from '../selection';
import { spacing } from '../tokens';
import { Chip } from './Chip';

/** Filter chips that scroll to the screen's edges from inside the gutter. */
export function ChipRow<Value>({ options, value, onChange }: SelectionProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          variant={option.value === value ? 'selected' : 'default'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
