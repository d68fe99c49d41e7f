import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useIsOffline } from '../../../core/session/storeSession.context';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { FormTextField } from '../../../ui/components/FormTextField';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { useToast } from '../../../ui/components/Toast';
import { EditSheet } from '../../connection/components/EditSheet';
import { noteFormSchema } from '../orderForms.schema';
import type { OrderNoteInput } from '../orders.schema';
import { useAddOrderNote } from '../useAddOrderNote';

const audienceOptions = [
  { value: false, label: 'Private' },
  { value: true, label: 'To customer' },
];

interface NoteSheetProps {
  orderId: number;
  /** Undefined while the order's details are not in the cache. */
  customerEmail: string | null | undefined;
  isVisible: boolean;
  onClose: () => void;
}

export function NoteSheet({
  orderId,
  customerEmail,
  isVisible,
  onClose,
}: NoteSheetProps): ReactElement {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { mutate, isPending, error, reset: resetMutation } = useAddOrderNote(orderId);
  const {
    control,
    formState,
    handleSubmit,
    reset: resetForm,
  } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { body: '', isCustomerNote: false },
  });
  const { value: isCustomerNote, onChange: setIsCustomerNote } = useController({
    control,
    name: 'isCustomerNote',
  }).field;

  function closeSheet(): void {
    onClose();
    resetMutation();
    resetForm();
  }

  async function saveNote(input: OrderNoteInput): Promise<void> {
    // The keyboard would leave no room for an error.
    Keyboard.dismiss();
    const outcome = await mutate(input);
    if (outcome.status !== 'succeeded') return;
    closeSheet();
    showToast('Note added');
  }

  return (
    <EditSheet
      isVisible={isVisible}
      title="Add note"
      error={error}
      isSaving={isPending}
      hasUnsavedChanges={formState.dirtyFields.body}
      onRequestClose={closeSheet}
      footer={
        <Button
          label={isCustomerNote ? 'Send to customer' : 'Save private note'}
          isLoading={isPending}
          isDisabled={isOffline}
          onPress={() => handleSubmit(saveNote)()}
        />
      }
    >
      <SegmentedControl
        options={audienceOptions}
        value={isCustomerNote}
        onChange={setIsCustomerNote}
      />
      {isCustomerNote ? (
        <Banner tone="info" icon="mail-outline" title={describeDelivery(customerEmail)} />
      ) : (
        <Banner tone="neutral" icon="lock-closed-outline" title="Only you and your staff see it." />
      )}
      <FormTextField control={control} name="body" label="Note" multiline readOnly={isPending} />
    </EditSheet>
  );
}

function describeDelivery(customerEmail: NoteSheetProps['customerEmail']): string {
  if (customerEmail === null) {
    return 'This order has no email address, so it only shows on the customer’s order page.';
  }
  return `Emailed to ${customerEmail ?? 'the customer'} and shown on their order page.`;
}
