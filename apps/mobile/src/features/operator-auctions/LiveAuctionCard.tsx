import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Button,
  ButtonRow,
  Card,
  COUNTDOWN_RING_WIDTH_DP,
  CountdownRing,
  Divider,
  LiveBadge,
  Row,
  Stack,
  Stat,
  StatRow,
  Text,
  ThemeScope,
} from '../../ui';
import { useRemainingMs } from '../auctions/use-countdown';
import { RescheduleButton } from './AuctionButtons';
import { AuctionHeading } from './AuctionHeading';
import type { MonitoredAuction } from './queries';

/** A component of its own, so that each tick re-renders only the ring. */
function LiveCountdown({ startsAt, endsAt }: Pick<MonitoredAuction, 'startsAt' | 'endsAt'>) {
  const remainingMs = useRemainingMs(endsAt);
  const totalMs = Date.parse(endsAt) - Date.parse(startsAt);
  return <CountdownRing remainingMs={remainingMs} totalMs={totalMs} />;
}

export function LiveAuctionCard({ auction }: { auction: MonitoredAuction }) {
  const { t } = useTranslation();
  const { topDiscountPaise } = auction;

  return (
    <ThemeScope scheme="dark">
      <Card>
        <AuctionHeading auction={auction} badge={<LiveBadge />} />
        <Row>
          <Stack flex>
            <Text variant="caption" color="textMuted">
              {t('auctions.topDiscount')}
            </Text>
            {topDiscountPaise === null ? (
              <Text variant="heading">{t('auctions.noBids')}</Text>
            ) : (
              <Amount
                variant="headline"
                color="accent"
                amountPaise={topDiscountPaise}
                reservedWidthDp={COUNTDOWN_RING_WIDTH_DP}
              />
            )}
          </Stack>
          <LiveCountdown startsAt={auction.startsAt} endsAt={auction.endsAt} />
        </Row>
        <Divider dashed />
        <StatRow>
          <Stat label={t('operatorAuctions.card.present')} value={auction.presentCount} />
          <Stat label={t('operatorAuctions.card.eligible')} value={auction.eligibleCount} />
          <Stat label={t('operatorAuctions.card.bids')} value={auction.bidCount} />
        </StatRow>
        <ButtonRow>
          <RescheduleButton auctionId={auction.id} />
          <Button
            compact
            variant="accent"
            label={t('operatorAuctions.actions.watch')}
            onPress={() => router.push(`/auctions/${auction.id}`)}
          />
        </ButtonRow>
      </Card>
    </ThemeScope>
  );
}
