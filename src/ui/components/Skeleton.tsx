import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radius, sizes, spacing, type ColorName } from '../tokens';
import { useTheme } from '../useTheme';
import { Divider } from './Divider';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  color?: ColorName;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  color = 'surface',
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius.input, backgroundColor: colors[color] }} />
  );
}

const TITLE_WIDTHS = ['55%', '40%', '48%'] as const;

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index}>
          <View style={styles.row}>
            <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} />
            <View style={styles.text}>
              <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} color="divider" />
              <SkeletonBlock width="72%" height={10} />
            </View>
            <SkeletonBlock width="15%" color="divider" />
          </View>
          <Divider />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
