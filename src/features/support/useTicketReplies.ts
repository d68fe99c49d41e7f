import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ApiError } from '../../core/api/ApiError';
import { useApiMutation } from '../../core/cache/useApiMutation';
import { usePlatformServices } from '../../core/platform/platformServices.context';
import { useIsOffline } from '../../core/session/storeSession.context';
import { writeTicketMessage } from './cacheUpdates';
import { useRepliesStore, type PendingReply } from './replies.store';
import type { Ticket } from './support.schema';
import { sendTicketReply } from './support.service';

export interface TicketReplies {
  pendingReplies: PendingReply[];
  /** False while offline, and while a reply is being sent, which keeps replies in order. */
  canSend: boolean;
  /** The failure of the last attempt on this screen, while a reply is unsent. */
  error: ApiError | null;
  sendReply: (draft: string) => void;
  retryReply: (reply: PendingReply) => void;
  editReply: (reply: PendingReply) => void;
}

export function useTicketReplies(ticket: Ticket): TicketReplies {
  const { createUuid } = usePlatformServices();
  const isOffline = useIsOffline();
  const repliesStore = useRepliesStore();
  const { markSending, markFailed, removeReply, moveToDraft, removeSavedReplies } =
    repliesStore.getState();
  const pendingReplies = useStore(
    repliesStore,
    useShallow(state => state.pendingReplies.filter(reply => reply.ticketId === ticket.id)),
  );

  // These callbacks also run after the screen has closed, so they record the outcome themselves.
  const { mutate, isPending, error } = useApiMutation({
    send: (client, reply: PendingReply) => {
      markSending(reply);
      return sendTicketReply(client, reply.ticketId, reply.body, reply.id).catch(thrownError => {
        markFailed(reply.id);
        throw thrownError;
      });
    },
    updateCache: (cache, message, reply) => {
      writeTicketMessage(cache, reply.ticketId, message);
      removeReply(reply.id);
    },
  });

  useLayoutEffect(() => removeSavedReplies(ticket), [removeSavedReplies, ticket]);

  return {
    pendingReplies,
    canSend: !isOffline && !isPending && pendingReplies.every(reply => reply.status === 'failed'),
    error: pendingReplies.length > 0 ? error : null,
    sendReply: draft =>
      mutate({
        id: createUuid(),
        ticketId: ticket.id,
        body: draft.trim(),
        precedingMessageId: ticket.messages.at(-1)?.id ?? 0,
        status: 'sending',
      }),
    retryReply: mutate,
    editReply: moveToDraft,
  };
}
