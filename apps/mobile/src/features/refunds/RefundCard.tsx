import { useTranslation } from 'react-i18next';

import { Card, Divider, StatusTimeline, type TimelineStep } from '../../ui';
import { OwnAccountNotice } from '../payouts/OwnAccountNotice';
import { PaidRefunds } from './PaidRefunds';
import { useOwnRefundSource, type UnpaidRefund } from './queries';
import { RefundAmount } from './RefundAmount';

/**
 * The signed-in user's refunds on the membership or the payment `sourceId`. Most have none, so it
 * renders nothing until the data has one.
 */
export function RefundCard({ sourceId }: { sourceId: string }) {
  const { t } = useTranslation();
  const { data: source } = useOwnRefundSource(sourceId);
  if (source === undefined) return null;
  const { unpaidRefund } = source;

  return (
    <>
      {unpaidRefund && (
        <>
          <Card>
            <RefundAmount
              label={t('ui.ledgerEntryType.Refund')}
              refund={unpaidRefund}
              removalFeePaise={source.feePaise}
            />
            <Divider dashed />
            <RefundTimeline dueAt={unpaidRefund.dueAt} />
          </Card>
          <OwnAccountNotice payee={source.payee} />
        </>
      )}
      <PaidRefunds source={source} />
    </>
  );
}

function RefundTimeline({ dueAt }: Pick<UnpaidRefund, 'dueAt'>) {
  const { t } = useTranslation();
  const paymentTitle = t('prizes.timeline.payment');
  const steps: TimelineStep[] =
    dueAt === null
      ? [
          {
            state: 'current',
            title: t('refunds.ticketVacant'),
            subtitle: t('errors.REFUND_NOT_DUE'),
          },
          { state: 'upcoming', title: paymentTitle },
        ]
      : [
          { state: 'done', title: t('refunds.dueSince', { dueAt }) },
          { state: 'current', title: paymentTitle },
        ];
  return <StatusTimeline steps={steps} />;
}
