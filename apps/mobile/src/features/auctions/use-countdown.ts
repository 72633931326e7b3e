import { SECOND_MS } from '@chit/domain';
import { useIsFocused } from 'expo-router';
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

function ignoreTicks() {
  return () => undefined;
}

/** Pauses while the screen lacks focus. The render that restores focus reads the current time. */
function useServerTimeValue<Value>(calculateValue: (serverTimeMs: number) => Value): Value {
  const serverClock = useServerClock();
  const subscribe = useIsFocused() ? subscribeToTicks : ignoreTicks;
  return useSyncExternalStore(subscribe, () => calculateValue(serverClock.getTimeMs()));
}

/** Returns the server time left until `instant`. Re-renders the caller every second. */
export function useRemainingMs(instant: string): number {
  return useServerTimeValue((serverTimeMs) => {
    const remainingMs = Date.parse(instant) - serverTimeMs;
    return Math.max(0, Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
  });
}

/** True from `leadMs` before `instant` in server time. Re-renders the caller only on a change. */
export function useHasReached(instant: string, leadMs = 0): boolean {
  return useServerTimeValue((serverTimeMs) => serverTimeMs >= Date.parse(instant) - leadMs);
}
