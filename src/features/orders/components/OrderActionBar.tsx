import { useState, type ReactElement } from 'react';

import { ActionBar } from '../../../ui/components/ActionBar';
import { Button } from '../../../ui/components/Button';
import { ErrorBanner } from '../../connection/components/ErrorBanner';
import { isAwaitingCompletion } from '../orders.rules';
import type { StatusChangeFlow } from '../useOrderStatusChange';
import type { TrackedOrder } from '../useTrackingForm';
import { StatusSheet } from './StatusSheet';

interface OrderActionBarProps {
  order: TrackedOrder;
  flow: StatusChangeFlow;
  disabledReason: string | null;
}

export function OrderActionBar({ order, flow, disabledReason }: OrderActionBarProps): ReactElement {
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const isDisabled = disabledReason !== null;
  const hasCompleteButton = isAwaitingCompletion(order) && !flow.isPending;

  const changeStatusButton = (
    <Button
      label={flow.isPending ? 'Saving…' : 'Change status'}
      variant={hasCompleteButton || isDisabled ? 'secondary' : 'primary'}
      isDisabled={isDisabled}
      isLoading={flow.isPending}
      onPress={() => setIsStatusSheetVisible(true)}
    />
  );
  const completeButton = (
    <Button
      label="Mark completed"
      isDisabled={isDisabled}
      onPress={() => flow.requestChange(order, 'completed')}
    />
  );

  return (
    <>
      <ActionBar
        disabledReason={disabledReason}
        notice={
          !flow.trackingForm.isOpen && (
            <ErrorBanner error={flow.error} onRetry={isDisabled ? undefined : flow.retry} />
          )
        }
        secondaryAction={hasCompleteButton && changeStatusButton}
        primaryAction={hasCompleteButton ? completeButton : changeStatusButton}
      />
      <StatusSheet
        isVisible={isStatusSheetVisible}
        currentStatus={order.status}
        onSelect={status => flow.requestChange(order, status)}
        onClose={() => setIsStatusSheetVisible(false)}
      />
    </>
  );
}
