import { expect } from '@playwright/test';

import type { AppWindow } from '../../browser/support/phone.ts';

const SAMPLE_INTERVAL_MS = 100;
const STABLE_SAMPLE_COUNT = 3;

/** Runs in the page. Digits are left out, so that a running countdown counts as unchanged. */
async function sampleContent(): Promise<string | null> {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  const text = document.body.innerText.replace(/\d/g, '');
  const isBlank = text.trim() === '' && document.querySelector('[role]') === null;
  return isBlank ? null : `${document.querySelectorAll('*').length} ${text}`;
}

/** Waits until the app has rendered, no request is active, and the content has stopped changing. */
export async function waitUntilSettled({ page, network }: AppWindow): Promise<void> {
  let previousSample: string | null = null;
  let stableCount = 0;

  async function countStableSamples() {
    const sample = network.hasActiveRequests() ? null : await page.evaluate(sampleContent);
    stableCount = sample !== null && sample === previousSample ? stableCount + 1 : 0;
    previousSample = sample;
    return stableCount;
  }

  await expect
    .poll(countStableSamples, {
      message: 'the screen stayed blank, or kept changing or sending requests',
      intervals: [SAMPLE_INTERVAL_MS],
    })
    .toBe(STABLE_SAMPLE_COUNT);
}
