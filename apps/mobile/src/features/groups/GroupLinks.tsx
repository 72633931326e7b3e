import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../ui';
import type { Group } from './queries';

export function GroupLinks({ group }: { group: Group }) {
  const { t } = useTranslation();
  const hasStarted = group.status === 'Running' || group.status === 'Closed';

  function getLinkProps(page: 'roster' | 'schedule' | 'account') {
    return {
      title: t(`groups.${page}.title`),
      subtitle: t(`groups.${page}.description`),
      onPress: () => router.push(`/operator/groups/${group.id}/${page}`),
    };
  }

  return (
    <RowGroup>
      <ListRow icon={Users} {...getLinkProps('roster')} />
      {hasStarted && <ListRow icon={CalendarClock} tone="warning" {...getLinkProps('schedule')} />}
      <ListRow icon={Scale} tone="info" {...getLinkProps('account')} />
    </RowGroup>
  );
}
