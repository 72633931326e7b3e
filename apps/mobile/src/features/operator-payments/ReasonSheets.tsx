import { translateReason } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { Notice, ReasonSheet } from '../../ui';
import { type OperatorPayment, useRejectPayment, useReversePayment } from './queries';
import { useActionSheet, type ActionSheetProps } from './use-action-sheet';

const REJECTION_REASONS = ['notInStatement', 'wrongReference', 'duplicate'] as const;
const REVERSAL_REASONS = ['chequeBounced', 'wrongConfirmation', 'wrongAmount'] as const;

function translateForPayer(reason: string, { language }: OperatorPayment): string {
  return language === null ? reason : translateReason(reason, language);
}

export function RejectPaymentSheet(props: ActionSheetProps) {
  const { t } = useTranslation();
  const reject = useRejectPayment();
  const { path, sheetProps, onSuccess } = useActionSheet(props, reject, 'reject');
  const effectKey = props.payment.state === 'Failed' ? 'claimEffect' : 'effect';

  function rejectPayment(text: string) {
    const reason = translateForPayer(text, props.payment);
    reject.mutate({ path, body: { reason } }, { onSuccess });
  }

  return (
    <ReasonSheet
      {...sheetProps}
      message={t(`operatorPayments.reject.${effectKey}`, {
        amountPaise: props.payment.amountPaise,
      })}
      reasons={REJECTION_REASONS.map((key) => t(`operatorPayments.reject.reasons.${key}`))}
      onConfirm={rejectPayment}
    />
  );
}

export function ReversePaymentSheet(props: ActionSheetProps) {
  const { t } = useTranslation();
  const { amountPaise, method, isJoining, isRefundable } = props.payment;
  const reverse = useReversePayment();
  const { path, sheetProps, onSuccess } = useActionSheet(props, reverse, 'reverse');
  const reasonKeys = REVERSAL_REASONS.filter(
    (key) => key !== 'chequeBounced' || method === 'Cheque',
  );

  function reversePayment(text: string) {
    const reason = translateForPayer(text, props.payment);
    reverse.mutate({ path, body: { reason } }, { onSuccess });
  }

  return (
    <ReasonSheet
      {...sheetProps}
      message={t('operatorPayments.reverse.effect', { amountPaise })}
      reasons={reasonKeys.map((key) => t(`operatorPayments.reverse.reasons.${key}`))}
      onConfirm={reversePayment}
    >
      {isJoining && !isRefundable && (
        <Notice message={t('operatorPayments.reverse.joiningEffect')} />
      )}
    </ReasonSheet>
  );
}
