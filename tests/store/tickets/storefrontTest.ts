import { randomBytes } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Ticket, TicketSummary } from '../../../src/features/support/support.schema';
import { requestPlugin } from '../support/pluginRequests';
import {
  clearMail,
  clearNotices,
  createKey,
  listNotices,
  requestAsAdministrator,
} from '../support/testStore';

export { expect };

/** The capture plugin uses this header as the client's address, which has its own rate limit. */
export function createClientAddressHeader() {
  const [first, second] = randomBytes(2);
  return { 'X-Test-Client-Address': `10.${first}.${second}.1` };
}

/** Returns the URL of the support page, and creates the page if the store has none. */
export async function ensureSupportPage() {
  const route = '/tillside-test/v1/support-page';
  return (await requestAsAdministrator<{ url: string }>('POST', route)).url;
}

/** Playwright's `test` for the storefront: no JavaScript, an empty mailbox, and no PHP notice. */
export const test = baseTest.extend<{ supportPageUrl: string }>({
  javaScriptEnabled: false,
  supportPageUrl: [
    async ({ context }, runTest) => {
      await context.setExtraHTTPHeaders(createClientAddressHeader());
      await Promise.all([clearMail(), clearNotices()]);
      await runTest(await ensureSupportPage());
      expect(await listNotices()).toEqual([]);
    },
    { auto: true },
  ],
});

interface RequestFields {
  /** Omitted for a logged-in customer. */
  order?: { number: string; email: string };
  subject?: string;
  message?: string;
}

export async function submitRequestForm(
  page: Page,
  { order, subject = 'Where is my parcel?', message = 'Will it arrive by Friday?' }: RequestFields,
) {
  if (order) {
    await page.getByLabel('Order number').fill(order.number);
    await page.getByLabel('Billing email').fill(order.email);
  }
  await page.getByLabel('Subject').fill(subject);
  await page.getByLabel('Message', { exact: true }).fill(message);
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.waitForLoadState();
}

export async function submitReplyForm(page: Page, message: string) {
  await page.getByLabel('Your reply').fill(message);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await page.waitForLoadState();
}

/** Posts the page's form with values that a browser's controls do not allow. Returns the response. */
export async function postForm(
  page: Page,
  fields: Record<string, string>,
  headers?: Record<string, string>,
) {
  const nonce = await page.locator('[name=tillside_nonce]').inputValue();
  const entries = Object.entries({ nonce, subject: 'Hello', message: 'Any news?', ...fields });
  const form = Object.fromEntries(entries.map(([name, value]) => [`tillside_${name}`, value]));
  return page.request.post(page.url(), { form, headers, maxRedirects: 0 });
}

let connectionKey: Promise<{ key: string }> | undefined;

async function requestAsOwner(path: string, body?: object) {
  const { key } = await (connectionKey ??= createKey());
  const method = body ? 'POST' : 'GET';
  return (await requestPlugin({ method, path, key, body: body && JSON.stringify(body) })).body;
}

export async function listRecentTicketsOf(email: string): Promise<TicketSummary[]> {
  const { items }: { items: TicketSummary[] } = await requestAsOwner('/tickets');
  return items.filter(ticket => ticket.customerEmail === email);
}

export function fetchTicket(ticketId: number): Promise<Ticket> {
  return requestAsOwner(`/tickets/${ticketId}`);
}

export async function closeTicket(ticketId: number) {
  await requestAsOwner(`/tickets/${ticketId}/status`, { status: 'closed' });
}
