import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, ProgressBar, RowGroup, SummaryCard, Text } from '../../ui';
import type { OperatorHome } from './queries';

const STEPS = [
  { key: 'hasCompany', icon: Building2, path: '/operator/company' },
  { key: 'hasBranch', icon: MapPin, path: '/operator/branches/new' },
  { key: 'hasSecondOperator', icon: UserPlus, path: '/operator/operators' },
  { key: 'hasPlan', icon: Layers, path: '/operator/plans/new' },
  { key: 'hasGroup', icon: Ticket, path: '/operator/groups/new' },
] as const;

export function SetupChecklist({ setup }: Pick<OperatorHome, 'setup'>) {
  const { t } = useTranslation();
  const doneCount = STEPS.filter(({ key }) => setup[key]).length;
  const progress = t('operatorHome.setup.progress', { doneCount, stepCount: STEPS.length });

  return (
    <>
      <SummaryCard gap="sm">
        <Text role="heading" variant="title">
          {t('operatorHome.setup.title')}
        </Text>
        <ProgressBar
          color="accent"
          fraction={doneCount / STEPS.length}
          accessibilityLabel={progress}
        />
        <Text variant="caption" color="textMuted">
          {progress}
        </Text>
      </SummaryCard>
      <RowGroup>
        {STEPS.map(({ key, icon, path }) => {
          const title = t(`operatorHome.setup.${key}.title`);
          return setup[key] ? (
            <ListRow
              key={key}
              title={title}
              subtitle={t('ui.stepState.done')}
              subtitleColor="success"
              icon={Check}
              tone="success"
            />
          ) : (
            <ListRow
              key={key}
              title={title}
              subtitle={t(`operatorHome.setup.${key}.hint`)}
              icon={icon}
              tone="warning"
              onPress={() => router.push(path)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

export function NextStepButton({ setup }: Pick<OperatorHome, 'setup'>) {
  const { t } = useTranslation();
  const nextStep = STEPS.find(({ key }) => !setup[key]);
  if (nextStep === undefined) return null;
  return (
    <Button label={t('operatorHome.setup.continue')} onPress={() => router.push(nextStep.path)} />
  );
}
