import { useTranslation } from 'react-i18next';

import { ListScreen, Section } from '../../ui';
import { ChitCard } from './ChitCard';
import { HeldTicketCard } from './HeldTicketCard';
import { useChits, type ChitSummary, type HeldTicket } from './queries';
import { useNoChitsState } from './use-no-chits-state';

export function MyChitsScreen() {
  const { t } = useTranslation();
  const noChitsState = useNoChitsState();
  const { data, dataUpdatedAt, error, refetch } = useChits();
  const tickets = data && [...data.heldTickets, ...data.chits];
  const firstEndedChit = data?.chits.find(({ endedAt }) => endedAt !== null);

  function renderTicket(ticket: HeldTicket | ChitSummary) {
    if ('expiresAt' in ticket) return <HeldTicketCard ticket={ticket} />;
    const card = <ChitCard chit={ticket} />;
    return ticket === firstEndedChit ? (
      <Section title={t('chits.pastChits')}>{card}</Section>
    ) : (
      card
    );
  }

  return (
    <ListScreen
      large
      title={t('chits.title')}
      query={{ data: tickets, dataUpdatedAt, error, refetch }}
      getItemKey={({ membershipId }) => membershipId}
      renderItem={renderTicket}
      empty={noChitsState}
    />
  );
}
