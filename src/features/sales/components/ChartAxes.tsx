import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { sizes, spacing, type ColorName } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';

interface AxisLabelProps {
  label: string;
  color: ColorName;
}

/** Axis labels share a fixed plot size, so they follow the system text size only a little. */
export function AxisLabel({ label, color }: AxisLabelProps): ReactElement {
  return (
    <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  );
}

export function TimeAxis({ labels, color }: { labels: string[]; color: ColorName }): ReactElement {
  return (
    <View style={styles.timeAxis}>
      {labels.map(label => (
        <AxisLabel key={label} label={label} color={color} />
      ))}
    </View>
  );
}

/** Lines behind a plot at its maximum, its half and its baseline. */
export function GridLines({ color }: { color: ColorName }): ReactElement {
  const lineStyle = { height: sizes.border, backgroundColor: useTheme().colors[color] };

  return (
    <View style={styles.grid}>
      <View style={lineStyle} />
      <View style={lineStyle} />
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
  grid: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
});
