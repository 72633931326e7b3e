import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Card, Notice } from '../../ui';
import type { HeldTicket } from './queries';
import { TicketHeading } from './TicketHeading';

export function HeldTicketCard({ ticket }: { ticket: HeldTicket }) {
  const { t } = useTranslation();
  const isSent = ticket.state === 'Pending';

  return (
    <Card onPress={() => router.push(`/payments/${ticket.id}`)}>
      <TicketHeading ticket={ticket} />
      <Notice
        icon={Hourglass}
        tone={isSent ? 'info' : 'warning'}
        title={t('chits.held.status')}
        message={t(isSent ? 'chits.held.Pending' : 'chits.held.Initiated', ticket)}
      />
    </Card>
  );
}
