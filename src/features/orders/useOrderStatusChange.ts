import { useState, type ReactElement } from 'react';

import type { ApiError } from '../../core/api/ApiError';
import { useConfirmation } from '../../ui/components/useConfirmation';
import { isUnconfirmedError } from './orders.rules';
import type { OrderStatusChange, SelectableOrderStatus } from './orders.schema';
import { confirmStatusChange } from './statusConfirmations';
import { useTrackingForm, type TrackedOrder, type TrackingForm } from './useTrackingForm';
import { useUpdateOrderStatus } from './useUpdateOrderStatus';

export interface StatusChangeFlow {
  isPending: boolean;
  error: ApiError | null;
  trackingForm: TrackingForm;
  confirmationDialog: ReactElement | null;
  requestChange: (order: TrackedOrder, status: SelectableOrderStatus) => Promise<void>;
  /** Repeats a change that a dialog confirmed. The tracking form has its own button for that. */
  retry: (() => void) | undefined;
}

/** Confirms and saves the status change of one order. The tracking form confirms a completion. */
export function useOrderStatusChange(
  orderId: number,
  currentStatus: string | undefined,
): StatusChangeFlow {
  const mutation = useUpdateOrderStatus(orderId);
  const trackingForm = useTrackingForm(mutation);
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [confirmedChange, setConfirmedChange] = useState<OrderStatusChange | null>(null);

  async function requestChange(order: TrackedOrder, status: SelectableOrderStatus): Promise<void> {
    if (status === order.status) return;

    if (status === 'completed') {
      setConfirmedChange(null);
      trackingForm.open(order);
    } else if (await confirmStatusChange([order], status, requestConfirmation)) {
      const change = { status, expectedStatus: order.status };
      setConfirmedChange(change);
      await mutation.mutate(change);
    }
  }

  // The reload that follows a lost response can show that the change was saved.
  const isSaved = confirmedChange !== null && confirmedChange.status === currentStatus;

  return {
    isPending: mutation.isPending,
    error: mutation.error && isUnconfirmedError(mutation.error) && isSaved ? null : mutation.error,
    trackingForm,
    confirmationDialog,
    requestChange,
    retry: confirmedChange ? () => mutation.mutate(confirmedChange) : undefined,
  };
}
