import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import type { ApiError } from '../../../core/api/ApiError';
import { Sheet } from '../../../ui/components/Sheet';
import { ErrorBanner } from './ErrorBanner';
import { OfflineNotice } from './OfflineNotice';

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
          <OfflineNotice />
          {footer}
        </>
      }
    />
  );
}
