import { MAXIMUM_NAME_LENGTH } from '@chit/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, TextField } from '../../ui';
import type { ReceivedPaymentControl } from './use-received-payment-form';

export function PayerFields({ control }: { control: ReceivedPaymentControl }) {
  const { t } = useTranslation();
  const payerType = useWatch({ control, name: 'payerType' });
  const options = [
    { value: 'Subscriber', label: t('payments.fields.subscriber') },
    { value: 'Guarantor', label: t('operatorPayments.counter.guarantor') },
    { value: 'Foreman', label: t('operatorPayments.counter.foreman') },
  ];

  return (
    <>
      <ChoiceField
        control={control}
        name="payerType"
        label={t('payments.fields.payer')}
        options={options}
      />
      {payerType === 'Guarantor' && (
        <TextField
          control={control}
          name="guarantorName"
          label={t('operatorPayments.counter.guarantorName')}
          autoCapitalize="words"
          maxLength={MAXIMUM_NAME_LENGTH}
        />
      )}
    </>
  );
}
