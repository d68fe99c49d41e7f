import { useState } from 'react';

import type { ApiError } from '../../core/api/ApiError';
import { useApiMutation } from '../../core/cache/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { writeTicketSummary } from './cacheUpdates';
import type { TicketStatus } from './support.schema';
import { updateTicketStatus } from './support.service';

export interface TicketStatusChange {
  /** Closes an open ticket, or reopens a closed one. */
  toggleStatus: () => void;
  isPending: boolean;
  error: ApiError | null;
}

export function useTicketStatusChange(
  ticketId: number,
  currentStatus: TicketStatus | undefined,
): TicketStatusChange {
  const showToast = useToast();
  const [requestedStatus, setRequestedStatus] = useState<TicketStatus>();
  const { mutate, isPending, error } = useApiMutation({
    send: (client, status: TicketStatus) => updateTicketStatus(client, ticketId, status),
    updateCache: writeTicketSummary,
  });

  async function toggleStatus(): Promise<void> {
    const status = currentStatus === 'open' ? 'closed' : 'open';
    setRequestedStatus(status);
    const outcome = await mutate(status);
    if (outcome.status === 'succeeded') {
      showToast(status === 'closed' ? 'Ticket closed' : 'Ticket reopened');
    }
  }

  // After a timeout, the reloaded ticket can show that the change was saved.
  return { toggleStatus, isPending, error: requestedStatus === currentStatus ? null : error };
}
