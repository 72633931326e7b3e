import {
  calculateMinimumBid,
  calculateSettlement,
  formatRupees,
  SECOND_MS,
  TIMER_RESET_MS,
} from '@chit/domain';
import type { Translator } from '@chit/locales';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  Amount,
  Card,
  COUNTDOWN_RING_WIDTH_DP,
  CountdownRing,
  Divider,
  Row,
  Stack,
  Stat,
  StatRow,
  Text,
} from '../../../ui';
import type { Auction } from '../queries';
import { useIsCompact } from '../room/use-is-compact';
import { findTicket } from '../tickets';
import { useRemainingMs } from '../use-countdown';

/** At the default font size. In a shorter window the card is condensed to leave room for bids. */
const MINIMUM_FULL_LAYOUT_HEIGHT_DP = 620;

function Countdown({ auction }: { auction: Auction }) {
  const remainingMs = useRemainingMs(auction.endsAt);
  const totalMs = auction.resetCount > 0 ? TIMER_RESET_MS : auction.durationSeconds * SECOND_MS;
  return <CountdownRing remainingMs={remainingMs} totalMs={totalMs} />;
}

function describeTopBid(
  t: Translator,
  { topTicketNumbers, tickets }: Auction,
  isStale: boolean,
): string {
  const [ticketNumber] = topTicketNumbers;
  if (ticketNumber === undefined) return t('auctionRoom.live.startingBid');
  if (topTicketNumbers.length > 1) {
    return t('auctionRoom.tiedCount', { ticketCount: topTicketNumbers.length });
  }
  const bidder = findTicket(tickets, ticketNumber)
    ? t('auctionRoom.you')
    : t('ui.ticket', { ticketNumber });
  return t(isStale ? 'auctionRoom.live.lastSeenBid' : 'auctionRoom.live.topBid', { bidder });
}

function Outcome({ auction, discountPaise }: { auction: Auction; discountPaise: number }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { prizePaise, dividendPaise } = calculateSettlement(auction, discountPaise);

  if (height / fontScale < MINIMUM_FULL_LAYOUT_HEIGHT_DP) {
    return (
      <Text variant="label" weight="regular" color="textMuted">
        {t('auctionRoom.outcome', { prizePaise, dividendPaise })}
      </Text>
    );
  }
  return (
    <>
      <Divider dashed />
      <StatRow>
        <Stat label={t('auctionRoom.live.prizeAtBid')} value={formatRupees(prizePaise)} />
        <Stat label={t('auctions.dividendEach')} value={formatRupees(dividendPaise)} />
      </StatRow>
    </>
  );
}

/** `isStale` is true while the phone may be missing bids. */
export function TopBidCard({ auction, isStale }: { auction: Auction; isStale: boolean }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = useIsCompact();
  const { topDiscountPaise, limits } = auction;
  const discountPaise = topDiscountPaise ?? calculateMinimumBid(limits, null);

  return (
    <Card gap="sm">
      <Row>
        <Stack flex accessible aria-live="polite" testID="top-bid">
          <Text variant={isCompact ? 'label' : 'caption'} weight="regular" color="textMuted">
            {describeTopBid(t, auction, isStale)}
          </Text>
          <Amount
            variant="display"
            color={topDiscountPaise === null || isStale ? 'textMuted' : 'accent'}
            amountPaise={discountPaise}
            reservedWidthDp={COUNTDOWN_RING_WIDTH_DP}
          />
        </Stack>
        <Countdown auction={auction} />
      </Row>
      {!isKeyboardVisible && <Outcome auction={auction} discountPaise={discountPaise} />}
    </Card>
  );
}
