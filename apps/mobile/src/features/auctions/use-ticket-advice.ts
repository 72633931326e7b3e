import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../ui';
import type { Ticket } from './queries';
import { getEligibility } from './tickets';

interface TicketAdvice {
  title: string;
  message: string;
  /** Leads to the screen where the ticket can be made eligible. */
  action?: ButtonAction;
}

/** Returns whether `ticket` can bid, with the reason and the fix. */
export function useTicketAdvice(ticket: Ticket): TicketAdvice {
  const { t } = useTranslation();
  const { membershipId, ticketNumber, overduePaise } = ticket;
  const eligibility = getEligibility(ticket);
  const title = t(`auctions.eligibility.${eligibility}`, { ticketNumber });
  const message = t(`auctionRoom.advice.${eligibility}`, { overduePaise });

  function buildAdvice(label: string, path: string): TicketAdvice {
    return { title, message, action: { label, onPress: () => router.push(path) } };
  }

  switch (eligibility) {
    case 'willBeOverdue':
    case 'TICKET_OVERDUE':
      return buildAdvice(t('ui.actions.pay'), `/chits/${membershipId}/pay`);
    case 'paymentPending':
      return buildAdvice(t('auctionRoom.contactBranch'), '/support');
    case 'TICKET_PLEDGED':
      return buildAdvice(t('auctionRoom.requestRelease'), '/service-requests/pledge-release');
    case 'eligible':
    case 'TICKET_PRIZED':
      return { title, message };
  }
}
