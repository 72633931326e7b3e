import { COUNTER_PAYMENT_METHODS, hasBankReference, MAXIMUM_NAME_LENGTH } from '@chit/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, ChoiceField, TextField } from '../../ui';
import { type ReceivedPaymentControl } from './use-received-payment-form';

interface ReceivedPaymentFieldsProps {
  control: ReceivedPaymentControl;
  /** Explains the effect of the typed amount. */
  amountNotice: ReactNode;
}

export function ReceivedPaymentFields({ control, amountNotice }: ReceivedPaymentFieldsProps) {
  const { t } = useTranslation();
  const method = useWatch({ control, name: 'method' });
  const methods = COUNTER_PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`ui.paymentMethod.${value}`),
  }));

  return (
    <>
      <AmountField control={control} name="amountPaise" label={t('operatorPayments.form.amount')} />
      {amountNotice}
      <ChoiceField
        control={control}
        name="method"
        label={t('operatorPayments.form.method')}
        options={methods}
      />
      {hasBankReference(method) && (
        <TextField
          control={control}
          name="bankReference"
          label={t('payments.fields.bankReference')}
          hint={t('operatorPayments.form.bankReferenceHint')}
          inputMode={method === 'Upi' ? 'numeric' : 'text'}
          autoCapitalize="characters"
        />
      )}
      {method === 'Cheque' && (
        <>
          <TextField
            control={control}
            name="chequeNumber"
            label={t('operatorPayments.form.chequeNumber')}
            inputMode="numeric"
          />
          <TextField
            control={control}
            name="chequeBankName"
            label={t('operatorPayments.form.chequeBankName')}
            autoCapitalize="words"
            maxLength={MAXIMUM_NAME_LENGTH}
          />
        </>
      )}
    </>
  );
}
