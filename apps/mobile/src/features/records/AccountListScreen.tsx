import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { GroupStatusChip, ListRow, ListScreen, SearchField, useSearch } from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { useBranchFilter } from '../branches/use-branch-filter';
import { useGroups } from '../groups/queries';

export function AccountListScreen() {
  const { t } = useTranslation();
  const [branchId, setBranchId] = useBranchFilter();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'ledger',
    title: t('groups.empty.title'),
  });
  const groups = useGroups({ search, branchId });

  return (
    <ListScreen
      title={t('groups.account.title')}
      subtitle={t('records.account.chooseGroup')}
      query={groups}
      layout="joined"
      header={
        <>
          <SearchField label={t('groups.search')} {...fieldProps} />
          <BranchFilter branchId={branchId} onChange={setBranchId} />
        </>
      }
      empty={empty}
      getItemKey={({ id }) => id}
      renderItem={({ id, code, planName, branchName, chitValuePaise, status }) => (
        <ListRow
          icon={Scale}
          tone="info"
          title={t('subscribers.tickets.summary', { groupCode: code, chitValuePaise })}
          subtitle={`${planName} · ${branchName}`}
          trailing={<GroupStatusChip status={status} />}
          chevron
          onPress={() => router.push(`/operator/groups/${id}/account`)}
        />
      )}
    />
  );
}
