import type { ReactElement } from 'react';

import { ErrorBanner } from '../../connection/components/ErrorBanner';
import { isAwaitingCompletion } from '../orders.rules';
import type { StatusChangeFlow } from '../useOrderStatusChange';
import type { TrackedOrder } from '../useTrackingForm';
import { StatusActionBar } from './StatusActionBar';

interface OrderActionBarProps {
  order: TrackedOrder;
  flow: StatusChangeFlow;
  disabledReason: string | null;
}

export function OrderActionBar({ order, flow, disabledReason }: OrderActionBarProps): ReactElement {
  const isDisabled = disabledReason !== null;

  return (
    <StatusActionBar
      notice={
        !flow.trackingForm.isOpen && (
          <ErrorBanner error={flow.error} onRetry={isDisabled ? undefined : flow.retry} />
        )
      }
      currentStatus={order.status}
      hasCompleteButton={isAwaitingCompletion(order)}
      isDisabled={isDisabled}
      disabledReason={disabledReason}
      isSaving={flow.isPending}
      onSelectStatus={status => flow.requestChange(order, status)}
    />
  );
}
