import {
  formatRupees,
  PAYMENT_EXPIRY_HOURS,
  sumPaise,
  type OnlinePaymentMethod,
} from '@chit/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { useActionBlocker } from '../../../session';
import {
  AmountHeading,
  Button,
  Card,
  DetailRow,
  Divider,
  ErrorNotice,
  Notice,
  RootedNotice,
  Screen,
  StaleDataNotice,
  Stat,
  StatRow,
  SummaryCard,
} from '../../../ui';
import { PaymentBreakdown } from '../PaymentBreakdown';
import type { JoinQuote, useJoinGroup } from '../queries';
import { CheckoutButton } from './CheckoutButton';
import { CheckoutSheet } from './CheckoutSheet';
import { HeldTickets } from './HeldTickets';
import { MethodPicker } from './MethodPicker';
import { useCheckout } from './use-checkout';

interface JoinFormProps {
  groupId: string;
  quote: JoinQuote;
  query: UseQueryResult<JoinQuote>;
  joinGroup: ReturnType<typeof useJoinGroup>;
}

export function JoinForm({ groupId, quote, query, joinGroup }: JoinFormProps) {
  const { t } = useTranslation();
  const { payablePaise: amountPaise, upiLimitPaise, instalments } = quote;
  const blocker = useActionBlocker('pay');
  const checkout = useCheckout({ amountPaise, upiLimitPaise, isJoining: true });
  const isRooted = blocker?.reason === 'rooted';
  const dividendPaise = sumPaise(instalments.map((instalment) => instalment.dividendPaise));
  const holdNotice = (
    <Notice
      icon={Ticket}
      message={t('payments.join.holdEffect', { hourCount: PAYMENT_EXPIRY_HOURS })}
    />
  );

  function submitJoin(method: OnlinePaymentMethod, onSuccess: (payment: { id: string }) => void) {
    joinGroup.mutate({ path: { groupId }, body: { method, amountPaise } }, { onSuccess });
  }

  // A rooted phone cannot pay, but the counter needs her hold to take the money.
  const footer = isRooted ? (
    <>
      <ErrorNotice error={joinGroup.error} />
      <Button
        label={t('payments.join.holdTicket')}
        busy={joinGroup.isPending}
        requiresConnection
        onPress={() => submitJoin('BankTransfer', ({ id }) => router.replace(`/payments/${id}`))}
      />
    </>
  ) : (
    <CheckoutButton
      label={checkout.payLabel}
      quoteQuery={query}
      onPress={() => checkout.setIsSheetOpen(true)}
    />
  );

  return (
    <Screen
      title={t('payments.join.title')}
      subtitle={`${quote.planName} · ${quote.groupCode}`}
      onRefresh={query.refetch}
      footer={footer}
    >
      <StaleDataNotice query={query} />
      <SummaryCard>
        <AmountHeading label={t('payments.checkout.amount')} amountPaise={amountPaise} />
        <StatRow>
          <Stat label={t('payments.join.chitValue')} value={formatRupees(quote.chitValuePaise)} />
          <Stat label={t('payments.join.monthCount')} value={String(quote.memberCount)} />
        </StatRow>
      </SummaryCard>
      {dividendPaise > 0 && (
        <Notice
          tone="success"
          icon={Sparkles}
          message={t('payments.join.pastDividends', {
            dividendPaise,
            savingsPaise: amountPaise + dividendPaise,
          })}
        />
      )}
      <Card gap="sm">
        <PaymentBreakdown instalments={instalments} amountPaise={amountPaise} />
        <LaterInstalments quote={quote} />
      </Card>
      <HeldTickets holds={quote.holds.filter((hold) => hold.groupId === groupId)} />
      {isRooted ? <RootedNotice message={blocker.message} /> : <MethodPicker checkout={checkout} />}
      {holdNotice}
      <CheckoutSheet
        checkout={checkout}
        command={joinGroup}
        onConfirm={() => submitJoin(checkout.method, checkout.openPayment)}
      >
        {holdNotice}
      </CheckoutSheet>
    </Screen>
  );
}

/** What joining commits her to pay in the remaining months. */
function LaterInstalments({ quote }: { quote: JoinQuote }) {
  const { t } = useTranslation();
  const monthCount = quote.memberCount - quote.instalments.length;
  if (monthCount === 0) return null;

  return (
    <>
      <Divider dashed />
      <DetailRow
        label={t('payments.join.laterInstalments')}
        hint={t('payments.join.laterInstalmentAmount', {
          grossPaise: quote.instalments[0]?.grossPaise,
        })}
        value={monthCount}
      />
    </>
  );
}
