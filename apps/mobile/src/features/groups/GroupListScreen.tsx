import { GROUP_STATUSES, type GroupStatus } from '@chit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  ListScreen,
  Row,
  SearchField,
  Select,
  useSearch,
  type Option,
} from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { useBranchFilter } from '../branches/use-branch-filter';
import { GroupCard } from './GroupCard';
import { useGroups } from './queries';

export function GroupListScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const [status, setStatus] = useState(GROUP_STATUSES.find((name) => name === parameters.status));
  const [branchId, setBranchId] = useBranchFilter();
  const isFiltered = status !== undefined || branchId !== undefined;
  const { search, fieldProps, empty } = useSearch(
    isFiltered
      ? { illustration: 'search', title: t('ui.noResults.title') }
      : {
          illustration: 'coinCircle',
          title: t('groups.empty.title'),
          message: t('groups.empty.message'),
        },
  );
  const groups = useGroups({ search, status, branchId });

  const statusOptions: Option<GroupStatus | undefined>[] = [
    { value: undefined, label: t('groups.allStatuses') },
    ...GROUP_STATUSES.map((value) => ({ value, label: t(`ui.groupStatus.${value}`) })),
  ];

  return (
    <ListScreen
      title={t('groups.title')}
      query={groups}
      getItemKey={({ id }) => id}
      renderItem={(group) => <GroupCard group={group} />}
      header={
        <>
          <SearchField label={t('groups.search')} {...fieldProps} />
          <Row wrap>
            <Select
              compact
              label={t('groups.status')}
              options={statusOptions}
              value={status}
              onChange={setStatus}
            />
            <BranchFilter branchId={branchId} onChange={setBranchId} />
          </Row>
        </>
      }
      empty={empty}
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
