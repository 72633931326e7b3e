import { REFUND_STATES, type RefundState } from '@chit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, Chip, FilterTabs } from '../../ui';
import { TicketAmountHeading } from '../payouts/TicketAmountHeading';
import { QueueScreen } from '../queues/QueueScreen';
import { useQueueFilter } from '../queues/use-queue-filter';
import { WaitingTimeChip } from '../queues/WaitingTimeChip';
import { useRefundQueue, type QueuedRefund } from './queries';

export function RefundQueueScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<RefundState>('Due');
  const { filter, filterProps } = useQueueFilter({
    illustration: 'inbox',
    title: t('refunds.emptyTitle'),
    message: t('refunds.emptyMessage'),
  });
  const query = useRefundQueue({ state, ...filter });
  const tabs = REFUND_STATES.map((value) => ({ value, label: t(`refunds.state.${value}`) }));

  return (
    <QueueScreen
      {...filterProps}
      title={t('refunds.title')}
      searchLabel={t('subscribers.search')}
      query={query}
      skeleton={['ticket', 'ticket', 'ticket']}
      header={<FilterTabs options={tabs} value={state} onChange={setState} />}
      getItemKey={({ refundId, sourceId }) => refundId ?? sourceId}
      renderItem={(refund) => (
        <Card gap="sm" onPress={() => router.push(`/operator/refunds/${refund.sourceId}`)}>
          <TicketAmountHeading
            ticket={refund}
            amountPaise={refund.amountPaise}
            caption={refund.groupCode}
          />
          <RefundTimeChip refund={refund} />
          <CardFooter text={t(`refunds.cause.${refund.cause}`)} />
        </Card>
      )}
    />
  );
}

function RefundTimeChip({ refund: { paidAt, dueAt } }: { refund: QueuedRefund }) {
  const { t } = useTranslation();
  if (paidAt !== null) return <Chip tone="success" label={t('prizes.timeline.paid', { paidAt })} />;
  if (dueAt === null) return <Chip label={t('refunds.ticketVacant')} />;
  return <WaitingTimeChip since={dueAt} />;
}
