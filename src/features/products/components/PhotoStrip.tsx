import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { radius, sizes, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import { MAX_PHOTO_COUNT, type EditorPhoto } from '../photos.rules';
import type { PhotoUploads } from '../usePhotoUploads';
import { MAX_TILE_FONT_SCALE, PhotoTile } from './PhotoTile';

/** Fits the menu button above the Main label. */
const MIN_TILE_SIZE = 76;
const COLUMN_COUNT = 4;
/** Cuts the last visible tile, which shows that the strip scrolls. */
const SCROLLING_COLUMN_COUNT = 4.4;
/** Above the system's touch slop, so that a swipe scrolls the strip before a drag can claim it. */
const DRAG_ACTIVATION_DISTANCE = 20;
const DRAGGED_TILE_SCALE = 0.9;

interface PhotoStripProps {
  photos: EditorPhoto[];
  uploadByKey: PhotoUploads['uploadByKey'];
  isLocked: boolean;
  onReorder: (photos: EditorPhoto[]) => void;
  onOpenMenu: (photo: EditorPhoto) => void;
  onRetry: (photo: EditorPhoto) => void;
  onAdd: () => void;
}

/** The editor's photos in a draggable row, with an Add tile that never scrolls out of reach. */
export function PhotoStrip({
  photos,
  uploadByKey,
  isLocked,
  onReorder,
  onOpenMenu,
  onRetry,
  onAdd,
}: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const list = useRef<FlatList<EditorPhoto>>(null);
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter + spacing.sm;
  const columnCount = photos.length < COLUMN_COUNT ? COLUMN_COUNT : SCROLLING_COLUMN_COUNT;
  const size = Math.max(MIN_TILE_SIZE, Math.floor(rowWidth / columnCount) - spacing.sm);
  const isScrolling = (photos.length + 1) * (size + spacing.sm) > rowWidth;

  function revealAddedPhotos(contentWidth: number): void {
    if (photos.at(-1)?.imageId === null) list.current?.scrollToOffset({ offset: contentWidth });
  }

  return (
    <View style={styles.row}>
      <DraggableFlatList
        ref={list}
        horizontal
        data={photos}
        keyExtractor={photo => photo.key}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onDragEnd={({ data }) => onReorder(data)}
        onContentSizeChange={revealAddedPhotos}
        containerStyle={[styles.list, { width: photos.length * (size + spacing.sm) }]}
        renderItem={({ item, drag }) => (
          <ScaleDecorator activeScale={DRAGGED_TILE_SCALE}>
            <PhotoTile
              uri={item.uri}
              index={photos.findIndex(({ key }) => key === item.key)}
              size={size}
              upload={uploadByKey[item.key]}
              isLocked={isLocked}
              onOpenMenu={() => onOpenMenu(item)}
              onRetry={() => onRetry(item)}
              onDrag={drag}
            />
          </ScaleDecorator>
        )}
      />
      {photos.length < MAX_PHOTO_COUNT && (
        <Touchable
          aria-label="Add photos"
          disabled={isLocked}
          onPress={onAdd}
          style={[
            styles.addTile,
            { width: photos.length === 0 ? '100%' : size, height: size },
            isScrolling && styles.separatedTile,
          ]}
        >
          <Icon name="camera-outline" size="lg" />
          <AppText variant="badge" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            {photos.length === 0 ? 'Add photos' : 'Add'}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  list: { flexShrink: 1 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
  separatedTile: { marginLeft: spacing.sm },
}));
