import type { ServiceRequestType } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { IntroductionCard } from '../../ui';
import { REQUEST_TYPES } from './request-types';

export function RequestIntroduction({ type }: { type: ServiceRequestType }) {
  const { t } = useTranslation();

  return (
    <IntroductionCard
      icon={REQUEST_TYPES[type].icon}
      title={t(`serviceRequests.hints.${type}`)}
      message={t(`serviceRequests.effects.${type}`)}
    />
  );
}
