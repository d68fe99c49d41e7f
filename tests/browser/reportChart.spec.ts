import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/previewTest';

/** Opens the 7-day report and returns the centre of each of its bars. */
async function openChart(page: Page) {
  await openApp(page, { routes: [{ name: 'Reports' }] });
  const chart = page.getByLabel(/^Revenue by day/);
  const canvas = chart.locator('canvas');
  await expect(canvas).toBeVisible();
  const { x, y, width, height } = (await canvas.boundingBox())!;
  const [, firstDate, lastDate] = /day, (.+) – (.+?)\./.exec(
    (await chart.getAttribute('aria-label'))!,
  )!;

  const getBarPosition = (index: number) =>
    [x + ((index + 0.5) * width) / 7, y + height / 2] as const;
  return { chart, firstDate, lastDate, getBarPosition };
}

test('tapping a bar shows the exact revenue of its day', async ({ page }) => {
  const { chart, lastDate, getBarPosition } = await openChart(page);

  await page.mouse.click(...getBarPosition(6));
  await page.mouse.move(0, 0);

  await expect(chart.getByText(new RegExp(`^${lastDate} · \\$[\\d,]+\\.\\d\\d$`))).toBeVisible();
});

test('dragging along the chart moves the value to the day under the finger', async ({ page }) => {
  const { chart, firstDate, getBarPosition } = await openChart(page);

  await page.mouse.move(...getBarPosition(6));
  await page.mouse.down();
  await page.mouse.move(...getBarPosition(0), { steps: 10 });

  await expect(chart.getByText(`${firstDate} · $`)).toBeVisible();
});
