import type { AuctionResult } from '@chit/domain';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../device';
import { Amount, Card, EmptyState, Screen, SPACING, Stack, Text } from '../../ui';
import { RoomBoundary, type RoomContentProps } from './room/RoomBoundary';
import { useRoom } from './room/use-room';
import { EventStream } from './stream/EventStream';

function WinningBidCard({ result }: { result: AuctionResult }) {
  const { t } = useTranslation();
  const bidder = t('ui.ticket', { ticketNumber: result.winnerTicketNumber });

  return (
    <Stack paddingX="lg" style={{ flexShrink: 0, marginBottom: SPACING.sm }}>
      <Card gap="none">
        <Text variant="caption" color="textMuted">
          {t('auctionRoom.live.topBid', { bidder })}
        </Text>
        <Amount variant="display" color="accent" amountPaise={result.discountPaise} />
        <Text variant="caption" color="textMuted">
          {t('auctionRoom.outcome', result)}
        </Text>
      </Card>
    </Stack>
  );
}

function BidHistory({ snapshot }: RoomContentProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { auction, events } = useRoom(snapshot);
  const { groupCode, monthNumber, tickets, result, bidCount } = auction;
  const isUnavailable = !isOnline && events.length === 0;

  return (
    <Screen
      scroll={isUnavailable}
      title={t('auctionRoom.history')}
      subtitle={t('auctions.groupMonth', { groupCode, monthNumber })}
    >
      {isUnavailable ? (
        <EmptyState
          illustration="offline"
          title={t('ui.offline.title')}
          message={t('ui.offline.noData')}
        />
      ) : (
        <>
          {result !== null && bidCount > 0 && <WinningBidCard result={result} />}
          <EventStream events={events} tickets={tickets} bottomInsetDp={insets.bottom} />
        </>
      )}
    </Screen>
  );
}

export function BidHistoryScreen() {
  const { t } = useTranslation();
  return <RoomBoundary title={t('auctionRoom.history')} skeleton={['rows']} Content={BidHistory} />;
}
