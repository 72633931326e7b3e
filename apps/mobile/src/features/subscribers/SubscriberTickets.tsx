import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  GroupStatusChip,
  ListRow,
  RowSection,
  Text,
  TicketBadge,
  useIsRowWidthLimited,
} from '../../ui';
import { TicketStatusChip } from '../groups/TicketStatusChip';
import type { Subscriber } from './queries';

type Ticket = Subscriber['tickets'][number];

export function SubscriberTickets({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();

  return (
    <RowSection title={t('subscribers.tickets.title')} emptyText={t('subscribers.tickets.empty')}>
      {subscriber.tickets.map((ticket) => (
        <TicketRow key={ticket.membershipId} ticket={ticket} />
      ))}
    </RowSection>
  );
}

function TicketRow({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const isWidthLimited = useIsRowWidthLimited();
  const { groupCode, chitValuePaise, isOverdue, outstandingPaise: amountPaise } = ticket;

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={ticket.ticketNumber} />}
      title={ticket.planName}
      subtitle={t('subscribers.tickets.summary', { groupCode, chitValuePaise })}
      trailing={
        ticket.groupStatus === 'Running' || ticket.removedAt !== null ? (
          <TicketStatusChip compact entry={ticket} />
        ) : (
          <GroupStatusChip status={ticket.groupStatus} />
        )
      }
      chevron={!isWidthLimited}
      onPress={() => router.push(`/operator/memberships/${ticket.membershipId}`)}
    >
      {amountPaise > 0 && (
        <Text variant="caption" weight="semibold" color={isOverdue ? 'danger' : 'warning'}>
          {t(isOverdue ? 'subscribers.tickets.overdue' : 'subscribers.tickets.due', {
            amountPaise,
          })}
        </Text>
      )}
    </ListRow>
  );
}
