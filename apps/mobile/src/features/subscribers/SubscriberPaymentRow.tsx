import { router } from 'expo-router';
import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { ListRow, PaymentStateChip } from '../../ui';
import { APPEARANCE_BY_STATE } from '../payments/payment-appearance';
import { type SubscriberPayment } from './queries';

export function SubscriberPaymentRow({ payment }: { payment: SubscriberPayment }) {
  const { t } = useTranslation();
  const { groupCode, ticketNumber, createdAt } = payment;

  return (
    <ListRow
      {...APPEARANCE_BY_STATE[payment.state]}
      title={formatRupees(payment.amountPaise)}
      subtitle={t('subscribers.payments.summary', { groupCode, ticketNumber, createdAt })}
      trailing={payment.state !== 'Confirmed' && <PaymentStateChip state={payment.state} />}
      onPress={() => router.push(`/operator/payments/${payment.id}`)}
    />
  );
}
