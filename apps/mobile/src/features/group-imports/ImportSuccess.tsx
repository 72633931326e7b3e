import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Screen, SuccessView } from '../../ui';

export interface ImportedGroup {
  id: string;
  code: string;
}

export function ImportSuccess({ group }: { group: ImportedGroup }) {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('groupImports.title')}
      footer={
        <Button
          label={t('groupImports.done.openGroup')}
          onPress={() => router.replace(`/operator/groups/${group.id}`)}
        />
      }
    >
      <SuccessView
        title={t('groupImports.done.title', { groupCode: group.code })}
        message={t('groupImports.done.message')}
      />
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          tone="warning"
          title={t('groups.schedule.title')}
          subtitle={t('groups.schedule.description')}
          onPress={() => router.push(`/operator/groups/${group.id}/schedule`)}
        />
        <ListRow
          icon={UserCheck}
          tone="info"
          title={t('groupImports.queue.title')}
          subtitle={t('groupImports.queue.subtitle')}
          onPress={() => router.push('/operator/imported-holders')}
        />
      </RowGroup>
    </Screen>
  );
}
