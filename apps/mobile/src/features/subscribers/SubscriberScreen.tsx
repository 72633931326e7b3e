import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../ui';
import { HolderMatchRow } from '../group-imports/holders/HolderMatchRow';
import { LostSimRow } from '../service-requests/operator/LostSimRow';
import { useSubscriber } from './queries';
import { SubscriberChecks } from './SubscriberChecks';
import { SubscriberDetails } from './SubscriberDetails';
import { SubscriberPayments } from './SubscriberPayments';
import { SubscriberProfile } from './SubscriberProfile';
import { SubscriberRequests } from './SubscriberRequests';
import { SubscriberTickets } from './SubscriberTickets';

export function SubscriberScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useSubscriber(userId);

  return (
    <QueryScreen
      title={t('subscribers.profile.title')}
      query={query}
      skeleton={['summary', 'tabs', 'heading', 'rows']}
    >
      {(subscriber) => (
        <>
          <SubscriberProfile subscriber={subscriber} />
          {subscriber.isImported && <HolderMatchRow holder={subscriber} />}
          <SubscriberTickets subscriber={subscriber} />
          <SubscriberChecks subscriber={subscriber} />
          <SubscriberPayments subscriber={subscriber} />
          <SubscriberRequests subscriber={subscriber} />
          <SubscriberDetails subscriber={subscriber} />
          <LostSimRow subscriber={subscriber} />
        </>
      )}
    </QueryScreen>
  );
}
