import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ApiError } from '../../../core/api/ApiError';
import { useIsOffline } from '../../../core/session/storeSession.context';
import { Button } from '../../../ui/components/Button';
import { Sheet } from '../../../ui/components/Sheet';
import { spacing } from '../../../ui/tokens';
import { SaveNotice } from './SaveNotice';

export interface EditSheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface EditSheetProps extends EditSheetState {
  title: string;
  hasUnsavedChanges: boolean;
  saveLabel: string;
  isSaving: boolean;
  error: ApiError | null;
  onSave: () => void;
  children: ReactNode;
}

/** A form in a sheet. Its caller holds the form's state, which outlives the modal's content. */
export function EditSheet({
  isOpen,
  onClose,
  title,
  hasUnsavedChanges,
  saveLabel,
  isSaving,
  error,
  onSave,
  children,
}: EditSheetProps): ReactElement {
  // A modal would cover the screen that "Enter key" opens.
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  return (
    <Sheet
      isVisible={isOpen && isFocused}
      title={title}
      hasUnsavedChanges={hasUnsavedChanges}
      onRequestClose={onClose}
      footer={
        <>
          <SaveNotice error={error} />
          <Button
            label={isSaving ? 'Saving…' : saveLabel}
            isLoading={isSaving}
            isDisabled={isOffline}
            onPress={onSave}
          />
        </>
      }
    >
      <View pointerEvents={isSaving ? 'box-only' : 'auto'} style={styles.fields}>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
