import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../tokens';
import { AppText } from './AppText';

interface LabelValueRowProps {
  label: string;
  value: string;
  isAmount?: boolean;
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LabelValueRow({
  label,
  value,
  isAmount = false,
  isEmphasized = false,
  style,
}: LabelValueRowProps): ReactElement {
  const variant = isEmphasized ? 'rowTitle' : 'bodyMedium';

  // An amount never wraps, so its label shrinks instead.
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.row, style]}>
      <AppText
        variant={variant}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={isAmount && styles.flexible}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        isAmount={isAmount}
        style={[styles.value, !isAmount && styles.flexible]}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  flexible: { flex: 1 },
  value: { textAlign: 'right' },
});
