import { formatPhoneNumber } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, ListScreen, SearchField, useSearch } from '../../../ui';
import { WaitingTimeChip } from '../../queues/WaitingTimeChip';
import { useKycQueue } from '../queries';

export function KycQueueScreen() {
  const { t } = useTranslation();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'inbox',
    title: t('kyc.queue.emptyTitle'),
    message: t('kyc.queue.emptyMessage'),
  });
  const query = useKycQueue(search);

  return (
    <ListScreen
      title={t('kyc.queue.title')}
      subtitle={t('kyc.queue.subtitle')}
      query={query}
      layout="joined"
      header={<SearchField label={t('subscribers.searchPeople')} {...fieldProps} />}
      empty={empty}
      getItemKey={({ id }) => id}
      renderItem={({ userId, name, phone, idType, submittedAt }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={`${formatPhoneNumber(phone)} · ${t(`ui.idType.${idType}`)}`}
          onPress={() => router.push(`/operator/kyc/${userId}`)}
        >
          <WaitingTimeChip since={submittedAt} />
        </ListRow>
      )}
    />
  );
}
