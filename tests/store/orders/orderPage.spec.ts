import { expect, test } from '@playwright/test';

import { wooCommerceClient } from '../../contract/support/wooCommerceClient';
import { logIn } from '../support/logIn';
import { requestPlugin } from '../support/pluginRequests';
import { createKey, createStoreUrl, createUser } from '../support/testStore';

const TRACKING = {
  carrier: "D'Arcy & <Sons>",
  number: '12x34--56',
  url: 'https://carrier.example/track?id=7&lang=en',
};

async function getOrderPageUrl(orderId: number) {
  const setting = await wooCommerceClient.get<{ value: string }>(
    '/settings/advanced/woocommerce_myaccount_page_id',
  );
  return createStoreUrl(`/index.php?page_id=${setting.value}&view-order=${orderId}`);
}

test("the customer's order page shows the tracking and links to the carrier", async ({ page }) => {
  const customer = await createUser('customer');
  const { id } = await wooCommerceClient.post('/orders', {
    status: 'on-hold',
    customer_id: customer.id,
  });
  await requestPlugin({
    method: 'POST',
    path: `/orders/${id}/status`,
    key: (await createKey()).key,
    body: JSON.stringify({ status: 'completed', expectedStatus: 'on-hold', tracking: TRACKING }),
  });

  await logIn(page, customer);
  await page.goto(await getOrderPageUrl(id));

  await expect(page.getByText("Carrier: D'Arcy & <Sons>")).toBeVisible();
  await expect(page.getByText('Tracking number: 12x34--56')).toBeVisible();
  await expect(page.getByRole('link', { name: TRACKING.url })).toHaveAttribute(
    'href',
    TRACKING.url,
  );
});
