const SAMPLE_COUNT = 3;

export interface ServerClock {
  /** `serverTime` is an ISO 8601 instant that has just been received. */
  recordServerTime: (serverTime: string) => void;
  /** Returns the server's time in epoch milliseconds, or the phone's before the first sample. */
  getTimeMs: () => number;
  /** `performance.now()` stops while the phone sleeps, which invalidates every sample. */
  discardSamples: () => void;
}

/** Offsets are relative to `performance.now()`, which changing the phone's clock does not move. */
export function createServerClock(): ServerClock {
  let offsetsMs: number[] = [];

  return {
    recordServerTime(serverTime) {
      offsetsMs = [...offsetsMs, Date.parse(serverTime) - performance.now()].slice(-SAMPLE_COUNT);
    },
    getTimeMs() {
      if (offsetsMs.length === 0) return Date.now();
      // Latency only lowers an offset, so the largest is the most accurate.
      return performance.now() + Math.max(...offsetsMs);
    },

    discardSamples() {
      offsetsMs = [];
    },
  };
}
