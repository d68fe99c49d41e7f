import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes } from '../tokens';
import { createThemedStyles } from '../useTheme';
import { Icon } from './Icon';

interface ThumbnailProps {
  uri: string | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A square image, with a placeholder when `uri` is null or fails to load. */
export function Thumbnail({ uri, size = sizes.thumbnail, style }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  // A recycled list row receives another `uri`, so the failure is stored with its URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {uri === null || uri === failedUri ? (
        <Icon name="image-outline" size="lg" color="inputBorder" />
      ) : (
        <Image
          testID="thumbnail"
          source={{ uri }}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
}));
