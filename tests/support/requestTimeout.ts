import { act, waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../src/core/api/createApiClient';

// Jest's fake timers do not fit: waitFor advances them faster than a real socket can answer.
const realTimers = { setTimeout, clearTimeout };
const pendingCallbacks = new Map<unknown, () => void>();

/** Records the API client's timeout timers. They then fire only through `expireRequestTimeout`. */
export function interceptRequestTimeouts(): void {
  Object.assign(globalThis, {
    setTimeout(callback: () => void, delayMs?: number, ...values: []) {
      if (delayMs !== REQUEST_TIMEOUT_MS)
        return realTimers.setTimeout(callback, delayMs, ...values);
      const timer = realTimers.setTimeout(() => {}).unref();
      pendingCallbacks.set(timer, callback);
      return timer;
    },
    clearTimeout(timer?: NodeJS.Timeout) {
      pendingCallbacks.delete(timer);
      realTimers.clearTimeout(timer);
    },
  });
}

export function restoreTimers(): void {
  Object.assign(globalThis, realTimers);
  pendingCallbacks.clear();
}

/** Waits for a request to start, then times out every running request as if 15 s had passed. */
export async function expireRequestTimeout(): Promise<void> {
  await waitFor(() => expect(pendingCallbacks.size).toBeGreaterThan(0));
  await act(async () => [...pendingCallbacks.values()].forEach(callback => callback()));
}

/** Waits until no request is running. A request that a fault holds makes this time out. */
export async function waitForRequests(): Promise<void> {
  await waitFor(() => expect(pendingCallbacks.size).toBe(0));
}
