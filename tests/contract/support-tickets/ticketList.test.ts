import { randomUUID } from 'node:crypto';

import type { TicketStatus } from '../../../src/features/support/support.schema';
import {
  listTickets,
  sendTicketReply,
  updateTicketStatus,
} from '../../../src/features/support/support.service';
import { setUpContractStore } from '../support/ContractStore';
import { selectTicketFixtures } from './ticketFixtures';

const store = setUpContractStore();
const fixtures = selectTicketFixtures(store);

async function listTicketIds(status?: TicketStatus) {
  return (await listTickets(store.client, { status })).items.map(ticket => ticket.id);
}

async function getFirstTicket() {
  return (await listTickets(store.client, { status: 'open' })).items[0];
}

test('lists a new ticket as open and unread', async () => {
  const ticket = await fixtures.createTicket();

  expect(await getFirstTicket()).toEqual({
    id: ticket.id,
    subject: ticket.subject,
    customerName: ticket.customerName,
    customerEmail: ticket.customerEmail,
    status: 'open',
    unread: true,
    updatedAt: expect.any(String),
    lastMessagePreview: ticket.body,
    lastMessageAuthor: 'customer',
  });
});

test('previews the last message as one line of 140 characters', async () => {
  await fixtures.createTicket({ body: `Hello,\n\n${'🧸'.repeat(200)}` });

  expect((await getFirstTicket())?.lastMessagePreview).toBe(`Hello, ${'🧸'.repeat(133)}`);
});

test('moves a ticket to the top when it gets a message', async () => {
  const olderTicket = await fixtures.createTicket();
  await fixtures.createTicket();

  await sendTicketReply(store.client, olderTicket.id, 'Shipped today', randomUUID());

  expect(await getFirstTicket()).toMatchObject({
    id: olderTicket.id,
    lastMessagePreview: 'Shipped today',
    lastMessageAuthor: 'store',
  });
});

test('lists a closed ticket only under its own status', async () => {
  const { id } = await fixtures.createTicket();

  await updateTicketStatus(store.client, id, 'closed');

  expect(await listTicketIds('closed')).toContain(id);
  expect(await listTicketIds('open')).not.toContain(id);
});

test('lists both statuses without a filter', async () => {
  const closedTicket = await fixtures.createTicket();
  const openTicket = await fixtures.createTicket();
  await updateTicketStatus(store.client, closedTicket.id, 'closed');

  expect((await listTicketIds()).slice(0, 2)).toEqual([openTicket.id, closedTicket.id]);
});

test('returns each ticket once when another arrives between two pages', async () => {
  const expectedIds: number[] = [];
  while (expectedIds.length < 25) expectedIds.unshift((await fixtures.createTicket()).id);

  const firstPage = await listTickets(store.client, { status: 'open' });
  await fixtures.createTicket();
  const cursor = firstPage.nextCursor;
  const secondPage = await listTickets(store.client, { status: 'open', cursor });

  const tickets = [...firstPage.items, ...secondPage.items.slice(0, 5)];
  expect(tickets.map(ticket => ticket.id)).toEqual(expectedIds);
});

test("gives times in the store's offset", async () => {
  await store.updateSettings({ timeZone: '+05:30' });
  await fixtures.createTicket();

  expect((await getFirstTicket())?.updatedAt).toMatch(/\+05:30$/);
});

test.each([
  ['status', { status: 'pending' as TicketStatus }],
  ['cursor', { cursor: 'not-a-cursor' }],
])('refuses an invalid %s', async (fieldName, query) => {
  await expect(listTickets(store.client, query)).rejects.toMatchObject({
    kind: 'validation',
    details: { fieldErrors: { [fieldName]: expect.any(String) } },
  });
});
