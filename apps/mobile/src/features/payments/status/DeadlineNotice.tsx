import Gavel from 'lucide-react-native/icons/gavel';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';
import type { Payment } from '../queries';

/** Says what an unconfirmed payment must be in time for: its ticket hold, or an auction. */
export function DeadlineNotice({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { ticketNumber, expiresAt, blockedAuctionStartsAt: startsAt } = payment;

  if (payment.isJoining) {
    return (
      <Notice icon={Ticket} message={t('payments.join.heldUntil', { ticketNumber, expiresAt })} />
    );
  }
  if (startsAt === null) return null;
  return (
    <Notice tone="warning" icon={Gavel} message={t('payments.pending.blocksBid', { startsAt })} />
  );
}
