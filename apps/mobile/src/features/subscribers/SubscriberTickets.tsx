import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  GroupStatusChip,
  ListRow,
  MembershipStatusChip,
  RowSection,
  Text,
  TicketBadge,
  useIsRowWidthLimited,
} from '../../ui';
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
      <TicketStatusChip ticket={ticket} />
    </ListRow>
  );
}

function TicketStatusChip({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();

  if (ticket.removedAt !== null)
    return <Chip tone="danger" label={t('subscribers.tickets.removed')} />;
  if (ticket.groupStatus !== 'Running') return <GroupStatusChip status={ticket.groupStatus} />;
  return <MembershipStatusChip status={ticket.status} />;
}
