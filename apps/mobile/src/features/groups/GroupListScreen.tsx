import { GROUP_STATUSES, type GroupStatus } from '@chit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, FilterTabs, type Option } from '../../ui';
import { QueueScreen } from '../queues/QueueScreen';
import { useQueueFilter } from '../queues/use-queue-filter';
import { GroupCard } from './GroupCard';
import { useGroups } from './queries';

export function GroupListScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const [status, setStatus] = useState(GROUP_STATUSES.find((name) => name === parameters.status));
  const { filter, filterProps } = useQueueFilter(
    status !== undefined
      ? { illustration: 'search', title: t('ui.noResults.title') }
      : {
          illustration: 'coinCircle',
          title: t('groups.empty.title'),
          message: t('groups.empty.message'),
        },
  );
  const groups = useGroups({ status, ...filter });

  const statusOptions: Option<GroupStatus | undefined>[] = [
    { value: undefined, label: t('ui.all') },
    ...GROUP_STATUSES.map((value) => ({ value, label: t(`ui.groupStatus.${value}`) })),
  ];

  return (
    <QueueScreen
      {...filterProps}
      title={t('groups.title')}
      searchLabel={t('groups.search')}
      query={groups}
      getItemKey={({ id }) => id}
      renderItem={(group) => <GroupCard group={group} />}
      header={
        <FilterTabs
          accessibilityLabel={t('groups.status')}
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={FileSpreadsheet}
            label={t('groups.import')}
            onPress={() => router.push('/operator/group-import')}
          />
          <Button
            icon={Plus}
            label={t('groups.newGroup')}
            onPress={() => router.push('/operator/groups/new')}
          />
        </ButtonRow>
      }
    />
  );
}
