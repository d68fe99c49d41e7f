import { useState } from 'react';

import type { Query } from './useCachedQuery';

/**
 * Returns a list row's `summary` until `query` has loaded the record or found it deleted. After
 * that the row can be out of date, so it stays undefined even when the cached record expires.
 */
export function useSummaryUntilLoaded<Summary>(
  summary: Summary | undefined,
  query: Query<unknown>,
): Summary | undefined {
  const [isSuperseded, setIsSuperseded] = useState(false);
  if (!isSuperseded && (query.data !== undefined || query.error?.kind === 'notFound')) {
    setIsSuperseded(true);
  }
  return isSuperseded ? undefined : summary;
}
