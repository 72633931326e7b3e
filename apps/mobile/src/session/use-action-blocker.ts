import { useTranslation } from 'react-i18next';

import { useDevice, useIsOnline } from '../device';

interface ActionBlocker {
  reason: 'rooted' | 'offline';
  /** Gives the reason and the alternative, in the user's language. */
  message: string;
}

/** Returns why `action` is disabled on this phone now, or null when it is allowed. */
export function useActionBlocker(action: 'pay' | 'bid'): ActionBlocker | null {
  const { t } = useTranslation();
  const { system } = useDevice();
  const isOnline = useIsOnline();

  if (system.isRooted()) return { reason: 'rooted', message: t(`auth.blockers.rooted.${action}`) };
  if (!isOnline) return { reason: 'offline', message: t(`auth.blockers.offline.${action}`) };
  return null;
}
