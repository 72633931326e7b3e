import { calculateMinimumBid, DAY_MS, formatCountdown, formatRupees, HOUR_MS } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Divider, Stack, Stat, StatRow, SummaryCard, Text } from '../../../ui';
import type { Auction } from '../queries';
import { useRemainingMs } from '../use-countdown';

function StartCountdown({ startsAt }: { startsAt: string }) {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(startsAt);
  if (remainingMs === 0) return <Text variant="title">{t('auctions.timing.start.reached')}</Text>;

  const days = t('auctionRoom.waiting.days', { count: Math.floor(remainingMs / DAY_MS) });
  const hours = t('auctionRoom.waiting.hours', {
    count: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
  });
  return (
    <Stack accessible role="timer">
      <Text variant="caption" color="textMuted">
        {t('auctionRoom.waiting.startsIn')}
      </Text>
      {remainingMs < DAY_MS ? (
        <Text variant="display" language="en" tabular>
          {formatCountdown(remainingMs)}
        </Text>
      ) : (
        <Text variant="headline">{`${days} ${hours}`}</Text>
      )}
    </Stack>
  );
}

export function StartCard({ auction }: { auction: Auction }) {
  const { t } = useTranslation();
  const { startsAt, limits, topDiscountPaise } = auction;

  return (
    <SummaryCard>
      <Stack>
        <StartCountdown startsAt={startsAt} />
        <Text weight="medium" color="accent">
          {t('auctions.timing.date', { startsAt })}
        </Text>
      </Stack>
      <Divider dashed />
      <StatRow>
        <Stat
          label={t('auctionRoom.waiting.lowestBid')}
          value={formatRupees(calculateMinimumBid(limits, topDiscountPaise))}
        />
        <Stat label={t('auctionRoom.waiting.cap')} value={formatRupees(limits.capPaise)} />
      </StatRow>
    </SummaryCard>
  );
}
