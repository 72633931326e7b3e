import { test as browserTest } from '../../browser/support/fixtures.ts';
import { captureScreen, type CaptureOptions } from './capture-screen.ts';

interface ScreenshotFixtures {
  captureScreen: (screen: string, state: string, options?: CaptureOptions) => Promise<void>;
}

export const test = browserTest.extend<ScreenshotFixtures>({
  async captureScreen({ addPhone }, provide) {
    // One page serves the whole scenario, so that Chromium compiles the bundle once.
    const phone = await addPhone();
    await provide((screen, state, options) => captureScreen(phone, screen, state, options));
  },
});
