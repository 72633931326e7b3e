import { calculateDueDate, isOverdue, toBusinessDate, type AuctionStart } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { DetailRow, Divider, Notice, Stack } from '../../ui';
import { StartTimeCard } from './StartTimeCard';

/** After the first auction, this many are listed, and then the last. */
const LISTED_START_COUNT = 2;

function StartRow({ monthNumber, startsAt }: AuctionStart) {
  const { t } = useTranslation();

  return (
    <DetailRow
      label={t('operatorAuctions.month', { monthNumber })}
      value={t('operatorAuctions.startTime', { startsAt: startsAt.toISOString() })}
    />
  );
}

export function CalendarPreview({
  startDate,
  starts,
}: {
  startDate: string;
  starts: AuctionStart[];
}) {
  const { t } = useTranslation();
  const [firstStart, ...laterStarts] = starts;
  if (!firstStart) return null;

  const { monthNumber, startsAt } = firstStart;
  const lastStart = laterStarts.slice(LISTED_START_COUNT).at(-1);
  const auctionDate = toBusinessDate(startsAt);
  const dueDate = calculateDueDate(startDate, monthNumber);

  return (
    <>
      <StartTimeCard label={t('operatorAuctions.month', { monthNumber })} startsAt={startsAt} />
      {laterStarts.length > 0 && (
        <Stack gap="sm">
          {laterStarts.slice(0, LISTED_START_COUNT).map((start) => (
            <StartRow key={start.monthNumber} {...start} />
          ))}
          {lastStart && <Divider dashed />}
          {lastStart && <StartRow {...lastStart} />}
        </Stack>
      )}
      {auctionDate < dueDate && (
        <Notice
          tone="warning"
          message={t('operatorAuctions.scheduler.beforeDueDate', { dueDate })}
        />
      )}
      {isOverdue(dueDate, auctionDate) && (
        <Notice
          tone="warning"
          message={t('operatorAuctions.scheduler.afterGracePeriod', { dueDate })}
        />
      )}
      <Notice message={t('operatorAuctions.scheduler.effect')} />
    </>
  );
}
