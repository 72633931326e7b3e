import { formatMaskedAccount } from '@chit/domain';
import type { Translator } from '@chit/locales';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import {
  Button,
  ConfirmSheet,
  DetailRow,
  Notice,
  requireWhenShown,
  TextField,
  useToast,
  useValidatedForm,
} from '../../ui';
import { BANK_REFERENCE_RULE } from '../payments';
import { SelfApprovalNotice } from '../queues/SelfApprovalNotice';
import { canReceiveTransfer, type Recipient } from './payee';

interface DueTransfer extends Recipient {
  transferPaise: number;
}

interface TransferRecordingOptions<Transfer> {
  /** Null while nothing is payable. */
  transfer: Transfer | null;
  title: string;
  successMessage: string;
  recordTransfer: (transfer: Transfer, bankReference: string | undefined) => Promise<unknown>;
}

function describeChange(t: Translator, seen: DueTransfer, current: DueTransfer | null) {
  if (current === null) return t('errors.ALREADY_HANDLED');
  if (current.transferPaise !== seen.transferPaise) {
    return t('errors.PAYOUT_AMOUNT_CHANGED', { amountPaise: current.transferPaise });
  }
  const isSameAccount = current.payee.bankAccount?.id === seen.payee.bankAccount?.id;
  return isSameAccount ? null : t('errors.BANK_ACCOUNT_REPLACED');
}

/**
 * The footer and the sheet that record a bank transfer. The operator sends the money outside the
 * app, so she must acknowledge any live update of the amount or the account that she first saw.
 */
export function useTransferRecording<Transfer extends DueTransfer>(
  options: TransferRecordingOptions<Transfer>,
) {
  const { transfer, title, successMessage, recordTransfer } = options;
  const { t } = useTranslation();
  const toast = useToast();
  const operator = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [seenTransfer, setSeenTransfer] = useState(transfer);
  const hasBankTransfer = seenTransfer?.transferPaise !== 0;
  const { control, handleSubmit, reset } = useValidatedForm(
    { bankReference: requireWhenShown(hasBankTransfer, BANK_REFERENCE_RULE) },
    { bankReference: '' },
  );
  const recording = useMutation({
    mutationFn: (input: Parameters<typeof recordTransfer>) => recordTransfer(...input),
    onSuccess() {
      setIsSheetOpen(false);
      reset();
      toast.showSuccess(successMessage);
    },
  });

  if (seenTransfer === null) {
    if (transfer !== null) setSeenTransfer(transfer);
    return { footer: null, sheet: null };
  }

  function openSheet() {
    recording.reset();
    setIsSheetOpen(true);
  }

  const change = describeChange(t, seenTransfer, transfer);
  const { bankAccount } = seenTransfer.payee;

  function renderFooter(dueTransfer: Transfer) {
    const { userId, transferPaise, payee } = dueTransfer;
    if (userId === operator.id) return <SelfApprovalNotice />;
    if (change !== null) {
      const action = {
        label: t('ui.actions.continue'),
        onPress: () => setSeenTransfer(dueTransfer),
      };
      return <Notice tone="warning" message={change} action={action} />;
    }
    const isAccountMissing = transferPaise > 0 && !canReceiveTransfer(payee);
    return (
      <Button
        label={title}
        disabledReason={isAccountMissing ? t('prizes.transfer.unverified') : null}
        requiresConnection
        onPress={openSheet}
      />
    );
  }

  const sheet = (
    <ConfirmSheet
      visible={isSheetOpen}
      title={seenTransfer.userName ?? t('payments.foreman')}
      amount={{ label: t('prizes.amounts.transferred'), amountPaise: seenTransfer.transferPaise }}
      message={t(hasBankTransfer ? 'prizes.transfer.effect' : 'prizes.transfer.setOffEffect')}
      confirmLabel={title}
      disabledReason={recording.isPending || recording.isSuccess ? null : change}
      busy={recording.isPending}
      error={change === null ? recording.error : null}
      onConfirm={handleSubmit(({ bankReference }) => {
        if (transfer !== null) recording.mutate([transfer, bankReference]);
      })}
      onClose={() => setIsSheetOpen(false)}
    >
      {hasBankTransfer && bankAccount && (
        <DetailRow label={t('prizes.transfer.account')} value={formatMaskedAccount(bankAccount)} />
      )}
      {hasBankTransfer && (
        <TextField
          control={control}
          name="bankReference"
          label={t('payments.fields.bankReference')}
          autoCapitalize="characters"
        />
      )}
    </ConfirmSheet>
  );
  return { footer: transfer && renderFooter(transfer), sheet };
}
