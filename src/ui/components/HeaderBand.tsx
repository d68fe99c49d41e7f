import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../tokens';
import { createThemedStyles } from '../useTheme';

const OVERSCROLL_HEIGHT = 1000;

/** The dark band at the top of a scrolling page. Put a HeaderBandStatusBar above the page. */
export function HeaderBand({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.band}>
      <View style={styles.overscroll} />
      {children}
    </View>
  );
}

/** Keeps the status bar light on dark when the band scrolls away. */
export function HeaderBandStatusBar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.statusBar, { height: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  band: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.header,
  },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  statusBar: { backgroundColor: colors.header },
}));
