import { hasOpenClaim, isUnconfirmed } from '@chit/domain';
import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, Chip, Row } from '../../ui';
import { TicketAmountHeading } from '../payouts/TicketAmountHeading';
import { WaitingTimeChip } from '../queues/WaitingTimeChip';
import type { QueuedPayment } from './queries';

export function QueuedPaymentCard({ payment }: { payment: QueuedPayment }) {
  const { t } = useTranslation();
  const {
    blockedAuctionStartsAt: startsAt,
    claimedBankReference,
    isJoining,
    isRefundable,
  } = payment;
  const isInitiated = payment.state === 'Initiated';
  const isClaimed = hasOpenClaim(payment);
  const reference =
    claimedBankReference === null ? payment.reference : `UTR ${claimedBankReference}`;

  return (
    <Card gap="sm" onPress={() => router.push(`/operator/payments/${payment.id}`)}>
      <TicketAmountHeading
        ticket={payment}
        amountPaise={payment.amountPaise}
        caption={`${payment.groupCode} · ${t('payments.instant', { instant: payment.createdAt })}`}
      />
      {(startsAt !== null || isJoining || isRefundable || isClaimed || isUnconfirmed(payment)) && (
        <Row wrap gap="xs">
          {startsAt !== null && (
            <Chip
              tone="danger"
              icon={Gavel}
              label={t('operatorPayments.queue.blocksBid', { startsAt })}
            />
          )}
          {isClaimed && <Chip tone="warning" label={t('operatorPayments.queue.openClaim')} />}
          {isJoining && <Chip tone="primary" label={t('operatorPayments.queue.joining')} />}
          {isRefundable && <Chip tone="warning" label={t('operatorPayments.queue.refundable')} />}
          {isInitiated && <Chip tone="warning" label={t('payments.send.status')} />}
          {payment.state === 'Pending' && <WaitingTimeChip since={payment.createdAt} />}
        </Row>
      )}
      <CardFooter
        text={`${t(`ui.paymentMethod.${payment.method}`)} · ${payment.receiptNumber ?? reference}`}
      />
    </Card>
  );
}
