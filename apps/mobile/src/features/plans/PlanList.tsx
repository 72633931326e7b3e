import { formatPercent } from '@chit/locales';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, Card, CardFooter, ListScreen, SearchField, Stat, useSearch } from '../../ui';
import { InstalmentStats } from './InstalmentStats';
import { usePlans, type Plan } from './queries';
import { StatusHeading } from './StatusHeading';

interface PlanListProps {
  title: string;
  subtitle?: string;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ onSelect, ...headerProps }: PlanListProps) {
  const { t } = useTranslation();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'coinCircle',
    title: t('plans.empty.title'),
    message: t('plans.empty.message'),
  });
  const plans = usePlans(search);

  return (
    <ListScreen
      {...headerProps}
      query={plans}
      getItemKey={({ id }) => id}
      renderItem={(plan) => <PlanCard plan={plan} onPress={() => onSelect(plan)} />}
      header={<SearchField label={t('ui.actions.search')} {...fieldProps} />}
      empty={empty}
      footer={
        <Button
          icon={Plus}
          label={t('plans.newPlan')}
          onPress={() => router.push('/operator/plans/new')}
        />
      }
    />
  );
}

function PlanCard({ plan, onPress }: { plan: Plan; onPress: () => void }) {
  const { t } = useTranslation();
  const tagNames = plan.tags.map((tag) => t(`ui.planTag.${tag}`)).join(', ');

  return (
    <Card gap="sm" onPress={onPress}>
      <StatusHeading
        caption={plan.name}
        chitValuePaise={plan.chitValuePaise}
        status={plan.status}
      />
      <InstalmentStats terms={plan}>
        <Stat
          label={t('plans.terms.commission')}
          value={formatPercent(plan.commissionBasisPoints)}
        />
      </InstalmentStats>
      <CardFooter text={`${t('plans.groupCount', { count: plan.groupCount })} · ${tagNames}`} />
    </Card>
  );
}
