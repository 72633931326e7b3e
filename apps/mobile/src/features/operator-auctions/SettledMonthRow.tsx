import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { ListRow, SPACING, Stack, Stat, StatRow, TicketBadge } from '../../ui';
import { MinutesButton } from './AuctionButtons';
import type { GroupSchedule } from './queries';

interface SettledMonthRowProps {
  groupCode: string;
  result: GroupSchedule['pastResults'][number];
}

export function SettledMonthRow({ groupCode, result }: SettledMonthRowProps) {
  const { t } = useTranslation();
  const { auctionId, monthNumber, prizePaise, discountPaise, dividendPaise } = result;
  const method = t(`ui.settlementMethod.${result.method}`);

  return (
    <>
      <ListRow
        leading={<TicketBadge ticketNumber={result.winnerTicketNumber} highlighted />}
        title={t('operatorAuctions.month', { monthNumber })}
        subtitle={t('operatorAuctions.calendar.datedMethod', { date: result.settledAt, method })}
        trailing={
          auctionId !== null && (
            <MinutesButton
              variant="text"
              auctionId={auctionId}
              groupCode={groupCode}
              monthNumber={monthNumber}
            />
          )
        }
      />
      <Stack paddingX="lg" style={{ marginBottom: SPACING.md }}>
        <StatRow>
          <Stat label={t('ui.ledgerEntryType.Prize')} value={formatRupees(prizePaise)} />
          <Stat label={t('ui.ledgerEntryType.Discount')} value={formatRupees(discountPaise)} />
          <Stat
            label={t('ui.ledgerEntryType.Dividend')}
            value={formatRupees(dividendPaise)}
            color="earnings"
          />
        </StatRow>
      </Stack>
    </>
  );
}
