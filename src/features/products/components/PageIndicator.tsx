import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '../../../ui/components/AppText';
import { radius, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';

const MAX_DOT_COUNT = 10;
const DOT_SIZE = 6;
const CURRENT_DOT_WIDTH = 18;
const OTHER_DOT_OPACITY = 0.45;

interface PageIndicatorProps {
  pageCount: number;
  /** The fractional index of the visible page. */
  progress: SharedValue<number>;
  /** Replaces the dots when there are too many. */
  label: string;
}

/** The carousel's own Pagination reserves the stretched width for every dot, which spaces them unevenly. */
export function PageIndicator({ pageCount, progress, label }: PageIndicatorProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      {pageCount > MAX_DOT_COUNT ? (
        <AppText variant="badge" color="onPhotoControl" isAmount>
          {label}
        </AppText>
      ) : (
        Array.from({ length: pageCount }, (_, index) => (
          <PageDot key={index} index={index} progress={progress} />
        ))
      )}
    </View>
  );
}

function PageDot({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  const stretchStyle = useAnimatedStyle(() => {
    const distance = Math.min(1, Math.abs(progress.get() - index));
    return {
      width: interpolate(distance, [0, 1], [CURRENT_DOT_WIDTH, DOT_SIZE]),
      opacity: interpolate(distance, [0, 1], [1, OTHER_DOT_OPACITY]),
    };
  });
  return <Animated.View style={[styles.dot, stretchStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.photoControl,
    pointerEvents: 'none',
  },
  dot: { height: DOT_SIZE, borderRadius: radius.pill, backgroundColor: colors.onPhotoControl },
}));
