import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { Queue } from './job.ts';

/** Spans the fetch between two batches. It counts from a job's start, so a stuck job blocks nothing. */
const PRIORITY_WINDOW_MS = 250;

export type PriorityGate = ReturnType<typeof createPriorityGate>;

/** When many auctions end together, the first ones' push messages must not delay the last ones. */
export function createPriorityGate() {
  let windowEndMs = 0;

  return {
    /** Resolves at once for an urgent queue, and for others once urgent jobs have stopped starting. */
    async waitForAdmission({ isUrgent = false }: Queue): Promise<void> {
      if (isUrgent) windowEndMs = performance.now() + PRIORITY_WINDOW_MS;
      while (!isUrgent && performance.now() < windowEndMs) await waitForTimeout(PRIORITY_WINDOW_MS);
    },
  };
}
