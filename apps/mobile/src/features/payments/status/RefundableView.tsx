import { useTranslation } from 'react-i18next';

import { Card, StatusTimeline, Text } from '../../../ui';
import { OwnAccountNotice } from '../../payouts/OwnAccountNotice';
import { useOwnRefundSource } from '../../refunds/queries';
import { RefundCard } from '../../refunds/RefundCard';
import { PaymentFields } from '../PaymentFields';
import { PaymentHeading } from '../PaymentHeading';
import { ReceiptButtons } from '../ReceiptButtons';
import { HelpRow } from './HelpRow';
import { PaymentLayout, type PaymentViewProps } from './PaymentLayout';

export function RefundableView({ payment, query }: PaymentViewProps) {
  const { t } = useTranslation();
  const { quotedPaise, confirmedAt, refundedAt } = payment;
  const isShort = payment.isJoining && payment.amountPaise < quotedPaise;
  const isRefunded = refundedAt !== null;
  const payee = useOwnRefundSource(payment.id).data?.payee;

  return (
    <PaymentLayout payment={payment} query={query}>
      <PaymentHeading
        payment={payment}
        status={t(isRefunded ? 'payments.refundable.refundedStatus' : 'payments.refundable.status')}
      />
      <Card>
        <Text>
          {isShort
            ? t('payments.refundable.shortMessage', { quotedPaise })
            : t('payments.refundable.message')}
        </Text>
        <StatusTimeline
          steps={[
            {
              title: t('payments.refundable.received'),
              subtitle: t('payments.instant', { instant: confirmedAt }),
              state: 'done',
            },
            {
              title: t('payments.refundable.refund'),
              subtitle: isRefunded ? t('payments.instant', { instant: refundedAt }) : undefined,
              state: isRefunded ? 'done' : 'current',
            },
          ]}
        />
      </Card>
      {isRefunded && <RefundCard sourceId={payment.id} />}
      {!isRefunded && payee && <OwnAccountNotice payee={payee} />}
      <Card gap="sm">
        <PaymentFields payment={payment} />
      </Card>
      <ReceiptButtons payment={payment} />
      <HelpRow />
    </PaymentLayout>
  );
}
