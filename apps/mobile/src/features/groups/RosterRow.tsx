import type { Translator } from '@chit/locales';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, TicketBadge, useIsRowWidthLimited, type ColorName } from '../../ui';
import { describeHolder } from './describe-holder';
import type { RosterEntry } from './queries';
import { TicketStatusChip } from './TicketStatusChip';

interface RosterRowProps {
  entry: RosterEntry;
  /** True once every month is settled or the group is cancelled: a balance is then payable. */
  hasTermEnded: boolean;
}

function describeAccount(
  t: Translator,
  { entry, hasTermEnded }: RosterRowProps,
): { text: string; color: ColorName } {
  const { overduePaise, outstandingPaise, balancePaise } = entry;
  if (entry.isVacant && outstandingPaise > 0) {
    return {
      text: t('groups.roster.toJoin', { amountPaise: outstandingPaise }),
      color: 'textMuted',
    };
  }
  if (overduePaise > 0) {
    return { text: t('groups.roster.overdue', { amountPaise: overduePaise }), color: 'danger' };
  }
  if (outstandingPaise > 0) {
    return { text: t('groups.roster.due', { amountPaise: outstandingPaise }), color: 'warning' };
  }
  if (balancePaise > 0 && (hasTermEnded || entry.removedAt !== null)) {
    return { text: t('groups.roster.toPayOut', { amountPaise: balancePaise }), color: 'info' };
  }
  return { text: t('groups.roster.noDues'), color: 'textMuted' };
}

export function RosterRow(props: RosterRowProps) {
  const { t } = useTranslation();
  const isWidthLimited = useIsRowWidthLimited();
  const { entry } = props;
  const account = describeAccount(t, props);

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={entry.ticketNumber} highlighted={entry.isVacant} />}
      title={describeHolder(t, entry)}
      subtitle={account.text}
      subtitleColor={account.color}
      trailing={!entry.isVacant && <TicketStatusChip compact entry={entry} />}
      chevron={!isWidthLimited}
      onPress={() => router.push(`/operator/memberships/${entry.id}`)}
    />
  );
}
