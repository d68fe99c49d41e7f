import { getTicket } from '../../../src/features/support/support.service';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { requestAsAdministrator } from '../support/testStore';
import { addCustomerMessage, createTicket, createUniqueEmail } from './ticketFixtures';

const store = setUpContractStore();

interface ExportItem {
  group_id: string;
  data: { name: string; value: string }[];
}

async function exportTickets(email: string) {
  const { items } = await requestAsAdministrator<{ items: ExportItem[] }>(
    'POST',
    '/tillside-test/v1/privacy/exporters',
    { email },
  );
  return items
    .filter(item => item.group_id === 'tillside-tickets')
    .map(item => item.data.map(field => field.value));
}

async function erasePersonalData(email: string) {
  await requestAsAdministrator('POST', '/tillside-test/v1/privacy/erasers', { email });
}

/** Returns an address with more tickets than one batch of the privacy tools holds. */
async function createCustomerWith21Tickets() {
  const customerEmail = createUniqueEmail();
  await Promise.all(Array.from({ length: 21 }, () => createTicket({ customerEmail })));
  return customerEmail;
}

test("the export holds the customer's ticket and no other", async () => {
  const ticket = await createTicket();
  await addCustomerMessage(ticket.id, 'Any news?');
  await createTicket();

  expect(await exportTickets(ticket.customerEmail)).toEqual([
    [ticket.subject, ticket.customerName, ticket.customerEmail, '', ticket.body, 'Any news?'],
  ]);
});

test('the export encodes markup for its HTML report', async () => {
  const ticket = await createTicket({ body: '<b>Hello</b>' });

  expect((await exportTickets(ticket.customerEmail))[0]).toContain('&lt;b&gt;Hello&lt;/b&gt;');
});

test('the export continues past one batch', async () => {
  expect(await exportTickets(await createCustomerWith21Tickets())).toHaveLength(21);
});

test('erasure continues past one batch', async () => {
  const email = await createCustomerWith21Tickets();

  await erasePersonalData(email);

  expect(await exportTickets(email)).toEqual([]);
});

test('erasure ignores the case of the address', async () => {
  const ticket = await createTicket();

  await erasePersonalData(ticket.customerEmail.toUpperCase());

  await expect(getTicket(store.client, ticket.id)).rejects.toMatchObject({ kind: 'notFound' });
});

test("erasure keeps another customer's ticket", async () => {
  const erasedTicket = await createTicket();
  const otherTicket = await createTicket();

  await erasePersonalData(erasedTicket.customerEmail);

  expect((await getTicket(store.client, otherTicket.id)).messages).toHaveLength(1);
});
