import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '../../../ui/components/Skeleton';
import { sizes, spacing } from '../../../ui/tokens';

const FIELD_COUNT = 3;

/** Labelled blocks in the shape of the detail and editor pages. `photoHeight` adds a photo. */
export function ProductSkeleton({ photoHeight }: { photoHeight?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.page}>
      {photoHeight !== undefined && <SkeletonBlock height={photoHeight} />}
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="30%" color="divider" />
          <SkeletonBlock height={sizes.input} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xl, paddingTop: spacing.sm },
  field: { gap: spacing.sm },
});
