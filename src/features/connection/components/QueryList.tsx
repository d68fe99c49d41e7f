import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Identifiable } from '../../../core/cache/mergePages';
import type { Query } from '../../../core/cache/useCachedQuery';
import type { PagedQuery } from '../../../core/cache/usePagedQuery';
import { AppText } from '../../../ui/components/AppText';
import { Divider } from '../../../ui/components/Divider';
import { MessageState, type MessageStateProps } from '../../../ui/components/MessageState';
import { SkeletonRows } from '../../../ui/components/Skeleton';
import { opacity, spacing } from '../../../ui/tokens';
import { ConnectionBanners } from './ConnectionBanners';
import { ErrorBanner } from './ErrorBanner';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryListProps<Item> {
  query: Query<Item[]> | PagedQuery<Item>;
  /** A PageTitle. */
  title: ReactNode;
  /** Search field and chips, below the banners. */
  filters?: ReactNode;
  /** Return a memoized row with stable props: this runs on each render of the list. */
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same label share one heading. */
  getGroupLabel?: (item: Item) => string;
  emptyState: MessageStateProps;
  /** Set while a filter is active. An empty list then says "No matches" and offers this. */
  onClearFilters?: () => void;
}

/** A list page with pull to refresh, pagination and every state of `query`. */
export function QueryList<Item extends Identifiable>({
  query,
  title,
  filters,
  renderRow,
  getGroupLabel,
  emptyState,
  onClearFilters,
}: QueryListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const pagedQuery = 'loadNextPage' in query ? query : undefined;
  const items = query.data ?? [];

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = items[index - 1];
    const groupLabel = getGroupLabel?.(item);
    const startsGroup = groupLabel !== (previousItem && getGroupLabel?.(previousItem));

    return (
      <View style={query.isPreviousData && styles.outdatedRow}>
        {startsGroup && (
          <AppText
            variant="overline"
            color="textSecondary"
            role="heading"
            style={index > 0 ? styles.groupLabel : styles.firstGroupLabel}
          >
            {groupLabel}
          </AppText>
        )}
        {renderRow(item)}
        <Divider />
      </View>
    );
  }

  function renderEmptyList(): ReactElement {
    if (query.data === undefined || query.isPreviousData) return <QueryPlaceholder query={query} />;
    if (onClearFilters === undefined) return <MessageState {...emptyState} />;
    return (
      <MessageState
        icon="search-outline"
        title="No matches"
        detail="Clear the filters to see everything again."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => String(item.id)}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {title}
          <ConnectionBanners query={query} />
          {filters}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={pagedQuery && <NextPageState query={pagedQuery} />}
      onEndReached={pagedQuery?.nextPageError ? undefined : pagedQuery?.loadNextPage}
      onEndReachedThreshold={0.5}
      refreshing={query.isRefreshing}
      onRefresh={query.refresh}
      // Anchoring to the first row would scroll the title away whenever a filter changes the rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    />
  );
}

function NextPageState({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isLoadingNextPage) return <SkeletonRows rowCount={2} />;
  if (query.nextPageError === null) return null;

  return (
    <View style={styles.nextPageError}>
      <ErrorBanner error={query.nextPageError} onRetry={query.loadNextPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xxs },
  firstGroupLabel: { paddingTop: spacing.md },
  groupLabel: { paddingTop: spacing.xl },
  outdatedRow: { opacity: opacity.loading },
  nextPageError: { paddingTop: spacing.lg },
});
