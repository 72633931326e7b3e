import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '../../ui';
import { PayableTicketRow } from './PayableTicketRow';
import type { PayableTicket } from './queries';
import { useTicketSearch } from './use-ticket-search';

export function TicketSearch() {
  const { t } = useTranslation();
  const { searchField, listProps } = useTicketSearch();

  return (
    <ListScreen
      {...listProps}
      title={t('operatorPayments.counter.title')}
      layout="joined"
      header={searchField}
      renderItem={(ticket) => (
        <PayableTicketRow ticket={ticket} onPress={() => router.push(getCounterPath(ticket))} />
      )}
    />
  );
}

function getCounterPath({ holdPaymentId, membershipId }: PayableTicket): string {
  // Joining at the counter is the confirmation of her hold.
  return holdPaymentId === null
    ? `/operator/record-payment?membershipId=${membershipId}`
    : `/operator/payments/${holdPaymentId}`;
}
