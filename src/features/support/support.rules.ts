import { countCharacters } from '../../core/format/text';
import type { Ticket, TicketSummary } from './support.schema';

export const MAX_REPLY_LENGTH = 5000;

export function isValidReply(draft: string): boolean {
  const length = countCharacters(draft);
  return length >= 1 && length <= MAX_REPLY_LENGTH;
}

export function getCustomerLabel({ customerName, customerEmail }: TicketSummary): string {
  return customerName || customerEmail;
}

/** "TR" for "Tomas J. Reed". */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(' ')
    .filter(Boolean)
    .map(word => [...word][0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/**
 * Returns the id to send as the read marker, or undefined when nothing is unread. It is never the
 * id of the store's own reply, which can be newer than a customer message that has not loaded yet.
 */
export function findUnreadMessageId({ unread, messages }: Ticket): number | undefined {
  return unread ? messages.filter(({ author }) => author === 'customer').at(-1)?.id : undefined;
}
