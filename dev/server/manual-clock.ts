import type { Clock } from '@chit/server/adapters/clock.ts';

export interface ManualClock extends Clock {
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
  /** Lets time pass at the real rate. Until this is called, the clock stands still. */
  resumeTime(): void;
}

/** A clock for the seed and the tests, which run months of business time in seconds. */
export function createManualClock(startTime: Date | string): ManualClock {
  let baseTimeMs = new Date(startTime).getTime();
  let resumedAtMs: number | null = null;

  function getTime(): Date {
    return new Date(baseTimeMs + (resumedAtMs === null ? 0 : performance.now() - resumedAtMs));
  }

  return {
    getTime,
    setTime(time) {
      baseTimeMs += new Date(time).getTime() - getTime().getTime();
    },
    advanceTime(durationMs) {
      baseTimeMs += durationMs;
    },
    resumeTime() {
      resumedAtMs ??= performance.now();
    },
  };
}
