import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ApiError } from '../../../core/api/ApiError';
import { useStoreSession } from '../../../core/session/storeSession.context';
import { DisabledReason } from '../../../ui/components/DisabledReason';
import { Sheet } from '../../../ui/components/Sheet';
import { TextButton } from '../../../ui/components/TextButton';
import { spacing } from '../../../ui/tokens';
import { ErrorBanner } from '../../connection/components/ErrorBanner';
import { useOfflineReason } from '../../connection/useOfflineReason';

interface EditSheetProps extends Omit<ComponentProps<typeof Sheet>, 'onDismissed'> {
  error: ApiError | null;
  /** Keeps the sheet open, so that a failure finds the typed text still there. */
  isSaving?: boolean;
}

/** A sheet that saves to the store. Keep its form state outside `children`, which can unmount. */
export function EditSheet({
  isVisible,
  error,
  isSaving = false,
  hasUnsavedChanges,
  onRequestClose,
  footer,
  ...sheetProps
}: EditSheetProps): ReactElement {
  const isFocused = useIsFocused();
  const offlineReason = useOfflineReason();
  const { cacheStore } = useStoreSession();

  return (
    <Sheet
      {...sheetProps}
      // A modal would cover the key re-entry screen that the error's action opens.
      isVisible={isVisible && isFocused}
      hasUnsavedChanges={hasUnsavedChanges && !isSaving}
      onRequestClose={() => !isSaving && onRequestClose()}
      footer={
        <>
          <ErrorBanner error={error} />
          {offlineReason && (
            <View style={styles.offlineRow}>
              <DisabledReason reason={offlineReason} />
              {/* The screen's offline banner, which has the same action, is behind the sheet. */}
              <TextButton
                label="Check again"
                isLink
                onPress={() => cacheStore.getState().invalidate()}
              />
            </View>
          )}
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  offlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
