import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { useCurrentUser } from '../../session';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  navigateBack,
  Notice,
  ReasonSheet,
  useToast,
} from '../../ui';

interface Decision {
  title: string;
  message: string;
  successMessage: string;
}

interface ReviewActionsProps {
  /** Whose item it is. An operator cannot review her own. */
  ownerId: string;
  approval: Decision & { label: string; sendDecision: () => Promise<unknown> };
  rejection: Decision & { reasons: string[]; sendDecision: (reason: string) => Promise<unknown> };
}

/** Approve and Reject, with their sheets. Key it by the item's id, so a replaced item closes them. */
export function ReviewActions({ ownerId, approval, rejection }: ReviewActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const operator = useCurrentUser();
  const [visibleSheet, setVisibleSheet] = useState<'approval' | 'rejection' | null>(null);

  // These callbacks also run when a live update has already unmounted the component.
  const review = useMutation({
    mutationFn: ({ sendDecision }: Decision & { sendDecision: () => Promise<unknown> }) =>
      sendDecision(),
    onSuccess(_result, { successMessage }) {
      setVisibleSheet(null);
      toast.showSuccess(successMessage);
      navigateBack();
    },
    onError(error) {
      if (hasErrorCode(error, 'ALREADY_HANDLED', 'BANK_ACCOUNT_REPLACED')) toast.showError(error);
    },
  });

  function closeSheet() {
    setVisibleSheet(null);
    review.reset();
  }

  if (ownerId === operator.id) return <Notice tone="warning" message={t('errors.SELF_APPROVAL')} />;

  const sheetProps = { busy: review.isPending, error: review.error, onClose: closeSheet };
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('ui.actions.reject')}
          requiresConnection
          onPress={() => setVisibleSheet('rejection')}
        />
        <Button
          label={approval.label}
          requiresConnection
          onPress={() => setVisibleSheet('approval')}
        />
      </ButtonRow>
      <ConfirmSheet
        {...sheetProps}
        visible={visibleSheet === 'approval'}
        title={approval.title}
        message={approval.message}
        confirmLabel={approval.label}
        onConfirm={() => review.mutate(approval)}
      />
      <ReasonSheet
        {...sheetProps}
        visible={visibleSheet === 'rejection'}
        title={rejection.title}
        message={rejection.message}
        reasons={rejection.reasons}
        confirmLabel={t('ui.actions.reject')}
        onConfirm={(reason) =>
          review.mutate({ ...rejection, sendDecision: () => rejection.sendDecision(reason) })
        }
      />
    </>
  );
}
