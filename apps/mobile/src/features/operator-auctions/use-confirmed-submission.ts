import { useState } from 'react';

import { navigateBack, useDiscardGuard, useToast } from '../../ui';

interface CommandState {
  isPending: boolean;
  error: unknown;
  reset: () => void;
}

/** The flow of a form whose command is confirmed in a sheet, and that closes on success. */
export function useConfirmedSubmission(command: CommandState, isDirty: boolean) {
  const toast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  function openSheet() {
    command.reset();
    setIsSheetOpen(true);
  }

  function leaveForm(successMessage: string) {
    setIsSheetOpen(false);
    allowLeaving();
    toast.showSuccess(successMessage);
    navigateBack();
  }

  const sheetProps = {
    visible: isSheetOpen,
    busy: command.isPending,
    error: command.error,
    onClose: () => setIsSheetOpen(false),
  };
  return { sheetProps, discardSheet, openSheet, leaveForm };
}
