import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlanList } from './PlanList';

export function PlanListScreen() {
  const { t } = useTranslation();

  return (
    <PlanList
      title={t('plans.title')}
      onSelect={({ id }) => router.push(`/operator/plans/${id}`)}
    />
  );
}
