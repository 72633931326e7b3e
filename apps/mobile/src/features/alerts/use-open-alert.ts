import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { TapListener } from '../../device';
import { useMarkAlertRead } from './queries';

/** Opens an alert's screen and marks it read. Offline, the screen opens and it stays unread. */
export function useOpenAlert(): TapListener {
  // The module-level `router` throws during the first render, when a launch tap is delivered.
  const router = useRouter();
  const { mutate: markRead } = useMarkAlertRead();

  return useCallback(
    (path, alertId) => {
      if (alertId !== undefined) markRead({ path: { alertId } });
      router.navigate(path);
    },
    [markRead, router],
  );
}
