import type { Page } from '@playwright/test';
import { createStoreUrl, getStoreSetting } from './testStore';

/** Logs the page's browser context in to WordPress, as the administrator by default. */
export async function logIn(
  page: Page,
  user = { username: getStoreSetting('USERNAME'), password: getStoreSetting('PASSWORD') },
) {
  // The login form moves the focus on a timer, which can interrupt typing.
  const response = await page.request.post(createStoreUrl('/wp-login.php'), {
    form: { log: user.username, pwd: user.password },
    maxRedirects: 0,
  });
  if (response.status() !== 302) {
    throw new Error(`Login as ${user.username} returned ${response.status()}, expected 302.`);
  }
}
