import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, RowSection } from '../../ui';
import { type Subscriber } from './queries';
import { SubscriberPaymentRow } from './SubscriberPaymentRow';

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
