import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Query } from '../../../core/cache/useCachedQuery';
import { spacing } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { ConnectionBanners } from './ConnectionBanners';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryScrollViewProps<Data> {
  query: Query<Data>;
  /** Shown in every state, above the banners. */
  header?: ReactNode;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** A detail page with pull to refresh and the loading, error and offline states of `query`. */
export function QueryScrollView<Data>({
  query,
  header,
  skeleton,
  children,
}: QueryScrollViewProps<Data>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      refreshControl={
        <RefreshControl
          refreshing={query.isRefreshing}
          onRefresh={query.refresh}
          tintColor={colors.textSecondary}
        />
      }
    >
      {header}
      <ConnectionBanners query={query} />
      {query.data === undefined ? (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      ) : (
        children(query.data)
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
