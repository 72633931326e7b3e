import { SECOND_MS } from '@chit/domain';
import { useSyncExternalStore } from 'react';

import { useServerClock } from '../../api';

const TICK_INTERVAL_MS = 200;

// One timer serves every countdown, so that two on the same screen never disagree.
const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function emitTick(): void {
  for (const listener of tickListeners) listener();
}

function subscribeToTicks(listener: () => void) {
  if (tickListeners.size === 0) tickTimer = setInterval(emitTick, TICK_INTERVAL_MS);
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Returns the server time left until `instant`. Re-renders the caller every second. */
export function useRemainingMs(instant: string): number {
  const serverClock = useServerClock();
  return useSyncExternalStore(subscribeToTicks, () => {
    const remainingMs = Date.parse(instant) - serverClock.getTimeMs();
    return Math.max(0, Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
  });
}

/** True from `leadMs` before `instant` in server time. Re-renders the caller only on a change. */
export function useHasReached(instant: string, leadMs = 0): boolean {
  const serverClock = useServerClock();
  return useSyncExternalStore(
    subscribeToTicks,
    () => serverClock.getTimeMs() >= Date.parse(instant) - leadMs,
  );
}
