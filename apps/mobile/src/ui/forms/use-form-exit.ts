import { router } from 'expo-router';

import { useToast } from '../feedback/Toast';
import { navigateBack } from '../screens/navigate-back';
import { useDiscardGuard } from './use-discard-guard';

/** For a form that closes after a successful save. Render `discardSheet` in its screen. */
export function useFormExit(isDirty: boolean) {
  const toast = useToast();
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  /** Replaces the form with `nextPath`, or without one returns to the previous screen. */
  function closeForm(successMessage: string, nextPath?: string) {
    allowLeaving();
    toast.showSuccess(successMessage);
    if (nextPath === undefined) navigateBack();
    else router.replace(nextPath);
  }

  return { discardSheet, closeForm };
}
