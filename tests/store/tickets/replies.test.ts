import { randomUUID } from 'node:crypto';

import { getDashboard } from '../../../src/features/sales/sales.service';
import {
  getTicket,
  sendTicketReply,
  updateTicketStatus,
} from '../../../src/features/support/support.service';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { setOptions } from '../support/testStore';
import { createOrder, createTicket, listMailTo, trashOrder } from './ticketFixtures';

const store = setUpContractStore();

const MARKUP = '<a href="https://example.com">Dogs <5 kg</a> &amp; R&D;';

function sendReply(ticketId: number, body: string, idempotencyKey = randomUUID()) {
  return sendTicketReply(store.client, ticketId, body, idempotencyKey);
}

/** Returns the mail of one reply that is sent under the given WooCommerce email settings. */
async function sendReplyWithSettings(body: string, emailSettings: object) {
  const ticket = await createTicket();
  const previousOptions = await setOptions({
    woocommerce_tillside_store_reply_settings: emailSettings,
  });
  await sendReply(ticket.id, body).finally(() => setOptions(previousOptions));
  return listMailTo(ticket.customerEmail);
}

test('20 concurrent repeats of a reply make one message and one email', async () => {
  const ticket = await createTicket();
  const idempotencyKey = randomUUID();

  await Promise.allSettled(
    Array.from({ length: 20 }, () => sendReply(ticket.id, 'Shipped today', idempotencyKey)),
  );

  expect((await getTicket(store.client, ticket.id)).messages).toHaveLength(2);
  expect(await listMailTo(ticket.customerEmail)).toHaveLength(1);
});

test('each of 10 concurrent replies gets its own message back', async () => {
  const { id } = await createTicket();
  const bodies = Array.from({ length: 10 }, (_, index) => `Reply ${index}`);

  const messages = await Promise.all(bodies.map(body => sendReply(id, body)));

  expect(messages.map(message => message.body)).toEqual(bodies);
});

test('the email links to the thread', async () => {
  const ticket = await createTicket();

  await sendReply(ticket.id, 'Shipped today');

  expect((await store.listMail())[0]?.body).toContain(`href="${ticket.threadUrl}"`);
});

test('an HTML email shows markup as text', async () => {
  const [mail] = await sendReplyWithSettings(MARKUP, { enabled: 'yes', email_type: 'html' });

  expect(mail?.body).toContain(
    '&lt;a href="https://example.com"&gt;Dogs &lt;5 kg&lt;/a&gt; &amp;amp; R&amp;D;',
  );
});

test('a plain-text email keeps markup as typed', async () => {
  const [mail] = await sendReplyWithSettings(MARKUP, { enabled: 'yes', email_type: 'plain' });

  expect(mail?.body).toContain(MARKUP);
});

test("the email subject keeps the ticket's subject as typed", async () => {
  const { id } = await createTicket({ subject: MARKUP });

  await sendReply(id, 'Shipped today');

  expect((await store.listMail())[0]?.subject).toContain(MARKUP);
});

test('no email is sent when the owner disabled it in WooCommerce', async () => {
  expect(await sendReplyWithSettings('Shipped today', { enabled: 'no' })).toEqual([]);
});

test('a ticket opens without its order once that is trashed', async () => {
  const order = await createOrder();
  const { id } = await createTicket({ orderId: order.id });

  await trashOrder(order.id);

  expect((await getTicket(store.client, id)).order).toBeNull();
});

test('the dashboard counts open tickets, and unread tickets of either status', async () => {
  const query = { period: 'today', lowStockThreshold: 5 } as const;
  const initialCounts = await getDashboard(store.client, query);

  await createTicket();
  await updateTicketStatus(store.client, (await createTicket()).id, 'closed');

  expect(await getDashboard(store.client, query)).toMatchObject({
    openTicketCount: initialCounts.openTicketCount + 1,
    unreadTicketCount: initialCounts.unreadTicketCount + 2,
  });
});
