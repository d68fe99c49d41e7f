import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Mutation } from '../../core/cache/useApiMutation';
import { trackingFormSchema, type TrackingFormValues } from './orderForms.schema';
import { isOutdatedOrderError } from './orders.rules';
import type { Order, OrderStatusChange, OrderSummary, Tracking } from './orders.schema';

/** `tracking` is absent until the order's details have loaded. */
export type TrackedOrder = OrderSummary & Partial<Pick<Order, 'tracking'>>;

export interface TrackingForm {
  form: UseFormReturn<TrackingFormValues, unknown, Tracking>;
  /** The order as it was when the form opened, or null before the first opening. */
  order: TrackedOrder | null;
  isOpen: boolean;
  hasUnsavedChanges: boolean;
  open: (order: TrackedOrder) => void;
  discard: () => void;
  submit: () => Promise<void>;
}

function toFormValues(tracking?: Tracking | null): TrackingFormValues {
  return {
    carrier: tracking?.carrier ?? '',
    number: tracking?.number ?? '',
    url: tracking?.url ?? '',
  };
}

/** The form that completes an order with optional tracking, or edits a completed order's. */
export function useTrackingForm(mutation: Mutation<OrderStatusChange, Order>): TrackingForm {
  const [order, setOrder] = useState<TrackedOrder | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(trackingFormSchema),
    defaultValues: toFormValues(),
  });
  const hasUnsavedChanges = form.formState.isDirty;

  function open(currentOrder: TrackedOrder): void {
    // Text that a refused attempt left in the form stays.
    if (!hasUnsavedChanges) form.reset(toFormValues(currentOrder.tracking));
    mutation.clearError();
    setOrder(currentOrder);
    setIsOpen(true);
  }

  function discard(): void {
    setIsOpen(false);
    mutation.clearError();
    form.reset();
  }

  async function saveTracking(tracking: Tracking): Promise<void> {
    if (order === null) return;
    const isBlank = !tracking.carrier && !tracking.number && !tracking.url;
    // The store ignores blank tracking, so saving it would report a change that did not happen.
    if (isBlank && (order.tracking || order.status === 'completed')) {
      const message = order.tracking
        ? 'Saved tracking can be changed, but not removed'
        : 'Enter a tracking number, a carrier or a link';
      form.setError('number', { message }, { shouldFocus: true });
      return;
    }

    // The keyboard would leave no room for an error.
    Keyboard.dismiss();
    const outcome = await mutation.mutate({
      status: 'completed',
      expectedStatus: order.status,
      tracking: isBlank ? undefined : tracking,
    });
    if (outcome.status === 'succeeded') {
      setIsOpen(false);
      form.reset(toFormValues(tracking));
    } else if (outcome.status === 'failed' && isOutdatedOrderError(outcome.error)) {
      // Closing reveals the order's current status, with the error below it.
      setIsOpen(false);
    }
  }

  return {
    form,
    order,
    isOpen,
    hasUnsavedChanges,
    open,
    discard,
    submit: () => form.handleSubmit(saveTracking)(),
  };
}
