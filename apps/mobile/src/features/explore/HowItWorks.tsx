import { calculateGrossInstalment, type PlanTerms } from '@chit/domain';
import Gavel from 'lucide-react-native/icons/gavel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';

const STEPS = [
  { key: 'pay', icon: Users, tone: 'primary' },
  { key: 'bid', icon: Gavel, tone: 'warning' },
  { key: 'share', icon: HandCoins, tone: 'success' },
  { key: 'continue', icon: ShieldCheck, tone: 'info' },
] as const;

export function HowItWorks({ terms }: { terms: PlanTerms }) {
  const { t } = useTranslation();
  const parameters = {
    memberCount: terms.memberCount,
    instalmentPaise: calculateGrossInstalment(terms),
  };

  return (
    <Section title={t('explore.howItWorks')}>
      <RowGroup>
        {STEPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`explore.steps.${key}.title`)}
            subtitle={t(`explore.steps.${key}.body`, parameters)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
