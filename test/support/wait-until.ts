import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLLING_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `getResult`, or to undefined after `timeoutMs`. */
export async function waitUntil<Result>(getResult: () => Result, timeoutMs = 60_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await waitForTimeout(POLLING_INTERVAL_MS);
  }
  return undefined;
}
