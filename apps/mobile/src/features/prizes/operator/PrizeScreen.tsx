import { listPayoutLines } from '@chit/locales';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  AmountHeading,
  Button,
  Card,
  DetailRow,
  Divider,
  Notice,
  QueryScreen,
  StatusTimeline,
  SummaryCard,
} from '../../../ui';
import { AmountLines } from '../../payouts/AmountLines';
import { PayeeAccount } from '../../payouts/PayeeAccount';
import { RecipientRow } from '../../payouts/RecipientRow';
import { useTransferRecording } from '../../payouts/use-transfer-recording';
import { buildPrizeTimeline } from '../prize-timeline';
import { PrizeVoucherButton } from '../PrizeVoucherButton';
import { useOperatorPrize, usePayPrize, type Prize } from '../queries';
import { PrizeStageChip } from './PrizeStageChip';
import { SuretyDetails } from './SuretyDetails';
import { SuretyReviewActions } from './SuretyReviewActions';

const AMOUNT_LABEL_KEYS = {
  SuretyNeeded: 'refunds.state.Deferred',
  SuretyReview: 'refunds.state.Deferred',
  Payable: 'prizes.amounts.toTransfer',
  Paid: 'prizes.amounts.transferred',
} as const;

export function PrizeScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useOperatorPrize(membershipId);
  const { data } = query;
  const payPrize = usePayPrize();
  const recording = useTransferRecording({
    transfer: data?.stage === 'Payable' ? data : null,
    title: t('prizes.payout.record'),
    successMessage: t('prizes.payout.done'),
    recordTransfer: ({ transferPaise, setOffPaise, payee }, bankReference) =>
      payPrize.mutateAsync({
        path: { membershipId },
        body: { transferPaise, setOffPaise, bankAccountId: payee.bankAccount?.id, bankReference },
      }),
  });

  function renderFooter(prize: Prize) {
    switch (prize.stage) {
      case 'SuretyNeeded':
        return (
          <Button
            label={t('prizes.surety.enter')}
            onPress={() => router.push(`/operator/prizes/${membershipId}/surety`)}
          />
        );
      case 'SuretyReview':
        return <SuretyReviewActions prize={prize} />;
      case 'Payable':
        return recording.footer;
      case 'Paid':
        return <PrizeVoucherButton prize={prize} />;
    }
  }

  return (
    <QueryScreen
      title={t('ui.ledgerEntryType.Prize')}
      subtitle={data && t('chits.groupTicket', data)}
      headerRight={data && <PrizeStageChip stage={data.stage} />}
      query={query}
      skeleton={['summary', 'row', 'timeline']}
      footer={renderFooter}
    >
      {(prize) => (
        <>
          <PrizeDetails prize={prize} />
          {recording.sheet}
        </>
      )}
    </QueryScreen>
  );
}

function PrizeDetails({ prize }: { prize: Prize }) {
  const { t } = useTranslation();
  const { payout, surety, monthNumber, transferPaise, stageStartedAt } = prize;

  return (
    <>
      {prize.isLate && (
        <Notice
          tone="danger"
          title={t('prizes.queue.late')}
          message={t('prizes.payout.waitingSince', { stageStartedAt })}
        />
      )}
      <SummaryCard>
        <AmountHeading label={t(AMOUNT_LABEL_KEYS[prize.stage])} amountPaise={transferPaise} />
        <AmountLines lines={listPayoutLines(t, prize)} />
      </SummaryCard>
      <RecipientRow recipient={prize} />
      {prize.stage === 'Payable' && transferPaise > 0 && <PayeeAccount recipient={prize} />}
      <Card>
        <StatusTimeline
          steps={buildPrizeTimeline(t, prize, t('prizes.monthPrize', { monthNumber }))}
        />
        {payout?.bankReference ? (
          <>
            <Divider dashed />
            <DetailRow label={t('payments.fields.bankReference')} value={payout.bankReference} />
          </>
        ) : null}
      </Card>
      {surety && (
        <SuretyDetails surety={surety} remainingLiabilityPaise={prize.remainingLiabilityPaise} />
      )}
    </>
  );
}
