import { useSyncExternalStore } from 'react';

import { useServerClock } from '../../api';

const TICK_INTERVAL_MS = 200;
const SECOND_MS = 1000;

function subscribeToTicks(listener: () => void) {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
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
