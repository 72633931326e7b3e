import { translateReason } from '@chit/locales';
import { useMutation } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { useIsOnline } from '../../device';
import { useCurrentUser, type User } from '../../session';
import { Button, ButtonRow, ConfirmSheet, navigateBack, ReasonSheet, useToast } from '../../ui';
import { SelfApprovalNotice } from './SelfApprovalNotice';

interface Decision {
  title: string;
  message: string;
  successMessage: string;
}

interface ReviewActionsProps {
  /** Whose item it is. An operator cannot review her own. */
  owner: Pick<User, 'id' | 'language'>;
  approval: Decision & { label: string; disabled?: boolean; sendDecision: () => Promise<unknown> };
  rejection: Decision & {
    reasonKeys: ParseKeys[];
    sendDecision: (reason: string) => Promise<unknown>;
  };
  /** True where the item's next step is on the same screen. */
  staysOnScreen?: boolean;
}

/** Approve and Reject, with their sheets. Key it by the item's id, so a replaced item closes them. */
export function ReviewActions({ owner, approval, rejection, staysOnScreen }: ReviewActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const operator = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'approval' | 'rejection' | null>(null);

  // These callbacks also run when a live update has already unmounted the component.
  const review = useMutation({
    mutationFn: ({ sendDecision }: Decision & { sendDecision: () => Promise<unknown> }) =>
      sendDecision(),
    onSuccess(_result, { successMessage }) {
      setOpenSheet(null);
      toast.showSuccess(successMessage);
      if (!staysOnScreen) navigateBack();
    },
    onError(error) {
      if (hasErrorCode(error, 'ALREADY_HANDLED', 'BANK_ACCOUNT_REPLACED')) toast.showError(error);
    },
  });

  function closeSheet() {
    setOpenSheet(null);
    review.reset();
  }

  function rejectItem(reason: string) {
    const sentReason = translateReason(reason, owner.language);
    review.mutate({ ...rejection, sendDecision: () => rejection.sendDecision(sentReason) });
  }

  if (owner.id === operator.id) {
    return <SelfApprovalNotice />;
  }

  const sheetProps = { busy: review.isPending, error: review.error, onClose: closeSheet };
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('ui.actions.reject')}
          disabled={!isOnline}
          onPress={() => setOpenSheet('rejection')}
        />
        <Button
          label={approval.label}
          disabled={approval.disabled}
          requiresConnection
          onPress={() => setOpenSheet('approval')}
        />
      </ButtonRow>
      <ConfirmSheet
        {...sheetProps}
        visible={openSheet === 'approval'}
        title={approval.title}
        message={approval.message}
        confirmLabel={approval.label}
        onConfirm={() => review.mutate(approval)}
      />
      <ReasonSheet
        {...sheetProps}
        visible={openSheet === 'rejection'}
        title={rejection.title}
        message={rejection.message}
        reasons={rejection.reasonKeys.map((key) => t(key))}
        confirmLabel={t('ui.actions.reject')}
        onConfirm={rejectItem}
      />
    </>
  );
}
