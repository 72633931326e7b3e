import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../ui';
import { PlanEditor } from './PlanEditor';
import { usePlan } from './queries';

export function EditPlanScreen() {
  const { t } = useTranslation();
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const query = usePlan(planId);

  return (
    <QueryBoundary
      query={query}
      title={t('plans.editPlan')}
      skeleton={['fieldCard', 'summary', 'tabs']}
    >
      {(plan) => <PlanEditor plan={plan} />}
    </QueryBoundary>
  );
}
