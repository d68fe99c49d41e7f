import { createStore, type StoreApi } from 'zustand';

import type { ApiError } from '../../core/api/ApiError';
import { createSessionValue } from '../../core/session/createSessionValue';
import type { Ticket } from './support.schema';

/** A reply that the store has not confirmed. */
export interface PendingReply {
  /** Also the idempotency key of every attempt. */
  id: string;
  ticketId: number;
  body: string;
  /** The thread's last message when the reply was written. */
  precedingMessageId: number;
  /** Null while a request is running. */
  error: ApiError | null;
}

interface RepliesState {
  draftByTicketId: Record<number, string>;
  pendingReplies: PendingReply[];
  setDraft(ticketId: number, draft: string): void;
  /** A new reply also clears its ticket's draft; a retried one does not. */
  markSending(reply: PendingReply): void;
  markFailed(replyId: string, error: ApiError): void;
  removeReply(replyId: string): void;
  /** Puts the reply's text before the current draft, so that neither is lost. */
  moveToDraft(reply: PendingReply): void;
  /** Removes the replies that `ticket` already holds because only their response was lost. */
  removeSavedReplies(ticket: Ticket): void;
}

function isSavedIn(ticket: Ticket, reply: PendingReply): boolean {
  return (
    ticket.id === reply.ticketId &&
    ticket.messages.some(
      ({ id, author, body }) =>
        id > reply.precedingMessageId && author === 'store' && body === reply.body,
    )
  );
}

function createRepliesStore(): StoreApi<RepliesState> {
  return createStore<RepliesState>((set, get) => {
    function setError(replyId: string, error: ApiError | null): void {
      set({
        pendingReplies: get().pendingReplies.map(reply =>
          reply.id === replyId ? { ...reply, error } : reply,
        ),
      });
    }

    return {
      draftByTicketId: {},
      pendingReplies: [],

      setDraft(ticketId, draft) {
        set({ draftByTicketId: { ...get().draftByTicketId, [ticketId]: draft } });
      },

      markSending(reply) {
        if (get().pendingReplies.some(({ id }) => id === reply.id)) {
          setError(reply.id, null);
        } else {
          set({ pendingReplies: [...get().pendingReplies, reply] });
          get().setDraft(reply.ticketId, '');
        }
      },

      markFailed: setError,

      removeReply(replyId) {
        set({ pendingReplies: get().pendingReplies.filter(({ id }) => id !== replyId) });
      },

      moveToDraft({ id, ticketId, body }) {
        const draft = get().draftByTicketId[ticketId]?.trim();
        get().setDraft(ticketId, draft ? `${body}\n\n${draft}` : body);
        get().removeReply(id);
      },

      removeSavedReplies(ticket) {
        set({ pendingReplies: get().pendingReplies.filter(reply => !isSavedIn(ticket, reply)) });
      },
    };
  });
}

/** Drafts and unconfirmed replies outlive the thread screen, in memory only. */
export const useRepliesStore = createSessionValue(createRepliesStore);
