import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../device';
import { useActionBlocker } from '../../../session';
import {
  Illustration,
  LiveBadge,
  RootedNotice,
  Screen,
  SPACING,
  Stack,
  StaleDataNotice,
  Text,
  type QueryState,
} from '../../../ui';
import { BidPanel } from '../bidding/BidPanel';
import type { BidSender } from '../bidding/use-bid-sender';
import type { Auction } from '../queries';
import { ReconnectingChip } from '../room/ReconnectingChip';
import type { RoomState } from '../room/room-state';
import { useIsCompact } from '../room/use-is-compact';
import { useKeepAwake } from '../room/use-keep-awake';
import { EventStream } from '../stream/EventStream';
import { selectDefaultTicket } from './standing';
import { TopBidCard } from './TopBidCard';
import { useOutbidHaptic } from './use-outbid-haptic';
import { WatchingNotice } from './WatchingNotice';

interface LiveRoomProps {
  room: RoomState;
  query: QueryState<Auction>;
  sender: BidSender;
}

function NoBidsHint() {
  const { t } = useTranslation();

  return (
    <Stack align="center" gap="sm" padding="lg">
      <Illustration name="auction" size="sm" />
      <Text align="center">{t('auctionRoom.rules.discount')}</Text>
      <Text variant="caption" color="textMuted" align="center">
        {t('auctionRoom.rules.noBids')}
      </Text>
    </Stack>
  );
}

function LiveFooter({ room, sender }: Omit<LiveRoomProps, 'query'>) {
  const blocker = useActionBlocker('bid');
  const defaultTicket = selectDefaultTicket(room);

  if (defaultTicket === undefined) return <WatchingNotice tickets={room.auction.tickets} />;
  if (blocker?.reason === 'rooted') return <RootedNotice message={blocker.message} />;
  return <BidPanel room={room} defaultTicket={defaultTicket} sender={sender} />;
}

export function LiveRoom({ room, query, sender }: LiveRoomProps) {
  const { t } = useTranslation();
  const { auction, events, presentCount, connection } = room;
  const { planName, chitValuePaise, groupCode, monthNumber } = auction;
  const isReconnecting = !useIsOnline() || connection === 'reconnecting';
  // In a narrow header the badge would wrap, and take a line from the bids.
  const liveBadge = useIsCompact() ? null : <LiveBadge />;
  useKeepAwake();
  useOutbidHaptic(room);

  return (
    <Screen
      scroll={false}
      title={t('auctions.planTitle', { planName, chitValuePaise })}
      subtitle={
        connection === 'current'
          ? t('auctionRoom.monthPresence', { monthNumber, presentCount })
          : t('auctions.groupMonth', { groupCode, monthNumber })
      }
      headerRight={isReconnecting ? <ReconnectingChip /> : liveBadge}
      footer={<LiveFooter room={room} sender={sender} />}
    >
      <Stack paddingX="lg" style={{ flexShrink: 0, marginBottom: SPACING.sm }}>
        <TopBidCard auction={auction} isStale={isReconnecting} />
      </Stack>
      {isReconnecting && events.length === 0 ? (
        <Stack paddingX="lg">
          <StaleDataNotice query={query} />
        </Stack>
      ) : (
        <EventStream
          events={events}
          tickets={auction.tickets}
          footer={auction.bidCount === 0 ? <NoBidsHint /> : null}
        />
      )}
    </Screen>
  );
}
