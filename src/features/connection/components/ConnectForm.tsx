import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { usePlatformServices } from '../../../core/platform/platformServices.context';
import type { SavedStore } from '../../../stores/connections.store';
import { ActionBar } from '../../../ui/components/ActionBar';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { FormLayout } from '../../../ui/components/FormLayout';
import { FormTextField } from '../../../ui/components/FormTextField';
import { TextButton } from '../../../ui/components/TextButton';
import { connectFormSchema } from '../connection.schema';
import { useConnectStore } from '../useConnectStore';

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
  const { clipboard } = usePlatformServices();
  const { connect, isConnecting, failure, confirmationDialog } = useConnectStore({
    storeId: savedStore?.id,
    onConnected,
  });
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(connectFormSchema),
    defaultValues: { baseUrl: savedStore?.baseUrl ?? '', connectionKey: '' },
  });
  const submitForm = (): Promise<void> => handleSubmit(connect)();

  async function pasteConnectionKey(): Promise<void> {
    setValue('connectionKey', (await clipboard.getText()).trim(), { shouldValidate: true });
  }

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
        trailing={<TextButton label="Paste" onPress={pasteConnectionKey} />}
      />
      {confirmationDialog}
    </FormLayout>
  );
}
