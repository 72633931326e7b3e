import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, Chip, Row } from '../../ui';
import { TicketAmountHeading } from '../payouts/TicketAmountHeading';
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
  const reference =
    claimedBankReference === null ? payment.reference : `UTR ${claimedBankReference}`;

  return (
    <Card gap="sm" onPress={() => router.push(`/operator/payments/${payment.id}`)}>
      <TicketAmountHeading
        ticket={payment}
        amountPaise={payment.amountPaise}
        caption={`${payment.groupCode} · ${t('payments.instant', { instant: payment.createdAt })}`}
      />
      {(startsAt !== null || isJoining || isRefundable || isInitiated) && (
        <Row wrap>
          {startsAt !== null && (
            <Chip
              tone="danger"
              icon={Gavel}
              label={t('operatorPayments.queue.blocksBid', { startsAt })}
            />
          )}
          {isJoining && <Chip tone="primary" label={t('operatorPayments.queue.joining')} />}
          {isRefundable && <Chip tone="warning" label={t('operatorPayments.queue.refundable')} />}
          {isInitiated && <Chip tone="warning" label={t('payments.send.status')} />}
        </Row>
      )}
      <CardFooter
        text={`${t(`ui.paymentMethod.${payment.method}`)} · ${payment.receiptNumber ?? reference}`}
      />
    </Card>
  );
}
