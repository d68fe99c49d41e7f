import type { ReactElement } from 'react';

import { useIsOffline } from '../../../core/session/storeSession.context';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { FormTextField } from '../../../ui/components/FormTextField';
import { EditSheet } from '../../connection/components/EditSheet';
import { PasteButton } from '../../connection/components/PasteButton';
import type { TrackingFormValues } from '../orderForms.schema';
import type { OrderSummary } from '../orders.schema';
import { getStatusConfirmation } from '../statusConfirmations';
import type { StatusChangeFlow } from '../useOrderStatusChange';

function getSheetText(order: OrderSummary): Record<'title' | 'message' | 'confirmLabel', string> {
  if (order.status === 'completed') {
    return {
      title: `Tracking for order #${order.number}`,
      message: 'The customer sees it on their order page. No email is sent.',
      confirmLabel: 'Save tracking',
    };
  }
  const confirmation = getStatusConfirmation([order], 'completed');
  return {
    ...confirmation,
    message: `${confirmation.message} Add tracking to include it in the email.`,
  };
}

/** Confirms a completion with optional tracking, or edits the tracking of a completed order. */
export function TrackingSheet({ flow }: { flow: StatusChangeFlow }): ReactElement | null {
  const isOffline = useIsOffline();
  const { form, order, isOpen, hasUnsavedChanges, discard, submit } = flow.trackingForm;
  if (order === null) return null;

  const { title, message, confirmLabel } = getSheetText(order);
  const fieldProps = {
    control: form.control,
    placeholder: order.status === 'completed' ? undefined : 'Optional',
    autoCorrect: false,
    readOnly: flow.isPending,
  };

  function renderPasteButton(name: keyof TrackingFormValues, fieldLabel: string): ReactElement {
    return (
      <PasteButton
        fieldLabel={fieldLabel}
        isDisabled={flow.isPending}
        onPaste={text => form.setValue(name, text, { shouldDirty: true, shouldValidate: true })}
      />
    );
  }

  return (
    <EditSheet
      isVisible={isOpen}
      title={title}
      error={flow.error}
      isSaving={flow.isPending}
      hasUnsavedChanges={hasUnsavedChanges}
      onRequestClose={discard}
      footer={
        <Button
          label={confirmLabel}
          isLoading={flow.isPending}
          isDisabled={isOffline}
          onPress={submit}
        />
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      <FormTextField
        {...fieldProps}
        name="carrier"
        label="Carrier"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <FormTextField
        {...fieldProps}
        name="number"
        label="Tracking number"
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('url')}
        trailing={renderPasteButton('number', 'tracking number')}
      />
      <FormTextField
        {...fieldProps}
        name="url"
        label="Tracking link"
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="done"
        trailing={renderPasteButton('url', 'tracking link')}
      />
    </EditSheet>
  );
}
