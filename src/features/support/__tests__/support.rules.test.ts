import { findUnreadMessageId, getInitials } from '../support.rules';
import type { Ticket } from '../support.schema';

test.each([
  ['Tomas J. Reed', 'TR'],
  ['inés', 'I'],
  ['guest@example.com', 'G'],
  ['🧸 Kids', '🧸K'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test("the read marker is the customer's last message, not a later reply", () => {
  const messages = [
    { id: 1, author: 'customer' },
    { id: 2, author: 'customer' },
    { id: 4, author: 'store' },
  ];

  expect(findUnreadMessageId({ unread: true, messages } as Ticket)).toBe(2);
});
