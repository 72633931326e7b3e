import { calculateDueDate } from '@chit/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';
import type { UnscheduledGroup } from './queries';

export function UnscheduledGroupRow({ group }: { group: UnscheduledGroup }) {
  const { t } = useTranslation();
  const { monthNumber, chitValuePaise } = group;
  const dueDate = calculateDueDate(group.startDate, monthNumber);

  return (
    <ListRow
      icon={CalendarPlus}
      tone="warning"
      title={`${group.code} · ${group.planName}`}
      subtitle={t('operatorAuctions.unscheduledMonth', { chitValuePaise, monthNumber, dueDate })}
      onPress={() => router.push(`/operator/groups/${group.id}/new-auctions`)}
    />
  );
}
