import type { Page } from '@playwright/test';

import { setPhoneOffline, waitForAppMount } from '../preview/phonePage';
import { PHONE_HEIGHT_BY_WIDTH, type PhoneWidth } from '../preview/phoneSizes';
import type { Phone } from './openPhone';
import type { Scenario } from './scenario';

const MAX_SCREENSHOT_COUNT = 4;

export type Theme = 'light' | 'dark';

export interface CaptureOptions {
  phone: Phone;
  themes: Theme[];
  width: PhoneWidth;
}

interface CaptureResult {
  images: { theme: Theme; png: Buffer }[];
  /** Console errors, and the error of a failed step. The images then show where it stopped. */
  errors: string[];
}

/** Repeats the screenshot until two are equal, which a spinner can prevent. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let png = await page.screenshot();
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const previousPng = png;
    png = await page.screenshot();
    if (png.equals(previousPng)) break;
  }
  return png;
}

async function runScenario(scenario: Scenario, phone: Phone): Promise<void> {
  const { page, server, waitForRequests } = phone;
  const { savedStoreNames = ['main'], isOffline, isCameraDenied } = scenario;
  server.resetDemoStores();
  const store = server.getDemoStore(savedStoreNames[0] ?? 'main');
  scenario.prepareStore?.(store);
  scenario.faults?.forEach(fault => store.faults.add(fault));
  const routes = typeof scenario.routes === 'function' ? scenario.routes(store) : scenario.routes;

  const launchOptions = { savedStoreNames, isOffline, isCameraDenied, routes };
  await page.evaluate(options => window.phone?.launchApp(options), launchOptions);
  await waitForAppMount(page);
  await waitForRequests();

  if (scenario.runSteps) {
    const setOffline = (value: boolean): Promise<void> => setPhoneOffline(page, value);
    await scenario.runSteps({ page, store, waitForRequests, setOffline });
    // A phone has no hover state.
    await page.mouse.move(0, 0);
    await waitForRequests();
  }
}

/** Runs the scenario once, and captures its final state in each theme. */
export async function captureScenario(
  scenario: Scenario,
  { phone, themes, width }: CaptureOptions,
): Promise<CaptureResult> {
  const { page, errors } = phone;
  await page.setViewportSize({ width, height: scenario.height ?? PHONE_HEIGHT_BY_WIDTH[width] });
  await page.emulateMedia({ colorScheme: themes[0] });
  await runScenario(scenario, phone).catch((error: Error) => errors.push(error.message));

  const images = [];
  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme });
    images.push({ theme, png: await takeStableScreenshot(page) });
  }
  await page.evaluate(() => window.phone?.quitApp());
  return { images, errors: errors.splice(0) };
}
