import { parseRupees } from '@chit/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, formatAmountInput, Notice } from '../../ui';
import { DifferenceNotice } from './DifferenceNotice';
import { useConfirmPayment } from './queries';
import { useReceivedPaymentForm } from './use-received-payment-form';
import { ReceivedPaymentFields } from './ReceivedPaymentFields';
import { useActionSheet, type ActionSheetProps } from './use-action-sheet';

export function ConfirmPaymentSheet(props: ActionSheetProps) {
  const { t } = useTranslation();
  const { payment } = props;
  const { quotedPaise, isJoining, ticketNumber } = payment;
  const confirm = useConfirmPayment();
  const { path, sheetProps, onSuccess } = useActionSheet(props, confirm, 'confirm');
  const { control, handleSubmit } = useReceivedPaymentForm({
    amountPaise: formatAmountInput(quotedPaise),
    method: payment.method === 'Upi' ? 'Upi' : 'BankTransfer',
    bankReference: payment.claimedBankReference ?? '',
  });
  const typedPaise = parseRupees(useWatch({ control, name: 'amountPaise' }));
  const isShortOfJoining = isJoining && typedPaise !== null && typedPaise < quotedPaise;
  const willBeRefundable = payment.willBeRefundable || isShortOfJoining;
  const effect = isJoining
    ? t('operatorPayments.confirm.joiningEffect', { ticketNumber })
    : t('operatorPayments.confirm.effect');

  const submitConfirmation = handleSubmit(
    ({ amountPaise, method, bankReference, chequeNumber, chequeBankName }) => {
      const body = { amountPaise, method, bankReference, chequeNumber, chequeBankName };
      confirm.mutate({ path, body }, { onSuccess });
    },
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      message={willBeRefundable ? undefined : effect}
      onConfirm={submitConfirmation}
    >
      <ReceivedPaymentFields
        control={control}
        amountNotice={
          willBeRefundable ? (
            <Notice tone="warning" message={t('operatorPayments.detail.willBeRefundable')} />
          ) : (
            <DifferenceNotice amountPaise={typedPaise} expectedPaise={quotedPaise} />
          )
        }
      />
    </ConfirmSheet>
  );
}
