import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../sheets/ConfirmSheet';

/**
 * Asks before the screen is left while `isDirty`. Render `discardSheet` in the screen, and call
 * `allowLeaving` after a successful save, before navigating.
 */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const [isLeavingAllowed, setIsLeavingAllowed] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(isDirty && !isLeavingAllowed, setBlockedNavigation);

  // A form that stays on screen after a save and a reset is guarded again.
  if (isLeavingAllowed && !isDirty) setIsLeavingAllowed(false);

  function allowLeaving() {
    setIsLeavingAllowed(true);
    disablePrevention();
  }

  function discardChanges() {
    setIsLeavingAllowed(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  const discardSheet = (
    <ConfirmSheet
      visible={blockedNavigation !== null}
      title={t('ui.discard.title')}
      message={t('ui.discard.message')}
      confirmLabel={t('ui.discard.confirm')}
      confirmVariant="danger"
      cancelLabel={t('ui.discard.cancel')}
      requiresConnection={false}
      onConfirm={discardChanges}
      onClose={() => setBlockedNavigation(null)}
    />
  );
  return { discardSheet, allowLeaving };
}
