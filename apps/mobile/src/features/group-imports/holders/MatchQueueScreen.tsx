import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, ListScreen, SearchField, useSearch } from '../../../ui';
import { BranchFilter } from '../../branches/BranchFilter';
import { useBranchFilter } from '../../branches/use-branch-filter';
import { WaitingTimeChip } from '../../subscribers/WaitingTimeChip';
import { useMatchQueue } from '../queries';

export function MatchQueueScreen() {
  const { t } = useTranslation();
  const [branchId, setBranchId] = useBranchFilter();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'inbox',
    title: t('groupImports.queue.emptyTitle'),
    message: t('groupImports.queue.emptyMessage'),
  });
  const query = useMatchQueue({ search, branchId });

  return (
    <ListScreen
      title={t('groupImports.queue.title')}
      subtitle={t('groupImports.queue.subtitle')}
      query={query}
      layout="joined"
      header={
        <>
          <SearchField label={t('subscribers.searchPeople')} {...fieldProps} />
          <BranchFilter branchId={branchId} onChange={setBranchId} />
        </>
      }
      empty={empty}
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
