import { router } from 'expo-router';
import { useCallback } from 'react';

import type { TapListener } from '../../device';
import { useMarkAlertRead } from './queries';

/** Opens an alert's screen and marks it read. Offline, the screen opens and it stays unread. */
export function useOpenAlert(): TapListener {
  const { mutate: markRead } = useMarkAlertRead();

  return useCallback(
    (path, alertId) => {
      if (alertId !== undefined) markRead({ path: { alertId } });
      router.navigate(path);
    },
    [markRead],
  );
}
