import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../tokens';
import { useIsCompactLayout } from '../useIsCompactLayout';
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
  const isCompactLayout = useIsCompactLayout();
  // An amount never wraps, so its label shrinks instead.
  const labelStyle = isAmount && styles.flexible;
  const valueStyle = [styles.value, !isAmount && styles.flexible];

  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[!isCompactLayout && styles.row, style]}
    >
      <AppText
        variant={variant}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={!isCompactLayout && labelStyle}
      >
        {label}
      </AppText>
      <AppText variant={variant} isAmount={isAmount} style={!isCompactLayout && valueStyle}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  flexible: { flex: 1, minWidth: 0 },
  value: { textAlign: 'right' },
});
