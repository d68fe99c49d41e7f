import type { Page } from '@playwright/test';

import { logIn } from '../support/logIn';
import { createStoreUrl, createUser, listMail } from '../support/testStore';
import {
  expect,
  fetchTicket,
  listRecentTicketsOf,
  postForm,
  submitRequestForm,
  test,
} from './storefrontTest';
import { createOrder, listMailTo } from './ticketFixtures';

async function logInAsNewCustomer(page: Page) {
  const user = await createUser('customer');
  await page.context().clearCookies();
  await logIn(page, user);
  return { id: user.id, email: `${user.username}@example.com` };
}

test('"Get help" on an order opens a ticket about that order', async ({ page }) => {
  const customer = await logInAsNewCustomer(page);
  const order = await createOrder({ customerId: customer.id });
  await createOrder({ customerId: customer.id });

  await page.goto(createStoreUrl(`/?pagename=my-account&view-order=${order.id}`));
  await page.getByRole('link', { name: 'Get help' }).click();
  await submitRequestForm(page, {});

  const [summary] = await listRecentTicketsOf(customer.email);
  expect((await fetchTicket(summary!.id)).order?.id).toBe(order.id);
});

test('a customer without an order sees the new thread at once', async ({
  page,
  supportPageUrl,
}) => {
  await logInAsNewCustomer(page);
  await page.goto(supportPageUrl);

  await submitRequestForm(page, { subject: 'Do you ship to Norway?' });

  await expect(page.getByRole('heading', { name: 'Do you ship to Norway?' })).toBeVisible();
});

test("mail goes to the account's address, not to a posted one", async ({
  page,
  supportPageUrl,
}) => {
  const customer = await logInAsNewCustomer(page);
  await page.goto(supportPageUrl);

  await postForm(page, { email: 'someone-else@example.com' });

  expect(await listMailTo(customer.email)).toHaveLength(1);
  expect(await listMailTo('someone-else@example.com')).toEqual([]);
});

test("another customer's order is refused", async ({ page, supportPageUrl }) => {
  const otherOrder = await createOrder();
  await logInAsNewCustomer(page);
  await page.goto(supportPageUrl);

  const response = await postForm(page, { order_id: String(otherOrder.id) });

  expect(await response.text()).toContain('Choose one of your orders.');
  expect(await listMail()).toEqual([]);
});

test("the page lists the customer's own requests only", async ({ page, supportPageUrl }) => {
  for (const subject of ['Request of another customer', 'Request of this customer']) {
    await logInAsNewCustomer(page);
    await page.goto(supportPageUrl);
    await submitRequestForm(page, { subject });
  }

  await page.goto(supportPageUrl);

  await expect(page.getByRole('link', { name: 'Request of' })).toHaveText([
    'Request of this customer',
  ]);
});
