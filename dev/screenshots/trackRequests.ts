import type { Page, Request } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

/** Longer than the search debounce, so a request that typing causes has started. */
const IDLE_DURATION_MS = 500;
/** A request that has run this long is taken to be held by a fault. */
const HELD_DURATION_MS = 2_000;

/** Returns a function that waits until the page's network activity has stopped. */
export function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;

  function handleRequestEnd(request: Request): void {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }

  page.on('request', request => {
    pendingRequests.add(request);
    lastActivityTime = Date.now();
  });
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);

  return async function waitForRequests() {
    lastActivityTime = Date.now();
    let requiredIdleMs;
    do {
      await sleep(50);
      // Returns only when the page has no rendering work left, which could start a request.
      await page.evaluate(
        () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 1_000 })),
      );
      requiredIdleMs = pendingRequests.size > 0 ? HELD_DURATION_MS : IDLE_DURATION_MS;
    } while (Date.now() - lastActivityTime < requiredIdleMs);
  };
}
