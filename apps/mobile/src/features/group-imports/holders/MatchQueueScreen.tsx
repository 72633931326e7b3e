import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../ui';
import { QueueScreen } from '../../queues/QueueScreen';
import { useQueueFilter } from '../../queues/use-queue-filter';
import { WaitingTimeChip } from '../../queues/WaitingTimeChip';
import { useMatchQueue } from '../queries';

export function MatchQueueScreen() {
  const { t } = useTranslation();
  const { filter, filterProps } = useQueueFilter({
    illustration: 'inbox',
    title: t('groupImports.queue.emptyTitle'),
    message: t('groupImports.queue.emptyMessage'),
  });
  const query = useMatchQueue(filter);

  return (
    <QueueScreen
      {...filterProps}
      title={t('groupImports.queue.title')}
      searchLabel={t('subscribers.searchPeople')}
      description={t('groupImports.queue.subtitle')}
      query={query}
      layout="joined"
      getItemKey={({ userId }) => userId}
      renderItem={({ userId, name, candidateName, waitingSince }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('groupImports.queue.candidate', { candidateName })}
          onPress={() => router.push(`/operator/imported-holders/${userId}`)}
        >
          <WaitingTimeChip since={waitingSince} />
        </ListRow>
      )}
    />
  );
}
