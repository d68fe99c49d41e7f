import { randomUUID } from 'node:crypto';

import type { TicketStatus } from '../../../src/features/support/support.schema';
import {
  getTicket,
  markTicketRead,
  sendTicketReply,
  updateTicketStatus,
} from '../../../src/features/support/support.service';
import { setUpContractStore } from '../support/ContractStore';
import { selectTicketFixtures } from './ticketFixtures';

const store = setUpContractStore();
const fixtures = selectTicketFixtures(store);

const MISSING_TICKET_ID = 999_999_999;

function sendReply(ticketId: number, body: string, idempotencyKey = randomUUID()) {
  return sendTicketReply(store.client, ticketId, body, idempotencyKey);
}

async function getLastMessageId(ticketId: number) {
  return (await getTicket(store.client, ticketId)).messages.at(-1)!.id;
}

describe('thread', () => {
  test('returns the messages oldest first', async () => {
    const { id } = await fixtures.createTicket({ body: 'First' });
    await sendReply(id, 'Second');
    await fixtures.addCustomerMessage(id, 'Third');

    expect((await getTicket(store.client, id)).messages).toMatchObject([
      { author: 'customer', body: 'First' },
      { author: 'store', body: 'Second' },
      { author: 'customer', body: 'Third' },
    ]);
  });

  test('includes the summary of its order', async () => {
    const order = await fixtures.createOrder();
    const { id } = await fixtures.createTicket({ orderId: order.id });

    expect((await getTicket(store.client, id)).order).toMatchObject({
      id: order.id,
      number: order.number,
    });
  });

  test('has a null order when the ticket is about none', async () => {
    const { id } = await fixtures.createTicket();

    expect((await getTicket(store.client, id)).order).toBeNull();
  });

  test.each([
    ['reading', () => getTicket(store.client, MISSING_TICKET_ID)],
    ['marking', () => markTicketRead(store.client, MISSING_TICKET_ID, 1)],
    ['answering', () => sendReply(MISSING_TICKET_ID, 'Hello')],
    ['closing', () => updateTicketStatus(store.client, MISSING_TICKET_ID, 'closed')],
  ])('reports notFound on %s a missing ticket', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ kind: 'notFound' });
  });
});

describe('unread', () => {
  test('is not cleared by fetching the thread', async () => {
    const { id } = await fixtures.createTicket();
    await getTicket(store.client, id);

    expect((await getTicket(store.client, id)).unread).toBe(true);
  });

  test('is cleared by marking the last message read', async () => {
    const { id } = await fixtures.createTicket();

    const summary = await markTicketRead(store.client, id, await getLastMessageId(id));

    expect(summary.unread).toBe(false);
  });

  test('stays set when the customer wrote after the marked message', async () => {
    const { id } = await fixtures.createTicket();
    const displayedMessageId = await getLastMessageId(id);
    await fixtures.addCustomerMessage(id, 'One more thing');

    expect((await markTicketRead(store.client, id, displayedMessageId)).unread).toBe(true);
  });

  test("is set again by a customer's message", async () => {
    const { id } = await fixtures.createTicket();
    await markTicketRead(store.client, id, await getLastMessageId(id));

    await fixtures.addCustomerMessage(id, 'Any news?');

    expect((await getTicket(store.client, id)).unread).toBe(true);
  });
});

describe('reply', () => {
  test.each([
    ['markup', 'Dogs <5 kg and >2 kg <b>only</b> &amp; [cart]'],
    ['quotes and backslashes', `It's "C:\\new" at 100%s`],
    ['line breaks', 'Hello,\n\nShipped today'],
    ['a single zero', '0'],
    ['5,000 emoji', '🧸'.repeat(5000)],
  ])('keeps %s as typed', async (_description, body) => {
    const { id } = await fixtures.createTicket();

    const message = await sendReply(id, body);

    expect(message.body).toBe(body);
    expect((await getTicket(store.client, id)).messages.at(-1)).toEqual(message);
  });

  test('is trimmed', async () => {
    const { id } = await fixtures.createTicket();

    expect((await sendReply(id, '\n Shipped today\u00a0\n')).body).toBe('Shipped today');
  });

  test.each([
    ['empty', ''],
    ['only white space', ' \n\u00a0'],
  ])('is refused when it is %s', async (_description, body) => {
    const { id } = await fixtures.createTicket();

    await expect(sendReply(id, body)).rejects.toMatchObject({
      kind: 'validation',
      details: { fieldErrors: { body: expect.any(String) } },
    });
  });

  test('is refused with the limit when it has 5,001 characters', async () => {
    const { id } = await fixtures.createTicket();

    await expect(sendReply(id, 'a'.repeat(5001))).rejects.toMatchObject({
      kind: 'payloadTooLarge',
      details: { serverMessage: expect.stringContaining('5,000 characters') },
    });
  });

  test('makes one message and one email when it is retried', async () => {
    const ticket = await fixtures.createTicket();
    const idempotencyKey = randomUUID();

    const firstResult = await sendReply(ticket.id, 'Shipped today', idempotencyKey);
    const retryResult = await sendReply(ticket.id, 'Shipped today', idempotencyKey);

    expect(retryResult).toEqual(firstResult);
    expect((await getTicket(store.client, ticket.id)).messages).toHaveLength(2);
    expect(await store.listMail()).toMatchObject([
      { to: ticket.customerEmail, body: expect.stringContaining('Shipped today') },
    ]);
  });

  test('is refused when its idempotency key was used for another text', async () => {
    const { id } = await fixtures.createTicket();
    const idempotencyKey = randomUUID();
    await sendReply(id, 'Shipped today', idempotencyKey);

    await expect(sendReply(id, 'Shipped tomorrow', idempotencyKey)).rejects.toMatchObject({
      kind: 'idempotencyMismatch',
    });
  });

  test('leaves a closed ticket closed', async () => {
    const { id } = await fixtures.createTicket();
    await updateTicketStatus(store.client, id, 'closed');

    await sendReply(id, 'One last note');

    expect((await getTicket(store.client, id)).status).toBe('closed');
  });
});

describe('status', () => {
  test('can be set to closed twice', async () => {
    const { id } = await fixtures.createTicket();
    await updateTicketStatus(store.client, id, 'closed');

    expect((await updateTicketStatus(store.client, id, 'closed')).status).toBe('closed');
  });

  test('can be set back to open', async () => {
    const { id } = await fixtures.createTicket();
    await updateTicketStatus(store.client, id, 'closed');

    expect((await updateTicketStatus(store.client, id, 'open')).status).toBe('open');
  });

  test("is set to open by a customer's message", async () => {
    const { id } = await fixtures.createTicket();
    await updateTicketStatus(store.client, id, 'closed');

    await fixtures.addCustomerMessage(id, 'It still has not arrived');

    expect((await getTicket(store.client, id)).status).toBe('open');
  });

  test('refuses an unknown value', async () => {
    const { id } = await fixtures.createTicket();

    await expect(
      updateTicketStatus(store.client, id, 'solved' as TicketStatus),
    ).rejects.toMatchObject({ kind: 'validation' });
  });
});
