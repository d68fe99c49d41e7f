import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '../../../ui/components/Skeleton';
import { spacing } from '../../../ui/tokens';

export function ThreadSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.thread}>
      <SkeletonBlock height={72} />
      <SkeletonBlock width="72%" height={64} />
      <View style={styles.storeSide}>
        <SkeletonBlock width="60%" height={42} color="divider" />
      </View>
      <SkeletonBlock width="52%" height={42} />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.xl },
  storeSide: { alignItems: 'flex-end' },
});
