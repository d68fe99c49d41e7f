import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '../tokens';
import { createThemedStyles } from '../useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.lg,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
