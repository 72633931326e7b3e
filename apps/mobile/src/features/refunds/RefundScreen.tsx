import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack, Notice, QueryScreen, SummaryCard } from '../../ui';
import { PayeeAccount } from '../payouts/PayeeAccount';
import { RecipientRow } from '../payouts/RecipientRow';
import { useTransferRecording } from '../payouts/use-transfer-recording';
import { PaidRefunds } from './PaidRefunds';
import { useOperatorRefundSource, usePayRefund, type RefundSource } from './queries';
import { RefundAmount } from './RefundAmount';

export function RefundScreen() {
  const { t } = useTranslation();
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  const query = useOperatorRefundSource(sourceId);
  const { data } = query;
  const payRefund = usePayRefund();
  const recording = useTransferRecording({
    transfer: data?.unpaidRefund?.dueAt
      ? { ...data, transferPaise: data.unpaidRefund.amountPaise }
      : null,
    title: t('refunds.record'),
    successMessage: t('refunds.done'),
    recordTransfer: ({ transferPaise, payee }, bankReference = '') =>
      payRefund.mutateAsync({
        path: { sourceId },
        body: { amountPaise: transferPaise, bankAccountId: payee.bankAccount?.id, bankReference },
      }),
  });

  return (
    <QueryScreen
      title={t('ui.ledgerEntryType.Refund')}
      subtitle={data && t('chits.groupTicket', data)}
      query={query}
      skeleton={['summary', 'row', 'heading', 'details']}
      footer={() => recording.footer}
    >
      {(source) => (
        <>
          <RefundDetails source={source} />
          {recording.sheet}
        </>
      )}
    </QueryScreen>
  );
}

function RefundDetails({ source }: { source: RefundSource }) {
  const { t } = useTranslation();
  const { unpaidRefund } = source;

  if (unpaidRefund === null && source.paidRefunds.length === 0) {
    return (
      <EmptyState
        illustration="ledger"
        title={t('refunds.emptyTitle')}
        action={{ label: t('ui.actions.back'), onPress: navigateBack }}
      />
    );
  }
  if (unpaidRefund === null) {
    return (
      <>
        <PaidRefunds source={source} />
        <RecipientRow recipient={source} />
      </>
    );
  }

  const isDeferred = unpaidRefund.dueAt === null;
  return (
    <>
      <SummaryCard>
        <RefundAmount
          label={t(isDeferred ? 'refunds.state.Deferred' : 'prizes.amounts.toTransfer')}
          refund={unpaidRefund}
          removalFeePaise={source.feePaise}
        />
      </SummaryCard>
      <RecipientRow recipient={source} />
      {isDeferred ? (
        <Notice title={t('refunds.ticketVacant')} message={t('errors.REFUND_NOT_DUE')} />
      ) : (
        <PayeeAccount recipient={source} />
      )}
      <PaidRefunds source={source} />
    </>
  );
}
