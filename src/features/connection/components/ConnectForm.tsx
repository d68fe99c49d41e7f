import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { SavedStore } from '../../../stores/connections.store';
import { ActionBar } from '../../../ui/components/ActionBar';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { FormLayout } from '../../../ui/components/FormLayout';
import { FormTextField } from '../../../ui/components/FormTextField';
import { useLeaveConfirmation } from '../../../ui/components/useLeaveConfirmation';
import { connectFormSchema } from '../connection.schema';
import { useConnectStore } from '../useConnectStore';
import { PasteButton } from './PasteButton';

interface ConnectFormProps {
  /** The store whose key is replaced. Its address is used and not asked for. */
  savedStore?: SavedStore;
  header?: ReactNode;
  introduction: ReactNode;
  onConnected?: () => void;
}

export function ConnectForm({
  savedStore,
  header,
  introduction,
  onConnected,
}: ConnectFormProps): ReactElement {
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(connectFormSchema),
    defaultValues: { baseUrl: savedStore?.baseUrl ?? '', connectionKey: '' },
  });
  const leaving = useLeaveConfirmation(formState.isDirty);
  const { connect, isConnecting, failure, confirmationDialog } = useConnectStore({
    storeId: savedStore?.id,
    onConnected: () => {
      leaving.allowLeaving();
      onConnected?.();
    },
  });
  const submitForm = (): Promise<void> => handleSubmit(connect)();

  return (
    <FormLayout
      header={header}
      footer={
        <ActionBar
          notice={
            failure && (
              <Banner
                tone="danger"
                icon="alert-circle"
                title={failure.title}
                detail={failure.detail}
                action={failure.field ? undefined : { label: 'Retry', onPress: submitForm }}
              />
            )
          }
          primaryAction={
            <Button
              label={isConnecting ? 'Connecting…' : 'Connect'}
              isLoading={isConnecting}
              onPress={submitForm}
            />
          }
        />
      }
    >
      {introduction}
      {savedStore === undefined && (
        <FormTextField
          control={control}
          name="baseUrl"
          label="Store address"
          placeholder="shop.example.com"
          isInvalid={failure?.field === 'baseUrl'}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('connectionKey')}
        />
      )}
      <FormTextField
        control={control}
        name="connectionKey"
        label="Connection key"
        isInvalid={failure?.field === 'connectionKey'}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <PasteButton
            fieldLabel="key"
            isDisabled={isConnecting}
            onPaste={text =>
              setValue('connectionKey', text, { shouldDirty: true, shouldValidate: true })
            }
          />
        }
      />
      {confirmationDialog}
      {leaving.confirmationDialog}
    </FormLayout>
  );
}
