import type { OrderNoteInput } from '../../../src/features/orders/orders.schema';
import { createOrderNote, listOrderNotes } from '../../../src/features/orders/orders.service';
import { setUpContractStore } from '../support/ContractStore';
import { collectPages } from './collectPages';
import { setUpOrderFixtures } from './orderFixtures';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

const PRIVATE_NOTE = { body: 'Left at the depot', isCustomerNote: false };
const CUSTOMER_NOTE = { body: 'Your parcel leaves today', isCustomerNote: true };

let orderId: number;

beforeEach(async () => {
  orderId = await fixtures.createOrder({ status: 'pending' });
});

function addNote(input: OrderNoteInput, idempotencyKey = crypto.randomUUID()) {
  return createOrderNote(store.client, orderId, input, idempotencyKey);
}

function listAllNotes() {
  return collectPages(cursor => listOrderNotes(store.client, orderId, { cursor }));
}

describe('history', () => {
  test('lists 25 notes newest first, across pages', async () => {
    const bodies = Array.from({ length: 25 }, (_, index) => `Note ${index}`);
    await fixtures.addOrderNotes(orderId, bodies);

    expect((await listAllNotes()).map(note => note.body)).toEqual(bodies.reverse());
  });

  test('names WooCommerce as the author of a system note', async () => {
    await fixtures.addOrderNotes(orderId, ['Payment received.']);

    expect(await listAllNotes()).toMatchObject([{ authorName: 'WooCommerce' }]);
  });

  test("keeps a note's instant when the store's time zone changes", async () => {
    const note = await addNote(PRIVATE_NOTE);

    await store.updateSettings({ timeZone: 'Pacific/Auckland' });

    const instants = (await listAllNotes()).map(({ createdAt }) => Date.parse(createdAt));
    expect(instants).toEqual([Date.parse(note.createdAt)]);
  });

  test('does not find the notes of a trashed order', async () => {
    await fixtures.trashOrder(orderId);

    await expect(listAllNotes()).rejects.toMatchObject({ kind: 'notFound' });
  });
});

describe('adding', () => {
  test.each([PRIVATE_NOTE, CUSTOMER_NOTE])('adds %j to the history', async input => {
    const note = await addNote(input);

    expect(note).toMatchObject(input);
    expect(await listAllNotes()).toContainEqual(note);
  });

  test('sends no email for a private note', async () => {
    await addNote(PRIVATE_NOTE);

    expect(await store.listMail()).toEqual([]);
  });

  test('emails a customer note to the customer', async () => {
    await addNote(CUSTOMER_NOTE);

    expect(await store.listMail()).toMatchObject([
      { to: 'mara@example.com', body: expect.stringContaining(CUSTOMER_NOTE.body) },
    ]);
  });

  test.each([
    'Dogs <5 kg and >2 kg',
    '<b>Fragile</b> &amp; heavy',
    'It\'s in "C:\\Labels\\new"',
    'First line\nSecond line\n\nThird 🧸',
  ])('keeps %j as typed', async body => {
    await addNote({ ...PRIVATE_NOTE, body });

    expect(await listAllNotes()).toMatchObject([{ body }]);
  });

  test('accepts 5,000 characters that grow when encoded', async () => {
    const body = '&🧸'.repeat(2500);

    expect(await addNote({ ...PRIVATE_NOTE, body })).toMatchObject({ body });
  });

  test('refuses a blank body', async () => {
    await expect(addNote({ ...PRIVATE_NOTE, body: ' \n\u00a0' })).rejects.toMatchObject({
      details: { fieldErrors: { body: expect.any(String) } },
    });
  });

  test('refuses 5,001 characters and names the limit', async () => {
    await expect(addNote({ ...PRIVATE_NOTE, body: 'a'.repeat(5001) })).rejects.toMatchObject({
      kind: 'payloadTooLarge',
      details: { serverMessage: expect.stringContaining('5,000 characters') },
    });
  });

  test('refuses a note on a cancelled order', async () => {
    await fixtures.setOrderStatus(orderId, 'cancelled');

    await expect(addNote(PRIVATE_NOTE)).rejects.toMatchObject({ kind: 'orderLocked' });
  });
});

describe('retrying', () => {
  test('adds and emails the note once', async () => {
    const idempotencyKey = crypto.randomUUID();
    const note = await addNote(CUSTOMER_NOTE, idempotencyKey);

    expect(await addNote(CUSTOMER_NOTE, idempotencyKey)).toEqual(note);
    expect((await listAllNotes()).filter(({ body }) => body === note.body)).toHaveLength(1);
    expect(await store.listMail()).toHaveLength(1);
  });

  test('returns the first note in the refusal of another body', async () => {
    const idempotencyKey = crypto.randomUUID();
    const note = await addNote(PRIVATE_NOTE, idempotencyKey);

    await expect(addNote(CUSTOMER_NOTE, idempotencyKey)).rejects.toMatchObject({
      kind: 'idempotencyMismatch',
      details: { currentRecord: note },
    });
  });
});
