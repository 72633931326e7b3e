import { useTranslation } from 'react-i18next';

import { Chip, MembershipStatusChip } from '../../ui';
import type { RosterEntry } from './queries';

export function TicketStatusChip({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();

  if (entry.removedAt !== null) return <Chip label={t('groups.ticket.removed')} />;
  return <MembershipStatusChip status={entry.status} />;
}
