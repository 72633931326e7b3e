import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';
import type { Ticket } from '../queries';
import { useTicketAdvice } from '../use-ticket-advice';

function IneligibleNotice({ ticket }: { ticket: Ticket }) {
  return <Notice tone="warning" {...useTicketAdvice(ticket)} />;
}

/** Says why a user with no eligible ticket can only watch. An operator has no `tickets`. */
export function WatchingNotice({ tickets }: { tickets: readonly Ticket[] }) {
  const { t } = useTranslation();
  const nonPrizedTicket = tickets.find(({ status }) => status === 'NPS');
  if (nonPrizedTicket) return <IneligibleNotice ticket={nonPrizedTicket} />;

  return (
    <Notice
      icon={Eye}
      title={t('auctionRoom.watching')}
      message={t(
        tickets.length === 0 ? 'auctionRoom.operatorCannotBid' : 'auctionRoom.advice.TICKET_PRIZED',
      )}
    />
  );
}
