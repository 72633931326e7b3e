import { useTranslation } from 'react-i18next';

import { Notice, ReasonSheet } from '../../ui';
import { useRejectPayment, useReversePayment } from './queries';
import { useActionSheet, type ActionSheetProps } from './use-action-sheet';

const REJECTION_REASONS = ['notInStatement', 'wrongReference', 'duplicate'] as const;
const REVERSAL_REASONS = ['chequeBounced', 'wrongConfirmation', 'wrongAmount'] as const;

export function RejectPaymentSheet(props: ActionSheetProps) {
  const { t } = useTranslation();
  const reject = useRejectPayment();
  const { path, sheetProps, onSuccess } = useActionSheet(props, reject, 'reject');

  return (
    <ReasonSheet
      {...sheetProps}
      message={t('operatorPayments.reject.effect', { amountPaise: props.payment.amountPaise })}
      reasons={REJECTION_REASONS.map((reason) => t(`operatorPayments.reject.${reason}`))}
      onConfirm={(reason) => reject.mutate({ path, body: { reason } }, { onSuccess })}
    />
  );
}

export function ReversePaymentSheet(props: ActionSheetProps) {
  const { t } = useTranslation();
  const { amountPaise, method, isJoining, isRefundable } = props.payment;
  const reverse = useReversePayment();
  const { path, sheetProps, onSuccess } = useActionSheet(props, reverse, 'reverse');
  const reasons = REVERSAL_REASONS.filter(
    (reason) => reason !== 'chequeBounced' || method === 'Cheque',
  );

  return (
    <ReasonSheet
      {...sheetProps}
      message={t('operatorPayments.reverse.effect', { amountPaise })}
      reasons={reasons.map((reason) => t(`operatorPayments.reverse.${reason}`))}
      onConfirm={(reason) => reverse.mutate({ path, body: { reason } }, { onSuccess })}
    >
      {isJoining && !isRefundable && (
        <Notice message={t('operatorPayments.reverse.joiningEffect')} />
      )}
    </ReasonSheet>
  );
}
