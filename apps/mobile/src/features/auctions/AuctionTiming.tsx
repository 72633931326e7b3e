import { formatCountdown, HOUR_MS } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui';
import type { AuctionSummary } from './queries';
import { useHasReached, useRemainingMs } from './use-countdown';

/** A start further away than this is shown as a date. */
const COUNTDOWN_LEAD_MS = HOUR_MS;

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted" tabular>
      {children}
    </Text>
  );
}

function Countdown({ target, instant }: { target: 'start' | 'end'; instant: string }) {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(instant);

  return (
    <Caption>
      {remainingMs === 0
        ? t(`auctions.timing.${target}.reached`)
        : t(`auctions.timing.${target}.countdown`, {
            countdown: formatCountdown(remainingMs),
            instant,
          })}
    </Caption>
  );
}

/** One line that says when the auction starts, ends or ended. */
export function AuctionTiming({ auction }: { auction: AuctionSummary }) {
  const { t } = useTranslation();
  const { state, startsAt, endsAt, suspensionCause } = auction;
  const isStartNear = useHasReached(startsAt, COUNTDOWN_LEAD_MS);

  if (state === 'Live') return <Countdown target="end" instant={endsAt} />;
  if (state !== 'Scheduled') return <Caption>{t('auctions.timing.ended', { endsAt })}</Caption>;
  if (suspensionCause !== null) return <Caption>{t('auctions.timing.suspended')}</Caption>;
  if (isStartNear) return <Countdown target="start" instant={startsAt} />;
  return <Caption>{t('auctions.timing.date', { startsAt })}</Caption>;
}
