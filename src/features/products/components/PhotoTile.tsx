import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { Thumbnail } from '../../../ui/components/Thumbnail';
import { Touchable } from '../../../ui/components/Touchable';
import { radius, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import { canRetryUpload } from '../photos.messages';
import type { PhotoUpload } from '../usePhotoUploads';

/** A tile has a fixed size, so its text cannot grow as far as other text. */
export const MAX_TILE_FONT_SCALE = 1.2;

interface PhotoTileProps {
  uri: string;
  index: number;
  size: number;
  upload: PhotoUpload | undefined;
  isLocked: boolean;
  onOpenMenu: () => void;
  onRetry: () => void;
  onDrag: () => void;
}

export function PhotoTile({
  uri,
  index,
  size,
  upload,
  isLocked,
  onOpenMenu,
  onRetry,
  onDrag,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const label = `Photo ${index + 1}`;
  const failure = upload?.status === 'failed' ? upload.failure : null;
  const canRetry = failure !== null && canRetryUpload(failure);

  return (
    <View style={styles.tile} pointerEvents={isLocked ? 'none' : 'auto'}>
      <Touchable
        aria-label={canRetry ? `Retry photo ${index + 1}` : index === 0 ? `${label}, main` : label}
        onPress={canRetry ? onRetry : onOpenMenu}
        accessibilityHint={canRetry ? undefined : 'Opens its options'}
        onLongPress={onDrag}
      >
        <Thumbnail uri={uri} size={size} />
        {failure && (
          <View style={[styles.overlay, styles.failedOverlay]}>
            {canRetry && <Icon name="refresh" color="onDestructive" />}
            <AppText
              variant="badge"
              color="onDestructive"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {canRetry ? 'Retry' : 'Failed'}
            </AppText>
          </View>
        )}
        {index === 0 && !failure && (
          <View style={styles.mainBadge}>
            <AppText
              variant="badge"
              color="photoControl"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              Main
            </AppText>
          </View>
        )}
        {!isLocked && !canRetry && (
          <View style={styles.menuIcon}>
            <Icon name="ellipsis-horizontal" size="sm" color="onPhotoControl" />
          </View>
        )}
      </Touchable>
      {upload?.status === 'uploading' && (
        <UploadProgress label={label} progress={upload.progress} />
      )}
    </View>
  );
}

function UploadProgress({ label, progress }: { label: string; progress: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${label} upload`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.overlay, styles.progressOverlay]}
    >
      <AppText variant="badge" color="photoControl" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {`${percent}%`}
      </AppText>
      <View style={styles.progressTrack}>
        <View style={[styles.progressBar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { marginRight: spacing.sm, overflow: 'hidden', borderRadius: radius.input },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
  },
  failedOverlay: { backgroundColor: colors.destructive, opacity: 0.9 },
  progressOverlay: { gap: spacing.xs, backgroundColor: colors.scrim },
  progressTrack: {
    width: '85%',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  progressBar: { height: spacing.xs, backgroundColor: colors.photoControl },
  mainBadge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.onPhotoControl,
  },
  menuIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.photoControl,
  },
}));
