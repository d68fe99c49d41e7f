import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PhotoPlaceholder } from './PhotoPlaceholder';

export interface CarouselPhoto {
  thumbnailUrl: string;
  /** Absent while only the list row is known. */
  url?: string;
}

/** Shows the thumbnail, which the list has already loaded, until the full image covers it. */
export function CarouselSlide({
  photo,
  size,
}: {
  photo: CarouselPhoto;
  size: number;
}): ReactElement {
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const uris = [...new Set([photo.thumbnailUrl, photo.url ?? photo.thumbnailUrl])].filter(
    uri => !failedUris.includes(uri),
  );
  if (uris.length === 0) return <PhotoPlaceholder label="This photo did not load" height={size} />;

  return (
    <View style={{ width: size, height: size }}>
      {uris.map(uri => (
        <Image
          key={uri}
          testID={uri === photo.url ? 'carousel-image' : undefined}
          source={{ uri }}
          accessibilityIgnoresInvertColors
          resizeMethod="resize"
          onError={() => setFailedUris(failed => [...failed, uri])}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}
