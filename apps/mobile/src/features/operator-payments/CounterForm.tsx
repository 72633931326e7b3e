import { MAXIMUM_NAME_LENGTH, parseRupees } from '@chit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import {
  Button,
  ChoiceField,
  ConfirmSheet,
  DetailRow,
  formatAmountInput,
  Screen,
  StaleDataNotice,
  TextField,
  useFormExit,
  type QueryState,
} from '../../ui';
import type { InstalmentQuote } from '../payments';
import { CounterDues } from './CounterDues';
import { DifferenceNotice } from './DifferenceNotice';
import { useRecordPayment } from './queries';
import { useReceivedPaymentForm, type ReceivedPaymentControl } from './use-received-payment-form';
import { ReceivedPaymentFields } from './ReceivedPaymentFields';

interface CounterFormProps {
  membershipId: string;
  quote: InstalmentQuote;
  query: QueryState<InstalmentQuote>;
}

export function CounterForm({ membershipId, quote, query }: CounterFormProps) {
  const { t } = useTranslation();
  const { holder, outstandingPaise, ticketNumber } = quote;
  const { guarantorName } = useLocalSearchParams<{ guarantorName?: string }>();
  const operator = useCurrentUser();
  const record = useRecordPayment();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, formState, handleSubmit } = useReceivedPaymentForm({
    amountPaise: outstandingPaise > 0 ? formatAmountInput(outstandingPaise) : '',
    ...(guarantorName !== undefined && { payerType: 'Guarantor', guarantorName }),
  });
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);
  const [amountText, method] = useWatch({ control, name: ['amountPaise', 'method'] });
  const amountPaise = parseRupees(amountText);
  const title = t('operatorPayments.counter.title');

  function showReceipt({ id }: { id: string }) {
    setIsSheetOpen(false);
    closeForm(t('operatorPayments.counter.done'), `/operator/payments/${id}`);
  }

  const reviewPayment = handleSubmit(() => {
    record.reset();
    setIsSheetOpen(true);
  });
  const submitPayment = handleSubmit((body) =>
    record.mutate({ path: { membershipId }, body }, { onSuccess: showReceipt }),
  );

  return (
    <Screen
      title={title}
      subtitle={`${quote.planName} · ${quote.groupCode}`}
      gap="lg"
      footer={
        <Button
          label={title}
          disabledReason={holder?.id === operator.id ? t('errors.SELF_APPROVAL') : null}
          requiresConnection
          onPress={reviewPayment}
        />
      }
    >
      <StaleDataNotice query={query} />
      <CounterDues quote={quote} />
      <ReceivedPaymentFields
        control={control}
        amountNotice={
          <DifferenceNotice amountPaise={amountPaise} expectedPaise={outstandingPaise} />
        }
      />
      {holder !== null && <PayerFields control={control} />}
      <ConfirmSheet
        visible={isSheetOpen}
        title={holder?.name ?? t('payments.foreman')}
        amount={{ label: t('operatorPayments.form.amount'), amountPaise: amountPaise ?? 0 }}
        message={t('operatorPayments.confirm.effect')}
        confirmLabel={title}
        busy={record.isPending}
        error={record.error}
        onConfirm={submitPayment}
        onClose={() => setIsSheetOpen(false)}
      >
        <DetailRow
          label={t('payments.fields.chit')}
          value={`${quote.groupCode} · ${t('ui.ticket', { ticketNumber })}`}
        />
        <DetailRow
          label={t('operatorPayments.form.method')}
          value={t(`ui.paymentMethod.${method}`)}
        />
      </ConfirmSheet>
      {discardSheet}
    </Screen>
  );
}

function PayerFields({ control }: { control: ReceivedPaymentControl }) {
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
