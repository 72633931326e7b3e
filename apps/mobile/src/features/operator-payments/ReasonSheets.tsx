import { useTranslation } from 'react-i18next';

import { Notice, ReasonSheet } from '../../ui';
import { translateReason } from '../subscribers/translate-reason';
import { useRejectPayment, useReversePayment } from './queries';
import { useActionSheet, type ActionSheetProps } from './use-action-sheet';

const REJECTION_KEYS = [
  'operatorPayments.reject.notInStatement',
  'operatorPayments.reject.wrongReference',
  'operatorPayments.reject.duplicate',
] as const;
const REVERSAL_KEYS = [
  'operatorPayments.reverse.chequeBounced',
  'operatorPayments.reverse.wrongConfirmation',
  'operatorPayments.reverse.wrongAmount',
] as const;

export function RejectPaymentSheet(props: ActionSheetProps) {
  const { t, i18n } = useTranslation();
  const reject = useRejectPayment();
  const { path, sheetProps, onSuccess } = useActionSheet(props, reject, 'reject');

  function rejectPayment(text: string) {
    const reason = translateReason(i18n, text, REJECTION_KEYS, props.payment.language);
    reject.mutate({ path, body: { reason } }, { onSuccess });
  }

  return (
    <ReasonSheet
      {...sheetProps}
      message={t('operatorPayments.reject.effect', { amountPaise: props.payment.amountPaise })}
      reasons={REJECTION_KEYS.map((key) => t(key))}
      onConfirm={rejectPayment}
    />
  );
}

export function ReversePaymentSheet(props: ActionSheetProps) {
  const { t, i18n } = useTranslation();
  const { amountPaise, method, isJoining, isRefundable } = props.payment;
  const reverse = useReversePayment();
  const { path, sheetProps, onSuccess } = useActionSheet(props, reverse, 'reverse');
  const reasonKeys = REVERSAL_KEYS.filter(
    (key) => key !== 'operatorPayments.reverse.chequeBounced' || method === 'Cheque',
  );

  function reversePayment(text: string) {
    const reason = translateReason(i18n, text, REVERSAL_KEYS, props.payment.language);
    reverse.mutate({ path, body: { reason } }, { onSuccess });
  }

  return (
    <ReasonSheet
      {...sheetProps}
      message={t('operatorPayments.reverse.effect', { amountPaise })}
      reasons={reasonKeys.map((key) => t(key))}
      onConfirm={reversePayment}
    >
      {isJoining && !isRefundable && (
        <Notice message={t('operatorPayments.reverse.joiningEffect')} />
      )}
    </ReasonSheet>
  );
}
