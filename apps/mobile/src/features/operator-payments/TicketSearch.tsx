import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListScreen, SearchField, useSearch } from '../../ui';
import { PayableTicketRow } from './PayableTicketRow';
import { usePayableTickets, type PayableTicket } from './queries';

export function TicketSearch() {
  const { t } = useTranslation();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'search',
    title: t('operatorPayments.counter.promptTitle'),
    message: t('operatorPayments.counter.promptMessage'),
  });
  const query = usePayableTickets(search ?? '');

  return (
    <ListScreen
      title={t('operatorPayments.counter.title')}
      query={search === undefined ? { ...query, data: [] } : query}
      layout="joined"
      header={<SearchField label={t('operatorPayments.counter.search')} {...fieldProps} />}
      getItemKey={(ticket) => ticket.membershipId}
      renderItem={(ticket) => (
        <PayableTicketRow ticket={ticket} onPress={() => router.push(getCounterPath(ticket))} />
      )}
      empty={empty}
    />
  );
}

function getCounterPath({ holdPaymentId, membershipId }: PayableTicket): string {
  // Joining at the counter is the confirmation of her hold.
  return holdPaymentId === null
    ? `/operator/record-payment?membershipId=${membershipId}`
    : `/operator/payments/${holdPaymentId}`;
}
