import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../tokens';
import { createThemedStyles } from '../useTheme';
import { AppText } from './AppText';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  title: string;
  message: string;
  /** The buttons, main action first. */
  children: ReactNode;
}

export function Dialog({ title, message, children, ...overlayProps }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay {...overlayProps}>
      <View
        style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        pointerEvents="box-none"
      >
        <View aria-modal onAccessibilityEscape={overlayProps.onRequestClose} style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.buttons}>{children}</View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.xl },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  buttons: { gap: spacing.sm, padding: spacing.lg },
}));
