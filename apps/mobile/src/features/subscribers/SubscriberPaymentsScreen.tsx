import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '../../ui';
import { useSubscriber, useSubscriberPayments } from './queries';
import { SubscriberPaymentRow } from './SubscriberPaymentRow';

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
