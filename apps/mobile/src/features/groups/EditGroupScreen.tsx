import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../ui';
import { GroupEditor } from './GroupEditor';
import { useGroup } from './queries';

export function EditGroupScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroup(groupId);

  return (
    <QueryBoundary
      query={query}
      title={t('groups.editGroup')}
      skeleton={['summary', 'heading', 'fieldCard']}
    >
      {(group) => (
        <GroupEditor plan={{ ...group, id: group.planId, name: group.planName }} group={group} />
      )}
    </QueryBoundary>
  );
}
