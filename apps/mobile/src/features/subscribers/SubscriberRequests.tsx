import { formatDate } from '@chit/locales';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { ListRow, RowSection, ServiceRequestStateChip } from '../../ui';
import type { Subscriber } from './queries';

export function SubscriberRequests({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();

  return (
    <RowSection title={t('subscribers.requests.title')} emptyText={t('subscribers.requests.empty')}>
      {subscriber.serviceRequests.map((request) => (
        <ListRow
          key={request.id}
          title={t(`ui.serviceRequestType.${request.type}`)}
          subtitle={formatDate(request.createdAt, language, 'date')}
          trailing={<ServiceRequestStateChip state={request.state} />}
          onPress={() => router.push(`/operator/service-requests/${request.id}`)}
        />
      ))}
    </RowSection>
  );
}
