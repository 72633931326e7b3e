import { MINUTE_MS, toBusinessDate } from '@chit/domain';
import { useSyncExternalStore } from 'react';

import { useServerClock } from './ApiProvider';

function subscribeToMinutes(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The server's time, rounded down to the minute. */
export function useCurrentTime(): Date {
  const { getTimeMs } = useServerClock();
  const epochMinutes = useSyncExternalStore(subscribeToMinutes, () =>
    Math.floor(getTimeMs() / MINUTE_MS),
  );
  return new Date(epochMinutes * MINUTE_MS);
}

/** The server's business date. */
export function useToday(): string {
  return toBusinessDate(useCurrentTime());
}
