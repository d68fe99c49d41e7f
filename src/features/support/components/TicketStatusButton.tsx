import type { ReactElement } from 'react';

import { useIsOffline } from '../../../core/session/storeSession.context';
import { TextButton } from '../../../ui/components/TextButton';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import type { TicketStatus } from '../support.schema';
import type { TicketStatusChange } from '../useTicketStatusChange';

const labelsByStatus = {
  open: { full: 'Close ticket', short: 'Close', pending: 'Closing…' },
  closed: { full: 'Reopen ticket', short: 'Reopen', pending: 'Reopening…' },
};

interface TicketStatusButtonProps {
  status: TicketStatus;
  statusChange: TicketStatusChange;
}

export function TicketStatusButton({
  status,
  statusChange: { isPending, toggleStatus },
}: TicketStatusButtonProps): ReactElement {
  const isOffline = useIsOffline();
  const labels = labelsByStatus[status];
  const idleLabel = useIsCompactLayout() ? labels.short : labels.full;

  return (
    <TextButton
      label={isPending ? labels.pending : idleLabel}
      accessibilityLabel={isPending ? labels.pending : labels.full}
      isDisabled={isOffline || isPending}
      onPress={toggleStatus}
    />
  );
}
