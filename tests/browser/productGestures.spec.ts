import type { Locator, Page } from '@playwright/test';

import { expect, openApp, test } from '../support/previewTest';

const LONG_PRESS_DURATION_MS = 900;
const REST_DURATION_MS = 400;

async function openLinenTote(page: Page) {
  await openApp(page, { routes: [{ name: 'ProductsList' }] });
  await page.getByText('Linen Tote').click();
  await expect(page.getByRole('slider', { name: 'Photo 1 of 3' })).toBeVisible();
}

async function dragHorizontally(element: Locator, distance: number, holdDurationMs = 0) {
  const page = element.page();
  const box = (await element.boundingBox())!;
  const x = box.x + box.width * (distance < 0 ? 0.9 : 0.2);
  const y = box.y + box.height * 0.6;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(holdDurationMs);
  await page.mouse.move(x + distance, y, { steps: 20 });
  // Resting before the release makes its velocity 0, whatever the machine's load.
  await page.waitForTimeout(REST_DURATION_MS);
  await page.mouse.up();
}

test('dragging past half of a photo shows the next one in the carousel', async ({ page }) => {
  await openLinenTote(page);

  await dragHorizontally(page.getByRole('slider', { name: 'Photo 1 of 3' }), -260);

  await expect(page.getByRole('slider', { name: 'Photo 2 of 3' })).toBeVisible();
});

test('holding and dragging the main photo makes the next one the main photo', async ({ page }) => {
  await openLinenTote(page);
  await page.getByRole('button', { name: 'Edit' }).click();
  const mainPhoto = page.getByRole('button', { name: 'Photo 1, main' });
  const secondPhoto = page.getByRole('button', { name: 'Photo 2', exact: true });
  const secondSource = await secondPhoto.locator('img').getAttribute('src');

  await dragHorizontally(mainPhoto, 120, LONG_PRESS_DURATION_MS);

  await expect(mainPhoto.locator('img')).toHaveAttribute('src', secondSource!);
});
