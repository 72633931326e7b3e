import { useTranslation } from 'react-i18next';

import { Chip, MembershipStatusChip } from '../../ui';
import type { RosterEntry } from './queries';

interface TicketStatusChipProps {
  entry: Pick<RosterEntry, 'status' | 'removedAt'>;
  compact?: boolean;
}

export function TicketStatusChip({ entry, compact }: TicketStatusChipProps) {
  const { t } = useTranslation();

  if (entry.removedAt !== null) return <Chip label={t('groups.ticket.removed')} />;
  return <MembershipStatusChip status={entry.status} compact={compact} />;
}
