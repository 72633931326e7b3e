import { router, useLocalSearchParams } from 'expo-router';
import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, ListScreen, PaymentStateChip } from '../../ui';
import {
  useSubscriber,
  useSubscriberPayments,
  type Subscriber,
  type SubscriberPayment,
} from './queries';
import { RowSection } from './RowSection';

export function SubscriberPayments({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const { items, nextCursor } = subscriber.recentPayments;

  return (
    <RowSection
      title={t('subscribers.payments.title')}
      emptyText={t('subscribers.payments.empty')}
      trailing={
        nextCursor !== null && (
          <Button
            variant="text"
            compact
            label={t('ui.actions.seeAll')}
            onPress={() => router.push(`/operator/subscribers/${subscriber.id}/payments`)}
          />
        )
      }
    >
      {items.map((payment) => (
        <SubscriberPaymentRow key={payment.id} payment={payment} />
      ))}
    </RowSection>
  );
}

export function SubscriberPaymentsScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const subscriber = useSubscriber(userId).data;
  const query = useSubscriberPayments(userId);

  return (
    <ListScreen
      title={t('subscribers.payments.title')}
      subtitle={subscriber?.name ?? undefined}
      query={query}
      layout="joined"
      empty={{ illustration: 'ledger', title: t('subscribers.payments.empty') }}
      getItemKey={({ id }) => id}
      renderItem={(payment) => <SubscriberPaymentRow payment={payment} />}
    />
  );
}

function SubscriberPaymentRow({ payment }: { payment: SubscriberPayment }) {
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
