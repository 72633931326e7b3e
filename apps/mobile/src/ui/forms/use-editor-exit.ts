import { useToast } from '../feedback/Toast';
import { navigateBack } from '../screens/navigate-back';
import { useDiscardGuard } from './use-discard-guard';

/** For an editor that returns to the previous screen: call `closeEditor` after a successful save. */
export function useEditorExit(isDirty: boolean, successMessage: string) {
  const toast = useToast();
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  function closeEditor() {
    allowLeaving();
    toast.showSuccess(successMessage);
    navigateBack();
  }

  return { discardSheet, closeEditor };
}
