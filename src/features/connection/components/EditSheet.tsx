import type { ComponentProps, ReactElement } from 'react';

import type { ApiError } from '../../../core/api/ApiError';
import { NoticeArea } from '../../../ui/components/NoticeArea';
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
  error,
  isSaving = false,
  hasUnsavedChanges,
  onRequestClose,
  footer,
  ...sheetProps
}: EditSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={hasUnsavedChanges && !isSaving}
      onRequestClose={() => !isSaving && onRequestClose()}
      footer={
        <>
          <NoticeArea>
            <ErrorBanner error={error} />
            <OfflineNotice />
          </NoticeArea>
          {footer}
        </>
      }
    />
  );
}
