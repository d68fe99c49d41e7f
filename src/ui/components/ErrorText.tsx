import type { ReactElement } from 'react';

import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';

/** A short error beside the control that it concerns. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <AppText variant="label" color="danger" role="alert">
      {message}
    </AppText>
  );
}
