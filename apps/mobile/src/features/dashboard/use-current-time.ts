import { useSyncExternalStore } from 'react';

import { useServerClock } from '../../api';

const MINUTE_MS = 60_000;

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
