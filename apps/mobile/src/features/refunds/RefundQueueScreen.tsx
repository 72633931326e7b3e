import { REFUND_STATES, type RefundState } from '@chit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardFooter,
  Chip,
  FilterTabs,
  ListScreen,
  Row,
  SearchField,
  useSearch,
} from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { useBranchFilter } from '../branches/use-branch-filter';
import { TicketAmountHeading } from '../payouts/TicketAmountHeading';
import { WaitingTimeChip } from '../subscribers/WaitingTimeChip';
import { useRefundQueue, type QueuedRefund } from './queries';

export function RefundQueueScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<RefundState>('Due');
  const [branchId, setBranchId] = useBranchFilter();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'inbox',
    title: t('refunds.emptyTitle'),
    message: t('refunds.emptyMessage'),
  });
  const query = useRefundQueue({ state, search, branchId });
  const tabs = REFUND_STATES.map((value) => ({ value, label: t(`refunds.state.${value}`) }));

  return (
    <ListScreen
      title={t('refunds.title')}
      query={query}
      skeleton={['ticket', 'ticket', 'ticket']}
      header={
        <>
          <SearchField label={t('subscribers.search')} {...fieldProps} />
          <FilterTabs options={tabs} value={state} onChange={setState} />
          <BranchFilter branchId={branchId} onChange={setBranchId} />
        </>
      }
      empty={empty}
      getItemKey={({ refundId, sourceId }) => refundId ?? sourceId}
      renderItem={(refund) => (
        <Card gap="sm" onPress={() => router.push(`/operator/refunds/${refund.sourceId}`)}>
          <TicketAmountHeading
            ticket={refund}
            amountPaise={refund.amountPaise}
            caption={refund.groupCode}
          />
          <Row>
            <RefundTimeChip refund={refund} />
          </Row>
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
