import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../feedback/Toast';

/**
 * Tells the operator that someone else was first, and calls `onConflict`, if a live update changes
 * `itemState` before `command` is sent. `onConflict` must unmount the caller.
 */
export function useConflictDetection(
  itemState: string | number,
  command: { isIdle: boolean },
  onConflict: () => void,
): void {
  const { t } = useTranslation();
  const toast = useToast();
  const [initialItemState] = useState(itemState);
  const hasConflict = command.isIdle && itemState !== initialItemState;

  const reportConflict = useEffectEvent(() => {
    onConflict();
    toast.showErrorMessage(t('errors.ALREADY_HANDLED'));
  });
  useEffect(() => {
    if (hasConflict) reportConflict();
  }, [hasConflict]);
}
