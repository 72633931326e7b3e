import { useTranslation } from 'react-i18next';

import { SearchField, useSearch } from '../../ui';
import { usePayableTickets, type PayableTicket } from './queries';

/** A search for the ticket that money belongs to. Its list is empty until something is typed. */
export function useTicketSearch() {
  const { t } = useTranslation();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'search',
    title: t('operatorPayments.counter.promptTitle'),
    message: t('operatorPayments.counter.promptMessage'),
  });
  const query = usePayableTickets(search ?? '');

  return {
    searchField: <SearchField label={t('operatorPayments.counter.search')} {...fieldProps} />,
    listProps: {
      query: search === undefined ? { ...query, data: [] } : query,
      getItemKey: (ticket: PayableTicket) => ticket.membershipId,
      empty,
    },
  };
}
