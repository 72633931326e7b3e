import { formatRupees } from '@chit/domain';
import { describePaymentMonths } from '@chit/locales';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Card, CopyRow, DetailRow, Divider, ListRow, RowGroup } from '../../ui';
import { PaymentFields } from '../payments';
import { SubscriberLinkRow } from '../subscribers/SubscriberLinkRow';
import type { OperatorPayment } from './queries';

export function PaymentDetails({ payment }: { payment: OperatorPayment }) {
  const { t } = useTranslation();
  const { claimedBankReference, quotedPaise, confirmedByName, reversedAt } = payment;
  const { userId, phone } = payment;

  return (
    <>
      <Card gap="sm">
        {claimedBankReference !== null && claimedBankReference !== payment.bankReference && (
          <>
            <CopyRow
              label={t('operatorPayments.detail.claimedReference')}
              value={claimedBankReference}
            />
            <Divider dashed />
          </>
        )}
        <PaymentFields payment={payment} />
        <Divider dashed />
        {quotedPaise !== payment.amountPaise && (
          <DetailRow
            label={t('operatorPayments.detail.quotedAmount')}
            value={formatRupees(quotedPaise)}
          />
        )}
        <DetailRow
          label={t('operatorPayments.detail.startedAt')}
          value={t('payments.instant', { instant: payment.createdAt })}
        />
        {confirmedByName !== null && (
          <DetailRow label={t('operatorPayments.detail.confirmedBy')} value={confirmedByName} />
        )}
        {reversedAt !== null && (
          <DetailRow
            label={t('operatorPayments.detail.reversedAt')}
            value={t('payments.instant', { instant: reversedAt })}
          />
        )}
      </Card>
      <RowGroup>
        {userId !== null && phone !== null && (
          <SubscriberLinkRow user={{ id: userId, name: payment.userName, phone }} />
        )}
        {!payment.isRefundable && !payment.willBeRefundable && (
          <ListRow
            icon={Ticket}
            title={t('chits.groupTicket', payment)}
            subtitle={
              payment.isJoining
                ? t('operatorPayments.queue.joining')
                : describePaymentMonths(t, payment)
            }
            onPress={() => router.push(`/operator/memberships/${payment.membershipId}`)}
          />
        )}
      </RowGroup>
    </>
  );
}
