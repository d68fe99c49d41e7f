import { postFields } from './support/pluginRequests';
import { createKey, requestAsAdministrator } from './support/testStore';
import { createTicket } from './tickets/ticketFixtures';

// Word processors copy a line break as a vertical tab, and PDF readers add control characters.
const PASTED_TEXT = '\ufeffLinen\vWool\r\nSilk\0\n';
const CLEAN_TEXT = 'Linen\nWool\nSilk';

let key: string;

beforeAll(async () => {
  ({ key } = await createKey());
});

test('a pasted reply keeps its lines and loses its control characters', async () => {
  const ticket = await createTicket();

  const message = await postFields(key, `/tickets/${ticket.id}/messages`, { body: PASTED_TEXT });

  expect(message.body).toBe(CLEAN_TEXT);
});

test('a pasted note keeps its lines and loses its control characters', async () => {
  const order = await requestAsAdministrator<{ id: number }>('POST', '/wc/v3/orders', {});

  const note = await postFields(key, `/orders/${order.id}/notes`, {
    body: PASTED_TEXT,
    isCustomerNote: false,
  });

  expect(note.body).toBe(CLEAN_TEXT);
});

test('a pasted description keeps its lines and loses its control characters', async () => {
  const fields = { name: 'Throw', regularPrice: '80.00', description: PASTED_TEXT };

  const product = await postFields(key, '/products', fields);

  expect(product.description).toBe(CLEAN_TEXT);
});
