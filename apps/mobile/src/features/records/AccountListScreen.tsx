import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { GroupStatusChip, ListRow } from '../../ui';
import { useGroups } from '../groups/queries';
import { QueueScreen } from '../queues/QueueScreen';
import { useQueueFilter } from '../queues/use-queue-filter';

export function AccountListScreen() {
  const { t } = useTranslation();
  const { filter, filterProps } = useQueueFilter({
    illustration: 'ledger',
    title: t('groups.empty.title'),
  });
  const groups = useGroups(filter);

  return (
    <QueueScreen
      {...filterProps}
      title={t('groups.account.title')}
      searchLabel={t('groups.search')}
      description={t('records.account.chooseGroup')}
      query={groups}
      layout="joined"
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
