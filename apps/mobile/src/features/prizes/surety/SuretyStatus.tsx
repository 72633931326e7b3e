import { useTranslation } from 'react-i18next';

import { EmptyState, navigateBack } from '../../../ui';
import type { Prize } from '../queries';

export function SuretyStatus({ prize: { stage, stageStartedAt } }: { prize: Prize }) {
  const { t } = useTranslation();
  const isInReview = stage === 'SuretyReview';

  return (
    <EmptyState
      illustration="shield"
      title={t(isInReview ? 'prizes.timeline.inReview' : 'prizes.timeline.notNeeded')}
      message={isInReview ? t('prizes.timeline.sent', { submittedAt: stageStartedAt }) : undefined}
      action={{ label: t('ui.actions.done'), onPress: navigateBack }}
    />
  );
}
