import type { PrizeStage } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Chip, type Tone } from '../../../ui';

const TONES: Record<PrizeStage, Tone> = {
  SuretyNeeded: 'neutral',
  SuretyReview: 'info',
  Payable: 'primary',
  Paid: 'success',
};

export function PrizeStageChip({ stage }: { stage: PrizeStage }) {
  const { t } = useTranslation();
  return <Chip tone={TONES[stage]} label={t(`prizes.stage.${stage}`)} />;
}
