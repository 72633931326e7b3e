import { router } from 'expo-router';
import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { ListRow, PaymentStateChip } from '../../ui';
import { type SubscriberPayment } from './queries';

export function SubscriberPaymentRow({ payment }: { payment: SubscriberPayment }) {
  const { t } = useTranslation();
  const { groupCode, ticketNumber, createdAt } = payment;

  return (
    <ListRow
      title={formatRupees(payment.amountPaise)}
      subtitle={t('subscribers.payments.summary', { groupCode, ticketNumber, createdAt })}
      trailing={<PaymentStateChip state={payment.state} />}
      onPress={() => router.push(`/operator/payments/${payment.id}`)}
    />
  );
}
