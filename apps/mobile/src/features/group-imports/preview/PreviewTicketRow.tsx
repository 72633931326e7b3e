import { formatPhoneNumber } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Chip, ListRow, Row, Stack, TicketBadge } from '../../../ui';
import { describeHolder } from '../../groups/describe-holder';
import { TicketAmountHeading } from '../../payouts/TicketAmountHeading';
import type { PreviewGroup } from '../queries';

export function PreviewTicketRow({ ticket }: { ticket: PreviewGroup['tickets'][number] }) {
  const { t } = useTranslation();
  const { ticketNumber, phone, arrearsPaise, advancePaise } = ticket;
  const userName = describeHolder(t, ticket);
  if (ticket.isVacant) {
    const badge = <TicketBadge ticketNumber={ticketNumber} highlighted />;
    return <ListRow leading={badge} title={userName} />;
  }

  const statusText = t(`ui.membershipStatus.${ticket.status}`);
  return (
    <Stack gap="xs" paddingX="lg" paddingY="md">
      <TicketAmountHeading
        ticket={{ ticketNumber, userName }}
        amountPaise={ticket.totalPaidPaise}
        caption={phone === null ? statusText : `${formatPhoneNumber(phone)} · ${statusText}`}
      />
      {arrearsPaise > 0 && (
        <Row justify="end">
          <Chip
            tone="danger"
            label={t('groupImports.preview.ticketArrears', { amountPaise: arrearsPaise })}
          />
        </Row>
      )}
      {advancePaise > 0 && (
        <Row justify="end">
          <Chip
            tone="success"
            label={t('groupImports.preview.ticketAdvance', { amountPaise: advancePaise })}
          />
        </Row>
      )}
    </Stack>
  );
}
