import { expect } from '@playwright/test';

import type { AppWindow } from '../../browser/support/phone.ts';
import { findTextDefects } from './find-text-defects.ts';
import { waitUntilSettled } from './wait-until-settled.ts';

/** A paginated list loads more rows each time the viewport grows. */
const MAXIMUM_HEIGHT_PX = 4500;
const MAXIMUM_RESIZE_COUNT = 4;

export interface ScreenshotOptions {
  /** Keeps the phone's height, for a stream or a list whose length adds no information. */
  isViewportOnly?: boolean;
  /** Captures at once, because the state ends before the screen settles. */
  isTransient?: boolean;
  /** Matches the texts that may end in an ellipsis, such as a long name. */
  truncatedText?: RegExp;
}

/** Runs in the page. While a sheet is open, the screen behind it does not count. */
function measureHiddenHeight(): number {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const hiddenHeights = [...root.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter((element) => element.closest('[aria-hidden="true"]') === null)
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

async function fitViewportToContent(app: AppWindow): Promise<void> {
  for (let resizeCount = 0; resizeCount < MAXIMUM_RESIZE_COUNT; resizeCount += 1) {
    const { width, height } = app.page.viewportSize();
    const hiddenHeight = await app.page.evaluate(measureHiddenHeight);
    if (hiddenHeight <= 1 || height === MAXIMUM_HEIGHT_PX) return;

    await app.page.setViewportSize({
      width,
      height: Math.min(height + hiddenHeight, MAXIMUM_HEIGHT_PX),
    });
    await waitUntilSettled(app);
  }
}

/** Saves what `app` shows now. A text defect fails the scenario without stopping it. */
export async function saveScreenshot(
  app: AppWindow,
  screen: string,
  state: string,
  { isViewportOnly = false, isTransient = false, truncatedText }: ScreenshotOptions = {},
): Promise<void> {
  const { page, language } = app;
  const path = `screenshots/${screen}.${state}.${language}.png`;
  const phoneViewport = page.viewportSize();

  if (!isTransient) await waitUntilSettled(app);
  if (!isViewportOnly) await fitViewportToContent(app);
  await page.screenshot({ path, animations: 'disabled' });
  expect.soft(await findTextDefects(page, truncatedText), path).toEqual([]);
  await page.setViewportSize(phoneViewport);
}
