import { formatPhoneNumber } from '@chit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Chip,
  ListRow,
  ListScreen,
  SearchField,
  Stack,
  TicketBadge,
  useDebouncedValue,
} from '../../ui';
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
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
      empty={{
        illustration: 'search',
        title: t(isBlank ? 'operatorPayments.counter.promptTitle' : 'ui.noResults.title'),
        message: t(isBlank ? 'operatorPayments.counter.promptMessage' : 'ui.noResults.message'),
      }}
    />
  );
}

function TicketRow({ ticket }: { ticket: PayableTicket }) {
  const { t } = useTranslation();
  const { holdPaymentId, membershipId, phone } = ticket;
  // Joining at the counter is the confirmation of her hold.
  const path =
    holdPaymentId === null
      ? `/operator/record-payment?membershipId=${membershipId}`
      : `/operator/payments/${holdPaymentId}`;

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={ticket.ticketNumber} />}
      title={ticket.userName ?? t('payments.foreman')}
      subtitle={`${ticket.groupCode} · ${phone === null ? ticket.planName : formatPhoneNumber(phone)}`}
      trailing={<TicketDues ticket={ticket} />}
      onPress={() => router.push(path)}
    />
  );
}

function TicketDues({ ticket }: { ticket: PayableTicket }) {
  const { t } = useTranslation();
  const isHeld = ticket.holdPaymentId !== null;
  if (ticket.outstandingPaise === 0)
    return <Chip tone="success" label={t('ui.instalmentState.Paid')} />;

  return (
    <Stack align="end">
      <Amount amountPaise={ticket.outstandingPaise} />
      {isHeld && <Chip tone="primary" label={t('operatorPayments.queue.joining')} />}
      {!isHeld && ticket.isOverdue && (
        <Chip tone="danger" label={t('ui.instalmentState.Overdue')} />
      )}
    </Stack>
  );
}
