import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GroupStatusChip, ListRow, ListScreen, SearchField, useSearch } from '../../ui';
import { useGroups } from '../groups/queries';

export function AccountListScreen() {
  const { t } = useTranslation();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'ledger',
    title: t('groups.empty.title'),
  });
  const groups = useGroups({ search });

  return (
    <ListScreen
      title={t('groups.account.title')}
      subtitle={t('records.account.chooseGroup')}
      query={groups}
      layout="joined"
      header={<SearchField label={t('ui.actions.search')} {...fieldProps} />}
      empty={empty}
      getItemKey={({ id }) => id}
      renderItem={({ id, code, planName, branchName, status }) => (
        <ListRow
          title={code}
          subtitle={`${planName} · ${branchName}`}
          trailing={<GroupStatusChip status={status} />}
          chevron
          onPress={() => router.push(`/operator/groups/${id}/account`)}
        />
      )}
    />
  );
}
