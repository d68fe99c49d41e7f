import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '../tokens';
import { createThemedStyles } from '../useTheme';

interface ProgressBarProps {
  accessibilityLabel: string;
  value: number;
  maxValue: number;
}

export function ProgressBar({
  accessibilityLabel,
  value,
  maxValue,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round((100 * value) / maxValue);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
