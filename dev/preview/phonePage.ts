import type { Frame, Page } from '@playwright/test';

/** The first load of a fresh clone waits for Vite to bundle the dependencies. */
const APP_MOUNT_TIMEOUT_MS = 150_000;

/** Returns an array that receives the page's uncaught exceptions and console errors. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    // The awkward demo store lists a broken image on purpose.
    const isBrokenImage = /\/images\/.+\/(thumbnail|full)$/.test(message.location().url);
    if (message.type() === 'error' && !isBrokenImage) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errors;
}

/** Waits for phone.html to render the app, and rejects with the cause if it cannot start. */
export async function waitForAppMount(phone: Page | Frame): Promise<void> {
  const startupError = phone.locator('#startup-error');
  await phone
    .locator('#root > *')
    .or(startupError)
    .first()
    .waitFor({ state: 'attached', timeout: APP_MOUNT_TIMEOUT_MS });
  if (await startupError.isVisible()) {
    throw new Error(await startupError.innerText());
  }
}

export function setPhoneOffline(phone: Page | Frame, isOffline: boolean): Promise<void> {
  return phone.evaluate(
    isConnected => window.phone?.platform.networkStatus.setConnected(isConnected),
    !isOffline,
  );
}
