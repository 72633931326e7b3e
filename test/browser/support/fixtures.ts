/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { test as baseTest, expect } from '@playwright/test';

import { createTestServer, type TestServer } from '../../server/test-server.ts';
import { createPhone, type AppWindow, type LaunchOptions, type Phone } from './phone.ts';
import { servePreview } from './serve-preview.ts';

interface TestFixtures {
  server: TestServer;
  /** Adds a browser window with storage of its own. An error in its page fails the test. */
  addPhone: () => Promise<Phone>;
  /** Opens the app on a new phone. */
  openApp: (options?: LaunchOptions) => Promise<AppWindow>;
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const preview = await servePreview();
      await provide(preview.url);
      preview.close();
    },
    { scope: 'worker' },
  ],

  async server({}, provide) {
    const server = await createTestServer();
    await provide(server);
    await server.close();
  },

  async addPhone({ browser, previewUrl, server }, provide) {
    const pages = [];
    const errorMessages: string[] = [];

    await provide(async () => {
      const page = await browser.newPage({ baseURL: previewUrl });
      pages.push(page);
      page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        // Chromium's own messages, such as one for each 4xx response, have no arguments.
        const isAppError = message.type() === 'error' && message.args().length > 0;
        if (isAppError) errorMessages.push(message.text());
      });
      return createPhone(page, server);
    });

    await Promise.all(pages.map((page) => page.close()));
    expect(errorMessages, 'errors in the page').toEqual([]);
  },

  async openApp({ addPhone }, provide) {
    await provide(async (options) => (await addPhone()).launchApp(options));
  },
});

export { expect };
