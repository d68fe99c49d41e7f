import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../tokens';
import { useIsCompactLayout } from '../useIsCompactLayout';

const MAX_HEIGHT_RATIO = 0.3;

/** Holds the notices above a pinned action. With large text they scroll, to leave the page room. */
export function NoticeArea({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  if (!useIsCompactLayout()) return <>{children}</>;

  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={[styles.area, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0 },
  content: { gap: spacing.md },
});
