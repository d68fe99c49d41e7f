import type { Browser, Page } from '@playwright/test';

import { buildPhonePath } from '../preview/phoneLaunchOptions';
import { collectPageErrors, waitForAppMount } from '../preview/phonePage';
import type { PreviewServer } from '../preview/server/startPreviewServer';
import { trackRequests } from './trackRequests';

const STEP_TIMEOUT_MS = 20_000;

/** One page that all scenarios share, because loading it takes longer than running a scenario. */
export interface Phone {
  page: Page;
  server: PreviewServer;
  errors: string[];
  waitForRequests(): Promise<void>;
}

export async function openPhone(browser: Browser, server: PreviewServer): Promise<Phone> {
  const page = await browser.newPage({
    deviceScaleFactor: 2,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const errors = collectPageErrors(page);

  await page.goto(server.origin + buildPhonePath({ savedStoreNames: [] }), { waitUntil: 'commit' });
  await waitForAppMount(page);
  return { page, server, errors, waitForRequests: trackRequests(page) };
}
