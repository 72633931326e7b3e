import { useTranslation } from 'react-i18next';

import { Chip, MembershipStatusChip } from '../../ui';
import type { ChitSummary } from './queries';

const PHASE_TONES = {
  NotStarted: 'info',
  Closed: 'success',
  Cancelled: 'neutral',
  Removed: 'danger',
} as const;

export function ChitStatusChip({ chit: { phase, status } }: { chit: ChitSummary }) {
  const { t } = useTranslation();
  if (phase === 'Running') return <MembershipStatusChip status={status} />;
  return <Chip tone={PHASE_TONES[phase]} label={t(`chits.phase.${phase}`)} />;
}
