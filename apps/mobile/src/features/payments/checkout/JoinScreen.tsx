import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BlockedState, EmptyState, QueryScreen } from '../../../ui';
import { useJoinGroup, useJoinQuote, type JoinQuote } from '../queries';
import { HeldTickets } from './HeldTickets';
import { JoinForm } from './JoinForm';
import { useSubmittedQuote } from './use-submitted-quote';

const REMEDIES = {
  JOIN_KYC_REQUIRED: { label: 'payments.join.completeKyc', path: '/kyc' },
  JOIN_BANK_ACCOUNT_REQUIRED: { label: 'payments.join.addBankAccount', path: '/bank-account' },
  // The remedy is to open one of her holds, which are listed below the message.
  JOIN_HOLD_LIMIT_REACHED: undefined,
} as const;

export function JoinScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useJoinQuote(groupId);
  const joinGroup = useJoinGroup();
  const quote = useSubmittedQuote(query.data, joinGroup);

  if (quote?.refusal === null) {
    return <JoinForm groupId={groupId} quote={quote} query={query} joinGroup={joinGroup} />;
  }
  return (
    <QueryScreen
      query={query}
      title={t('payments.join.title')}
      skeleton={['summary', 'details', 'options']}
    >
      {({ refusal, holds }) => (
        <>
          {refusal !== null && <JoinRefusal refusal={refusal} />}
          <HeldTickets holds={holds} />
        </>
      )}
    </QueryScreen>
  );
}

function JoinRefusal({ refusal }: { refusal: NonNullable<JoinQuote['refusal']> }) {
  const { t } = useTranslation();
  const message = t(`errors.${refusal}`);

  if (refusal === 'JOIN_NO_TICKET_LEFT') {
    return (
      <EmptyState
        illustration="coinCircle"
        title={t('payments.join.noTicketTitle')}
        message={message}
        action={{ label: t('payments.join.explore'), onPress: () => router.dismissTo('/explore') }}
      />
    );
  }

  const remedy = REMEDIES[refusal];
  const action = remedy && { label: t(remedy.label), onPress: () => router.push(remedy.path) };
  return <BlockedState title={t('payments.join.blockedTitle')} message={message} action={action} />;
}
