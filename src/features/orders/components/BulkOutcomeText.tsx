import type { ReactElement } from 'react';

import { AppText } from '../../../ui/components/AppText';
import { useErrorPresentation } from '../../connection/useErrorPresentation';
import { outcomeDescriptions } from '../bulkResults.labels';
import { isStoreWideError, type BulkResult } from '../bulkStatusChange';

export function BulkOutcomeText({ result }: { result: BulkResult }): ReactElement {
  const presentError = useErrorPresentation();
  const { outcome, error } = result;
  const { label, color } = outcomeDescriptions[outcome];
  // The sheet's banner explains a store-wide error once, so each order repeats only its title.
  const reason = error && presentError(error)[isStoreWideError(error) ? 'title' : 'detail'];

  return (
    <AppText variant="secondary" color={color} numberOfLines={4}>
      {reason ? `${label}: ${reason}` : label}
    </AppText>
  );
}
