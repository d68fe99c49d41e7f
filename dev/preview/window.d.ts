import type { FakePlatformServices } from '../fake-platform/createFakePlatformServices';

declare global {
  interface Window {
    /** Set by phone.html before the app mounts, for the control panel and Playwright. */
    fakePlatformServices?: FakePlatformServices;
  }
}
