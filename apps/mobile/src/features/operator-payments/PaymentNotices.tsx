import { formatRupees, hasOpenClaim } from '@chit/domain';
import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import type { OperatorPayment } from './queries';

/** What an operator should know about a payment before she acts on it. */
export function PaymentNotices({ payment }: { payment: OperatorPayment }) {
  const { t } = useTranslation();
  const { blockedAuctionStartsAt: startsAt, conflictingPayment: conflict } = payment;
  const { state, failureCause, reason, refundedAt } = payment;

  return (
    <>
      {startsAt !== null && (
        <Notice
          tone="danger"
          icon={Gavel}
          message={t('operatorPayments.detail.blocksBid', { startsAt })}
        />
      )}
      {conflict !== null && (
        <Notice
          tone="warning"
          title={t('operatorPayments.detail.conflictTitle')}
          message={[
            conflict.userName ?? t('payments.foreman'),
            formatRupees(conflict.amountPaise),
            t(`ui.paymentState.${conflict.state}`),
          ].join(' · ')}
          onPress={() => router.push(`/operator/payments/${conflict.id}`)}
        />
      )}
      {failureCause !== null && (
        <Notice
          title={t(`operatorPayments.detail.${failureCause}`, { reason })}
          message={t(
            `operatorPayments.detail.${hasOpenClaim(payment) ? 'openClaim' : 'stillConfirmable'}`,
          )}
        />
      )}
      {payment.willBeRefundable && (
        <Notice tone="warning" message={t('operatorPayments.detail.willBeRefundable')} />
      )}
      {state === 'Confirmed' && payment.isRefundable && refundedAt === null && (
        <Notice
          tone="warning"
          message={t('operatorPayments.detail.refundable')}
          onPress={() => router.push(`/operator/refunds/${payment.id}`)}
        />
      )}
      {refundedAt !== null && (
        <Notice tone="success" message={t('operatorPayments.detail.refunded', { refundedAt })} />
      )}
      {state === 'Reversed' && (
        <Notice tone="warning" message={t('payments.failed.reason', { reason })} />
      )}
    </>
  );
}
