import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../tokens';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { createThemedStyles } from '../useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { discardChangesConfirmation, useConfirmation } from './useConfirmation';

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 80;

interface SheetProps extends OverlayProps {
  title: string;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Stays visible below the content. */
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  onRequestClose,
  onDismissed,
  hasUnsavedChanges = false,
  ...panelProps
}: SheetProps): ReactElement {
  // A modal would cover a screen that the sheet opens, such as key re-entry.
  const isFocused = useIsFocused();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await requestConfirmation(discardChangesConfirmation))) {
      onRequestClose();
    }
  }

  return (
    <Overlay
      isVisible={isVisible && isFocused}
      onRequestClose={requestClose}
      onDismissed={onDismissed}
    >
      <SheetPanel {...panelProps} onRequestClose={requestClose} />
      {confirmationDialog}
    </Overlay>
  );
}

function SheetPanel({
  title,
  isScrollable = true,
  footer,
  onRequestClose,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // With large text, a pinned footer would leave the content no height.
  const isFooterScrolling = useIsCompactLayout() && isScrollable;
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  // `withTiming` skips the animation when the system's Reduce Motion is on.
  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offsetY.set(withTiming(0));
      if (event.translationY > CLOSE_DRAG_DISTANCE) onRequestClose();
    });

  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.lg }]} pointerEvents="box-none">
      <Animated.View
        aria-modal
        onAccessibilityEscape={onRequestClose}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" accessibilityLabel="Close" onPress={onRequestClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <SheetScrollView contentStyle={styles.content}>
            {children}
            {isFooterScrolling && footer}
          </SheetScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {footer && !isFooterScrolling && (
          <View style={[styles.content, styles.footer]}>{footer}</View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopWidth: sizes.border,
    borderColor: colors.divider,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  fixedContent: { flexShrink: 1 },
  footer: { paddingTop: spacing.lg },
}));
