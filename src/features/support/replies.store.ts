import { createStore, type StoreApi } from 'zustand';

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
  status: 'sending' | 'failed';
}

interface RepliesState {
  draftByTicketId: Record<number, string>;
  pendingReplies: PendingReply[];
  setDraft(ticketId: number, draft: string): void;
  /** A new reply also clears its ticket's draft; a retried one does not. */
  markSending(reply: PendingReply): void;
  markFailed(replyId: string): void;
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
    function setStatus(replyId: string, status: PendingReply['status']): void {
      set({
        pendingReplies: get().pendingReplies.map(reply =>
          reply.id === replyId ? { ...reply, status } : reply,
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
          setStatus(reply.id, 'sending');
        } else {
          set({ pendingReplies: [...get().pendingReplies, reply] });
          get().setDraft(reply.ticketId, '');
        }
      },

      markFailed(replyId) {
        setStatus(replyId, 'failed');
      },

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
