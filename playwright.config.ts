import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/preview/findChromiumPath';

export default defineConfig({
  // The tests of a project share one store.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load of a fresh clone waits for Vite to bundle the dependencies.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    locale: 'en-US',
    viewport: { width: 1280, height: 920 },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev -- --test --port 0 --store-port 0',
    // Playwright stores the named group in the environment variable TILLSIDE_PREVIEW_URL.
    wait: { stdout: /Preview:\s+(?<tillside_preview_url>http:\S+)\n/ },
    timeout: 180_000,
  },
  projects: [
    { name: 'preview', testDir: 'tests/browser', testMatch: '**/*.spec.ts' },
    { name: 'store', testDir: 'tests/store', testMatch: '**/*.spec.ts' },
  ],
});
