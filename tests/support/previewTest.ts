import { test as baseTest, expect, type Page } from '@playwright/test';

import { buildPhonePath, type PhoneLaunchOptions } from '../../dev/preview/phoneLaunchOptions';
import { collectPageErrors, waitForAppMount } from '../../dev/preview/phonePage';
import { PHONE_HEIGHT_BY_WIDTH } from '../../dev/preview/phoneSizes';

export { expect };

/** Playwright's `test` for the preview: it starts on fresh demo data and fails on a console error. */
export const test = baseTest.extend({
  baseURL: process.env.TILLSIDE_PREVIEW_URL,
  page: async ({ page, request }, runTest) => {
    await request.post('/control/reset', { failOnStatusCode: true });
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the app alone, without the phone frame and the control panel. */
export async function openApp(
  page: Page,
  options: Partial<PhoneLaunchOptions> = {},
): Promise<void> {
  await page.setViewportSize({ width: 390, height: PHONE_HEIGHT_BY_WIDTH[390] });
  await page.goto(buildPhonePath({ savedStoreNames: ['main'], ...options }));
  await waitForAppMount(page);
}

/** Opens a fresh install and connects it through the Connect screen, as an owner does. */
export async function connectApp(
  page: Page,
  { baseUrl, connectionKey }: { baseUrl: string; connectionKey: string },
): Promise<void> {
  await openApp(page, { savedStoreNames: [] });
  await page.getByLabel('Store address').fill(baseUrl);
  await page.getByLabel('Connection key').fill(connectionKey);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  if (baseUrl.startsWith('http://')) {
    await page.getByRole('button', { name: 'Connect anyway' }).click();
  }
  await expect(page.getByLabel('Store address')).toBeHidden();
}
