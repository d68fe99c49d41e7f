import type { StackRoute } from '../fake-platform/createNavigationState';
import type { DEMO_STORES } from '../fake-store/demo/demoStores';

/** `GET <path>/<DemoStoreName>` returns that store's `VerifiedConnection`. */
export const DEMO_CONNECTIONS_PATH = '/demo-connections';

export type DemoStoreName = keyof typeof DEMO_STORES;

/** The state of the phone when the app starts. phone.html reads it from its query string. */
export interface PhoneLaunchOptions {
  /** The first store is the current one. An empty array is a fresh install. */
  savedStoreNames: DemoStoreName[];
  isOffline?: boolean;
  isCameraDenied?: boolean;
  /** The screens above the Dashboard. */
  routes?: StackRoute[];
}

export function buildPhonePath(options: PhoneLaunchOptions): string {
  return `/phone.html?${new URLSearchParams({ options: JSON.stringify(options) })}`;
}

export function parsePhoneLaunchOptions(queryString: string): PhoneLaunchOptions {
  const options = new URLSearchParams(queryString).get('options');
  return options ? JSON.parse(options) : { savedStoreNames: ['main'] };
}
