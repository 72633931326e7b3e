import { calculateDueDate, listAuctionMonths } from '@chit/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { Chip, ListRow, LiveBadge } from '../../ui';
import { RescheduleButton } from './AuctionButtons';
import type { GroupSchedule, MonitoredAuction } from './queries';
import { SettledMonthRow } from './SettledMonthRow';
import { SuspendedAuctionRow } from './SuspendedAuctionRow';

function AuctionMonthRow({ title, auction }: { title: string; auction: MonitoredAuction }) {
  const { t } = useTranslation();
  const rescheduleButton = <RescheduleButton variant="text" auctionId={auction.id} />;

  if (auction.suspensionCause !== null) {
    return <SuspendedAuctionRow title={title} trailing={rescheduleButton} />;
  }
  return (
    <ListRow
      icon={Gavel}
      title={title}
      subtitle={t('operatorAuctions.startTime', { startsAt: auction.startsAt })}
      trailing={auction.state === 'Live' ? <LiveBadge /> : rescheduleButton}
    />
  );
}

export function MonthRow({
  schedule,
  monthNumber,
}: {
  schedule: GroupSchedule;
  monthNumber: number;
}) {
  const { t } = useTranslation();
  const { group, auctions, pastResults } = schedule;
  const title = t('operatorAuctions.month', { monthNumber });
  const dueDate = calculateDueDate(group.startDate, monthNumber);

  const result = pastResults.find((month) => month.monthNumber === monthNumber);
  if (result) return <SettledMonthRow groupCode={group.code} result={result} />;

  const auction = auctions.find((month) => month.monthNumber === monthNumber);
  if (auction) return <AuctionMonthRow title={title} auction={auction} />;

  if (listAuctionMonths(group).includes(monthNumber)) {
    return (
      <ListRow
        icon={CalendarOff}
        tone="neutral"
        title={title}
        subtitle={t('operatorAuctions.calendar.dueOn', { dueDate })}
        trailing={<Chip label={t('operatorAuctions.calendar.noDate')} />}
      />
    );
  }

  const isForemanMonth = monthNumber === group.foremanMonthNumber;
  const method = t(`ui.settlementMethod.${isForemanMonth ? 'ForemanMonth' : 'LastMonth'}`);
  return (
    <ListRow
      icon={isForemanMonth ? Landmark : Flag}
      tone="info"
      title={title}
      subtitle={t('operatorAuctions.calendar.datedMethod', { date: dueDate, method })}
    />
  );
}
