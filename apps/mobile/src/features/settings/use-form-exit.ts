import { useSessionStore, type User } from '../../session';
import { navigateBack, useDiscardGuard, useToast } from '../../ui';

/** The two ways out of a settings form: `discardSheet` before a save, and `closeForm` after one. */
export function useFormExit(isDirty: boolean) {
  const toast = useToast();
  const { saveUser } = useSessionStore();
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  function closeForm(savedUser: User, successMessage: string) {
    void saveUser(savedUser);
    toast.showSuccess(successMessage);
    allowLeaving();
    navigateBack();
  }

  return { discardSheet, closeForm };
}
