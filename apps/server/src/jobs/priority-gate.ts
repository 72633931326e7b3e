import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { Queue } from './job.ts';

/** Spans the fetch between two batches. It counts from a job's start, so a stuck job blocks nothing. */
const PRIORITY_WINDOW_MS = 250;
/** Keeps a steady stream of urgent jobs from starving the others. */
const MAXIMUM_DELAY_MS = 3000;

export type PriorityGate = ReturnType<typeof createPriorityGate>;

/** When many auctions end together, the first ones' push messages must not delay the last ones. */
export function createPriorityGate() {
  let windowEndMs = 0;

  return {
    /** Resolves at once for an urgent queue, and for others once urgent jobs have stopped starting. */
    async waitForAdmission({ isUrgent = false }: Queue): Promise<void> {
      if (isUrgent) {
        windowEndMs = performance.now() + PRIORITY_WINDOW_MS;
        return;
      }
      const deadlineMs = performance.now() + MAXIMUM_DELAY_MS;
      while (performance.now() < Math.min(windowEndMs, deadlineMs)) {
        await waitForTimeout(PRIORITY_WINDOW_MS);
      }
    },
  };
}
