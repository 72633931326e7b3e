import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../api';
import {
  Amount,
  Button,
  ButtonRow,
  Card,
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
import { AuctionHeading } from './AuctionHeading';
import { PostponeButton } from './AuctionButtons';
import type { MonitoredAuction } from './queries';

const COUNTDOWN_WIDTH_DP = 92;

function LiveCountdown({ auction }: { auction: MonitoredAuction }) {
  const serverClock = useServerClock();
  const [nowMs, setNowMs] = useState(serverClock.getTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverClock.getTimeMs()), 250);
    return () => clearInterval(timer);
  }, [serverClock]);
  const endsAtMs = Date.parse(auction.endsAt);
  return (
    <CountdownRing
      remainingMs={endsAtMs - nowMs}
      totalMs={endsAtMs - Date.parse(auction.startsAt)}
    />
  );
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
              {t('operatorAuctions.card.topDiscount')}
            </Text>
            {topDiscountPaise === null ? (
              <Text variant="heading">{t('operatorAuctions.card.noBids')}</Text>
            ) : (
              <Amount
                variant="headline"
                color="accent"
                amountPaise={topDiscountPaise}
                reservedWidthDp={COUNTDOWN_WIDTH_DP}
              />
            )}
          </Stack>
          <LiveCountdown auction={auction} />
        </Row>
        <Divider dashed />
        <StatRow>
          <Stat label={t('operatorAuctions.card.present')} value={auction.presentCount} />
          <Stat label={t('operatorAuctions.card.eligible')} value={auction.eligibleCount} />
          <Stat label={t('operatorAuctions.card.bids')} value={auction.bidCount} />
        </StatRow>
        <ButtonRow>
          <PostponeButton auctionId={auction.id} />
          <Button
            compact
            variant="accent"
            icon={Eye}
            label={t('operatorAuctions.actions.watch')}
            onPress={() => router.push(`/auctions/${auction.id}`)}
          />
        </ButtonRow>
      </Card>
    </ThemeScope>
  );
}
