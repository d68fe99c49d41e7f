import { listMail, requestAsAdministrator } from '../support/testStore';

export function createUniqueEmail() {
  return `customer-${crypto.randomUUID()}@example.com`;
}

export async function createOrder(options: { customerId?: number; number?: string } = {}) {
  const email = createUniqueEmail();
  const order = await requestAsAdministrator<{ id: number; number: string; order_key: string }>(
    'POST',
    '/wc/v3/orders',
    {
      customer_id: options.customerId,
      billing: { first_name: 'Tomas', last_name: 'Reed', email },
      meta_data: options.number ? [{ key: '_order_number', value: options.number }] : [],
    },
  );
  return { id: order.id, number: order.number, key: order.order_key, email };
}

export async function trashOrder(orderId: number) {
  await requestAsAdministrator('DELETE', `/wc/v3/orders/${orderId}`);
}

export interface TicketFields {
  subject: string;
  body: string;
  customerName: string;
  customerEmail: string;
  orderId?: number;
}

export function createTicketFields(overrides: Partial<TicketFields> = {}): TicketFields {
  return {
    subject: 'Where is my parcel?',
    body: 'Will it arrive by Friday?',
    customerName: 'Tomas Reed',
    customerEmail: createUniqueEmail(),
    ...overrides,
  };
}

/** Bypasses the storefront form, so it sends no email and counts toward no rate limit. */
export async function createTicket(overrides: Partial<TicketFields> = {}) {
  const fields = createTicketFields(overrides);
  const ticket = await requestAsAdministrator<{ id: number; threadUrl: string }>(
    'POST',
    '/tillside-test/v1/tickets',
    fields,
  );
  return { ...fields, ...ticket };
}

export async function addCustomerMessage(ticketId: number, body: string) {
  const route = `/tillside-test/v1/tickets/${ticketId}/customer-messages`;
  await requestAsAdministrator('POST', route, { body });
}

export async function listMailTo(address: string) {
  return (await listMail()).filter(mail => mail.to === address);
}

export async function findEmailedThreadUrl(address: string) {
  const lastMail = (await listMailTo(address)).at(-1);
  const [threadUrl] = /http[^\s"]+tillside_ticket=[\w-]+/.exec(lastMail?.body ?? '') ?? [];
  if (!threadUrl) throw new Error(`The last email to ${address} has no thread link.`);
  return threadUrl;
}
