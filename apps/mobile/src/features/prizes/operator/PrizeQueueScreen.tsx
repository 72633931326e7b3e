import type { PrizeStage } from '@chit/domain';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, Chip, FilterTabs, Row, type Option } from '../../../ui';
import { TicketAmountHeading } from '../../payouts/TicketAmountHeading';
import { QueueScreen } from '../../queues/QueueScreen';
import { useQueueFilter } from '../../queues/use-queue-filter';
import { WaitingTimeChip } from '../../queues/WaitingTimeChip';
import { usePrizeQueue, type QueuedPrize } from '../queries';
import { PrizeStageChip } from './PrizeStageChip';

const TAB_STAGES = ['Payable', 'SuretyReview', 'Paid', 'SuretyNeeded'] as const;

export function PrizeQueueScreen() {
  const { t } = useTranslation();
  const [stage, setStage] = useState<PrizeStage>();
  const { filter, filterProps } = useQueueFilter({
    illustration: 'inbox',
    title: t('prizes.queue.emptyTitle'),
    message: t('prizes.queue.emptyMessage'),
  });
  const query = usePrizeQueue({ stage, ...filter });
  const tabs: Option<PrizeStage | undefined>[] = [
    { value: undefined, label: t('operatorPayments.queue.waiting') },
    ...TAB_STAGES.map((value) => ({ value, label: t(`prizes.stage.${value}`) })),
  ];

  return (
    <QueueScreen
      {...filterProps}
      title={t('prizes.queue.title')}
      searchLabel={t('subscribers.search')}
      query={query}
      skeleton={['ticket', 'ticket', 'ticket']}
      header={<FilterTabs options={tabs} value={stage} onChange={setStage} />}
      getItemKey={({ membershipId }) => membershipId}
      renderItem={(prize) => <QueuedPrizeCard prize={prize} />}
    />
  );
}

function QueuedPrizeCard({ prize }: { prize: QueuedPrize }) {
  const { t } = useTranslation();
  const { stage, stageStartedAt, wonAt } = prize;
  const isPaid = stage === 'Paid';

  return (
    <Card gap="sm" onPress={() => router.push(`/operator/prizes/${prize.membershipId}`)}>
      <TicketAmountHeading
        ticket={prize}
        amountPaise={prize.prizePaise}
        caption={`${prize.groupCode} · ${t('prizes.monthPrize', prize)}`}
      />
      <Row wrap gap="xs">
        <PrizeStageChip stage={stage} />
        {!isPaid && <WaitingTimeChip since={stageStartedAt} />}
        {prize.isLate && <Chip tone="danger" icon={TriangleAlert} label={t('prizes.queue.late')} />}
      </Row>
      <CardFooter
        text={
          isPaid
            ? t('prizes.timeline.paid', { paidAt: stageStartedAt })
            : t('prizes.queue.won', { wonAt })
        }
      />
    </Card>
  );
}
