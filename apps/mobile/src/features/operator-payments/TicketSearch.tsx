import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen, SearchField, useDebouncedValue } from '../../ui';
import { PayableTicketRow } from './PayableTicketRow';
import { usePayableTickets, type PayableTicket } from './queries';

export function TicketSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePayableTickets(search);
  const isBlank = search === '';

  return (
    <ListScreen
      title={t('operatorPayments.counter.title')}
      query={isBlank ? { ...query, data: [] } : query}
      layout="joined"
      header={
        <SearchField
          label={t('operatorPayments.counter.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      getItemKey={(ticket) => ticket.membershipId}
      renderItem={(ticket) => (
        <PayableTicketRow ticket={ticket} onPress={() => router.push(getCounterPath(ticket))} />
      )}
      empty={{
        illustration: 'search',
        title: t(isBlank ? 'operatorPayments.counter.promptTitle' : 'ui.noResults.title'),
        message: t(isBlank ? 'operatorPayments.counter.promptMessage' : 'ui.noResults.message'),
      }}
    />
  );
}

function getCounterPath({ holdPaymentId, membershipId }: PayableTicket): string {
  // Joining at the counter is the confirmation of her hold.
  return holdPaymentId === null
    ? `/operator/record-payment?membershipId=${membershipId}`
    : `/operator/payments/${holdPaymentId}`;
}
