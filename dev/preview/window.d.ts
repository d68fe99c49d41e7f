import type { FakePlatformServices } from '../fake-platform/createFakePlatformServices';
import type { PhoneLaunchOptions } from './phoneLaunchOptions';

declare global {
  interface Window {
    /** Set by phone.html when the app has launched, for the control panel and Playwright. */
    phone?: {
      platform: FakePlatformServices;
      launchApp(options: PhoneLaunchOptions): Promise<void>;
      quitApp(): void;
    };
  }
}
