import { formatPhoneNumber } from '@chit/domain';
import { noop } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { ConfirmSheet, useToast } from '../../ui';
import { useRemoveOperator, type Operator } from './queries';

interface RemoveOperatorSheetProps {
  operator: Operator;
  onClose: () => void;
}

export function RemoveOperatorSheet({ operator, onClose }: RemoveOperatorSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const removeOperator = useRemoveOperator();
  const { id: userId, name, phone } = operator;
  const isOwnRole = useCurrentUser().id === userId;

  // Not a callback of `mutate`: losing her own role can unmount the sheet before the response.
  function reportSuccess() {
    onClose();
    toast.showSuccess(t('operators.remove.done'));
    if (isOwnRole) router.dismissTo('/');
  }

  return (
    <ConfirmSheet
      visible
      title={t('operators.remove.title', { name: name ?? formatPhoneNumber(phone) })}
      message={t(isOwnRole ? 'operators.remove.ownMessage' : 'operators.remove.message')}
      confirmLabel={t('ui.actions.remove')}
      confirmVariant="danger"
      busy={removeOperator.isPending}
      error={removeOperator.error}
      onConfirm={() => removeOperator.mutateAsync({ path: { userId } }).then(reportSuccess, noop)}
      onClose={onClose}
    />
  );
}
