import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/support/find-chromium.ts';
import { PHONE_VIEWPORT } from './test/browser/support/viewports.ts';

export default defineConfig({
  globalSetup: ['./test/browser/support/export-preview.ts'],
  projects: [
    { name: 'browser', testDir: 'test/browser', timeout: 240_000 },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 600_000,
    },
  ],
  // Node strips the types of these files itself, which is faster than Playwright's Babel transform.
  build: { external: ['**/apps/server/**', '**/packages/**'] },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
