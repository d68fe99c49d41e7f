import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../tokens';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { createThemedStyles } from '../useTheme';
import { DisabledReason } from './DisabledReason';
import { NoticeArea } from './NoticeArea';

interface ActionBarProps {
  /** Says why the actions are disabled. */
  disabledReason?: string | null;
  /** Shown above the actions, such as the error of a failed save. */
  notice?: ReactNode;
  secondaryAction?: ReactNode;
  primaryAction: ReactNode;
}

/** Pins a screen's actions above the home indicator. */
export function ActionBar({
  disabledReason,
  notice,
  secondaryAction,
  primaryAction,
}: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompactLayout = useIsCompactLayout();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <NoticeArea>
        {notice}
        <DisabledReason reason={disabledReason} />
      </NoticeArea>
      <View style={[styles.actions, !isCompactLayout && styles.actionRow]}>
        {secondaryAction && <View style={styles.secondaryAction}>{secondaryAction}</View>}
        <View style={styles.primaryAction}>{primaryAction}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  actions: { gap: spacing.sm },
  actionRow: { flexDirection: 'row' },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
  primaryAction: { flexGrow: 3, flexShrink: 1 },
}));
