import type { ReactElement } from 'react';

import type { ApiError } from '../../../core/api/ApiError';
import { useStoreSession } from '../../../core/session/storeSession.context';
import { Banner } from '../../../ui/components/Banner';
import { ErrorBanner } from '../../connection/components/ErrorBanner';
import { useOfflineReason } from '../../connection/useOfflineReason';

/** Shows a failed save. Offline, it says why Save is disabled and offers to check the connection. */
export function SaveNotice({ error }: { error: ApiError | null }): ReactElement {
  const { cacheStore } = useStoreSession();
  const offlineReason = useOfflineReason();

  return (
    <>
      <ErrorBanner error={error} />
      {offlineReason !== null && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={offlineReason}
          action={{ label: 'Retry', onPress: () => cacheStore.getState().invalidate() }}
        />
      )}
    </>
  );
}
