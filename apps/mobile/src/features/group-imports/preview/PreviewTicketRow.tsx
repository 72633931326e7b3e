import { formatPhoneNumber } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Chip, ListRow, MembershipStatusChip, Row, TicketBadge } from '../../../ui';
import { describeHolder } from '../../groups/describe-holder';
import type { PreviewGroup } from '../queries';

export function PreviewTicketRow({ ticket }: { ticket: PreviewGroup['tickets'][number] }) {
  const { t } = useTranslation();
  const { phone, arrearsPaise, advancePaise } = ticket;
  const badge = <TicketBadge ticketNumber={ticket.ticketNumber} highlighted={ticket.isVacant} />;
  const title = describeHolder(t, ticket);
  if (ticket.isVacant) return <ListRow leading={badge} title={title} />;

  const paidText = t('groupImports.preview.ticketPaid', { amountPaise: ticket.totalPaidPaise });
  return (
    <ListRow
      leading={badge}
      title={title}
      subtitle={phone === null ? paidText : `${formatPhoneNumber(phone)} · ${paidText}`}
    >
      <Row wrap gap="xs">
        <MembershipStatusChip status={ticket.status} />
        {arrearsPaise > 0 && (
          <Chip
            tone="danger"
            label={t('groupImports.preview.ticketArrears', { amountPaise: arrearsPaise })}
          />
        )}
        {advancePaise > 0 && (
          <Chip
            tone="success"
            label={t('groupImports.preview.ticketAdvance', { amountPaise: advancePaise })}
          />
        )}
      </Row>
    </ListRow>
  );
}
