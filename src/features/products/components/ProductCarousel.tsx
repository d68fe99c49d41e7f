import { useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  Pagination,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { AppText } from '../../../ui/components/AppText';
import { Thumbnail } from '../../../ui/components/Thumbnail';
import { opacity, radius, spacing } from '../../../ui/tokens';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';

const MAX_DOT_COUNT = 10;
const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 14;
/** Without looping, this mounts the current slide and one on each side. */
const RENDER_WINDOW_SIZE = 2;
const SWIPE_ACTIVATION_DISTANCE = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface CarouselPhoto {
  thumbnailUrl: string;
  /** Absent while only the list row is known. */
  url?: string;
}

/** Leaves vertical drags to the page's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE]);
}

/** `photos` must not be empty. */
export function ProductCarousel({ photos }: { photos: CarouselPhoto[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useWindowDimensions().width - 2 * spacing.gutter;
  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [snappedIndex, setSnappedIndex] = useState(0);
  const position = `${Math.min(snappedIndex + 1, photos.length)} of ${photos.length}`;
  const dotStyle = { width: DOT_SIZE, height: DOT_SIZE, backgroundColor: colors.onPhotoControl };

  return (
    <View
      accessible
      role="slider"
      aria-label={`Photo ${position}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment' ? carousel.current?.next() : carousel.current?.prev()
      }
      style={styles.frame}
    >
      <Carousel
        ref={carousel}
        data={photos}
        loop={false}
        scrollEnabled={photos.length > 1}
        renderWindowSize={RENDER_WINDOW_SIZE}
        progress={progress}
        onSnapToItem={setSnappedIndex}
        onConfigurePanGesture={configurePanGesture}
        style={{ width: size, height: size }}
        renderItem={({ item }) => (
          <View>
            {/* The list has already loaded the thumbnail, so it shows until the full image covers it. */}
            <Thumbnail uri={item.thumbnailUrl} size={size} style={styles.slide} />
            {item.url !== undefined && (
              <Image
                testID="carousel-image"
                source={{ uri: item.url }}
                accessibilityIgnoresInvertColors
                resizeMethod="resize"
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        )}
      />
      {photos.length > 1 && (
        <View style={styles.indicator}>
          {photos.length > MAX_DOT_COUNT ? (
            <AppText variant="badge" color="onPhotoControl" isAmount>
              {position}
            </AppText>
          ) : (
            <Pagination
              count={photos.length}
              progress={progress}
              dotStyle={{ ...dotStyle, opacity: opacity.disabled }}
              activeDotStyle={{ ...dotStyle, width: ACTIVE_DOT_WIDTH, opacity: 1 }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radius.image, backgroundColor: colors.surface },
  slide: { borderRadius: 0 },
  indicator: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.photoControl,
    pointerEvents: 'none',
  },
}));
