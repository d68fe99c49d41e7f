import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, sizes, spacing } from '../tokens';
import { createThemedStyles } from '../useTheme';
import { AppText } from './AppText';

interface StatTilesProps {
  stats: readonly { label: string; value: string }[];
  variant: 'outlined' | 'filled';
}

/** A row of figures. A tile never truncates its value, so the row wraps instead. */
export function StatTiles({ stats, variant }: StatTilesProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, styles[variant]]}
        >
          <AppText variant="heading" isAmount>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  outlined: { borderWidth: sizes.border, borderColor: colors.divider },
  filled: { backgroundColor: colors.surface },
}));
