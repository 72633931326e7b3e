import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack, QueryBoundary, Screen } from '../../ui';
import { listUnscheduledMonths } from './calendar';
import { useGroupSchedule, type GroupSchedule } from './queries';
import { SchedulerForm } from './SchedulerForm';

export function SchedulerScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroupSchedule(groupId);
  const [formKey, setFormKey] = useState(0);
  const title = t('operatorAuctions.scheduler.title');

  function renderScheduler(schedule: GroupSchedule) {
    const [monthNumber] = listUnscheduledMonths(schedule);
    if (monthNumber !== undefined) {
      // The key restarts the form when another operator schedules this month.
      return (
        <SchedulerForm
          key={formKey}
          schedule={schedule}
          monthNumber={monthNumber}
          onConflict={() => setFormKey(formKey + 1)}
        />
      );
    }
    return (
      <Screen title={title}>
        <EmptyState
          illustration="success"
          title={t('operatorAuctions.scheduler.complete')}
          action={{ label: t('ui.actions.done'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  return (
    <QueryBoundary query={query} title={title} skeleton={['options', 'fieldCard']}>
      {renderScheduler}
    </QueryBoundary>
  );
}
