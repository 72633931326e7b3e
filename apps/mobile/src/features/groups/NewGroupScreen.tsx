import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanList } from '../plans/PlanList';
import type { Plan } from '../plans/queries';
import { GroupEditor } from './GroupEditor';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const [plan, setPlan] = useState<Plan | null>(null);

  if (plan === null) {
    return (
      <PlanList
        title={t('groups.newGroup')}
        subtitle={t('groups.editor.choosePlan')}
        onSelect={setPlan}
      />
    );
  }
  return <GroupEditor plan={plan} />;
}
