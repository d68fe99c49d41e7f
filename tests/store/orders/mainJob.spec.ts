import type { Page } from '@playwright/test';

import { wooCommerceClient } from '../../contract/support/wooCommerceClient';
import { connectApp, expect, test } from '../../support/previewTest';
import { logIn } from '../support/logIn';
import { createStoreUrl, listMail, requestAsAdministrator } from '../support/testStore';

interface WooCommerceOrder {
  id: number;
  status: string;
  total: string;
  currency: string;
  /** On the store's clock. */
  date_created: string;
}

const PAGE_SIZE = 100;

/** Uses a separate browser context, so that wp-admin's console output does not fail the test. */
async function createKeyOnAdminPage(adminPage: Page) {
  const phoneName = `Phone ${crypto.randomUUID()}`;
  await logIn(adminPage);
  await adminPage.goto(createStoreUrl('/wp-admin/admin.php?page=tillside'));
  await adminPage.getByLabel('Name of the phone').fill(phoneName);
  await adminPage.getByRole('button', { name: 'Create key' }).click();
  return {
    connectionKey: await adminPage.getByLabel(`Connection key for ${phoneName}`).innerText(),
    baseUrl: await adminPage.getByLabel('Store address').innerText(),
  };
}

/** Sums the sales of the store day and currency of `order` from wc/v3, without the plugin. */
async function getSalesOfDay(order: WooCommerceOrder) {
  const date = order.date_created.slice(0, 10);
  const orders: WooCommerceOrder[] = [];
  for (let page = 1; orders.length === (page - 1) * PAGE_SIZE; page++) {
    const query = `status=processing,completed&per_page=${PAGE_SIZE}&page=${page}&orderby=id&_fields=total,currency,date_created`;
    orders.push(
      ...(await requestAsAdministrator<WooCommerceOrder[]>('GET', `/wc/v3/orders?${query}`)),
    );
  }
  const sales = orders.filter(
    ({ currency, date_created }) => currency === order.currency && date_created.startsWith(date),
  );
  return { count: sales.length, total: sales.reduce((sum, { total }) => sum + Number(total), 0) };
}

test('an owner connects the app, sees today’s sales and completes an order', async ({
  browser,
  page,
}) => {
  const trackingNumber = `RM${Date.now()}GB`;
  const product = await wooCommerceClient.post('/products', {
    name: 'Linen Tote',
    regular_price: '24.50',
  });
  const createOrder = (status: string) =>
    requestAsAdministrator<WooCommerceOrder>('POST', '/wc/v3/orders', {
      status,
      billing: { first_name: 'Mara', last_name: 'Quill', email: 'mara@example.com' },
      line_items: [{ product_id: product.id, quantity: 2 }],
    });
  await createOrder('completed');
  await createOrder('on-hold');
  const order = await createOrder('processing');

  await test.step('connect with a key from the admin page', async () => {
    const adminPage = await browser.newPage();
    const connection = await createKeyOnAdminPage(adminPage);
    await adminPage.close();
    await connectApp(page, connection);
  });

  await test.step('the Dashboard matches the store’s orders', async () => {
    const { count, total } = await getSalesOfDay(order);
    const amount = total.toLocaleString('en-US', { style: 'currency', currency: order.currency });
    await expect(page.getByLabel(`Orders: ${count.toLocaleString('en-US')}`)).toBeVisible();
    await expect(page.getByText(amount, { exact: true })).toBeVisible();
  });

  await test.step('complete the order with a tracking number', async () => {
    await page.getByRole('button', { name: /^Orders/ }).click();
    await page.getByRole('searchbox').fill(`#${order.id}`);
    await page.getByRole('button', { name: `#${order.id} ·` }).click();
    await page.getByRole('button', { name: 'Mark completed' }).click();
    await page.getByLabel('Tracking number', { exact: true }).fill(trackingNumber);
    await page.getByRole('button', { name: 'Complete order' }).click();
    await expect(page.getByText(trackingNumber, { exact: true })).toBeVisible();
  });

  await test.step('the store has completed it and emailed the tracking number', async () => {
    const savedOrder = await wooCommerceClient.get<WooCommerceOrder>(`/orders/${order.id}`);
    const mails = (await listMail()).filter(mail => mail.body.includes(trackingNumber));
    expect(savedOrder.status).toBe('completed');
    expect(mails).toMatchObject([{ to: 'mara@example.com' }]);
  });
});
