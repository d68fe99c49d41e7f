import type { ReactElement } from 'react';

import type { Query } from '../../../core/cache/useCachedQuery';
import { formatFetchTime } from '../../../core/format/formatStoreDate';
import { useIsOffline } from '../../../core/session/storeSession.context';
import { useCurrentStore } from '../../../stores/connections.context';
import { Banner } from '../../../ui/components/Banner';
import { ErrorBanner } from './ErrorBanner';

/** The HTTP warning, and the offline label or failed refresh of a query that has data to show. */
export function ConnectionBanners({ query }: { query: Query<unknown> }): ReactElement {
  return (
    <>
      <HttpBanner />
      {query.data !== undefined && <RefreshBanner query={query} />}
    </>
  );
}

function RefreshBanner({ query }: { query: Query<unknown> }): ReactElement {
  const isOffline = useIsOffline();
  const { fetchedAt, error, isFetching, retry } = query;
  if (!isOffline || fetchedAt === undefined) return <ErrorBanner error={error} onRetry={retry} />;

  return (
    <Banner
      tone="warning"
      isAnnounced
      icon="cloud-offline-outline"
      title={`Offline — showing data from ${formatFetchTime(fetchedAt)}`}
      action={{ label: isFetching ? 'Trying…' : 'Retry', onPress: retry }}
    />
  );
}

export function HttpBanner(): ReactElement | null {
  if (useCurrentStore().isHttps) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-open-outline"
      title="Not secure: this store does not use HTTPS"
    />
  );
}
