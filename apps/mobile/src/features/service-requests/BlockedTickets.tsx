import type { TicketRequestType } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BlockedState, EmptyState, ListRow, RowGroup } from '../../ui';
import { describeTicket } from './describe-request';
import type { TicketOption } from './queries';
import { REQUEST_TYPES } from './request-types';

interface BlockedTicketsProps {
  type: TicketRequestType;
  tickets: TicketOption[];
}

/** The screen on which she can remove the cause of the refusal. */
function getRemedyPath({ refusal, membershipId }: TicketOption): string {
  if (refusal === 'TRANSFER_WITH_DUES') return `/chits/${membershipId}/pay`;
  if (refusal === 'TRANSFER_OF_PLEDGED_TICKET') return REQUEST_TYPES.PledgeRelease.formPath;
  return refusal === 'REQUEST_ALREADY_OPEN' ? '/service-requests' : `/chits/${membershipId}`;
}

/** Replaces the form when none of `tickets` admits a request. */
export function BlockedTickets({ type, tickets }: BlockedTicketsProps) {
  const { t } = useTranslation();

  if (tickets.length === 0) {
    return (
      <EmptyState
        illustration="coinCircle"
        title={t(`serviceRequests.noTickets.${type}`)}
        action={{ label: t('ui.tabs.chits'), onPress: () => router.dismissTo('/chits') }}
      />
    );
  }
  return (
    <>
      <BlockedState
        title={t('serviceRequests.blocked.title')}
        message={t('serviceRequests.blocked.message')}
      />
      <RowGroup>
        {tickets.map((ticket) => (
          <ListRow
            key={ticket.membershipId}
            title={describeTicket(t, ticket)}
            subtitle={ticket.refusal === null ? undefined : t(`errors.${ticket.refusal}`)}
            subtitleColor="warning"
            onPress={() => router.navigate(getRemedyPath(ticket))}
          />
        ))}
      </RowGroup>
    </>
  );
}
