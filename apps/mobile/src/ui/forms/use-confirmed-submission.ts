import { useState } from 'react';

import { useFormExit } from './use-form-exit';

interface CommandState {
  isPending: boolean;
  error: unknown;
  reset: () => void;
}

/** The flow of a form whose command is confirmed in a sheet, and that closes on success. */
export function useConfirmedSubmission(command: CommandState, isDirty: boolean) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { discardSheet, closeForm } = useFormExit(isDirty);

  function openSheet() {
    command.reset();
    setIsSheetOpen(true);
  }

  function leaveForm(successMessage: string) {
    setIsSheetOpen(false);
    closeForm(successMessage);
  }

  const sheetProps = {
    visible: isSheetOpen,
    busy: command.isPending,
    error: command.error,
    onClose: () => setIsSheetOpen(false),
  };
  return { sheetProps, discardSheet, openSheet, leaveForm };
}
