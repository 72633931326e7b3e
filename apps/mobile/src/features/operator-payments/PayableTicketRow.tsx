import { formatPhoneNumber } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Amount, Chip, ListRow, Stack, TicketBadge, useIsRowWidthLimited } from '../../ui';
import type { PayableTicket } from './queries';

interface PayableTicketRowProps {
  ticket: PayableTicket;
  onPress: () => void;
}

export function PayableTicketRow({ ticket, onPress }: PayableTicketRowProps) {
  const { t } = useTranslation();
  const { phone } = ticket;

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={ticket.ticketNumber} />}
      title={ticket.userName ?? t('payments.foreman')}
      subtitle={`${ticket.groupCode} · ${phone === null ? ticket.planName : formatPhoneNumber(phone)}`}
      trailing={<TicketDues ticket={ticket} />}
      onPress={onPress}
    />
  );
}

function TicketDues({ ticket }: { ticket: PayableTicket }) {
  const { t } = useTranslation();
  const isWidthLimited = useIsRowWidthLimited();
  const isHeld = ticket.holdPaymentId !== null;
  if (ticket.outstandingPaise === 0) {
    return <Chip tone="success" label={t('ui.instalmentState.Paid')} />;
  }

  return (
    <Stack align={isWidthLimited ? 'start' : 'end'}>
      <Amount amountPaise={ticket.outstandingPaise} />
      {isHeld && <Chip tone="primary" label={t('operatorPayments.queue.joining')} />}
      {!isHeld && ticket.isOverdue && (
        <Chip tone="danger" label={t('ui.instalmentState.Overdue')} />
      )}
    </Stack>
  );
}
