import type { Page } from '@playwright/test';

import { DEMO_STORES } from '../../dev/fake-store/demo/demoStores';
import { connectApp, expect, test } from '../support/previewTest';

async function openPreview(page: Page) {
  await page.goto('/');
  const phone = page.frameLocator('iframe[title="Phone"]');
  await phone.getByText(DEMO_STORES.main.storeName).waitFor();
  return phone;
}

test('opens connected to the demo store', async ({ page }) => {
  const dashboardResponse = page.waitForResponse(/store-proxy.*dashboard/);

  await openPreview(page);

  expect((await dashboardResponse).headers()['x-store-status']).toBe('200');
});

test('Fresh install restarts the app on Connect Store', async ({ page }) => {
  const phone = await openPreview(page);

  await page.getByRole('button', { name: 'Fresh install' }).click();

  await expect(phone.getByLabel('Store address')).toBeVisible();
});

test('Offline shows the offline label in the app', async ({ page }) => {
  const phone = await openPreview(page);

  await page.getByRole('button', { name: 'Offline' }).click();

  await expect(phone.getByText(/offline/i).first()).toBeVisible();
});

const messageByFault = {
  401: 'Connection key rejected',
  404: 'Plugin not found or inactive',
  500: 'Store error (500)',
  'Delay past 15 s': 'Store not responding',
};

for (const [fault, message] of Object.entries(messageByFault)) {
  test(`the ${fault} fault reaches the app`, async ({ page }) => {
    const phone = await openPreview(page);

    await page.getByRole('button', { name: fault }).click();
    await page.getByRole('button', { name: 'Demo store' }).click();

    await expect(phone.getByText(message)).toBeVisible({ timeout: 60_000 });
  });
}

test('Camera denied makes the editor explain the permission', async ({ page }) => {
  const phone = await openPreview(page);
  await page.getByRole('button', { name: 'Camera denied' }).click();
  await phone.getByRole('button', { name: /^Products/ }).click();
  await phone.getByRole('button', { name: 'Add product' }).click();

  await phone.getByRole('button', { name: /^Add photo/ }).click();
  await phone.getByRole('menuitem', { name: 'Take photo' }).click();

  await expect(phone.getByText('Camera access is off')).toBeVisible();
});

test('Dark switches the color scheme of the phone', async ({ page }) => {
  await page.emulateMedia({ colorScheme: null });
  const phone = await openPreview(page);

  await page.getByRole('button', { name: 'Dark' }).click();

  await expect
    .poll(() =>
      phone.locator('body').evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches),
    )
    .toBe(true);
});

test('connects to a store through the Connect screen', async ({ page }) => {
  await connectApp(page, DEMO_STORES.second);

  await expect(page.getByText(DEMO_STORES.second.storeName)).toBeVisible();
});

test('the store proxy refuses a request from another origin', async ({ request }) => {
  const response = await request.post('/store-proxy', {
    headers: { Origin: 'https://other.example' },
    params: { url: DEMO_STORES.main.baseUrl, method: 'get' },
  });

  expect(response.status()).toBe(403);
});
