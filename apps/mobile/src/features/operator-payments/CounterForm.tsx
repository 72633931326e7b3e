import { parseRupees } from '@chit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { useCurrentUser } from '../../session';
import {
  Button,
  formatAmountInput,
  Notice,
  Screen,
  StaleDataNotice,
  useFormExit,
  type QueryState,
} from '../../ui';
import { getCurrentDues, type InstalmentQuote } from '../payments';
import { SelfApprovalNotice } from '../queues/SelfApprovalNotice';
import { CounterDues } from './CounterDues';
import { CounterSheet } from './CounterSheet';
import { DifferenceNotice } from './DifferenceNotice';
import { PayerFields } from './PayerFields';
import { useRecordPayment, type CounterPayment } from './queries';
import { ReceivedPaymentFields } from './ReceivedPaymentFields';
import { useReceivedPaymentForm } from './use-received-payment-form';

interface CounterFormProps {
  membershipId: string;
  quote: InstalmentQuote;
  query: QueryState<InstalmentQuote>;
}

export function CounterForm({ membershipId, quote, query }: CounterFormProps) {
  const { t } = useTranslation();
  const { holder } = quote;
  // A payment that she has started in the app may never arrive, so it is not deducted.
  const dues = getCurrentDues({ ...quote, unconfirmedPaise: 0 }, useToday());
  const { guarantorName } = useLocalSearchParams<{ guarantorName?: string }>();
  const operator = useCurrentUser();
  const record = useRecordPayment(membershipId);
  const [review, setReview] = useState<{ payment: CounterPayment; isRetry: boolean } | null>(null);
  const { control, formState, handleSubmit } = useReceivedPaymentForm({
    amountPaise: dues.amountPaise > 0 ? formatAmountInput(dues.amountPaise) : '',
    ...(guarantorName !== undefined && { payerType: 'Guarantor', guarantorName }),
  });
  // A first attempt is unresolved too while it is being sent, and its sheet reports the outcome.
  const unresolvedPayment = review?.isRetry === false ? undefined : record.unresolvedInput?.body;
  const { discardSheet, closeForm } = useFormExit(formState.isDirty && !unresolvedPayment);
  const amountPaise = parseRupees(useWatch({ control, name: 'amountPaise' }));
  const title = t('operatorPayments.counter.title');

  const reviewPayment = unresolvedPayment
    ? () => setReview({ payment: unresolvedPayment, isRetry: true })
    : handleSubmit((payment) => setReview({ payment, isRetry: false }));

  function closeSheet() {
    setReview(null);
    record.reset();
  }

  function showReceipt({ id }: { id: string }) {
    setReview(null);
    closeForm(t('operatorPayments.counter.done'), `/operator/payments/${id}`);
  }

  function submitPayment(body: CounterPayment) {
    record.mutate({ path: { membershipId }, body }, { onSuccess: showReceipt });
  }

  return (
    <Screen
      title={title}
      subtitle={`${quote.planName} · ${quote.groupCode}`}
      gap="lg"
      footer={
        holder?.id === operator.id ? (
          <SelfApprovalNotice />
        ) : (
          <Button
            label={title}
            busy={record.isRestoring}
            requiresConnection
            onPress={reviewPayment}
          />
        )
      }
    >
      <StaleDataNotice query={query} />
      {unresolvedPayment && (
        <Notice
          tone="warning"
          title={t('operatorPayments.counter.unresolvedTitle', unresolvedPayment)}
          message={t('operatorPayments.counter.unresolvedMessage')}
          action={{
            label: t('operatorPayments.counter.enterAnother'),
            onPress: record.discardAttempt,
          }}
        />
      )}
      <CounterDues membershipId={membershipId} quote={quote} dues={dues} />
      {!unresolvedPayment && (
        <>
          <ReceivedPaymentFields
            control={control}
            amountNotice={
              <DifferenceNotice amountPaise={amountPaise} expectedPaise={dues.amountPaise} />
            }
          />
          {holder !== null && <PayerFields control={control} />}
        </>
      )}
      {review && (
        <CounterSheet
          membershipId={membershipId}
          quote={quote}
          payment={review.payment}
          command={record}
          onConfirm={() => submitPayment(review.payment)}
          onClose={closeSheet}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
