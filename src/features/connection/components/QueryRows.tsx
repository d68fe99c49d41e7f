import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Identifiable } from '../../../core/cache/mergePages';
import type { PagedQuery } from '../../../core/cache/usePagedQuery';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { SkeletonRows } from '../../../ui/components/Skeleton';
import { ErrorBanner } from './ErrorBanner';

interface QueryRowsProps<Item> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyText: string;
  nextPageLabel: string;
}

/** A paged list inside a section of a detail page. A button loads the next page. */
export function QueryRows<Item extends Identifiable>({
  query,
  renderRow,
  emptyText,
  nextPageLabel,
}: QueryRowsProps<Item>): ReactElement {
  const { data: items, error } = query;
  if (items === undefined) {
    return error ? (
      <ErrorBanner error={error} onRetry={query.retry} />
    ) : (
      <SkeletonRows rowCount={2} />
    );
  }
  if (items.length === 0) return <AppText color="textSecondary">{emptyText}</AppText>;

  return (
    <>
      <View>
        {items.map(item => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
      </View>
      <ErrorBanner error={query.nextPageError} />
      {query.hasNextPage && (
        <Button
          label={nextPageLabel}
          variant="secondary"
          isSmall
          isLoading={query.isLoadingNextPage}
          onPress={query.loadNextPage}
        />
      )}
    </>
  );
}
