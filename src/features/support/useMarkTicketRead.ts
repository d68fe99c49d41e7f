import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useApiMutation } from '../../core/cache/useApiMutation';
import { useIsOffline } from '../../core/session/storeSession.context';
import { writeTicketSummary } from './cacheUpdates';
import { findUnreadMessageId } from './support.rules';
import type { Ticket } from './support.schema';
import { markTicketRead } from './support.service';

/** Marks the displayed messages as read. A failure shows no error: the ticket stays unread. */
export function useMarkTicketRead(ticket: Ticket): void {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { mutate } = useApiMutation({
    send: (client, messageId: number) => markTicketRead(client, ticket.id, messageId),
    updateCache: writeTicketSummary,
  });
  const markRead = useEffectEvent(mutate);
  const unreadMessageId = findUnreadMessageId(ticket);

  useEffect(() => {
    if (unreadMessageId !== undefined && isFocused && !isOffline) markRead(unreadMessageId);
  }, [unreadMessageId, isFocused, isOffline]);
}
