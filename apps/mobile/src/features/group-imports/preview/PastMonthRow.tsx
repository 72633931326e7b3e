import { useTranslation } from 'react-i18next';

import { Chip, ListRow, TicketBadge } from '../../../ui';
import type { PreviewGroup } from '../queries';

export function PastMonthRow({ month }: { month: PreviewGroup['months'][number] }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={month.winnerTicketNumber} highlighted />}
      title={t('groups.ticket.instalment', month)}
      subtitle={
        month.isForemanMonth
          ? t('ui.settlementMethod.ForemanMonth')
          : t('groupImports.preview.monthResult', month)
      }
    >
      {!month.isPrizePaid && <Chip tone="warning" label={t('groupImports.preview.prizeUnpaid')} />}
    </ListRow>
  );
}
