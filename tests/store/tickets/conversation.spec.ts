import { connectApp, expect, test } from '../../support/previewTest';
import { createKey, getStoreSetting } from '../support/testStore';
import {
  createClientAddressHeader,
  ensureSupportPage,
  submitReplyForm,
  submitRequestForm,
} from './storefrontTest';
import { createOrder, findEmailedThreadUrl, listMailTo } from './ticketFixtures';

test('a guest on the storefront and the owner in the app hold a conversation', async ({
  browser,
  page: appPage,
}) => {
  const order = await createOrder();
  const subject = `Where is parcel ${order.number}`;
  const guestPage = await browser.newPage({
    javaScriptEnabled: false,
    extraHTTPHeaders: createClientAddressHeader(),
  });
  const ticketRow = appPage.getByRole('button', { name: subject });

  await test.step('the guest opens a ticket', async () => {
    await guestPage.goto(await ensureSupportPage());
    await submitRequestForm(guestPage, { order, subject });
  });

  await test.step('the owner answers it', async () => {
    const { key } = await createKey();
    await connectApp(appPage, { baseUrl: getStoreSetting('URL'), connectionKey: key });
    await appPage.getByRole('button', { name: 'Support' }).click();
    await ticketRow.click();
    await expect(appPage.getByText(`Order #${order.number}`)).toBeVisible();
    await appPage.getByRole('textbox', { name: 'Reply' }).fill('Shipped today');
    await appPage.getByRole('button', { name: 'Send' }).click();
    await expect.poll(() => listMailTo(order.email)).toHaveLength(2);
    await appPage.getByRole('button', { name: 'Back' }).click();
    await expect(ticketRow).toHaveAccessibleName(/^Where is .*You: Shipped today$/);
  });

  await test.step('the guest reads the answer by the emailed link and replies', async () => {
    await guestPage.goto(await findEmailedThreadUrl(order.email));
    await expect(guestPage.getByText('Shipped today')).toBeVisible();
    await submitReplyForm(guestPage, 'Thank you!');
    await guestPage.close();
  });

  await test.step('the app shows the ticket as unread', async () => {
    await appPage.getByRole('button', { name: 'Back' }).click();
    await appPage.getByRole('button', { name: 'Support' }).click();
    await expect(ticketRow).toHaveAccessibleName(/^Unread, .*Thank you!$/);
  });
});
