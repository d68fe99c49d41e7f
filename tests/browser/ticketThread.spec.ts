import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/previewTest';

// Scroll positions need a real layout, which Jest does not have.

async function openLongThread(page: Page) {
  await openApp(page, { savedStoreNames: ['awkward'], routes: [{ name: 'SupportList' }] });
  await page.getByRole('button', { name: 'A conversation of 500 messages' }).click();
  return page.getByLabel(/^You: Message 500\./);
}

test('a thread of 500 messages opens at its last message', async ({ page }) => {
  await expect(await openLongThread(page)).toBeInViewport({ ratio: 1 });
});

test('a reply that is sent while scrolled back comes into view', async ({ page }) => {
  const lastMessage = await openLongThread(page);
  await lastMessage.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(lastMessage).not.toBeInViewport({ timeout: 1000 });
  }).toPass();

  await page.getByRole('textbox', { name: 'Reply' }).fill('Shipped today');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByLabel('You: Shipped today', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('the last message stays in view when a keyboard shrinks the thread', async ({ page }) => {
  const lastMessage = await openLongThread(page);
  await expect(lastMessage).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(lastMessage).toBeInViewport({ ratio: 1 });
});
