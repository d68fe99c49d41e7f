import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { radius, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import { CarouselSlide, type CarouselPhoto } from './CarouselSlide';
import { PageIndicator } from './PageIndicator';

/** Without looping, this mounts the current slide and one on each side. */
const RENDER_WINDOW_SIZE = 2;
const SWIPE_ACTIVATION_DISTANCE = 10;
/** A swipe counts as its distance plus this much more time at its release velocity. */
const SWIPE_MOMENTUM_SECONDS = 0.1;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Leaves vertical drags to the page's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE]);
}

/** `photos` must not be empty. */
export function ProductCarousel({ photos }: { photos: CarouselPhoto[] }): ReactElement {
  const styles = useStyles();
  const size = useWindowDimensions().width - 2 * spacing.gutter;
  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [snappedIndex, setSnappedIndex] = useState(0);
  const position = `${Math.min(snappedIndex + 1, photos.length)} of ${photos.length}`;

  return (
    <View
      accessible
      // iOS gives `role="slider"` no adjustable trait, so VoiceOver would not send the actions.
      accessibilityRole={photos.length > 1 ? 'adjustable' : 'image'}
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
        // The `page` mode undoes even a long drag when the finger rests before it lifts.
        snapMode="nearest"
        snapMomentum={SWIPE_MOMENTUM_SECONDS}
        overscrollEnabled={false}
        renderWindowSize={RENDER_WINDOW_SIZE}
        progress={progress}
        onSnapToItem={setSnappedIndex}
        onConfigurePanGesture={configurePanGesture}
        style={{ width: size, height: size }}
        renderItem={({ item }) => <CarouselSlide photo={item} size={size} />}
      />
      {photos.length > 1 && (
        <PageIndicator pageCount={photos.length} progress={progress} label={position} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radius.image, backgroundColor: colors.surface },
}));
