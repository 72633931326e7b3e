import { useTranslation } from 'react-i18next';

import { useConflictDetection, useToast } from '../../ui';
import type { OperatorPayment } from './queries';

/** An action's sheet is mounted only while it is open. */
export interface ActionSheetProps {
  payment: OperatorPayment;
  onClose: () => void;
}

interface CommandState {
  isIdle: boolean;
  isPending: boolean;
  error: unknown;
}

/** Connects an action's sheet to its command, and says so if someone else changes the payment first. */
export function useActionSheet(
  { payment, onClose }: ActionSheetProps,
  command: CommandState,
  action: 'confirm' | 'reject' | 'reverse',
) {
  const { t } = useTranslation();
  const toast = useToast();
  const label = t(`operatorPayments.${action}.action`);
  // Rejecting an open claim changes only the cause of a Failed payment.
  useConflictDetection(payment.failureCause ?? payment.state, command, onClose);

  return {
    path: { paymentId: payment.id },
    sheetProps: {
      visible: true,
      title: label,
      confirmLabel: label,
      busy: command.isPending,
      error: command.error,
      onClose,
    },
    onSuccess: () => {
      onClose();
      toast.showSuccess(t(`operatorPayments.${action}.done`));
    },
  };
}
